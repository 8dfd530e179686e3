/** Calendar days as `YYYY-MM-DD` text: they sort as text and mean the same in every time zone. */
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { pad } from '../numbers';

export type Day = string;

export const DAY_MS = 86_400_000;
const KOREA_OFFSET_MS = 9 * 3_600_000;
const DAY_SHAPE = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[1-3]\d)$/;

/** `makeDay(2024, 3, 4)` is `2024-03-04`. It does not check that the day exists: see `isDay`. */
export function makeDay(year: number, month: number, date: number): Day {
  return `${pad(year, 4)}-${pad(month)}-${pad(date)}`;
}

/** The month counts from 1. */
export function dayParts(day: Day): { year: number; month: number; date: number } {
  return { year: +day.slice(0, 4), month: +day.slice(5, 7), date: +day.slice(8, 10) };
}

function utcMidnight(day: Day): number {
  const { year, month, date } = dayParts(day);
  return Date.UTC(year, month - 1, date);
}

/** date-fns works in its date's own zone. In UTC no day is skipped and none lacks a midnight. */
function dateOf(day: Day): Date {
  const { year, month, date } = dayParts(day);
  // Set by its parts, it is right even where a replaced `Date` leaves the subclass in local time.
  const at = new UTCDateMini(0);
  at.setFullYear(year, month - 1, date);
  return at;
}

/** The day in the date's own zone. */
function dayOf(at: Date): Day {
  return makeDay(at.getFullYear(), at.getMonth() + 1, at.getDate());
}

/** True for `2024-02-29`, false for `2023-02-29` and `2024-2-9`. */
export function isDay(text: string): boolean {
  // Every stored day is checked at start-up, and only a month's last three need the calendar.
  return DAY_SHAPE.test(text) && (text.slice(8) <= '28' || dayOf(dateOf(text)) === text);
}

export function plusDays(day: Day, days: number): Day {
  return dayOf(addDays(dateOf(day), days));
}

/** Stops at the end of a shorter month: 2024-01-31 plus one month is 2024-02-29. */
export function plusMonths(day: Day, months: number): Day {
  return dayOf(addMonths(dateOf(day), months));
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: Day, to: Day): number {
  // `differenceInCalendarDays` would make eight copies of the dates.
  return differenceInMilliseconds(utcMidnight(to), utcMidnight(from)) / DAY_MS;
}

/** Pages turned in a calendar: from 2024-01-31 to 2024-02-01 is one. */
export function monthsBetween(from: Day, to: Day): number {
  return differenceInCalendarMonths(dateOf(to), dateOf(from));
}

export function monthStart(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function monthEnd(day: Day): Day {
  return dayOf(lastDayOfMonth(dateOf(day)));
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return dateOf(day).getDay();
}

/** The day in Korea, on which every service count turns. */
export function koreanDay(now: Date): Day {
  return new Date(now.getTime() + KOREA_OFFSET_MS).toISOString().slice(0, 10);
}

/** The instant at which `day` begins in Korea. */
export function koreanMidnight(day: Day): Date {
  return new Date(utcMidnight(day) - KOREA_OFFSET_MS);
}

/** The day where the device is. */
export function localDay(now: Date): Day {
  return makeDay(now.getFullYear(), now.getMonth() + 1, now.getDate());
}
