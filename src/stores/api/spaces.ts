/** What is read of spaces on demand. Everything else comes by sync. */
import type { Replies } from '@/lib/api/replies';

import { api } from './client';

const spacesApi = api.injectEndpoints({
  endpoints: (build) => ({
    invitation: build.query<Replies['GET /invitations/:code'], string>({
      query: (code) => ({ url: `/invitations/${encodeURIComponent(code)}` }),
      keepUnusedDataFor: 0,
    }),
    /** One list for each space, read again whenever its `seq` moves. */
    recentChanges: build.query<Replies['GET /spaces/:id/changes'], { id: string; seq: number }>({
      query: ({ id }) => ({ url: `/spaces/${id}/changes` }),
      serializeQueryArgs: ({ queryArgs }) => ({ id: queryArgs.id }),
      forceRefetch: ({ currentArg, previousArg }) => currentArg?.seq !== previousArg?.seq,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useInvitationQuery, useRecentChangesQuery } = spacesApi;
