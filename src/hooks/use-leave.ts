import type { Grant } from '@/lib/leave/grant';
import { withUsualGrant } from '@/lib/leave/usual';
import type { Serving } from '@/lib/schedule/entry';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { selectLeavesOf } from '@/stores/events';
import { selectGrantsOf } from '@/stores/leave';

import { useAppSelector } from './use-store';

/** What a soldier was granted, his regular leave included, and the leave that he takes. */
export function useLeave({ soldier, plan }: Serving): {
  grants: readonly Grant[];
  leaves: readonly ScheduleEvent[];
} {
  const stored = useAppSelector((state) => selectGrantsOf(state, soldier.id));
  const leaves = useAppSelector((state) => selectLeavesOf(state, soldier.id));
  return { grants: withUsualGrant(stored, soldier.id, plan), leaves };
}
