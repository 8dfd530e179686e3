/** Calls for notices of comments and replies. */
import type { NoticesRead } from '@/lib/api/notices';
import type { Replies } from '@/lib/api/replies';

import { api, listAt } from './client';

// Under `Posts`, since a block or a deletion changes them too.
export const NOTICES = { type: 'Posts', id: 'notices' } as const;

const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    notices: build.infiniteQuery<Replies['GET /notices'], void, string | null>({
      ...listAt('/notices'),
      providesTags: [NOTICES],
    }),
    readNotices: build.mutation<Replies['POST /notices/read'], NoticesRead>({
      query: (data) => ({ method: 'POST', url: '/notices/read', data }),
      invalidatesTags: (_, error) => (error ? [] : [NOTICES]),
    }),
    wantNotices: build.mutation<Replies['PUT /notices/settings'], boolean>({
      query: (wanted) => ({ method: 'PUT', url: '/notices/settings', data: { wanted } }),
      invalidatesTags: [NOTICES],
    }),
  }),
});

export const { useNoticesInfiniteQuery, useReadNoticesMutation, useWantNoticesMutation } =
  noticesApi;
