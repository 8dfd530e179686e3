import { expect, it } from 'vitest';

import { inEveryZone } from '../../../test/helpers/time-zones';
import { formatDay, formatDDay, formatDotted, formatMonth, formatRange } from './format';

inEveryZone(() => {
  it('names a day, with its year only when that is another year', () => {
    expect(formatDay('2027-09-08', 'ko', '2027-01-07')).toBe('9월 8일 (수)');
    expect(formatDay('2027-09-08', 'en', '2027-01-07')).toBe('Wed, Sep 8');
    expect(formatDay('2027-01-01', 'ko', '2026-12-31')).toBe('2027년 1월 1일 (금)');
    expect(formatDay('2027-01-01', 'en')).toBe('Fri, Jan 1, 2027');
  });

  it('shortens the end of a range', () => {
    const today = '2027-01-07';
    expect(formatRange('2027-01-22', '2027-01-26', 'ko', today)).toBe('1월 22일 (금) – 26일 (화)');
    expect(formatRange('2027-01-22', '2027-01-22', 'ko', today)).toBe('1월 22일 (금)');
    expect(formatRange('2027-12-30', '2028-01-02', 'en', today)).toBe(
      'Thu, Dec 30 – Sun, Jan 2, 2028'
    );
  });
});

it('writes dotted days, months and D-days', () => {
  expect(formatDotted('2027-09-08')).toBe('2027.09.08');
  expect([formatMonth('2027-09-08', 'ko'), formatMonth('2027-09-08', 'en')]).toEqual([
    '2027년 9월',
    'Sep 2027',
  ]);
  expect([3, 0, -3].map(formatDDay)).toEqual(['D-3', 'D-day', 'D+3']);
});
