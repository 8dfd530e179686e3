/** Simulated players, for tests and for balancing the digging game. */
import { isSpent, playDig, startDig } from '../../src/lib/games/dig';
import { playMerge, startMerge } from '../../src/lib/games/merge';

/** What a digger reckons that a unit of stamina and a swing of the pickaxe will earn later. */
const worth = ({ score, stamina, swings }) => score + stamina * 8 + swings * 25;

function bestDig(game, foresight) {
  const steps = foresight ? [...'DLR'].flatMap((move) => playDig(game, move) ?? []) : [];
  // Pacing to and fro in a tunnel is free, and would go on for ever.
  const options = steps
    .filter((step) => step.ground !== 'tunnel' || !/(LR+L|RL+R)$/.test(step.game.moves))
    .map((step) => ({ next: step.game, value: bestDig(step.game, foresight - 1).value }));
  return options.sort((a, b) => b.value - a.value)[0] ?? { value: worth(game) };
}

/** A whole game by someone who thinks `foresight` moves ahead. With none, he digs straight down. */
export function digToTheEnd(seed, foresight = 0) {
  let game = startDig(seed);
  while (!isSpent(game)) game = foresight ? bestDig(game, foresight).next : playDig(game, 'D').game;
  return game;
}

/** Keeps to a corner, for `length` moves or to the end. */
export function mergeToTheEnd(seed, length = Infinity) {
  let game = startMerge(seed);
  while (game.moves.length < length) {
    const step = [...'DLRU'].map((move) => playMerge(game, move)).find(Boolean);
    if (!step) break;
    game = step.game;
  }
  return game;
}

export const runOf = ({ seed, moves, score }) => ({ seed, moves, score });
