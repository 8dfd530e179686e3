/** Each game in progress, and the best run of each. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type GameId, type Games, gamesSchema, type MergeGame, type Run } from '@/lib/games/schema';

import type { SavedSlice } from '../saved-slice';

const initialState: Games = { playing: {}, best: {} };

function keepBest(state: Games, game: GameId, { seed, moves, score }: Run): void {
  if (score > (state.best[game]?.score ?? 0)) state.best[game] = { seed, moves, score };
}

const slice = createSlice({
  name: 'games',
  initialState,
  reducers: {
    digPlayed(state, { payload: { seed, moves, score } }: PayloadAction<Run>) {
      state.playing.dig = { seed, moves, score };
      keepBest(state, 'dig', state.playing.dig);
    },
    mergePlayed(state, { payload }: PayloadAction<MergeGame>) {
      state.playing['2048'] = payload;
      keepBest(state, '2048', payload);
    },
    gameCleared(state, { payload }: PayloadAction<GameId>) {
      delete state.playing[payload];
    },
    scorePosted(state, { payload }: PayloadAction<{ game: GameId; score: number; at: string }>) {
      const best = state.best[payload.game];
      if (best?.score === payload.score) best.postedAt = payload.at;
    },
  },
});

export const { digPlayed, mergePlayed, gameCleared, scorePosted } = slice.actions;

export const savedGames: SavedSlice<Games> = {
  reducer: slice.reducer,
  schema: v.lazy(() => gamesSchema),
  keeping: 'record',
};
