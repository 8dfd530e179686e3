import { useDelete } from '@/hooks/use-delete';
import { useAppSelector } from '@/hooks/use-store';
import type { Serving } from '@/lib/schedule/entry';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { eventRemoved, eventSaved, selectEventsOf } from '@/stores/slices/events';
import type { WriteResult } from '@/stores/storage/status';

/** A soldier's events, in order. */
export function useEvents({ soldier }: Serving): readonly ScheduleEvent[] {
  return useAppSelector((state) => selectEventsOf(state, soldier.id));
}

export function useDeleteEvent(): (event: ScheduleEvent) => Promise<WriteResult> {
  const remove = useDelete();
  return (event) => remove(eventRemoved(event.id), eventSaved(event));
}
