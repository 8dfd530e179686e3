/** Calls for reporting what was written, and for blocking whoever wrote it. */
import type { Report } from '@/lib/api/moderation';
import type { Replies } from '@/lib/api/replies';

import { api, listAt } from './client';

const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation<Replies['POST /reports'], Report>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
    }),
    blocks: build.infiniteQuery<Replies['GET /blocks'], void, string | null>({
      ...listAt('/blocks'),
      providesTags: ['Blocks'],
    }),
    setBlocked: build.mutation<Replies['PUT /blocks/:uid'], { uid: string; blocked: boolean }>({
      query: ({ uid, blocked }) => ({ method: blocked ? 'PUT' : 'DELETE', url: `/blocks/${uid}` }),
      // Blocking one's partner also ends the link.
      invalidatesTags: (_, error) => (error ? [] : ['Blocks', 'Posts', 'Partner', 'Me']),
    }),
  }),
});

export const { useReportMutation, useBlocksInfiniteQuery, useSetBlockedMutation } = moderationApi;
