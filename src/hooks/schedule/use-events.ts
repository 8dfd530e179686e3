import { createSelector } from '@reduxjs/toolkit';

import { useDelete } from '@/hooks/use-delete';
import { useAppSelector } from '@/hooks/use-store';
import type { Serving } from '@/lib/schedule/entry';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { type Occurrence, occurrences } from '@/lib/schedule/occurrences';
import type { ServicePlan } from '@/lib/service';
import { eventRemoved, eventSaved, selectEventsOf } from '@/stores/slices/events';
import type { WriteResult } from '@/stores/storage/status';

const selectOccurrences = createSelector(
  [selectEventsOf, (_: unknown, __: string, plan: ServicePlan) => plan],
  (events, plan) => occurrences(events, plan)
);

/** Each time that one of a soldier's events takes place, in order. */
export function useEvents({ soldier, plan }: Serving): readonly Occurrence[] {
  return useAppSelector((state) => selectOccurrences(state, soldier.id, plan));
}

export function useDeleteEvent(): (event: ScheduleEvent) => Promise<WriteResult> {
  const remove = useDelete();
  return (event) => remove(eventRemoved(event.id), eventSaved(event));
}
