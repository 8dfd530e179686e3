import { router, Stack } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SignInScreen } from '@/components/account/sign-in-screen';
import { CheerButton } from '@/components/cheers/cheer-button';
import { FeedScreen } from '@/components/community/feed-screen';
import { PostScreen } from '@/components/community/post-screen';
import { WriteScreen } from '@/components/community/write-screen';
import { useOnlineSync } from '@/hooks/account/use-online-sync';

import { fakeNetwork, refused, silent } from '../fakes/network';
import { aMember, aPage, signedIn } from '../helpers/online';
import { press, renderApp, sees, settle, type } from './render-app';

function Layout() {
  useOnlineSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}

const ROUTES = {
  _layout: Layout,
  index: CheerButton,
  community: FeedScreen,
  'post/[id]': PostScreen,
  write: WriteScreen,
  'sign-in': SignInScreen,
};

const AT = '2025-05-06T02:00:00.000Z';
const MINJUN = { uid: '22222222-2222-4222-8222-222222222222', displayName: 'Minjun' };
const aWriting = (id, text) => ({
  id,
  text,
  authorUid: MINJUN.uid,
  authorName: 'Minjun',
  createdAt: AT,
});
const aPost = (id, text) => ({ ...aWriting(id, text), imageUrl: null, commentCount: 0 });
const aCheer = (id, text = '') => ({
  id,
  text,
  stickerId: 'moon',
  fromName: 'Minjun',
  createdAt: AT,
});
const anInbox = (...cheers) => ({
  ...aPage(cheers),
  unread: cheers.filter(({ read }) => !read).length,
});

async function open(url, { saved, device }, own = {}) {
  const app = await renderApp(ROUTES, { url, saved, device: { ...device, ...own } });
  await settle();
  return app;
}

async function change(happen) {
  act(() => void happen());
  await settle();
}

test('writing leads through sign-in and the terms, and asks before naming a unit', async () => {
  const me = aMember({ termsAccepted: false });
  const network = fakeNetwork({
    'GET /posts': aPage([]),
    'GET /me': me,
    'POST /auth/verify': ({ data }) =>
      data.code === '123456' ? { token: 'fresh-token', user: me } : refused('wrongCode'),
    'PATCH /me': ({ data }) => Object.assign(me, data),
    'POST /images': { id: 'photo' },
    'POST /posts': ({ data }) => {
      network.routes['GET /posts'] = aPage([aPost('1', data.text)]);
      return { earned: 5 };
    },
  });
  const { device } = await open('/community', { device: { network } });
  sees('No posts yet');
  await press('Write');
  await press('Sign in');
  type('Email', me.email);
  await press('Send me a code');
  sees(/could not be reached/);

  network.routes['POST /auth/request-code'] = null;
  await press('Send me a code');
  type('Six-digit code', '654321');
  await settle();
  sees(/wrong or has expired/);
  type('Six-digit code', '123 456');
  await settle();
  await press('I accept the terms');

  type('Your post', '3사단으로 갔어요');
  await press('Add a photo');
  await press('Post');
  await press('Edit');
  expect(network.sent('POST /posts')).toEqual([]);
  type('Your post', '자대에 갔어요');
  await press('Post');
  sees('자대에 갔어요');
  sees('Posted. You earned 5 points');
  expect(network.sent('POST /posts')).toMatchObject([{ data: { imageId: 'photo' } }]);
  expect(await device.session.read()).toBe('fresh-token');
  expect([...device.storage.entries.values()].join()).not.toMatch(/fresh-token|kept-1/);
});

test('fault: 3 MB of posts leave the profile readable after a restart, and the feed offline', async () => {
  const text = '가'.repeat(1000);
  const network = fakeNetwork({
    'GET /posts': ({ params: { cursor } }) => {
      const first = Number(cursor ?? 1);
      const posts = Array.from({ length: 100 }, (_, index) => aPost(`${first + index}`, text));
      return aPage(posts, first < 900 ? `${first + 100}` : null);
    },
  });
  const { view, device } = await open('/community', { device: { network } });
  while (screen.queryByLabelText('Show more')) await press('Show more');
  expect(network.sent('GET /posts')).toHaveLength(10);
  expect(Buffer.byteLength([...device.storage.entries.values()].join())).toBeLessThan(700_000);

  view.unmount();
  network.setOnline(false);
  const { store } = await open('/community', { saved: {}, device });
  expect(store.getState().soldiers.list).toHaveLength(1);
  sees(/You are offline.*last saved copy/);
  expect(screen.getByRole('button', { name: 'Write' })).toBeDisabled();
  fireEvent.press(screen.getAllByTestId('post')[0]);
  await settle();
  sees(text);
});

test('a comment outlives a fault and the screen, and is shown though its page is far off', async () => {
  const { device } = await open(
    '/post/7',
    signedIn({
      'GET /posts/7': ({ params }) =>
        params.cursor
          ? silent()
          : { post: aPost('7', 'Halfway'), comments: aPage([aWriting('1', 'Yay')], '1') },
      'POST /posts/7/comments': refused('serverFault'),
    })
  );
  type('Comment', 'Well done');
  await press('Send');
  sees('The server has a problem. Try again shortly.');

  await change(() => router.replace('/'));
  await change(() => router.push('/post/7'));
  device.network.routes['POST /posts/7/comments'] = { ...aWriting('99', 'Well done'), earned: 1 };
  await press('Send');
  sees('Well done');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  const [first, second] = device.network.sent('POST /posts/7/comments');
  expect(second).toEqual(first);
});

test('a suspension and then an ended session close the composer, and keep its draft', async () => {
  const { device, store } = await open(
    '/write',
    signedIn({ 'POST /posts': refused('suspended'), 'GET /cheers': anInbox(aCheer('1')) })
  );
  device.network.routes['GET /me'] = aMember({ suspended: true });
  type('Your post', 'Still waiting');
  await press('Post');
  sees(/cannot post or send cheers/);

  device.network.routes['GET /me'] = device.network.routes['GET /cheers'] = refused('signedOut');
  await change(() => device.push.emit({ type: 'signedOut' }));
  sees('This needs an account');
  expect(store.getState()).toMatchObject({ draft: { text: 'Still waiting' }, cache: [] });
  expect(device.push.token).toBeNull();
});
