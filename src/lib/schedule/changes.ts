/** What saving a form does to a stored event, and to a pass of which it shows one time. */
import * as v from 'valibot';

import { type Day, plusDays } from '../dates/day';
import { sameData } from '../saved/same-data';
import { type EventDetails, eventDraftOf, eventDraftSchema } from './draft';
import type { ScheduleEvent } from './event';
import type { Occurrence } from './occurrences';

export const SCOPES = ['once', 'onward'] as const;
/** Whether a change to a pass that repeats is for this time alone, or for the later ones too. */
export type Scope = (typeof SCOPES)[number];

type Dates = Pick<EventDetails, 'type' | 'start' | 'end' | 'draws'>;

/** The fields that the form shows, as it would save them untouched. */
export function shownOf(event: ScheduleEvent): EventDetails {
  const { type, start, end, title, went, draws } = event;
  const read = v.safeParse(eventDraftSchema, eventDraftOf(event));
  const filled = read.success ? read.output : {};
  return { ...filled, type, start, title, went, ...(end && { end }), ...(draws && { draws }) };
}

/** These only make sense together, so a change to one saves them all. Undefined if none changed. */
export function changedDates(opened: Dates | undefined, edited: Dates): Dates | undefined {
  const datesOf = ({ type, start, end, draws }: Dates): Dates => ({ type, start, end, draws });
  return opened && sameData(datesOf(opened), datesOf(edited)) ? undefined : datesOf(edited);
}

/** Leaves out the time that begins on `start`, or brings it back. */
export function withTimeSkipped(series: ScheduleEvent, start: Day, skip: boolean): ScheduleEvent {
  if (!series.repeat) return series;
  const { skipped: before = [], ...repeat } = series.repeat;
  const skipped = [...before.filter((day) => day !== start), ...(skip ? [start] : [])].sort();
  return { ...series, repeat: { ...repeat, ...(skipped.length > 0 && { skipped }) } };
}

export function endedBefore(series: ScheduleEvent, start: Day): ScheduleEvent {
  return { ...series, repeat: series.repeat && { ...series.repeat, until: plusDays(start, -1) } };
}

/**
 * The events to store when the time of `stored` that began on `from` becomes `edited`. Earlier times
 * stay as they were, so the changed part of a repeating pass goes on under `newId`.
 */
export function storedAfterEdit(
  stored: ScheduleEvent,
  { seriesId: _, ...edited }: Occurrence,
  { from, scope, newId }: { from: Day; scope: Scope; newId: string }
): ScheduleEvent[] {
  if (!stored.repeat || (scope === 'onward' && from === stored.start)) return [edited];
  const split = { ...edited, id: newId, authorUid: undefined };
  return scope === 'once'
    ? [withTimeSkipped(stored, from, true), { ...split, repeat: undefined }]
    : [endedBefore(stored, from), split];
}
