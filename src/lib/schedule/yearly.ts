/** The days on which a birthday or an anniversary comes round, in either calendar. */
import KoreanLunarCalendar from 'korean-lunar-calendar';

import { type Day, dayParts, makeDay, plusMonths } from '../dates/day';
import type { Calendar } from '../dates/parse-day';

const moon = new KoreanLunarCalendar();

/** Kept in the ordinary month, never the leap one, and on the 29th of a month with no 30th. */
function lunarReturn(origin: Day, years: number): Day | undefined {
  const { year, month, date } = dayParts(origin);
  const known =
    moon.setLunarDate(year + years, month, date, false) ||
    (date === 30 && moon.setLunarDate(year + years, month, 29, false));
  if (!known) return undefined;
  const solar = moon.getSolarCalendar();
  return makeDay(solar.year, solar.month, solar.day);
}

/** `origin` and its returns from `from` to `to`. 29 February returns on the 28th in other years. */
export function yearlyReturns(
  origin: Day,
  calendar: Calendar,
  from: Day,
  to: Day
): { day: Day; years: number }[] {
  const yearsAt = (day: Day): number => dayParts(day).year - dayParts(origin).year;
  const returns = [];
  // The end of a lunar year falls in the next solar one, so the search starts a year early.
  for (let years = Math.max(0, yearsAt(from) - 1); years <= yearsAt(to); years++) {
    const day = calendar === 'lunar' ? lunarReturn(origin, years) : plusMonths(origin, years * 12);
    if (day && day >= from && day <= to) returns.push({ day, years });
  }
  return returns;
}
