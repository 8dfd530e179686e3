import { expect, test } from 'vitest';

import { anEvent } from '../../../test/helpers/schedule';
import { storedAfterEdit } from './changes';
import { isUnderWay } from './event';
import { occurrences } from './occurrences';

const PLAN = { dischargeDate: '2025-09-03' };
const PASS = anEvent('overnight', '2025-03-17/2025-03-19', { id: 'pass', repeat: { weeks: 6 } });
const starts = (events) => occurrences(events, PLAN).map(({ start }) => start.slice(5));

test('a pass comes round with its length, and stops short of discharge', () => {
  const times = occurrences([PASS], PLAN);
  expect(starts([PASS])).toEqual(['03-17', '04-28', '06-09', '07-21']);
  expect(times.map(({ id }) => id).slice(0, 2)).toEqual(['pass', 'pass:2025-04-28']);
  expect(times[1]).toMatchObject({ end: '2025-04-30', seriesId: 'pass' });
  expect(occurrences(times, PLAN)).toEqual(times);
});

test.each([
  ['once', 2, ['03-17', '04-28', '06-02', '07-21']],
  ['onward', 2, ['03-17', '04-28', '06-02', '07-14', '08-25']],
  ['once', 0, ['04-28', '06-02', '06-09', '07-21']],
  ['onward', 0, ['06-02', '07-14', '08-25']],
])('moving %s from time %i leaves the earlier times as they were', (scope, index, expected) => {
  const time = occurrences([PASS], PLAN)[index];
  const moved = { ...time, start: '2025-06-02', end: '2025-06-04' };
  expect(starts(storedAfterEdit(PASS, moved, { from: time.start, scope, newId: 'new' }))).toEqual(
    expected
  );
});

test('a planned leave is under way only once he is said to have gone', () => {
  const leaves = [{}, { went: true }, { confirmed: true }, { confirmed: true, went: false }].map(
    (own) => anEvent('leave', '2025-05-06', own)
  );
  expect(leaves.map((leave) => isUnderWay(leave, '2025-05-06'))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(occurrences(leaves, PLAN)).toEqual(leaves.slice(0, 3));
});
