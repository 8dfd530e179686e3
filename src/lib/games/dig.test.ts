import fc from 'fast-check';
import { expect, test } from 'vitest';

import { digToTheEnd } from '../../../test/helpers/games';
import { FULL_STAMINA, isSpent, playDig, rowNow, startDig } from './dig';
import { GROUNDS, LAYER_DEPTH, rowAt, WIDTH } from './ground';
import { isUnderWay, REPLAYS } from './replay';
import { MOVES } from './schema';

const upTo = (count) => Array.from({ length: count }, (_, index) => index);
const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

/** A digger right above `ground`, in a row that he has cleared. */
function above(ground, own = {}) {
  const depth = upTo(60).find((each) => rowAt(1, each + 1).includes(ground));
  const column = rowAt(1, depth + 1).indexOf(ground);
  const galleries = Array(depth + 1).fill({ left: 0, right: WIDTH - 1, entry: 0 });
  return { ...startDig(1), depth, column, galleries, stamina: 20, ...own };
}

test.each([
  ['soil', {}, { stamina: 19, score: 10 }],
  ['gravel', { swings: 2 }, { stamina: 17, swings: 2 }],
  ['rock', {}, { stamina: 14 }],
  ['rock', { swings: 2 }, { stamina: 19, swings: 1 }],
  ['rock', { stamina: 1 }, { stamina: 0, score: 10 }],
  ['biscuit', { stamina: 1 }, { stamina: 8 }],
  ['pie', { stamina: 45 }, { stamina: FULL_STAMINA }],
  ['pickaxe', { swings: 1 }, { swings: 4 }],
  ['casing', {}, { streak: 1, score: 30 }],
  ['casing', { streak: 2 }, { streak: 3, score: 70 }],
  ['casing', { streak: 5 }, { streak: 5, score: 110 }],
  ['pass', { streak: 3 }, { streak: 3, score: 160 }],
])('digging down into %s with %j gives %j', (ground, before, after) => {
  expect(playDig(above(ground, before), 'D').game).toMatchObject(after);
});

test('a streak ends when a casing is left in the row above', () => {
  const start = above('casing', { streak: 3, stamina: 50 });
  const beside = playDig({ ...start, column: (start.column + 1) % WIDTH }, 'D').game;
  expect(beside.streak).toBe(3);
  expect(playDig(beside, 'D').game.streak).toBe(0);
});

test('whatever is pressed, the digger stays in his tunnel, gains nothing twice and can be replayed', () => {
  const presses = fc.array(fc.constantFrom(...MOVES), { minLength: 40, maxLength: 120 });
  const property = fc.property(fc.nat(2 ** 32 - 1), presses, (seed, moves) => {
    let game = startDig(seed);
    for (const move of moves) {
      expect(playDig(game, 'D') === undefined).toBe(isSpent(game));
      const step = playDig(game, move);
      if (!step) continue;
      const { score, stamina, swings, streak, depth } = game;
      game = step.game;
      expect(rowNow(game, game.depth)[game.column]).toBe('tunnel');
      expect(game.depth).toBe(move === 'D' ? depth + 1 : depth);
      expect(game.score >= score && game.stamina >= 0 && game.stamina <= FULL_STAMINA).toBe(true);
      if (step.ground === 'tunnel') expect(game).toMatchObject({ score, stamina, swings, streak });
    }
    expect(REPLAYS.dig(game)).toEqual(game);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test.each(['U', 'LLLL', 'D'.repeat(200)])('the moves %s could not have been made', (moves) => {
  const run = { seed: 1, moves, score: 0 };
  expect(REPLAYS.dig(run)).toBeUndefined();
  expect(isUnderWay({ dig: run }, 'dig')).toBe(false);
});

test('each layer takes more stamina than the one above', () => {
  const efforts = upTo(6).map((layer) =>
    upTo(LAYER_DEPTH * 20)
      .flatMap((each) => rowAt(each, layer * LAYER_DEPTH + (each % LAYER_DEPTH)))
      .reduce((sum, ground) => sum + GROUNDS[ground].cost - (GROUNDS[ground].food ?? 0), 0)
  );
  expect(efforts).toEqual(efforts.toSorted((a, b) => a - b));
});

test('a considered game lasts 60 to 130 moves, and thinking further ahead scores more', () => {
  const [blind, hasty, careful] = [0, 1, 2].map((foresight) => {
    const games = upTo(40).map((seed) => digToTheEnd(seed, foresight));
    const lengths = games.map(({ moves }) => moves.length);
    return { moves: median(lengths), score: median(games.map(({ score }) => score)) };
  });
  expect(hasty.moves).toBeGreaterThan(60);
  expect(careful.moves).toBeLessThan(130);
  expect(hasty.score).toBeGreaterThan(blind.score * 2);
  expect(careful.score).toBeGreaterThan(hasty.score * 1.25);
});

test('a seed gives the same field in every release, or stored runs could not be posted', () => {
  expect(digToTheEnd(1, 2).score).toBe(2180);
});
