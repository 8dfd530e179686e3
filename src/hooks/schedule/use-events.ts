import { createSelector } from '@reduxjs/toolkit';

import { useAppSelector } from '@/hooks/use-store';
import type { Serving } from '@/lib/schedule/entry';
import { type Occurrence, occurrences } from '@/lib/schedule/occurrences';
import type { ServicePlan } from '@/lib/service';
import { selectEventsOf, selectLeavesOf } from '@/stores/slices/events';

const selectOccurrences = createSelector(
  [selectEventsOf, (_: unknown, __: string, plan: ServicePlan) => plan],
  (events, plan) => occurrences(events, plan)
);

/** Each time that one of a soldier's events takes place, in order. */
export function useEvents({ soldier, plan }: Serving): readonly Occurrence[] {
  return useAppSelector((state) => selectOccurrences(state, soldier.id, plan));
}

/** One time of an event, or else a leave that he did not go on, which has none. */
export function useEventById(serving: Serving, id?: string): Occurrence | undefined {
  const times = useEvents(serving);
  const leaves = useAppSelector((state) => selectLeavesOf(state, serving.soldier.id));
  return id ? [...times, ...leaves].find((event) => event.id === id) : undefined;
}
