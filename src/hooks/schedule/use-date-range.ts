import { useState } from 'react';

import { type Day, daysBetween, plusDays } from '@/lib/dates/day';
import { formatDotted } from '@/lib/dates/format';
import { readDates, readSpan, type TypedDates } from '@/lib/schedule/draft';
import { isOneDay } from '@/lib/schedule/event';

export type Edge = 'start' | 'end';

export interface DateRange extends Partial<Record<Edge, Day>> {
  /** Which of the two the next tap on the calendar sets. */
  picking: Edge;
  aimAt(edge: Edge): void;
  type(edge: Edge, text: string): void;
  pick(day: Day): void;
  /** Gives the event this length, unless it has an end already. */
  suggestDays(days: number): void;
}

/** Read as for any kind, so that a leave has its length back after being a day pass for a moment. */
function nightsOf(typed: TypedDates): number | undefined {
  const span = readSpan({ ...typed, type: 'custom' });
  return span?.end ? daysBetween(span.start, span.end) : undefined;
}

/** An event's two dates, typed or tapped. Moving the start keeps the length. */
export function useDateRange(
  typed: TypedDates,
  set: (edge: Edge, text: string) => void,
  firstAim: Edge
): DateRange {
  const { start, end } = readDates(typed);
  const [nights, setNights] = useState(() => nightsOf(typed));
  const [aim, setAim] = useState(firstAim);
  const picking = isOneDay(typed.type) || !start ? 'start' : aim;

  function setStart(text: string, length = nights): void {
    set('start', text);
    const day = readDates({ ...typed, start: text }).start;
    if (day && length !== undefined) set('end', formatDotted(plusDays(day, length)));
  }

  function setEnd(text: string): void {
    set('end', text);
    setNights(nightsOf({ ...typed, end: text }));
  }

  return {
    start,
    end,
    picking,
    aimAt(edge) {
      setAim(edge);
      setNights(nightsOf(typed) ?? nights);
    },
    type: (edge, text) => (edge === 'start' ? setStart(text) : setEnd(text)),
    pick(day) {
      const ends = picking === 'end' && start !== undefined && day >= start;
      if (ends) setEnd(formatDotted(day));
      else setStart(formatDotted(day));
      setAim(ends ? 'start' : 'end');
    },
    suggestDays(days) {
      if (typed.end.trim()) return;
      setNights(days - 1);
      setStart(typed.start, days - 1);
    },
  };
}
