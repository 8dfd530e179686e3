/** Places a day that was typed without its year, or by a name such as `내일`. */
import { type Day, dayParts, daysBetween, isDay, makeDay, plusDays } from './day';

export interface Bearing {
  today: Day;
  /** Which 9 March `3.9` means. The day that it looks from counts in each direction. */
  direction: 'next' | 'last' | 'nearest';
  /** The day to look from, where that is not today. */
  from?: Day;
}

/** From two days ago to two days ahead. */
const NAMES = [
  ['그제', '그저께'],
  ['어제', 'yesterday'],
  ['오늘', 'today'],
  ['내일', 'tomorrow'],
  ['모레', '내일모레'],
];
/** Far enough to reach a 29 February. */
const YEARS_AROUND = [0, 1, -1, 2, -2, 3, -3, 4, -4];

/** Takes lower case. */
export function namedDay(text: string, today: Day): Day | undefined {
  const index = NAMES.findIndex((names) => names.includes(text.replaceAll(' ', '')));
  return index < 0 ? undefined : plusDays(today, index - 2);
}

/** From 2027-01-08, the next 9 March is in 2027 and the last was in 2026. */
export function yearFor(month: number, date: number, bearing: Bearing): number {
  const { today, direction, from = today } = bearing;
  const distance = (day: Day): number => Math.abs(daysBetween(from, day));
  const [closest = from] = YEARS_AROUND.map((by) => makeDay(dayParts(from).year + by, month, date))
    .filter(
      (day) => isDay(day) && { next: day >= from, last: day <= from, nearest: true }[direction]
    )
    .sort((a, b) => distance(a) - distance(b));
  return dayParts(closest).year;
}
