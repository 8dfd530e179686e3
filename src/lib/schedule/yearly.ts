/** The days on which a birthday or an anniversary comes round, in either calendar. */
import KoreanLunarCalendar from 'korean-lunar-calendar';

import { type Day, dayParts, makeDay, plusMonths } from '../dates/day';
import type { Calendar } from '../dates/parse-day';

const moon = new KoreanLunarCalendar();

/** A date of an ordinary lunar month, never the leap one: 2027-01-01 is 2027-02-07. */
export function solarDay(year: number, month: number, date: number): Day | undefined {
  if (!moon.setLunarDate(year, month, date, false)) return undefined;
  const solar = moon.getSolarCalendar();
  return makeDay(solar.year, solar.month, solar.day);
}

/** Kept on the 29th of a month with no 30th. */
function lunarReturn(origin: Day, years: number): Day | undefined {
  const { year, month, date } = dayParts(origin);
  return solarDay(year + years, month, date) ?? solarDay(year + years, month, Math.min(date, 29));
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
