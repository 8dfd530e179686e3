/** From events as they are stored to the times that they take place. */
import { type Day, plusDays } from '../dates/day';
import type { ServicePlan } from '../service';
import type { ScheduleEvent, SharedEvent } from './event';
import { byStart } from './span';

export type Occurrence<Event = ScheduleEvent> = Event & {
  /** On each time of a pass that repeats: the id of the stored event. */
  seriesId?: string;
};

/** The first time keeps the stored event's id. The later ones stop short of discharge day. */
function timesOf<Event extends SharedEvent>(event: Event, discharge: Day): Occurrence<Event>[] {
  if (!event.repeat) return event.went === false ? [] : [event];
  const { weeks, until = discharge, skipped = [] } = event.repeat;
  const times = [{ ...event, seriesId: event.id }];
  for (let days = weeks * 7; ; days += weeks * 7) {
    const start = plusDays(event.start, days);
    const end = event.end && plusDays(event.end, days);
    if (start > until || (end ?? start) >= discharge) break;
    const id = `${event.id}:${start}`;
    times.push({ ...event, id, seriesId: event.id, start, ...(end && { end }) });
  }
  return times.filter(({ start }) => !skipped.includes(start));
}

/**
 * One soldier's events in order, with each time that a pass repeats and without the leave that he
 * did not go on. What it gives can be passed through it again.
 */
export function occurrences<Event extends SharedEvent>(
  events: readonly Occurrence<Event>[],
  { dischargeDate }: Pick<ServicePlan, 'dischargeDate'>
): Occurrence<Event>[] {
  return events
    .flatMap((event) => (event.seriesId ? [event] : timesOf<Event>(event, dischargeDate)))
    .sort(byStart);
}
