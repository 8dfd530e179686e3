/** Plays a run again from its seed. The server believes no other score. */
import { type DigGame, isSpent, playDig, startDig } from './dig';
import { mergeStatus, playMerge, startMerge } from './merge';
import type { GameId, Games, MergeGame, Move, Run } from './schema';

function replay<Game>(
  start: Game,
  play: (game: Game, move: Move) => { game: Game } | undefined,
  moves: string
): Game | undefined {
  let game = start;
  for (const move of moves) {
    const step = play(game, move as Move);
    if (!step) return undefined;
    game = step.game;
  }
  return game;
}

/** Each gives nothing if one of the moves could not have been made. */
export const REPLAYS = {
  dig: ({ seed, moves }: Run): DigGame | undefined => replay(startDig(seed), playDig, moves),
  '2048': ({ seed, moves }: Run): MergeGame | undefined =>
    replay(startMerge(seed), playMerge, moves),
} satisfies Record<GameId, (run: Run) => Run | undefined>;

/** Whether the stored game has begun and not yet ended. */
export function isUnderWay({ dig, '2048': merge }: Games['playing'], id: GameId): boolean {
  if (id === '2048') return Boolean(merge?.moves && mergeStatus(merge) !== 'over');
  const game = dig?.moves && REPLAYS.dig(dig);
  return Boolean(game && !isSpent(game));
}
