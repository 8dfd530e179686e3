import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';

import { MAX_MOVES } from '../../src/lib/games/schema';
import { digToTheEnd, mergeToTheEnd, runOf } from '../../test/helpers/games';
import { testServer } from '../../test/server/harness';
import { deleteScore, readLeaderboard, saveScore } from './queries';

const server = testServer();
afterEach(() => server.db.run('DELETE FROM scores'));

const dig = (foresight) => ({ game: 'dig', ...runOf(digToTheEnd(1, foresight)) });
const [POOR, GOOD] = [dig(0), dig(2)];
const MERGE = { game: '2048', ...runOf(mergeToTheEnd(1)) };
const boardFor = async (client, game = 'dig') => (await client.get(`/scores/${game}`)).body;
const names = ({ top }) => top.map(({ place, displayName }) => [place, displayName]);

test('each game keeps a best score for each player, equals share a place, and no points are earned', async () => {
  const [first, second, third] = await Promise.all(
    ['First', 'Second', 'Third'].map((displayName) => server.member({ displayName }))
  );
  for (const run of [POOR, GOOD, POOR, MERGE]) await first.post('/scores', run);
  await second.post('/scores', GOOD);
  const { body: own } = await third.post('/scores', POOR);
  const body = await boardFor(third);

  expect(names(body)).toEqual([
    [1, 'First'],
    [1, 'Second'],
    [3, 'Third'],
  ]);
  expect(body).toMatchObject({ top: { 2: own }, own, players: 3 });
  expect(await boardFor(server.guest)).toEqual({ ...body, own: null });
  expect(await boardFor(first, '2048')).toMatchObject({ own: { score: MERGE.score }, players: 1 });
  expect((await first.get('/me')).body.points).toBe(0);
});

test.each([
  ['more than the moves earn', { ...GOOD, score: GOOD.score + 10 }, 'impossibleScore'],
  ['the moves of another seed', { ...MERGE, seed: 2 }, 'impossibleScore'],
  ['the moves of the other game', { ...MERGE, game: 'dig' }, 'impossibleScore'],
  ['a move after the end', { ...POOR, moves: `${POOR.moves}D` }, 'impossibleScore'],
  ['nothing played', { ...POOR, moves: '', score: 0 }, 'impossibleScore'],
  ['no moves to show', { game: 'dig', score: 100 }, 'invalid'],
  ['too many moves', { ...POOR, moves: 'LR'.repeat(MAX_MOVES / 2) + POOR.moves }, 'invalid'],
])('a score with %s is refused', async (_, run, code) => {
  const player = await server.member();
  expect(await player.post('/scores', run)).toMatchObject({ status: 400, code });
  expect(await boardFor(player, run.game)).toEqual({ top: [], own: null, players: 0 });
});

test('after any raises and withdrawals at once, a place is one more than the better scores', async () => {
  const { db } = server;
  const players = await server.members(24);
  const score = fc.oneof(
    fc.constantFrom(0, 15, 16, 17, 255, 256, 4095, 4096, 2 ** 20, 2 ** 24 - 1),
    fc.nat(40),
    fc.nat(2 ** 24 - 1)
  );
  const best = players.map(() => 0);

  for (const round of fc.sample(fc.tuple(...players.map(() => score)), { seed: 1, numRuns: 6 })) {
    await Promise.all(
      round.map((value, at) => {
        best[at] = value && Math.max(best[at], value);
        return value
          ? saveScore(db, players[at].uid, { game: 'dig', score: value }, new Date())
          : deleteScore(db, players[at].uid, 'dig');
      })
    );
    const ranked = best.filter(Boolean).sort((a, b) => b - a);
    for (const [at, { uid }] of players.entries()) {
      const board = await readLeaderboard(db, 'dig', uid);
      expect(board.own?.place ?? 0).toBe(ranked.indexOf(best[at]) + 1);
      expect(board.top.map((each) => each.score)).toEqual(ranked.slice(0, 20));
      expect(board.players).toBe(ranked.length);
    }
  }
});

test('scores go when withdrawn or with the account, and those below move up', async () => {
  const [withdrawing, leaving, staying] = await server.members(3);
  for (const player of [withdrawing, leaving]) {
    for (const run of [GOOD, MERGE]) await player.post('/scores', run);
  }
  expect((await staying.post('/scores', POOR)).body.place).toBe(3);

  await withdrawing.delete('/scores/dig');
  await leaving.delete('/account');
  const own = { place: 1, uid: staying.uid };
  expect(await boardFor(staying)).toMatchObject({ top: [own], own, players: 1 });
  expect(await boardFor(staying, '2048')).toMatchObject({ top: [{ uid: withdrawing.uid }] });
});

test('a blocked name is hidden from the blocker, and a suspended one from all', async () => {
  const [player, reader] = await server.members(2);
  await player.post('/scores', GOOD);
  await reader.put(`/blocks/${player.uid}`);
  expect(names(await boardFor(reader))).toEqual([[1, null]]);
  expect(names(await boardFor(server.guest))).toEqual([[1, 'Member']]);

  await (await server.member({ operator: true })).put(`/operator/suspensions/${player.uid}`);
  expect(names(await boardFor(server.guest))).toEqual([[1, null]]);
});
