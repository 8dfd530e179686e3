/** Korea's public holidays, as the official gazette has published them and by rule after that. */
import * as gazette from '@hyunbinseo/holidays-kr/all';

import { type Day, dayParts } from '../dates/day';
import type { Language } from '../words/define';
import { type HolidayNames, holidaysByRule, isWeekend } from './holiday-rules';

export interface Holiday {
  type: 'holiday';
  start: Day;
  name: string;
  /** The name and shorter ways to say it, longest first. */
  labels: string[];
  /** Worked out by the rules, for a year that the gazette has yet to publish. */
  expected: boolean;
}

const GAZETTE: Partial<Record<string, HolidayNames>> = { ...gazette };
const RULES_SINCE = 2027;
const workedOut = new Map<number, HolidayNames | undefined>();

/** The first part found in the gazette's name decides. */
const ENGLISH = Object.entries({
  대체: 'Substitute holiday',
  선거: 'Election day',
  '1월 1일': 'New Year’s Day',
  설날: 'Seollal',
  '1절': 'March First Day',
  노동절: 'Labour Day',
  어린이날: 'Children’s Day',
  부처님: 'Buddha’s Birthday',
  현충일: 'Memorial Day',
  제헌절: 'Constitution Day',
  광복절: 'Liberation Day',
  추석: 'Chuseok',
  개천절: 'Foundation Day',
  한글날: 'Hangul Day',
  기독탄신일: 'Christmas',
});

const BRIEF_KOREAN = Object.entries({
  대체: '대체휴일',
  선거: '선거일',
  임시: '임시휴일',
  '설날 ': '설 연휴',
  '추석 ': '추석 연휴',
  부처님: '초파일',
});

const EVERYDAY_KOREAN = Object.entries({
  '1월 1일': '신정',
  '3ㆍ1절': '삼일절',
  기독탄신일: '성탄절',
});

const ANY_HOLIDAY = { ko: '휴일', en: 'Holiday' };

function lookUp(names: [string, string][], official: string): string | undefined {
  return names.find(([part]) => official.includes(part))?.[1];
}

function nameIn(language: Language, official: string): string {
  if (language === 'en') return lookUp(ENGLISH, official) ?? 'Public holiday';
  return EVERYDAY_KOREAN.reduce((name, [formal, usual]) => name.replace(formal, usual), official);
}

function holidayOn(start: Day, officials: readonly string[], language: Language): Holiday {
  const names = officials.map((official) => nameIn(language, official));
  const name = names.join(', ');
  const brief = language === 'ko' ? names.flatMap((each) => lookUp(BRIEF_KOREAN, each) ?? []) : [];
  return {
    type: 'holiday',
    start,
    name,
    labels: [name, ...names, ...brief, ANY_HOLIDAY[language]],
    expected: !GAZETTE[`y${dayParts(start).year}`],
  };
}

function namesIn(year: number): HolidayNames | undefined {
  const published = GAZETTE[`y${year}`];
  if (published || year < RULES_SINCE) return published;
  if (!workedOut.has(year)) workedOut.set(year, holidaysByRule(year));
  return workedOut.get(year);
}

/** Undefined for a year before the gazette's data or after 2050. */
export function holidaysOf(year: number, language: Language): Holiday[] | undefined {
  const days = namesIn(year);
  return days && Object.entries(days).map(([day, names]) => holidayOn(day, names, language));
}

/** Those from `from` to `to`, without eves, morrows and substitutes unless there are no others. */
export function chiefHolidays(from: Day, to: Day, language: Language): Holiday[] {
  const years = new Set([from, to].map((day) => dayParts(day).year));
  const all = [...years]
    .flatMap((year) => Object.entries(namesIn(year) ?? {}))
    .filter(([day]) => day >= from && day <= to);
  const chief = all.filter(([, names]) => !names.every((name) => /전날|다음 날|^대체/.test(name)));
  return (chief.length ? chief : all.slice(0, 1)).map(([day, names]) =>
    holidayOn(day, names, language)
  );
}

export function isHoliday(day: Day): boolean {
  return namesIn(dayParts(day).year)?.[day] !== undefined;
}

/** A Saturday, a Sunday or a public holiday. */
export function isDayOff(day: Day): boolean {
  return isWeekend(day) || isHoliday(day);
}
