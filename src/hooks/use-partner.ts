import type { PartnerStatus } from '@/lib/api/partner';
import { usePartnerQuery } from '@/stores/api/partner';

import { type Remote, useRemote } from './use-remote';

/** For a screen that is shown only to someone signed in. */
export function usePartner(): Remote<PartnerStatus> {
  return useRemote(usePartnerQuery(), 'partner');
}
