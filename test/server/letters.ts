/** Spaces and letters over plain HTTP, for server tests, browser tests and benchmarks. */
import { randomUUID } from 'node:crypto';

import { koreanDay, plusDays } from '../../src/lib/dates/day';
import { startOf } from './family-link';
import { plainImage } from './images';

export const inDays = (days: number) => plusDays(koreanDay(new Date()), days);

/** Starts a space in the role given, for a soldier who enlisted 280 days ago. Gives its id. */
export async function startSpace(owner, startAs, terms = {}) {
  const soldier = {
    nickname: '민준',
    category: 'army',
    enlistmentDate: inDays(-280),
    ruleSet: 'current',
    ...terms,
  };
  const start = { ...startOf({ soldier, events: [] }), startAs };
  await owner.post('/sync', { uid: owner.uid, spaces: [start] });
  return start.id;
}

export async function admitTo(spaceId, owner, joiner, role) {
  const { code } = (await owner.post(`/spaces/${spaceId}/invitations`, { role })).body;
  await joiner.post(`/invitations/${code}/accept`);
  await owner.put(`/spaces/${spaceId}/members/${joiner.uid}`);
}

/** With no `reader`, it is for a soldier who has not joined. */
export const write = (writer, spaceId, reader, own = {}) =>
  writer.post('/letters', {
    draftId: randomUUID(),
    spaceId,
    toUid: reader?.uid ?? null,
    text: '보고 싶어',
    paper: 'sprig',
    ...own,
  });

export const uploadPhoto = async (account, image = plainImage()) =>
  (await account.post('/letter-photos', await image.jpeg().toBuffer())).body.id;

export const messagesWith = async (account, id, query = '') =>
  (await account.get(`/conversations/${id}${query}`)).body.items;

export const conversationWith = async (account, id) =>
  (await account.get('/conversations')).body.items.find((each) => each.id === id);

/** He owns a space with his linked partner and his mother. `member` makes an account by name. */
export async function correspondents(member, terms = {}) {
  const [him, her, mum] = await Promise.all(
    ['민준', '서연', '엄마'].map((displayName) => member({ displayName }))
  );
  const id = await startSpace(him, 'soldier', terms);
  await admitTo(id, him, her, 'partner');
  await admitTo(id, him, mum, 'family');
  return { him, her, mum, id };
}
