/** The rules of the digging game: down, left or right, until stamina runs out. */
import { type Ground, GROUNDS, rowAt, WIDTH } from './ground';
import { MAX_MOVES, type Move, type Run } from './schema';

export const FULL_STAMINA = 50;
export const POINTS_PER_METRE = 10;
/** Each casing is worth one share more than the last, up to this many, until one is left behind. */
export const LONGEST_STREAK = 5;

/** The part of one row that is dug out, and the column by which the digger came into it. */
interface Gallery {
  left: number;
  right: number;
  entry: number;
}

export interface DigGame extends Run {
  column: number;
  depth: number;
  stamina: number;
  /** Swings of the pickaxe that are left. */
  swings: number;
  streak: number;
  /** One for each depth so far. */
  galleries: Gallery[];
}

export interface DigStep {
  game: DigGame;
  before: DigGame;
  ground: Ground;
}

export function startDig(seed: number): DigGame {
  const column = Math.floor(WIDTH / 2);
  return {
    seed,
    moves: '',
    score: 0,
    column,
    depth: 0,
    stamina: FULL_STAMINA,
    swings: 0,
    streak: 0,
    galleries: [{ left: 0, right: WIDTH - 1, entry: column }],
  };
}

/** A row as the digger has left it. */
export function rowNow({ seed, galleries }: DigGame, depth: number): Ground[] {
  const dug = galleries[depth];
  return rowAt(seed, depth).map((ground, column) =>
    dug && column >= dug.left && column <= dug.right ? 'tunnel' : ground
  );
}

const columnAfter = ({ column }: DigGame, move: Move): number =>
  column + (move === 'R' ? 1 : move === 'L' ? -1 : 0);

export const isSpent = ({ stamina, moves }: DigGame): boolean =>
  stamina === 0 || moves.length >= MAX_MOVES;

/** What a move would dig into and its cost. Gives nothing upwards or past the field's edge. */
export function ahead(game: DigGame, move: Move): { ground: Ground; cost: number } | undefined {
  if (move === 'U') return undefined;
  const ground = rowNow(game, game.depth + Number(move === 'D'))[columnAfter(game, move)];
  const eased = ground === 'rock' && game.swings > 0;
  return ground && { ground, cost: GROUNDS[eased ? 'soil' : ground].cost };
}

/** The last of the stamina breaks anything, so a digger is never stuck with some to spare. */
export function playDig(before: DigGame, move: Move): DigStep | undefined {
  const next = ahead(before, move);
  if (!next || isSpent(before)) return undefined;
  const { ground, cost } = next;
  const { food = 0, points = 0, swings = 0 } = GROUNDS[ground];
  const descent = Number(move === 'D');
  const [column, depth] = [columnAfter(before, move), before.depth + descent];

  const kept = descent && rowNow(before, before.depth).includes('casing') ? 0 : before.streak;
  const streak = ground === 'casing' ? Math.min(kept + 1, LONGEST_STREAK) : kept;
  const { left = column, right = column, entry = column } = before.galleries[depth] ?? {};
  const gallery = { left: Math.min(left, column), right: Math.max(right, column), entry };

  const game: DigGame = {
    seed: before.seed,
    moves: before.moves + move,
    score: before.score + descent * POINTS_PER_METRE + points * (ground === 'casing' ? streak : 1),
    column,
    depth,
    stamina: Math.min(Math.max(before.stamina - cost, 0) + food, FULL_STAMINA),
    swings: Math.max(before.swings - Number(ground === 'rock'), 0) + swings,
    streak,
    galleries: [...before.galleries.slice(0, depth), gallery],
  };
  return { game, before, ground };
}
