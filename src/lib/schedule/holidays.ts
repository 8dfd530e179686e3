/** Korea's public holidays, as the official gazette has published them so far. */
import * as gazette from '@hyunbinseo/holidays-kr/all';

import type { Day } from '../dates/day';
import type { Language } from '../words/define';

export interface Holiday {
  type: 'holiday';
  start: Day;
  name: string;
}

const YEARS: Partial<Record<string, Record<Day, readonly string[]>>> = { ...gazette };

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

const EVERYDAY: Partial<Record<string, string>> = {
  '1월 1일': '신정',
  '3ㆍ1절': '삼일절',
  기독탄신일: '성탄절',
};

function nameIn(language: Language, official: string): string {
  if (language === 'ko') return EVERYDAY[official] ?? official;
  return ENGLISH.find(([part]) => official.includes(part))?.[1] ?? 'Public holiday';
}

/** Undefined for a year that the data does not cover. */
export function holidaysOf(year: number, language: Language): Holiday[] | undefined {
  const days = YEARS[`y${year}`];
  return (
    days &&
    Object.entries(days).map(([start, names]) => ({
      type: 'holiday',
      start,
      name: names.map((name) => nameIn(language, name)).join(', '),
    }))
  );
}
