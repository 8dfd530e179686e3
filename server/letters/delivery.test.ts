import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { linkPartners } from '../../test/server/client';
import { testServer } from '../../test/server/harness';
import {
  admitTo,
  conversationWith,
  correspondents,
  inDays,
  messagesWith,
  startSpace,
  uploadPhoto,
  write,
} from '../../test/server/letters';

const server = testServer();
const sealed = (days, until = 'date') => ({ seal: { until, day: inDays(days) } });
const statesWith = async (account, id) =>
  (await messagesWith(account, id)).map(({ state }) => state);

async function moveDischarge(account, id, days) {
  const sync = (spaces) => account.post('/sync', { uid: account.uid, spaces });
  const [{ seq, records }] = (await sync([])).body.updates;
  const to = { ...records.soldier, dischargeOverride: inDays(days) };
  const change = { id: randomUUID(), key: 'soldier', from: records.soldier, to, seen: seq };
  await sync([{ id, seq, changes: [change] }]);
}

test('a seal holds until midnight in Korea', async () => {
  const { him, her, id } = await correspondents(server.member);
  const photo = await uploadPhoto(her);
  const letter = (await write(her, id, him, { ...sealed(2), photoIds: [photo] })).body;
  const envelope = { state: 'sealed', number: 1, text: null, photos: [] };

  server.clock.set(`${inDays(1)}T23:59:59.999+09:00`);
  expect((await him.post(`/letters/${letter.id}/open`)).body).toMatchObject(envelope);
  expect(await messagesWith(him, her.uid, '?whole=true')).toMatchObject([envelope]);
  expect((await him.get(`/letter-photos/${photo}`)).status).toBe(404);
  expect(await conversationWith(him, her.uid)).toMatchObject({ sealed: 1, unreadLetters: 0 });

  server.clock.advance(1);
  expect(await conversationWith(him, her.uid)).toMatchObject({
    sealed: 0,
    unreadLetters: 1,
    arrivedAt: server.clock.now().toISOString(),
  });
  expect((await him.post(`/letters/${letter.id}/open`)).body.text).toBe('보고 싶어');
  expect((await him.get(`/letter-photos/${photo}`)).status).toBe(200);
});

test('a seal follows his discharge to a later day, and to an earlier one only if she agrees', async () => {
  const { him, her, id } = await correspondents(server.member, { dischargeOverride: inDays(100) });
  const letter = (await write(her, id, him, sealed(90, 'discharge'))).body;
  const opening = async () => (await him.post(`/letters/${letter.id}/open`)).body;
  expect(letter.seal.day).toBe(inDays(100));

  await moveDischarge(him, id, 110);
  await moveDischarge(him, id, 0);
  await him.post(`/conversations/${her.uid}/earlier`, { day: inDays(0) });
  await her.post(`/conversations/${him.uid}/earlier`, { day: inDays(50) });
  expect(await opening()).toMatchObject({ text: null, seal: { day: inDays(110) } });
  expect((await conversationWith(her, him.uid)).earlierDay).toBe(inDays(0));
  expect((await write(her, id, him, sealed(110, 'discharge'))).body.state).toBe('sealed');

  await her.post(`/conversations/${him.uid}/earlier`, { day: inDays(0) });
  expect(await opening()).toMatchObject({ text: '보고 싶어', dischargeDate: inDays(0) });
});

test('letters wait until their own writer has confirmed that the account is his', async () => {
  const [him, her, mum] = await server.members(3);
  const id = await startSpace(her, 'partner');
  await admitTo(id, her, mum, 'family');
  for (const writer of [her, her, mum]) await write(writer, id);
  expect(await conversationWith(her, id)).toMatchObject({ name: '민준', waiting: 2 });

  const { code } = (await her.post(`/spaces/${id}/invitations`, { role: 'soldier' })).body;
  await him.post(`/invitations/${code}/accept`);
  expect((await mum.post(`/conversations/${him.uid}/confirm`)).code).toBe('conversationClosed');
  expect((await him.get('/conversations')).body.items).toEqual([]);

  await her.put(`/spaces/${id}/members/${him.uid}`);
  expect(await messagesWith(him, her.uid)).toMatchObject([{ number: 2 }, { number: 1 }]);
  await write(mum, id, him);
  expect(await statesWith(mum, him.uid)).toEqual(['waiting', 'waiting']);
  expect(await messagesWith(him, mum.uid)).toEqual([]);
  await mum.post(`/conversations/${him.uid}/confirm`);
  expect(await messagesWith(him, mum.uid)).toMatchObject([{ number: 2 }, { number: 1 }]);
});

