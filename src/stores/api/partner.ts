/** Calls for linking with a partner. Each answers with the caller's new status. */
import type { Replies } from '@/lib/api/replies';

import { api } from './client';

export type PartnerStep =
  | { step: 'link'; code: string }
  | { step: 'confirm' | 'decline'; uid: string }
  /** Ends the link, or withdraws one's own request. */
  | { step: 'unlink' };

const partnerApi = api.injectEndpoints({
  endpoints: (build) => ({
    partner: build.query<Replies['GET /partner'], void>({
      query: () => ({ url: '/partner' }),
      providesTags: ['Partner'],
    }),
    changePartner: build.mutation<Replies['POST /partner/link'], PartnerStep>({
      query: ({ step, ...data }) =>
        step === 'unlink'
          ? { method: 'DELETE', url: '/partner' }
          : { method: 'POST', url: `/partner/${step}`, data },
      invalidatesTags: ['Partner', 'Me'],
    }),
  }),
});

export const { usePartnerQuery, useChangePartnerMutation } = partnerApi;
