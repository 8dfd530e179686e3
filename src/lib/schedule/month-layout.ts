/** Lays spans over a month's calendar, in lanes, so that each runs straight across its week. */
import { type Day, daysBetween, monthEnd, monthStart, plusDays, weekdayOf } from '../dates/day';
import { lastDay, type Span, touches } from './span';

export const LANES = 3;

export interface Band<Item> {
  item: Item;
  /** How far it runs from its day, to the end of the week or month at most. */
  days: number;
}

export interface DayLayout<Item> {
  /** Everything on the day. */
  items: Item[];
  /** By lane, the band that starts here. A lane that is empty or passed through holds `null`. */
  bands: (Band<Item> | null)[];
  /** How many of the items found no lane. */
  hidden: number;
}

/** Takes the spans in order. */
export function layOutMonth<Item extends Span>(
  spans: readonly Item[],
  month: Day
): Map<Day, DayLayout<Item>> {
  const [first, last] = [monthStart(month), monthEnd(month)];
  const inMonth = spans.filter((span) => touches(span, first, last));
  const layout = new Map<Day, DayLayout<Item>>();
  let holders: (Item | undefined)[] = [];

  for (let day = first; day <= last; day = plusDays(day, 1)) {
    const weekday = weekdayOf(day);
    const room = Math.min(7 - weekday, daysBetween(day, last) + 1);
    const items = inMonth.filter((span) => touches(span, day));
    holders = weekday === 0 ? [] : holders.map((it) => (it && touches(it, day) ? it : undefined));
    const waiting = items.filter((item) => !holders.includes(item));

    const bands = Array.from({ length: LANES }, (_, lane) => {
      const item = holders[lane] ? undefined : waiting.shift();
      if (!item) return null;
      holders[lane] = item;
      return { item, days: Math.min(daysBetween(day, lastDay(item)) + 1, room) };
    });
    const used = holders.findLastIndex(Boolean) + 1;
    layout.set(day, { items, bands: bands.slice(0, used), hidden: waiting.length });
  }
  return layout;
}
