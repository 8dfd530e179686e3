/** Calls for sending cheers and reading the inbox. */
import type { NewCheer } from '@/lib/api/cheers';
import type { Replies } from '@/lib/api/replies';

import { api, listAt } from './client';

const cheersApi = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<Replies['GET /cheers'], void, string | null>({
      ...listAt('/cheers'),
      providesTags: ['Cheers'],
    }),
    sendCheer: build.mutation<Replies['POST /cheers'], NewCheer>({
      query: (data) => ({ method: 'POST', url: '/cheers', data }),
      invalidatesTags: (_, error) => (error?.code === 'notLinked' ? ['Partner', 'Me'] : []),
    }),
  }),
});

export const { useInboxInfiniteQuery, useSendCheerMutation } = cheersApi;
