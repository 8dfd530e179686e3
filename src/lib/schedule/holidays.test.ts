import { y2027 } from '@hyunbinseo/holidays-kr/all';
import { expect, test } from 'vitest';

import { holidaysByRule } from './holiday-rules';
import { holidaysOf, isDayOff } from './holidays';

const on = (day, language) =>
  holidaysOf(Number(day.slice(0, 4)), language).find(({ start }) => start === day);

test('a year outside the data is unknown, which is not the same as having no holidays', () => {
  expect(holidaysOf(2017, 'ko')).toBeUndefined();
  expect(holidaysOf(2060, 'ko')).toBeUndefined();
});

test('the rules give 2027 exactly as the gazette published it', () => {
  expect(Object.entries(holidaysByRule(2027))).toEqual(Object.entries(y2027));
  expect(on('2027-02-07', 'ko').expected).toBe(false);
});

test.each([
  [2028, '01-27', '05-02', '10-03'],
  [2029, '02-13', '05-20', '09-22'],
  [2030, '02-03', '05-09', '09-12'],
])('%i is expected to have its lunar holidays on %s, %s and %s', (year, ...dates) => {
  expect(dates.map((date) => on(`${year}-${date}`, 'ko'))).toMatchObject(
    [/^설날$/, /부처님/, /추석$/].map((name) => ({
      name: expect.stringMatching(name),
      expected: true,
    }))
  );
});

test('2028 has an election, and one substitute, since Chuseok falls on Foundation Day', () => {
  const substitutes = holidaysOf(2028, 'en').filter(({ name }) => name === 'Substitute holiday');
  expect(substitutes.map(({ start }) => start)).toEqual(['2028-10-05']);
  expect(on('2028-04-12', 'en').name).toBe('Election day');
  expect(['2028-10-05', '2028-10-06', '2028-10-07'].map(isDayOff)).toEqual([true, false, true]);
});

test('two holidays on one day are both named', () => {
  expect(on('2025-05-05', 'en').name).toBe('Children’s Day, Buddha’s Birthday');
  expect(on('2025-05-05', 'ko').labels.slice(0, 2)).toEqual([
    '어린이날, 부처님 오신 날',
    '어린이날',
  ]);
});

test('holidays go by their everyday names', () => {
  expect(on('2027-12-25', 'ko').name).toBe('성탄절');
  expect(on('2027-12-27', 'ko').name).toBe('대체공휴일(성탄절)');
  expect(on('2027-12-27', 'ko').labels).toContain('대체휴일');
  expect(on('2027-12-27', 'en').name).toBe('Substitute holiday');
});

test('only a temporary holiday has no English name of its own', () => {
  for (let year = 2018; holidaysOf(year, 'en'); year++) {
    for (const { start, name } of holidaysOf(year, 'en')) {
      if (name === 'Public holiday') expect(on(start, 'ko').name).toBe('임시공휴일');
    }
  }
});
