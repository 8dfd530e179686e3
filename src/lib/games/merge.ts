/** The rules of 2048. A cell holds 0, or the level n of a tile worth 2ⁿ. */
import { chance } from './chance';
import { MAX_MOVES, type MergeGame, type Move, MOVES } from './schema';

export const SIDE = 4;
/** The tile worth 2048: a general's first star. */
const WINNING_LEVEL = 11;
const SHARE_OF_FOURS = 0.1;

const PLACES = [0, 1, 2, 3];
export const ROWS = PLACES.map((row) => PLACES.map((column) => row * SIDE + column));
const COLUMNS = PLACES.map((column) => PLACES.map((row) => row * SIDE + column));
const backwards = (lines: number[][]): number[][] => lines.map((line) => [...line].reverse());

/** The cells of each line, starting at the edge that the tiles move towards. */
const LINES: Record<Move, number[][]> = {
  L: ROWS,
  R: backwards(ROWS),
  U: COLUMNS,
  D: backwards(COLUMNS),
};

/** Where one tile went. Two that end in the same cell have merged. */
export interface Journey {
  from: number;
  to: number;
  level: number;
}

export interface MergeStep {
  game: MergeGame;
  journeys: Journey[];
}

interface Slide {
  cells: number[];
  journeys: Journey[];
  gained: number;
}

function slide(before: readonly number[], move: Move): Slide {
  const after: Slide = { cells: before.map(() => 0), journeys: [], gained: 0 };
  for (const line of LINES[move]) {
    let filled = 0;
    let unmerged = 0;
    for (const from of line) {
      const level = before[from];
      if (!level) continue;
      const merges = level === unmerged;
      const to = line[merges ? filled - 1 : filled++]!;
      after.cells[to] = merges ? level + 1 : level;
      after.journeys.push({ from, to, level });
      if (merges) after.gained += 2 ** (level + 1);
      unmerged = merges ? 0 : level;
    }
  }
  return after;
}

/** Adds the game's tile number `serial` in an empty cell. */
function withRecruit(cells: number[], seed: number, serial: number): number[] {
  const empty = cells.map((_, cell) => cell).filter((cell) => !cells[cell]);
  const chosen = empty[Math.floor(chance(seed, serial * 2) * empty.length)];
  const level = chance(seed, serial * 2 + 1) < SHARE_OF_FOURS ? 2 : 1;
  return cells.map((present, cell) => (cell === chosen ? level : present));
}

export function startMerge(seed: number): MergeGame {
  const cells = withRecruit(withRecruit(Array<number>(SIDE * SIDE).fill(0), seed, 0), seed, 1);
  return { seed, moves: '', score: 0, cells, continued: false };
}

/** Gives nothing for a move that shifts no tile. */
export function playMerge(game: MergeGame, move: Move): MergeStep | undefined {
  const { cells, journeys, gained } = slide(game.cells, move);
  if (game.moves.length >= MAX_MOVES || journeys.every(({ from, to }) => from === to)) {
    return undefined;
  }
  return {
    journeys,
    game: {
      ...game,
      moves: game.moves + move,
      score: game.score + gained,
      cells: withRecruit(cells, game.seed, game.moves.length + 2),
    },
  };
}

export const topLevel = ({ cells }: MergeGame): number => Math.max(...cells);

/** `won` lasts until the player chooses to play on. */
export function mergeStatus(game: MergeGame): 'playing' | 'won' | 'over' {
  if (topLevel(game) >= WINNING_LEVEL && !game.continued) return 'won';
  return MOVES.some((move) => playMerge(game, move)) ? 'playing' : 'over';
}
