import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyDay, inEveryZone } from '../../../test/helpers/time-zones';
import { forecastOf, overlapsOf } from './forecast';
import { periodProblem } from './form';
import { withAnswer } from './gaps';
import { stepOn } from './step';

const periods = (...starts) => starts.map((start) => ({ id: start, start }));
const after = (day, days) => new Date(Date.parse(day) + days * 864e5).toISOString().slice(0, 10);
const apart = (gaps, first = '2025-01-01') =>
  periods(...gaps.reduce((starts, gap) => [...starts, after(starts.at(-1), gap)], [first]));
const atLastStart = (entries) => forecastOf(entries, entries.at(-1).start);

inEveryZone(() => {
  test('check 12: cycles of 28, 30 and 29 days give the last start plus 29', () => {
    const entries = periods('2025-01-28', '2025-02-25', '2025-03-27', '2025-04-25');
    expect(atLastStart(entries)).toMatchObject({ next: '2025-05-24', cycleDays: 29, basis: 3 });
  });
});

test.each([
  ['one start', [], 28],
  ['one gap', [33], 33],
  ['a half, which rounds up', [28, 29], 29],
  ['a mean above the median', [26, 27, 37], 30],
  ['a mean below the median', [33, 22, 32], 29],
  ['a third, which rounds down', [28, 28, 29], 28],
  ['only the last three', [40, 40, 26, 27, 28], 27],
  ['one period logged on two devices', [29, 1, 29], 29],
])('%s: gaps of %j give %i days', (_, gaps, days) => {
  expect(atLastStart(apart(gaps)).cycleDays).toBe(days);
});

test('in any order, the next start is the last plus the rounded mean of three gaps', () => {
  const anyGaps = fc.array(fc.integer({ min: 7, max: 90 }), { minLength: 3, maxLength: 20 });
  const holds = (first, gaps, turn) => {
    const entries = apart(gaps, first);
    const [a, b, c] = gaps.slice(-3);
    const shuffled = [...entries.slice(turn).reverse(), ...entries.slice(0, turn)];
    const last = entries.at(-1).start;
    expect(forecastOf(shuffled, last).next).toBe(after(last, Math.round((a + b + c) / 3)));
  };
  fc.assert(fc.property(anyDay, anyGaps, fc.nat(20), holds), { seed: 12 });
});

test('a 56-day gap is asked about, and leaves the mean only if an entry was missed', () => {
  const entries = periods('2027-01-01', '2027-01-29', '2027-03-26', '2027-04-23');
  const { next, question } = atLastStart(entries);
  expect([next, question.from, question.days]).toEqual(['2027-05-30', '2027-01-29', 56]);

  const answered = (missed) => entries.with(2, withAnswer(question, missed));
  expect(atLastStart(answered(true))).toMatchObject({ next: '2027-05-21', question: undefined });
  expect(atLastStart(answered(false))).toMatchObject({ next: '2027-05-30', question: undefined });
  // Logging the missed period ends the answer: gaps of 24, 32 and 28 days all count.
  expect(atLastStart([...periods('2027-02-22'), ...answered(true)])).toMatchObject({
    next: '2027-05-21',
    basis: 3,
  });
});

test('a long gap is no surprise among long cycles', () => {
  expect(atLastStart(apart([40, 42, 50])).question).toBeUndefined();
});

test.each([
  ['2025-01-29', 'ahead', 6],
  ['2025-01-30', 'late', 6],
  ['2025-02-12', 'late', 6],
  ['2025-02-13', 'stale', 0],
])('on %s, a start expected on 01-29 is %s, with %i periods drawn', (today, state, drawn) => {
  const forecast = forecastOf(periods('2025-01-01'), today);
  expect([forecast.state, forecast.expected.length]).toEqual([state, drawn]);
});

test('a period with no end runs to today for ten days, and then only lacks its end', () => {
  const entries = periods('2025-01-01');
  expect(forecastOf(entries, '2025-01-10').logged[0].end).toBe('2025-01-10');
  expect(forecastOf(entries, '2025-01-11')).toMatchObject({ ongoing: undefined, logged: entries });
});

test('only the days that an expected period shares with a coming leave are told', () => {
  const entries = [{ id: 'p', start: '2025-01-01', end: '2025-01-04' }];
  const { expected } = forecastOf(entries, '2025-01-20');
  const leaves = [
    { start: '2025-01-25', end: '2025-01-28' },
    { start: '2025-01-31', end: '2025-02-05' },
    { start: '2025-02-26' },
  ];
  const told = (today) => overlapsOf(expected, leaves, today).map((at) => [at.start, at.end]);
  expect(told('2025-01-20')).toEqual([
    ['2025-01-31', '2025-02-01'],
    ['2025-02-26', '2025-02-26'],
  ]);
  expect(told('2025-02-02')).toHaveLength(1);
});

test.each([
  ['2025-05-07', undefined, 'start notYet'],
  ['2025-05-05', '2025-05-07', 'end notYet'],
  ['2025-05-05', '2025-05-04', 'end endBeforeStart'],
  ['2024-05-01', '2024-06-30', 'end tooManyDays:60'],
  ['2025-04-07', undefined, 'start clash:2025.04.01'],
  ['2025-03-20', '2025-04-01', 'end clash:2025.04.01'],
  ['2025-04-08', '2025-04-08', undefined],
])('beside 04-01 to 04-05, a period from %s to %s gives %s', (start, end, expected) => {
  const others = [{ start: '2025-04-01', end: '2025-04-05' }];
  const problem = periodProblem({ start, end }, others, '2025-05-06');
  expect(problem && `${problem.field} ${problem.code}`).toBe(expected);
});

test.each([
  ['that started today', ['2026-12-11', '2027-01-08'], '2027-01-12'],
  ['on its fourth day', ['2027-01-05'], '2027-01-09'],
  ['that is a week late', ['2026-12-04'], '2027-01-12'],
])('on 01-08, a period %s overlaps a leave from tomorrow', (_, starts, end) => {
  const { expected } = forecastOf(periods(...starts), '2027-01-08');
  const leave = { start: '2027-01-09', end: '2027-01-13' };
  expect(overlapsOf(expected, [leave], '2027-01-08')).toMatchObject([{ start: leave.start, end }]);
});

test('a tap starts a period, and can end it only on a later day', () => {
  const kindOn = (day, ...starts) => stepOn(periods(...starts), day, day)?.kind;
  expect(kindOn('2027-01-08')).toBe('started');
  expect(kindOn('2027-01-08', '2027-01-08')).toBeUndefined();
  expect(kindOn('2027-01-09', '2027-01-08')).toBe('ended');
});
