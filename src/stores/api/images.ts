/** Uploading an image, for a post or a deal to claim. */
import type { Replies } from '@/lib/api/replies';

import { api } from './client';

export const { useUploadImageMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadImage: build.mutation<Replies['POST /images'], Uint8Array>({
      // Copied, because the bytes may be a view of a larger buffer.
      query: (bytes) => ({ method: 'POST', url: '/images', data: new Uint8Array(bytes).buffer }),
    }),
  }),
});
