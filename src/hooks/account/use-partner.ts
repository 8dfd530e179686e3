import { useAccount } from '@/hooks/use-account';
import { type Remote, useRemote } from '@/hooks/use-remote';
import type { PartnerStatus } from '@/lib/api/partner';
import { usePartnerQuery } from '@/stores/api/partner';

/** The link, or the requests for one. Nothing is fetched while signed out. */
export function usePartner(): Remote<PartnerStatus> {
  const skip = !useAccount();
  return useRemote(usePartnerQuery(undefined, { skip }), 'partner');
}
