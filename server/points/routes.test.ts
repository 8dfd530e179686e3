import { expect, test } from 'vitest';

import { allPages } from '../../test/server/client';
import { unbalancedUsers } from '../../test/server/database';
import { testServer } from '../../test/server/harness';
import { refundPoints, spendPoints } from './ledger';

const server = testServer();

const post = async (user) => (await user.post('/posts', { text: 'A post' })).body;
const postAtOnce = (user, count) => Promise.all(Array.from({ length: count }, () => post(user)));
const comment = async (user, { id }) =>
  (await user.post(`/posts/${id}/comments`, { text: 'Hi' })).body;
const pointsOf = async (user) => (await user.get('/points')).body;

test('fault: with 45 points earned today, 20 posts at once all succeed and make it 50', async () => {
  server.clock.set('2024-03-04T12:00:00+09:00');
  const user = await server.member();
  await postAtOnce(user, 9);
  expect((await pointsOf(user)).balance).toBe(45);

  const posts = await postAtOnce(user, 20);
  expect(posts.map(({ earned }) => earned).sort()).toEqual([...Array(19).fill(0), 5]);
  expect(await pointsOf(user)).toMatchObject({ balance: 50, earnedToday: 50 });
  expect(await unbalancedUsers(server.db)).toEqual([]);
});

test('an award is cut to what the cap allows, and the ledger explains the balance', async () => {
  server.clock.set('2024-03-04T12:00:00+09:00');
  const user = await server.member();
  const [first] = await postAtOnce(user, 6);
  for (let count = 0; count < 18; count++) expect((await comment(user, first)).earned).toBe(1);
  expect((await post(user)).earned).toBe(2);

  const entries = (await allPages(user, '/points')).flat();
  expect(entries.map(({ reason, amount }) => `${reason} ${amount}`)).toEqual([
    'post 2',
    ...Array(18).fill('comment 1'),
    ...Array(6).fill('post 5'),
  ]);
});

test('only midnight in Korea frees room under the cap: deleting and spending do not', async () => {
  server.clock.set('2024-03-04T00:00:00+09:00');
  const user = await server.member();
  const [first] = await postAtOnce(user, 10);
  await user.delete(`/posts/${first.id}`);
  await spendPoints(server.db, user.uid, 20, server.clock.now());

  server.clock.set('2024-03-04T23:59:59.999+09:00');
  expect((await post(user)).earned).toBe(0);
  server.clock.advance(1);
  await refundPoints(server.db, user.uid, 20, server.clock.now());
  expect((await post(user)).earned).toBe(5);
  expect(await pointsOf(user)).toMatchObject({ balance: 55, earnedToday: 5 });
});

test('spending more than the balance changes nothing', async () => {
  const user = await server.member({ points: 10 });
  await expect(spendPoints(server.db, user.uid, 11, new Date())).rejects.toThrow(
    'not enough points'
  );
  expect(await pointsOf(user)).toMatchObject({ balance: 10, items: [{ amount: 10 }] });
});
