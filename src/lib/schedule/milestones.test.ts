import { describe, expect, test } from 'vitest';

import { anEvent, aServing } from '../../../test/helpers/schedule';
import { inEveryZone } from '../../../test/helpers/time-zones';
import { entryDates, entryName } from './describe';
import { allEntries, milestonesBetween } from './milestones';
import { byStart } from './span';
import { nextMeetings, splitAtToday } from './timeline';
import { yearlyReturns } from './yearly';

function named(own, from, to, language = 'ko') {
  const serving = aServing(own);
  return milestonesBetween(serving, from, to)
    .sort(byStart)
    .map((entry) => `${entry.start} ${entryName(entry, serving, language)}`);
}
const returns = (...range) => yearlyReturns(...range).map(({ day }) => day);

inEveryZone(() => {
  test('a service has its promotions and landmarks', () => {
    expect(named({}, '2024-01-01', '2025-12-31')).toEqual([
      '2024-03-04 입대',
      '2024-04-09 수료식',
      '2024-06-01 일병 진급',
      '2024-06-11 입대 100일',
      '2024-12-01 상병 진급',
      '2024-12-03 복무 절반',
      '2025-05-26 전역 D-100',
      '2025-06-01 병장 진급',
      '2025-09-03 전역',
    ]);
  });

  test('together since 2027-01-01, day 100 is 04-10', () => {
    expect(named({ anniversary: '2027-01-01' }, '2026-06-01', '2028-01-01', 'en')).toEqual([
      '2027-04-10 100 days together',
      '2027-07-19 200 days together',
      '2027-10-27 300 days together',
      '2028-01-01 1 year together',
    ]);
  });

  test('lunar 4/8 is 05-27 in 2023, a day after the Chinese calendar has it', () => {
    expect(returns('2003-04-08', 'lunar', '2023-01-01', '2023-12-31')).toEqual(['2023-05-27']);
  });
});

test('a hundredth day is found in a range of that day alone', () => {
  expect(named({ anniversary: '2027-01-01' }, '2027-04-10', '2027-04-10')).toHaveLength(1);
});

test('the parent version has birthdays and no couple days', () => {
  const own = { version: 'parent', anniversary: '2027-01-01', birthday: '2003-07-02' };
  expect(named(own, '2027-01-01', '2028-01-01')).toEqual(['2027-07-02 민준이 생일']);
});

test.each([
  ['partner', ['2027-05-13 내 생일', '2027-07-02 민준이 생일']],
  ['soldier', ['2027-05-13 곰신 생일', '2027-07-02 내 생일']],
  ['parent', ['2027-07-02 민준이 생일']],
])('the %s version says whose birthday each is', (version, names) => {
  const hers = { partnerBirthday: '2004-04-08', partnerBirthdayCalendar: 'lunar' };
  const own = { version, birthday: '2003-07-02', ...hers };
  expect(named(own, '2027-01-01', '2027-12-31')).toEqual(names);
});

test('social service is called up and released', () => {
  const names = named({ category: 'social' }, '2024-01-01', '2026-12-31').join();
  expect(names).toMatch(/소집 100일.*소집해제 D-100.*2025-12-03 소집해제$/);
  expect(names).not.toMatch(/입대|전역|진급/);
});

test('a service shorter than 100 days has no hundredth day', () => {
  const names = named({ dischargeOverride: '2024-04-30' }, '2023-01-01', '2025-12-31');
  expect(names).toEqual([
    '2024-03-04 입대',
    '2024-04-01 복무 절반',
    '2024-04-09 수료식',
    '2024-04-30 전역',
  ]);
});

describe('a yearly date', () => {
  test('of 29 February falls on the 28th in other years', () => {
    const days = returns('2004-02-29', 'solar', '2027-01-01', '2028-12-31');
    expect(days).toEqual(['2027-02-28', '2028-02-29']);
  });

  // Seollal was 2024-02-10 after a twelfth month of 30 days, and 2025-01-29 after one of 29.
  test('of lunar 12/30 falls in the next solar year, and on the 29th of a short month', () => {
    const days = returns('2003-12-30', 'lunar', '2024-01-01', '2025-12-31');
    expect(days).toEqual(['2024-02-09', '2025-01-28']);
  });

  test('comes once in a lunar year that repeats its month', () => {
    expect(returns('2003-06-01', 'lunar', '2025-01-01', '2025-12-31')).toEqual(['2025-06-25']);
  });

  test('is left out past the end of the lunar tables', () => {
    expect(returns('2003-04-08', 'lunar', '2051-01-01', '2052-12-31')).toEqual([]);
  });
});

describe('the timeline', () => {
  const TODAY = '2025-05-06';
  const serving = aServing({ birthday: '2003-04-20', birthdayCalendar: 'lunar' });
  const events = [
    anEvent('visit', '2025-05-03'),
    anEvent('leave', '2025-05-04/2025-05-06'),
    anEvent('custom', '2025-05-07'),
    anEvent('daypass', '2025-05-09'),
    anEvent('visit', '2025-05-10'),
    anEvent('leave', '2025-05-22/2025-05-26'),
  ];
  const entries = allEntries(serving, events, TODAY);
  const coming = (filter) => splitAtToday(entries, TODAY, filter).coming;

  test('keeps a leave among the coming dates to the end of its last day', () => {
    expect(coming('all')[0]).toBe(events[1]);
    expect(splitAtToday(entries, '2025-05-07').past.at(-1)).toBe(events[1]);
  });

  test.each([
    ['meetings', ['leave', 'daypass', 'visit', 'leave']],
    ['service', ['left', 'promotion', 'discharge']],
    ['special', ['birthday', 'birthday']],
  ])('filters by %s', (filter, types) => {
    expect(coming(filter).map(({ type }) => type)).toEqual(types);
  });

  test('gives Home the first of each kind of meeting that is not over', () => {
    expect(nextMeetings(events, TODAY)).toEqual([events[1], events[3], events[4]]);
  });

  test('says how long a stay is, and the lunar date of a birthday', () => {
    expect(entryDates(events[5], serving, 'ko', TODAY)).toBe('5월 22일 (목) – 26일 (월) · 4박 5일');
    expect(entryDates(coming('special')[0], serving, 'ko', TODAY)).toBe(
      '5월 17일 (토) · 음력 4월 20일'
    );
  });
});
