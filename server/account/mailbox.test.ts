import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/lib/dates/day';
import { linkPartners } from '../../test/server/client';
import { everythingStored } from '../../test/server/database';
import { testServer } from '../../test/server/harness';
import { sweepExpired } from '../db/sweep';
import { mailboxOf } from './mailbox';

const server = testServer();

const post = (user) => user.post('/posts', { text: 'Hello' });
const isSuspended = async (user) => (await user.get('/me')).body.suspended;
const hashOf = async ({ uid }) =>
  (await server.db.one(`SELECT encode(mailbox_hash, 'hex') AS hex FROM users WHERE id = $1`, [uid]))
    .hex;

async function setSuspended({ uid }, method = 'PUT') {
  const operator = await server.member({ operator: true });
  await operator.call(method, `/operator/suspensions/${uid}`);
}

test.each([
  ['kim+1@naver.com', 'kim@naver.com'],
  ['k.im@naver.com', 'k.im@naver.com'],
  ['k.i.m+a+b@googlemail.com', 'kim@gmail.com'],
  ['kim@hanmail.net', 'kim@daum.net'],
])('%s is delivered to %s', (email, mailbox) => {
  expect(mailboxOf(email)).toBe(mailbox);
});

test('an account from before mailboxes were hashed has its hash once a server has started', async () => {
  const old = await server.db.one(
    `INSERT INTO users (email, display_name) VALUES ('old+1@example.com', 'Old') RETURNING id AS uid`
  );
  await server.spawn();
  expect(await hashOf(old)).toBe(await hashOf(await server.signIn('old+2@example.com')));
});

test('fault: the daily cap holds across the addresses of a mailbox, and across a deletion', async () => {
  server.clock.set('2027-01-08T03:00:00Z');
  const [first, second] = await Promise.all(
    [1, 2].map((tag) => server.member({ email: `kim+${tag}@example.com` }))
  );
  const posts = await Promise.all(
    Array.from({ length: 16 }, (_, at) => post(at % 2 ? first : second))
  );
  expect(posts.reduce((sum, { body }) => sum + body.earned, 0)).toBe(50);

  for (const user of [first, second]) await user.delete('/account');
  const again = await server.member({ email: first.email });
  expect((await post(again)).body.earned).toBe(0);
  server.clock.advance(DAY_MS);
  expect((await post(again)).body.earned).toBe(5);
});

test('fault: a suspension holds for the mailbox and outlasts a deletion, until it is lifted', async () => {
  const [first, second] = [
    await server.signIn('lee@example.com'),
    await server.signIn('lee+2@example.com'),
  ];
  await setSuspended(first);
  expect(await isSuspended(second)).toBe(true);
  for (const user of [first, second]) await user.delete('/account');

  const again = await server.signIn('lee+3@example.com');
  expect((await post(again)).code).toBe('suspended');
  await setSuspended(again, 'DELETE');
  expect(await isSuspended(await server.signIn(again.email))).toBe(false);
});

test('the hash of a deleted account’s mailbox is gone after a year', async () => {
  const user = await server.member();
  const hash = await hashOf(user);
  await post(user);
  await setSuspended(user);
  await user.delete('/account');
  expect(await everythingStored(server.db)).toContain(hash);
  await sweepExpired(server.db, new Date(Date.now() + 366 * DAY_MS));
  expect(await everythingStored(server.db)).not.toContain(hash);
});

test('a suspended account links, cheers, and chooses its language and its first name', async () => {
  const [user, partner] = [await server.signIn(), await server.member()];
  await setSuspended(user);
  await setSuspended(partner);
  await linkPartners(user, partner);
  expect((await user.post('/cheers', { stickerId: 'heart' })).status).toBe(201);
  expect((await user.patch('/me', { displayName: '서연' })).status).toBe(200);
  expect((await user.patch('/me', { language: 'en' })).status).toBe(200);
  expect((await user.patch('/me', { displayName: '욕설' })).code).toBe('suspended');
});
