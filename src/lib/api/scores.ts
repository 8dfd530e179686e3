/** The games' leaderboards. A score is posted with the moves that earned it. */
import * as v from 'valibot';

import { GAME_IDS, runSchema } from '../games/schema';

export const gameParamsSchema = v.object({ game: v.picklist(GAME_IDS) });

export const newScoreSchema = v.object({ ...runSchema.entries, ...gameParamsSchema.entries });
export type NewScore = v.InferOutput<typeof newScoreSchema>;

/** Equal scores share a place. */
export interface Placing {
  place: number;
  score: number;
  uid: string;
  /** Null for someone who is suspended, or whom the reader has blocked. */
  displayName: string | null;
}

export interface Leaderboard {
  top: Placing[];
  own: Placing | null;
  players: number;
}

export interface ScoreReplies {
  'GET /scores/:game': Leaderboard;
  'POST /scores': Placing;
  'DELETE /scores/:game': null;
}
