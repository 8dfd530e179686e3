import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';

import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/lib/dates/day';
import { linkPartners } from '../../test/server/client';
import { everythingStored, unbalancedUsers, waitingForLocks } from '../../test/server/database';
import { eventually, testServer } from '../../test/server/harness';
import { uploadPicture } from '../../test/server/images';
import { sweepExpired } from '../db/sweep';
import { queueMail } from '../mail/queue';

const server = testServer();

const postWithPhoto = async (user) =>
  (await user.post('/posts', { text: 'With a photo', imageId: (await uploadPicture(user)).id }))
    .body;

test('PATCH /me changes the name and accepts the terms, and nothing else', async () => {
  const user = await server.signIn();
  const change = { displayName: ' 곰신 '.normalize('NFD'), points: 999, operator: true };
  expect((await user.patch('/me', change)).body).toMatchObject({
    displayName: '곰신',
    points: 0,
    operator: false,
    termsAccepted: false,
  });
  expect((await user.patch('/me', { termsAccepted: true })).body).toMatchObject({
    displayName: '곰신',
    termsAccepted: true,
  });
});

test.each([
  ['  ', 'required'],
  ['\u200b', 'required'],
  ['\u3164 \u2800', 'required'],
  ['운영자', 'staffName'],
  ['[마중] 운 영\u3164자', 'staffName'],
  ['Ａdmin1', 'staffName'],
  ['가'.repeat(21), 'tooLong:20'],
  ['two\nlines', 'badCharacter'],
  ['\u202ereversed', 'badCharacter'],
])('the name %j is refused as %s', async (displayName, problem) => {
  const { body } = await (await server.member()).patch('/me', { displayName });
  expect(body.error.fields).toEqual({ displayName: problem });
});

test('an operator may go by 운영자, and anyone by a name that only contains a staff word', async () => {
  const rename = async (options, displayName) =>
    (await (await server.member(options)).patch('/me', { displayName })).status;
  expect([await rename({ operator: true }, '운영자'), await rename({}, 'Badminton')]).toEqual([
    200, 200,
  ]);
});

test.each(['\u200b', '\u3164'])(
  'fault: a post of only %j is refused and earns nothing',
  async (text) => {
    const user = await server.member();
    expect((await user.post('/posts', { text })).body.error.fields).toEqual({ text: 'required' });
    expect((await user.get('/me')).body.points).toBe(0);
  }
);

test('answers that an earlier release stored are cut down to their id and numbers', async () => {
  const { uid } = await server.member();
  await server.db.run(`INSERT INTO idempotency_keys VALUES ($1, 'old', '', $2, 'infinity')`, [
    uid,
    { id: '7', earned: 5, text: 'Hello', partner: { displayName: 'Gone' } },
  ]);
  await server.db.run(readFileSync('db/migrations/0031_receipts.sql', 'utf8'));
  const { answer } = await server.db.one(`SELECT answer FROM idempotency_keys WHERE key = 'old'`);
  expect(answer).toEqual({ id: '7', earned: 5 });
});

