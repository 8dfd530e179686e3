/** What a server might answer, for screen tests. */
import { aPage } from './online';

export const AT = '2025-05-06T02:00:00.000Z';

export const MINJUN = { uid: '22222222-2222-4222-8222-222222222222', displayName: 'Minjun' };

export const UNLINKED = {
  partner: null,
  code: 'K7M2QX',
  codeExpiresAt: AT,
  outgoing: null,
  incoming: [],
};

export const aCheer = (id, text = '') => ({
  id,
  text,
  stickerId: 'moon',
  fromName: 'Minjun',
  createdAt: AT,
});

export const anInbox = (...cheers) => ({
  ...aPage(cheers),
  unread: cheers.filter(({ read }) => !read).length,
});

export const ORDERED_AT = '2025-05-06T01:00:00.000Z';

export const COFFEE = {
  id: '1',
  name: 'Coffee',
  costPoints: 20,
  stock: 3,
  active: true,
  imageUrl: null,
};

export const ORDER = {
  id: '7',
  uid: 'u',
  itemName: 'Coffee',
  cost: 20,
  status: 'pending',
  createdAt: ORDERED_AT,
  displayName: 'Jiwoo',
  joinedAt: ORDERED_AT,
  postCount: 4,
  commentCount: 0,
};

export const aDeal = (id, lastDay, url = 'https://www.example.com/bus') => ({
  id,
  url,
  title: `Deal ${id}`,
  imageUrl: '/images/a',
  endsAt: `${lastDay}T15:00:00.000Z`,
});
