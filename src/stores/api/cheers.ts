/** Calls for sending cheers and reading the inbox. */
import type { Cheer, Inbox, NewCheer } from '@/lib/api/cheers';

import { api, listAt } from './client';

const cheersApi = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<Inbox, void, string | null>({
      ...listAt('/cheers'),
      providesTags: ['Cheers'],
    }),
    sendCheer: build.mutation<Cheer, NewCheer>({
      query: (data) => ({ method: 'POST', url: '/cheers', data }),
      invalidatesTags: (_, error) => (error?.code === 'notLinked' ? ['Partner', 'Me'] : []),
    }),
    readCheers: build.mutation<null, string>({
      query: (upTo) => ({ method: 'POST', url: '/cheers/read', data: { upTo } }),
      invalidatesTags: (_, error) => (error ? [] : ['Cheers']),
    }),
  }),
});

export const { useInboxInfiniteQuery, useSendCheerMutation, useReadCheersMutation } = cheersApi;