test("fault: deleting an account leaves no trace of it, and the other user's data whole", async () => {
  const [leaver, stayer] = [await server.member({ displayName: 'Leaver' }), await server.member()];
  const otherDevice = await server.signIn(leaver.email);
  await linkPartners(leaver, stayer);
  // Both upload the same file.
  const [leaverPost, stayerPost] = [await postWithPhoto(leaver), await postWithPhoto(stayer)];
  const unposted = await uploadPicture(leaver);
  const answers = [
    await leaver.post(
      `/posts/${stayerPost.id}/comments`,
      { text: 'Hello' },
      { 'Idempotency-Key': 'a-comment' }
    ),
    await leaver.post('/reports', { kind: 'post', targetId: stayerPost.id, reason: 'other' }),
    await leaver.post('/cheers', { stickerId: 'heart', text: 'cheer sent' }),
    await stayer.post('/cheers', { stickerId: 'heart', text: 'cheer received' }),
    await stayer.patch('/me', { language: 'en' }),
    await leaver.put('/push', { token: 'push token' }),
  ];
  expect(answers.filter((answer) => answer.code)).toEqual([]);
  await queueMail(
    server.db,
    leaver.uid,
    { subject: 'Later', text: 'unsent mail' },
    new Date(Date.now() + DAY_MS)
  );

  expect(
    (await leaver.delete('/account', undefined, { 'Idempotency-Key': 'deletion' })).status
  ).toBe(204);

  const stored = await everythingStored(server.db);
  for (const trace of [
    leaver.uid,
    leaver.email,
    'Leaver',
    'cheer sent',
    'cheer received',
    'push token',
    'unsent mail',
  ]) {
    expect(stored).not.toContain(trace);
  }
  expect((await otherDevice.get('/me')).status).toBe(401);
  for (const url of [leaverPost.imageUrl, unposted.url])
    expect((await server.guest.get(url)).status).toBe(404);
  expect((await stayer.get(`/posts/${leaverPost.id}`)).body.post).toMatchObject({
    text: 'With a photo',
    authorUid: null,
    authorName: null,
    imageUrl: null,
  });

  expect((await stayer.get('/me')).body).toMatchObject({ points: 5, partnerUid: null });
  expect((await server.guest.get(stayerPost.imageUrl)).status).toBe(200);
  expect((await stayer.get(`/posts/${stayerPost.id}`)).body).toMatchObject({
    post: { authorUid: stayer.uid, commentCount: 1 },
    comments: { items: [{ text: 'Hello', authorUid: null }] },
  });
  expect(await unbalancedUsers(server.db)).toEqual([]);
  expect((await server.signIn(leaver.email)).uid).not.toBe(leaver.uid);
});

test('posts and comments go with the account when that is asked for', async () => {
  const [leaver, stayer] = [await server.member(), await server.member()];
  const [leaverPost, stayerPost] = [await postWithPhoto(leaver), await postWithPhoto(stayer)];
  for (const user of [leaver, stayer]) {
    for (const { id } of [leaverPost, stayerPost])
      await user.post(`/posts/${id}/comments`, { text: 'Hello' });
  }
  await leaver.delete('/account', { deletePosts: true });
  expect((await stayer.get(`/posts/${leaverPost.id}`)).status).toBe(404);
  expect((await stayer.get(`/posts/${stayerPost.id}`)).body).toMatchObject({
    post: { commentCount: 1 },
    comments: { items: [{ authorUid: stayer.uid }] },
  });
});

test('calls that race with a deletion succeed or are refused, and leave nothing behind', async () => {
  const [leaver, stayer] = [await server.member(), await server.member()];
  await linkPartners(leaver, stayer);
  const burst = () => [
    leaver.post('/posts', { text: 'Last words' }),
    leaver.get('/me'),
    leaver.post('/cheers', { stickerId: 'star' }),
    stayer.post('/cheers', { stickerId: 'star' }),
  ];
  const answers = await Promise.all([
    ...burst(),
    leaver.delete('/account'),
    ...burst(),
    ...burst(),
  ]);
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await everythingStored(server.db)).not.toContain(leaver.uid);
});

test('the sweep frees what has expired, and keeps sessions in use and posted photos', async () => {
  const user = await server.member();
  const [post, unposted] = [await postWithPhoto(user), await uploadPicture(user)];
  await sweepExpired(server.db, new Date());
  expect((await user.get(unposted.url)).status).toBe(200);

  await sweepExpired(server.db, new Date(Date.now() + 8 * DAY_MS));
  expect(await server.db.rows('SELECT * FROM rate_limits')).toEqual([]);
  expect((await user.get(unposted.url)).status).toBe(404);
  expect((await user.get(post.imageUrl)).status).toBe(200);
  expect((await user.get('/me')).status).toBe(200);
});

test('a deletion whose caller hangs up before its body is read does not run with the defaults', async () => {
  const user = await server.member();
  await server.db.transaction(async (tx) => {
    await tx.run('LOCK TABLE rate_limits');
    const body = JSON.stringify({ deletePosts: true });
    const headers = { Authorization: `Bearer ${user.token}`, 'Content-Length': body.length };
    const sending = request(`${server.url}/account`, { method: 'DELETE', headers }).end(body);
    await eventually(() => waitingForLocks(server.db)).toBe(1);
    await once(sending.destroy(), 'error');
    await server.guest.get('/health');
  });
  for (const text of ['Still', 'here'])
    expect((await user.post('/posts', { text })).status).toBe(201);
});
