/** Games as they are stored and posted. A seed and the moves made give the whole game again. */
import * as v from 'valibot';

import { instantSchema } from '../dates/schema';
import { integerSchema, keyedSchema, recordOf } from '../schemas';

export const GAME_IDS = ['dig', '2048'] as const;
export type GameId = (typeof GAME_IDS)[number];

/** Left, up, down and right. */
export const MOVES = ['L', 'U', 'D', 'R'] as const;
export type Move = (typeof MOVES)[number];

/** A game ends here. Reaching the 2048 tile takes about a thousand moves. */
export const MAX_MOVES = 50_000;

export const runSchema = v.object({
  seed: v.pipe(integerSchema, v.minValue(0), v.ltValue(2 ** 32)),
  moves: v.pipe(v.string(), v.maxLength(MAX_MOVES), v.regex(/^[UDLR]*$/)),
  score: v.pipe(integerSchema, v.minValue(0), v.ltValue(2 ** 31)),
});
export type Run = v.InferOutput<typeof runSchema>;

/** The board is kept beside its moves, so that a long game opens as fast as a short one. */
const mergeGameSchema = v.object({
  ...runSchema.entries,
  /** Row by row: 0 for an empty cell, n for the tile worth 2ⁿ. */
  cells: v.pipe(v.array(v.pipe(integerSchema, v.minValue(0), v.maxValue(17))), v.length(16)),
  /** The player has won and chosen to play on. */
  continued: v.boolean(),
});
export type MergeGame = v.InferOutput<typeof mergeGameSchema>;

const bestSchema = v.object({ ...runSchema.entries, postedAt: v.optional(instantSchema) });
export type Best = v.InferOutput<typeof bestSchema>;

export const gamesSchema = v.object({
  playing: v.pipe(
    keyedSchema,
    v.object({ dig: v.optional(runSchema), '2048': v.optional(mergeGameSchema) })
  ),
  best: recordOf(v.picklist(GAME_IDS), bestSchema),
});
export type Games = v.InferOutput<typeof gamesSchema>;
