/** Calls for the games' leaderboards. */
import type { Leaderboard, NewScore, Placing } from '@/lib/api/scores';
import type { GameId } from '@/lib/games/schema';

import { api } from './client';

const scoresApi = api.enhanceEndpoints({ addTagTypes: ['Scores'] }).injectEndpoints({
  endpoints: (build) => ({
    leaderboard: build.query<Leaderboard, GameId>({
      query: (game) => ({ url: `/scores/${game}` }),
      providesTags: ['Scores', 'Blocks'],
    }),
    postScore: build.mutation<Placing, NewScore>({
      query: (data) => ({ method: 'POST', url: '/scores', data }),
      invalidatesTags: ['Scores'],
    }),
    withdrawScore: build.mutation<null, GameId>({
      query: (game) => ({ method: 'DELETE', url: `/scores/${game}` }),
      invalidatesTags: ['Scores'],
    }),
  }),
});

export const { useLeaderboardQuery, usePostScoreMutation, useWithdrawScoreMutation } = scoresApi;
