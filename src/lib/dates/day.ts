/** Calendar days as `YYYY-MM-DD` text: they sort as text and mean the same in every time zone. */
import { addMonths } from 'date-fns/addMonths';

import { pad } from '../numbers';

export type Day = string;

export const DAY_MS = 86_400_000;
const KOREA_OFFSET_MS = 9 * 3_600_000;
const CALENDAR_CYCLE = 400;

/** `makeDay(2024, 3, 4)` is `2024-03-04`. It does not check that the day exists: see `isDay`. */
export function makeDay(year: number, month: number, date: number): Day {
  return `${pad(year, 4)}-${pad(month)}-${pad(date)}`;
}

/** The month counts from 1. */
export function dayParts(day: Day): { year: number; month: number; date: number } {
  return { year: +day.slice(0, 4), month: +day.slice(5, 7), date: +day.slice(8, 10) };
}

function utcStart(day: Day): number {
  const { year, month, date } = dayParts(day);
  return Date.UTC(year, month - 1, date);
}

function utcDay(time: number): Day {
  const at = new Date(time);
  return makeDay(at.getUTCFullYear(), at.getUTCMonth() + 1, at.getUTCDate());
}

/** True for `2024-02-29`, false for `2023-02-29` and `2024-2-9`. */
export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && utcDay(utcStart(text)) === text;
}

export function plusDays(day: Day, days: number): Day {
  return utcDay(utcStart(day) + days * DAY_MS);
}

/** Stops at the end of a shorter month: 2024-01-31 plus one month is 2024-02-29. */
export function plusMonths(day: Day, months: number): Day {
  const { year, month, date } = dayParts(day);
  // date-fns works in local time, and a few zones once skipped a whole day. The calendar repeats
  // exactly, so the sum is done one cycle ahead, where no day is missing.
  const at = addMonths(new Date(year + CALENDAR_CYCLE, month - 1, date, 12), months);
  return makeDay(at.getFullYear() - CALENDAR_CYCLE, at.getMonth() + 1, at.getDate());
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: Day, to: Day): number {
  return (utcStart(to) - utcStart(from)) / DAY_MS;
}

/** Pages turned in a calendar: from 2024-01-31 to 2024-02-01 is one. */
export function monthsBetween(from: Day, to: Day): number {
  const [first, last] = [dayParts(from), dayParts(to)];
  return (last.year - first.year) * 12 + last.month - first.month;
}

export function monthStart(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function monthEnd(day: Day): Day {
  return plusDays(plusMonths(monthStart(day), 1), -1);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(utcStart(day)).getUTCDay();
}

/** The day in Korea, on which every service count turns. */
export function koreanDay(now: Date): Day {
  return utcDay(now.getTime() + KOREA_OFFSET_MS);
}

/** The instant at which `day` begins in Korea. */
export function koreanMidnight(day: Day): Date {
  return new Date(utcStart(day) - KOREA_OFFSET_MS);
}

/** The day where the device is. */
export function localDay(now: Date): Day {
  return makeDay(now.getFullYear(), now.getMonth() + 1, now.getDate());
}
