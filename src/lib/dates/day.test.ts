import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anyDay, inEveryZone } from '../../../test/helpers/time-zones';
import {
  daysBetween,
  isDay,
  koreanDay,
  koreanMidnight,
  localDay,
  monthEnd,
  monthStart,
  plusDays,
  plusMonths,
  weekdayOf,
} from './day';

inEveryZone((zone) => {
  it('knows which days exist', () => {
    expect(['2024-02-29', '2011-12-30', '1994-12-31'].filter(isDay)).toHaveLength(3);
    expect(
      ['2023-02-29', '2024-2-9', '2024-13-01', '2024-04-31', '0024-03-04', ''].filter(isDay)
    ).toEqual([]);
    expect(['2024-00-10', '2024-03-00', '2024-03-32'].filter(isDay)).toEqual([]);
  });

  it('adds days and measures them back', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: -5000, max: 5000 }), (day, days) => {
        expect(daysBetween(day, plusDays(day, days))).toBe(days);
      }),
      { seed: 1 }
    );
  });

  it.each([
    ['2024-01-31', 1, '2024-02-29'],
    ['2024-03-31', -13, '2023-02-28'],
    ['2018-10-04', 1, '2018-11-04'], // São Paulo had no midnight that day.
    ['2011-11-30', 1, '2011-12-30'], // Samoa skipped that day.
    ['2011-12-30', 1, '2012-01-30'],
    ['1994-10-15', 2, '1994-12-15'], // Kiritimati skipped the last day of that month.
  ])('%s plus %i months is %s', (day, months, expected) => {
    expect(plusMonths(day, months)).toBe(expected);
  });

  it('finds the ends of a month and the weekday', () => {
    expect([monthStart('2024-02-10'), monthEnd('2024-02-10')]).toEqual([
      '2024-02-01',
      '2024-02-29',
    ]);
    expect(weekdayOf('2024-03-04')).toBe(1);
  });

  it('turns the Korean day at midnight in Korea', () => {
    expect(koreanDay(new Date('2025-05-06T14:59:59.999Z'))).toBe('2025-05-06');
    expect(koreanDay(new Date('2025-05-06T15:00:00Z'))).toBe('2025-05-07');
    expect(koreanMidnight('2025-05-07').toISOString()).toBe('2025-05-06T15:00:00.000Z');
  });

  it('reads the local day from the device', () => {
    const now = new Date('2025-05-06T15:00:00Z');
    expect(localDay(now)).toBe(zone.startsWith('America') ? '2025-05-06' : '2025-05-07');
  });
});
