import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';

import { planService, type ServicePlan } from '@/lib/service';
import type { Soldier } from '@/lib/service/soldier';
import { selectActiveSoldier } from '@/stores/slices/soldiers';

import { useAppSelector } from './use-store';

export interface PlannedSoldier {
  soldier: Soldier;
  plan: ServicePlan;
}

const selectPlanned = createSelector(
  [selectActiveSoldier],
  (soldier) => soldier && { soldier, plan: planService(soldier) }
);

/** The soldier on screen and his service, for the routes that open only when there is one. */
export function useSoldier(): PlannedSoldier {
  const current = useAppSelector(selectPlanned);
  // When the last soldier is deleted, his screens render once more before the router closes them.
  const [first] = useState(current);
  const planned = current ?? first;
  if (!planned) throw new Error('useSoldier needs a route that is closed until there is a soldier');
  return planned;
}

/** For a screen's eyebrow: the name of the soldier on screen, where there are several. */
export function useWhose(): string | undefined {
  return useAppSelector((state) =>
    state.soldiers.list.length > 1 ? selectActiveSoldier(state)?.nickname : undefined
  );
}
