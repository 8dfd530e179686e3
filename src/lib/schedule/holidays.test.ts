import { expect, test } from 'vitest';

import { holidaysOf } from './holidays';

const on = (day, language) =>
  holidaysOf(Number(day.slice(0, 4)), language).find(({ start }) => start === day);

test('a year outside the data is unknown, which is not the same as having no holidays', () => {
  expect(holidaysOf(2017, 'ko')).toBeUndefined();
  expect(holidaysOf(2060, 'ko')).toBeUndefined();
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
