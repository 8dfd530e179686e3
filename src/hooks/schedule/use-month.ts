import { memoize } from 'es-toolkit/function/memoize';

import { useLanguage } from '@/hooks/use-words';
import { type Day, dayParts, monthEnd } from '@/lib/dates/day';
import type { Entry, Serving } from '@/lib/schedule/entry';
import { type Holiday, holidaysOf } from '@/lib/schedule/holidays';
import { entryLabels } from '@/lib/schedule/labels';
import { milestonesBetween } from '@/lib/schedule/milestones';
import { type DayLayout, layOutMonth } from '@/lib/schedule/month-layout';
import { byStart, touches } from '@/lib/schedule/span';

import { useEvents } from './use-events';

export type CalendarItem = Entry | Holiday;

export interface Month {
  days: Map<Day, DayLayout<CalendarItem>>;
  holidays: 'published' | 'expected' | 'unknown';
  nameOf: (item: CalendarItem) => string;
  /** Its name and shorter ways to say it, longest first. */
  labelsOf: (item: CalendarItem) => string[];
}

/** A soldier's events and milestones with the public holidays, in the month that begins on `first`. */
export function useMonth(serving: Serving, first: Day): Month {
  const language = useLanguage();
  const last = monthEnd(first);
  const events = useEvents(serving).filter((event) => touches(event, first, last));
  const holidays = holidaysOf(dayParts(first).year, language);
  const milestones = milestonesBetween(serving, first, last);
  // Each day that an item covers asks for its words, and many events share theirs.
  const labelsOf = memoize(
    (item: CalendarItem) =>
      item.type === 'holiday' ? item.labels : entryLabels(item, serving, language),
    { getCacheKey: (item) => ('title' in item ? `${item.type}:${item.title}` : item) }
  );
  return {
    days: layOutMonth([...(holidays ?? []), ...milestones, ...events].sort(byStart), first),
    holidays: !holidays ? 'unknown' : holidays[0]?.expected ? 'expected' : 'published',
    nameOf: (item) => labelsOf(item)[0]!,
    labelsOf,
  };
}