test('her waiting letters reach him when her space is merged into his', async () => {
  const [him, her] = await server.members(2);
  const [his, hers] = [await startSpace(him, 'soldier'), await startSpace(her, 'partner')];
  await write(her, hers);
  await admitTo(his, him, her, 'partner');
  await her.post(`/spaces/${hers}/merge`, { into: his, keepLink: false });
  expect(await statesWith(him, her.uid)).toEqual(['delivered']);
});

test('a seal goes back when a merge has made its writer ask to join, and she is declined', async () => {
  const [him, her, mum] = await server.members(3);
  const [his, hers] = [await startSpace(him, 'soldier'), await startSpace(her, 'partner')];
  await admitTo(his, him, mum, 'family');
  await write(mum, his, him, sealed(9));
  await admitTo(hers, her, him, 'soldier');
  await him.post(`/spaces/${his}/merge`, { into: hers, keepLink: false });
  expect(await statesWith(mum, him.uid)).toEqual(['sealed']);
  await him.delete(`/spaces/${hers}/members/${mum.uid}`);
  expect(await statesWith(mum, him.uid)).toEqual(['returned']);
});

test('letters that waited for a former partner do not reach the next', async () => {
  const [him, her, next] = await server.members(3);
  await linkPartners(her, him);
  const id = await startSpace(her, 'partner');
  await write(her, id);
  expect(await statesWith(her, him.uid)).toEqual(['waiting']);
  await him.delete('/partner');
  await admitTo(id, her, next, 'soldier');
  expect(await statesWith(next, her.uid)).toEqual([]);
  expect(await statesWith(her, next.uid)).toEqual(['returned']);
});

test.each([
  ['an unlink', 'her', ({ her }) => her.delete('/partner')],
  ['a removal', 'mum', ({ him, mum, id }) => him.delete(`/spaces/${id}/members/${mum.uid}`)],
  ['his block', 'her', ({ him, her }) => him.put(`/blocks/${her.uid}`)],
  ['a member’s block', 'mum', ({ him, mum }) => mum.put(`/blocks/${him.uid}`)],
])('after %s both keep what was delivered, and seals go back', async (_, who, part) => {
  const people = await correspondents(server.member);
  const { him, id, [who]: other } = people;
  const delivered = (await write(other, id, him)).body;
  const back = (await write(other, id, him, sealed(1))).body;
  await write(him, id, other, sealed(1));
  await part(people);

  server.clock.set(`${inDays(2)}T12:00:00+09:00`);
  expect(await statesWith(other, him.uid)).toEqual(['returned', 'delivered']);
  expect(await statesWith(him, other.uid)).toEqual(['returned', 'delivered']);
  expect((await him.post(`/letters/${back.id}/open`)).status).toBe(404);
  expect((await conversationWith(other, him.uid)).spaceId).toBeNull();
  expect((await write(him, id, other)).code).toBe('conversationClosed');
  const edit = { draftId: delivered.draftId, text: '마지막 말' };
  expect((await write(other, id, undefined, edit)).code).toBe('conversationClosed');
  expect((await him.post(`/letters/${delivered.id}/open`)).body.text).toBe('보고 싶어');
});

test('a returned letter can be sent again', async () => {
  const { him, mum, id } = await correspondents(server.member);
  const { draftId } = (await write(mum, id, him, sealed(9))).body;
  await mum.delete(`/spaces/${id}/members/${mum.uid}`);
  await admitTo(id, him, mum, 'family');
  await write(mum, id, him, { draftId });
  expect(await messagesWith(him, mum.uid)).toMatchObject([{ state: 'delivered', number: 1 }]);
});

test('deleting an account erases its letters, and gives back those it never opened', async () => {
  const { him, her, id } = await correspondents(server.member);
  const hers = (await write(her, id, him, { photoIds: [await uploadPhoto(her)] })).body;
  await him.post(`/letters/${hers.id}/open`);
  await him.post(`/messages/${hers.id}/report`, { reason: 'other' });
  await write(him, id, her, sealed(9));
  await her.delete('/account', { deletePosts: false });

  const left = `SELECT FROM letters l WHERE l::text LIKE '%' || $1 || '%'
    UNION ALL SELECT FROM letter_photos WHERE uploader_id = $1::uuid
    UNION ALL SELECT FROM report_cases UNION ALL SELECT FROM images`;
  expect(await server.db.run(left, [her.uid])).toBe(0);
  expect(await conversationWith(him, her.uid)).toBeUndefined();
  expect((await him.get(`/conversations/${her.uid}`)).status).toBe(404);
  expect(await statesWith(him, id)).toEqual(['returned']);
});
