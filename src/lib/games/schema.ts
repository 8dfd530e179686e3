/** Games as they are stored and posted. A seed and the moves made give the whole game again. */
import { z } from 'zod';

export const GAME_IDS = ['dig', '2048'] as const;
export type GameId = (typeof GAME_IDS)[number];

/** Left, up, down and right. */
export const MOVES = ['L', 'U', 'D', 'R'] as const;
export type Move = (typeof MOVES)[number];

/** A game ends here. Reaching the 2048 tile takes about a thousand moves. */
export const MAX_MOVES = 50_000;

export const runSchema = z.object({
  seed: z.uint32(),
  moves: z
    .string()
    .max(MAX_MOVES)
    .regex(/^[UDLR]*$/),
  score: z.int32().min(0),
});
export type Run = z.infer<typeof runSchema>;

/** The board is kept beside its moves, so that a long game opens as fast as a short one. */
const mergeGameSchema = runSchema.extend({
  /** Row by row: 0 for an empty cell, n for the tile worth 2ⁿ. */
  cells: z.array(z.int().min(0).max(17)).length(16),
  /** The player has won and chosen to play on. */
  continued: z.boolean(),
});
export type MergeGame = z.infer<typeof mergeGameSchema>;

const bestSchema = runSchema.extend({ postedAt: z.iso.datetime().optional() });
export type Best = z.infer<typeof bestSchema>;

export const gamesSchema = z.object({
  playing: z.object({ dig: runSchema.optional(), '2048': mergeGameSchema.optional() }),
  best: z.partialRecord(z.enum(GAME_IDS), bestSchema),
});
export type Games = z.infer<typeof gamesSchema>;
