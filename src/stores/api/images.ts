/** Uploading an image for a post or a deal to claim, and reading one that needs a token. */
import type { Replies } from '@/lib/api/replies';

import { api } from './client';

export const { useUploadImageMutation, useInlineImageQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadImage: build.mutation<Replies['POST /images'], Uint8Array>({
      // Copied, because the bytes may be a view of a larger buffer.
      query: (bytes) => ({ method: 'POST', url: '/images', data: new Uint8Array(bytes).buffer }),
    }),
    inlineImage: build.query<Replies['GET /images/:id/inline'], string>({
      query: (imageUrl) => ({ url: `${imageUrl}/inline` }),
    }),
  }),
});
