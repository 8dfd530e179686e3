/** Calls for the games' leaderboards. */
import type { Replies } from '@/lib/api/replies';
import type { NewScore } from '@/lib/api/scores';
import type { GameId } from '@/lib/games/schema';

import { api } from './client';

const scoresApi = api.enhanceEndpoints({ addTagTypes: ['Scores'] }).injectEndpoints({
  endpoints: (build) => ({
    leaderboard: build.query<Replies['GET /scores/:game'], GameId>({
      query: (game) => ({ url: `/scores/${game}` }),
      providesTags: ['Scores', 'Blocks'],
    }),
    postScore: build.mutation<Replies['POST /scores'], NewScore>({
      query: (data) => ({ method: 'POST', url: '/scores', data }),
      invalidatesTags: ['Scores'],
    }),
    withdrawScore: build.mutation<Replies['DELETE /scores/:game'], GameId>({
      query: (game) => ({ method: 'DELETE', url: `/scores/${game}` }),
      invalidatesTags: ['Scores'],
    }),
  }),
});

export const { useLeaderboardQuery, usePostScoreMutation, useWithdrawScoreMutation } = scoresApi;
