/** Days as people read them. Tables instead of Intl, so that phone, widget and server agree. */
import type { Language } from '../words/define';
import { type Day, dayParts, weekdayOf } from './day';

export const WEEKDAYS: Record<Language, readonly string[]> = {
  ko: ['일', '월', '화', '수', '목', '금', '토'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** `2027.09.08` */
export function formatDotted(day: Day): string {
  return day.replaceAll('-', '.');
}

/** `수` or `Wed` */
export function formatWeekday(day: Day, language: Language): string {
  return WEEKDAYS[language][weekdayOf(day)]!;
}

/** `9월` or `Sep` */
export function formatMonthName(day: Day, language: Language): string {
  const { month } = dayParts(day);
  return language === 'ko' ? `${month}월` : MONTHS[month - 1]!;
}

/** `2027년 9월` or `Sep 2027` */
export function formatMonth(day: Day, language: Language): string {
  const { year } = dayParts(day);
  const month = formatMonthName(day, language);
  return language === 'ko' ? `${year}년 ${month}` : `${month} ${year}`;
}

/** `9월 8일 (수)` or `Wed, Sep 8`, with the year unless it is the year of `today`. */
export function formatDay(day: Day, language: Language, today?: Day): string {
  const { year, date } = dayParts(day);
  const month = formatMonthName(day, language);
  const weekday = formatWeekday(day, language);
  const thisYear = today !== undefined && dayParts(today).year === year;
  return language === 'ko'
    ? `${thisYear ? '' : `${year}년 `}${month} ${date}일 (${weekday})`
    : `${weekday}, ${month} ${date}${thisYear ? '' : `, ${year}`}`;
}

/** `1월 22일 (금) – 26일 (화)` or `Fri, Jan 22 – Tue, Jan 26` */
export function formatRange(start: Day, end: Day, language: Language, today?: Day): string {
  const first = formatDay(start, language, today);
  if (start === end) return first;
  const last =
    language === 'ko' && start.slice(0, 7) === end.slice(0, 7)
      ? `${dayParts(end).date}일 (${formatWeekday(end, language)})`
      : formatDay(end, language, start);
  return `${first} – ${last}`;
}

/** `D-3` three days before, `D-day` on the day, `D+3` three days after. */
export function formatDDay(daysAway: number): string {
  if (daysAway === 0) return 'D-day';
  return daysAway > 0 ? `D-${daysAway}` : `D+${-daysAway}`;
}
