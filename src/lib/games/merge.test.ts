import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { mergeToTheEnd } from '../../../test/helpers/games';
import { mergeStatus, playMerge, startMerge } from './merge';
import { REPLAYS } from './replay';
import { gamesSchema, MAX_MOVES, MOVES } from './schema';
import { spritesOf } from './sprites';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2048 });
const boardOf = (cells, own = {}) => ({
  ...startMerge(1),
  cells: [...cells, ...Array(16 - cells.length).fill(0)],
  ...own,
});
const worth = (cells) => cells.reduce((sum, level) => sum + (level && 2 ** level), 0);
const anyBoard = (least, most) =>
  fc.array(fc.integer({ min: least, max: most }), { minLength: 16, maxLength: 16 }).map(boardOf);
const anyMove = fc.constantFrom(...MOVES);

/** The board after a move, without the tile that the move brought in. */
function slid({ game, journeys }) {
  return game.cells.map((level, cell) => (journeys.some(({ to }) => to === cell) ? level : 0));
}

test.each([
  [[0, 0, 1, 0], 'L', [1, 0, 0, 0], 0],
  [[1, 0, 0, 1], 'L', [2, 0, 0, 0], 4],
  [[1, 1, 1, 0], 'L', [2, 1, 0, 0], 4],
  [[1, 1, 1, 0], 'R', [0, 0, 1, 2], 4],
  [[1, 1, 1, 1], 'L', [2, 2, 0, 0], 8],
  [[1, 1, 2, 3], 'L', [2, 2, 3, 0], 4],
  [[2, 1, 1, 0], 'L', [2, 2, 0, 0], 4],
  [[1, 2, 1, 0], 'R', [0, 1, 2, 1], 0],
])('the row %j moved %s becomes %j and scores %i', (row, move, after, score) => {
  const step = playMerge(boardOf(row), move);
  expect([slid(step).slice(0, 4), step.game.score]).toEqual([after, score]);
});

test('up and down do to columns what left and right do to rows', () => {
  const turned = (cells) => cells.map((_, at) => cells[(at % 4) * 4 + Math.floor(at / 4)]);
  holds(anyBoard(0, 3), fc.constantFrom('LU', 'RD'), (game, [across, along]) => {
    const [step, twin] = [playMerge(game, across), playMerge(boardOf(turned(game.cells)), along)];
    expect(twin && turned(slid(twin))).toEqual(step && slid(step));
  });
});

test('a move keeps what the tiles are worth, adds one 2 or 4, and scores what it merged', () => {
  holds(anyBoard(0, 4), anyMove, (game, move) => {
    const step = playMerge(game, move);
    fc.pre(step !== undefined);
    const sprites = spritesOf(step.game.cells, step.journeys);
    const levels = (kind) =>
      sprites.filter((each) => each.entrance === kind).map(({ level }) => level);

    expect(worth(slid(step))).toBe(worth(game.cells));
    expect([[1], [2]]).toContainEqual(levels('new'));
    expect(step.game.score).toBe(worth(levels('merged')));
    expect(levels('slides').sort()).toEqual(game.cells.filter(Boolean).sort());
  });
});

test('a full board is over exactly when no neighbours match', () => {
  holds(anyBoard(1, 17), (board) => {
    const { cells } = board;
    const match = cells.some(
      (level, at) => level === cells[at + 4] || (at % 4 < 3 && level === cells[at + 1])
    );
    expect(mergeStatus({ ...board, continued: true })).toBe(match ? 'playing' : 'over');
  });
});

test('two colonels win, once', () => {
  const { game } = playMerge(boardOf([10, 10]), 'L');
  expect(mergeStatus(game)).toBe('won');
  expect(mergeStatus({ ...game, continued: true })).toBe('playing');
});

test('any game ends, can be stored, and replays from its seed, but not with a move more', () => {
  holds(fc.nat(2 ** 32 - 1), anyMove, (seed, move) => {
    const game = mergeToTheEnd(seed);
    expect(mergeStatus(game)).toBe('over');
    expect(v.parse(gamesSchema, { playing: { 2048: game }, best: {} }).playing[2048]).toEqual(game);
    expect(REPLAYS[2048](game)).toEqual(game);
    expect(REPLAYS[2048]({ ...game, moves: game.moves + move })).toBeUndefined();
  });
});

test('a game ends at the most moves that can be stored', () => {
  expect(mergeStatus(boardOf([1], { moves: 'L'.repeat(MAX_MOVES) }))).toBe('over');
});

test('a seed deals the same game in every release, or stored runs could not be posted', () => {
  const { score, moves } = mergeToTheEnd(1);
  expect([score, moves.length]).toEqual([1984, 202]);
});
