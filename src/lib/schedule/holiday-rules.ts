/** A year's public holidays by the regulation of 2026-04-30, under the gazette's own names. */
import { type Day, plusDays, weekdayOf } from '../dates/day';
import { solarDay } from './yearly';

export type HolidayNames = Record<Day, readonly string[]>;

const [SUNDAY, SATURDAY] = [0, 6];
const WEEKEND = [SUNDAY, SATURDAY];

interface Rule {
  name: string;
  /** The holiday that its substitute is named after, where that is another. */
  partOf?: string;
  /** The days of the weekend on which it earns a substitute. */
  madeUpOn: readonly number[];
}

const FIXED: Record<string, Rule> = {
  '01-01': { name: '1월 1일', madeUpOn: [] },
  '03-01': { name: '3ㆍ1절', madeUpOn: WEEKEND },
  '05-01': { name: '노동절', madeUpOn: WEEKEND },
  '05-05': { name: '어린이날', madeUpOn: WEEKEND },
  '06-06': { name: '현충일', madeUpOn: [] },
  '07-17': { name: '제헌절', madeUpOn: WEEKEND },
  '08-15': { name: '광복절', madeUpOn: WEEKEND },
  '10-03': { name: '개천절', madeUpOn: WEEKEND },
  '10-09': { name: '한글날', madeUpOn: WEEKEND },
  '12-25': { name: '기독탄신일', madeUpOn: WEEKEND },
};

/** Set by the election law and not by this regulation, so only those that are known. */
const ELECTIONS: Record<Day, string> = { '2028-04-12': '제23대국회의원선거' };

export const isWeekend = (day: Day): boolean => WEEKEND.includes(weekdayOf(day));

function threeDays(middle: Day, partOf: string): [Day, Rule][] {
  return [`${partOf} 전날`, partOf, `${partOf} 다음 날`].map((name, index) => [
    plusDays(middle, index - 1),
    { name, partOf, madeUpOn: [SUNDAY] },
  ]);
}

/** On a weekday one holiday has the day, and any other that shares it is made up for. */
function lostOn(day: Day, rules: readonly Rule[]): Rule[] {
  if (!isWeekend(day)) return rules.slice(1);
  return rules.filter(({ madeUpOn }) => madeUpOn.includes(weekdayOf(day)));
}

/** Undefined after 2050, where the lunar calendar's table ends. */
export function holidaysByRule(year: number): HolidayNames | undefined {
  const seollal = solarDay(year, 1, 1);
  const buddha = solarDay(year, 4, 8);
  const chuseok = solarDay(year, 8, 15);
  if (!seollal || !buddha || !chuseok) return undefined;

  const dated: [Day, Rule][] = [
    ...Object.entries(FIXED).map(([date, rule]): [Day, Rule] => [`${year}-${date}`, rule]),
    [buddha, { name: '부처님 오신 날', madeUpOn: WEEKEND }],
    ...threeDays(seollal, '설날'),
    ...threeDays(chuseok, '추석'),
  ];
  const names: HolidayNames = {};
  const add = (day: Day, name: string): void => void (names[day] = [...(names[day] ?? []), name]);
  for (const [day, { name }] of dated) add(day, name);
  for (const [day, name] of Object.entries(ELECTIONS)) {
    if (day.startsWith(`${year}-`)) add(day, name);
  }

  for (const day of Object.keys(names).sort()) {
    const rules = dated.filter(([each]) => each === day).map(([, rule]) => rule);
    for (const { name, partOf = name } of lostOn(day, rules)) {
      let free = day;
      while (names[free] || isWeekend(free)) free = plusDays(free, 1);
      add(free, `대체공휴일(${partOf})`);
    }
  }
  return Object.fromEntries(Object.entries(names).sort());
}
