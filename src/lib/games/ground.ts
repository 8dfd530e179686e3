/** What lies under the drill field. Each row follows from the seed and its depth alone. */
import { chance } from './chance';

export const WIDTH = 7;
export const LAYER_DEPTH = 15;

interface Yield {
  /** Stamina that digging it takes. */
  cost: number;
  food?: number;
  points?: number;
  /** Rocks that it lets the digger break as if they were soil. */
  swings?: number;
}

const grounds = {
  tunnel: { cost: 0 },
  soil: { cost: 1 },
  gravel: { cost: 3 },
  rock: { cost: 6 },
  biscuit: { cost: 1, food: 8 },
  pie: { cost: 1, food: 15 },
  pickaxe: { cost: 1, swings: 3 },
  casing: { cost: 1, points: 20 },
  pass: { cost: 1, points: 150 },
} satisfies Record<string, Yield>;

export type Ground = keyof typeof grounds;
export const GROUNDS: Record<Ground, Yield> = grounds;

/** The share of cells that are gravel or rock, and the rows from one ration to the next. */
const LAYERS = [
  { name: 'topsoil', gravel: 0.18, rock: 0.08, rationEvery: 3 },
  { name: 'clay', gravel: 0.25, rock: 0.16, rationEvery: 3 },
  { name: 'grit', gravel: 0.32, rock: 0.24, rationEvery: 3 },
  { name: 'shale', gravel: 0.32, rock: 0.36, rationEvery: 4 },
  { name: 'granite', gravel: 0.3, rock: 0.5, rationEvery: 5 },
  { name: 'bedrock', gravel: 0.3, rock: 0.7, rationEvery: 6 },
] as const;

export type Layer = (typeof LAYERS)[number];

/** The last layer has no bottom. */
export function layerAt(depth: number): Layer {
  return LAYERS[Math.min(Math.floor(depth / LAYER_DEPTH), LAYERS.length - 1)]!;
}

const SHARE_OF_PIES = 0.25;
const ROWS_WITH_CASING = 0.36;
// The large finds come at fixed depths, so that a score owes more to the route than to the seed.
const PICKAXE_EVERY = 14;
const PASS_EVERY = 11;
const ROLLS_PER_ROW = 32;

/** Depth 0 is the surface, along which walking is free. */
export function rowAt(seed: number, depth: number): Ground[] {
  if (depth <= 0) return Array<Ground>(WIDTH).fill('tunnel');
  const { gravel, rock, rationEvery } = layerAt(depth);
  let rolls = depth * ROLLS_PER_ROW;
  const roll = (): number => chance(seed, rolls++);

  const row = Array.from({ length: WIDTH }, roll).map((hardness): Ground =>
    hardness < rock ? 'rock' : hardness < rock + gravel ? 'gravel' : 'soil'
  );
  const free = row.map((_, column) => column);
  function bury(find: Ground): number {
    const column = free.splice(Math.floor(roll() * free.length), 1)[0]!;
    row[column] = find;
    return column;
  }

  if (depth % rationEvery === 0) bury(roll() < SHARE_OF_PIES ? 'pie' : 'biscuit');
  if (roll() < ROWS_WITH_CASING) bury('casing');
  if (depth % PICKAXE_EVERY === 0) bury('pickaxe');
  if (depth % PASS_EVERY === 0) {
    const pass = bury('pass');
    for (const column of free) if (Math.abs(column - pass) === 1) row[column] = 'rock';
  }
  return row;
}
