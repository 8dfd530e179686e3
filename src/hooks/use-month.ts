import { type Day, dayParts, monthEnd } from '@/lib/dates/day';
import { entryName } from '@/lib/schedule/describe';
import type { Entry, Serving } from '@/lib/schedule/entry';
import { type Holiday, holidaysOf } from '@/lib/schedule/holidays';
import { milestonesBetween } from '@/lib/schedule/milestones';
import { type DayLayout, layOutMonth } from '@/lib/schedule/month-layout';
import { byStart } from '@/lib/schedule/span';

import { useEvents } from './use-events';
import { useLanguage } from './use-words';

export type CalendarItem = Entry | Holiday;

interface Month {
  days: Map<Day, DayLayout<CalendarItem>>;
  holidaysKnown: boolean;
  nameOf: (item: CalendarItem) => string;
}

/** A soldier's events and milestones with the public holidays, in the month that begins on `first`. */
export function useMonth(serving: Serving, first: Day): Month {
  const language = useLanguage();
  const events = useEvents(serving);
  const holidays = holidaysOf(dayParts(first).year, language);
  const milestones = milestonesBetween(serving, first, monthEnd(first));
  return {
    days: layOutMonth([...(holidays ?? []), ...milestones, ...events].sort(byStart), first),
    holidaysKnown: holidays !== undefined,
    nameOf: (item) => (item.type === 'holiday' ? item.name : entryName(item, serving, language)),
  };
}
