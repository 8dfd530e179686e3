/** Calls for reporting what was written, and for blocking whoever wrote it. */
import type { Page } from '@/lib/api/common';
import type { ListedPerson, Report } from '@/lib/api/moderation';

import { api, listAt } from './client';

const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation<null, Report>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
    }),
    blocks: build.infiniteQuery<Page<ListedPerson>, void, string | null>({
      ...listAt('/blocks'),
      providesTags: ['Blocks'],
    }),
    setBlocked: build.mutation<null, { uid: string; blocked: boolean }>({
      query: ({ uid, blocked }) => ({ method: blocked ? 'PUT' : 'DELETE', url: `/blocks/${uid}` }),
      // Blocking one's partner also ends the link.
      invalidatesTags: (_, error) => (error ? [] : ['Blocks', 'Posts', 'Partner', 'Me']),
    }),
  }),
});

export const { useReportMutation, useBlocksInfiniteQuery, useSetBlockedMutation } = moderationApi;
