/** Calls for reporting what was written, and for blocking whoever wrote it. */
import type { Report, ThreadAlias } from '@/lib/api/moderation';
import type { Replies } from '@/lib/api/replies';

import { api, listAt } from './client';

/** A person, or an anonymous author in one thread. */
export type Blockable = { uid: string } | (ThreadAlias & { uid: null });

const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation<Replies['POST /reports'], Report>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
    }),
    blocks: build.infiniteQuery<Replies['GET /blocks'], void, string | null>({
      ...listAt('/blocks'),
      providesTags: ['Blocks'],
    }),
    setBlocked: build.mutation<Replies['PUT /blocks/:uid'], { whom: Blockable; blocked: boolean }>({
      query: ({ whom, blocked }) => ({
        method: blocked ? 'PUT' : 'DELETE',
        url:
          whom.uid === null ? `/posts/${whom.postId}/blocks/${whom.alias}` : `/blocks/${whom.uid}`,
      }),
      // Blocking one's partner also ends the link.
      invalidatesTags: (_, error) => (error ? [] : ['Blocks', 'Posts', 'Partner', 'Me']),
    }),
  }),
});

export const { useReportMutation, useBlocksInfiniteQuery, useSetBlockedMutation } = moderationApi;
