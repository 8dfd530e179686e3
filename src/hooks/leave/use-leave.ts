import { lruMemoize } from '@reduxjs/toolkit';

import { useCanEdit } from '@/hooks/spaces/use-space';
import { useAppSelector } from '@/hooks/use-store';
import type { Day } from '@/lib/dates/day';
import { type Balance, leaveBalance } from '@/lib/leave/balance';
import type { Grant } from '@/lib/leave/grant';
import { withUsualGrant } from '@/lib/leave/usual';
import type { Serving } from '@/lib/schedule/entry';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { selectLeavesOf } from '@/stores/slices/events';
import { selectGrantsOf } from '@/stores/slices/leave';

const grantsOf = lruMemoize(withUsualGrant);
/** Remembers two: the stored leave's, and the one that a form would make of it. */
export const balanceOf = lruMemoize(leaveBalance, { maxSize: 2 });

/** What a soldier was granted, his regular leave included, and the leave that he takes. */
export function useLeave({ soldier, plan }: Serving): {
  grants: readonly Grant[];
  leaves: readonly ScheduleEvent[];
} {
  const stored = useAppSelector((state) => selectGrantsOf(state, soldier.id));
  const leaves = useAppSelector((state) => selectLeavesOf(state, soldier.id));
  return { grants: grantsOf(stored, soldier.id, plan), leaves };
}

/** Undefined where his grants are not known: none are entered, or they are not the user's to see. */
export function useBalance(serving: Serving, today: Day): Balance | undefined {
  const { grants, leaves } = useLeave(serving);
  const known = useCanEdit(serving.soldier)('leave') && grants.length > 0;
  return known ? balanceOf(grants, leaves, today, serving.plan) : undefined;
}
