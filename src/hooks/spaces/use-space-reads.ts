import { skipToken } from '@reduxjs/toolkit/query/react';

import { type Remote, useRemote } from '@/hooks/use-remote';
import { useAppSelector } from '@/hooks/use-store';
import type { Countdown } from '@/lib/api/family';
import type { InvitationPreview, RecentChange } from '@/lib/api/spaces';
import type { Space } from '@/lib/spaces/state';
import { useCountdownQuery } from '@/stores/api/family';
import { useInvitationQuery, useRecentChangesQuery } from '@/stores/api/spaces';
import { selectUid } from '@/stores/slices/account';

/** Needs no account. */
export function useInvitation(code: string | undefined): Remote<InvitationPreview> {
  return useRemote(useInvitationQuery(code ?? skipToken));
}

/** The last 30 days, the newest first. No copy is saved, since an audience may be narrowed. */
export function useRecentChanges({ id, uid, seq }: Space): Remote<{ items: RecentChange[] }> {
  const known = useAppSelector(selectUid) === uid && seq > 0;
  return useRemote(useRecentChangesQuery(known ? { id, seq } : skipToken));
}

/** What a family link holds. */
export function useCountdown(token: string | undefined): Remote<Countdown> {
  return useRemote(useCountdownQuery(token ?? skipToken));
}
