import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { anEvent } from '../../../test/helpers/schedule';
import { anyDay } from '../../../test/helpers/time-zones';
import { plusDays } from '../dates/day';
import { sum } from '../numbers';
import { eventDraftOf, eventDraftSchema } from './draft';
import { eventSchema, sharedEventSchema } from './event';

const BLANK = eventDraftOf({ start: '2025-05-22' });
const read = (typed) => v.safeParse(eventDraftSchema, { ...BLANK, ...typed });
const shares = (own) => ({ ...BLANK.shares, ...own });

test.each([
  ['end: endBeforeStart', { end: '2025.05.21' }],
  ['end: tooManyDays:366', { end: '2026.05.23' }],
  ['end: overShared:3', { end: '2025.05.23', shares: shares({ reward: 2, free: 1 }) }],
  ['start: day.empty', { start: '', end: '2025.05.21' }],
  ['start: day.noSuchDay', { start: '2025.02.30' }],
  ['endTime: notATime', { endTime: '25:00' }],
  ['endTime: endTimeBeforeStart', { type: 'daypass', startTime: '10:00', endTime: '9시' }],
  ['end: outlastsRepeat:1', { type: 'overnight', end: '2025.05.29', repeat: { weeks: 1 } }],
  ['title: tooLong:40', { title: '휴'.repeat(41) }],
  ['memo: tooLong:2000', { memo: 'a'.repeat(2001) }],
])('a draft is refused with %s', (problem, typed) => {
  const issues = read(typed).issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
  expect(issues).toEqual([problem]);
});

test('the days not given to another kind are regular leave', () => {
  const { output } = read({ end: '250528', shares: shares({ reward: 2, comfort: 1, free: 1 }) });
  expect(output.draws).toEqual({ regular: 3, reward: 2, comfort: 1 });
});

test('an overnight pass with no end lasts a night, and draws on no leave', () => {
  const { output } = read({ type: 'overnight', confirmed: true, shares: shares({ reward: 9 }) });
  expect(output).toEqual({ type: 'overnight', start: '2025-05-22', end: '2025-05-23', title: '' });
});

test('a leave that is turned into a day pass is one day', () => {
  const { output } = read({ type: 'daypass', end: '2025.05.25', endTime: '저녁 9시' });
  expect(output).toEqual({ type: 'daypass', start: '2025-05-22', title: '', endTime: '21:00' });
});

test('dates without a year are the next such start, and the end that is nearest to it', () => {
  const typed = (start, end) => read({ ...eventDraftOf({}, '2027-01-08'), start, end });
  expect(typed('12.30', '1월 2일').output).toMatchObject({
    start: '2027-12-30',
    end: '2028-01-02',
  });
  expect(typed('3/9', '3/8').issues).toMatchObject([{ message: 'endBeforeStart' }]);
});

test.each([
  [{ title: '신병 위로 휴가' }, { first: 4, regular: 1 }],
  [
    { first: true, shares: shares({ reward: 2 }) },
    { first: 3, reward: 2 },
  ],
  [{ title: '신병 위로 휴가', first: false }, { regular: 5 }],
])('the first leave takes the place of regular days: %j', (typed, draws) => {
  expect(read({ end: '2025.05.26', ...typed }).output.draws).toEqual(draws);
});

test('a leave entered after it began was taken, and one moved to a later day is open again', () => {
  expect(read(eventDraftOf({ start: '2025-05-01' }, '2025-05-06')).output.went).toBe(true);
  const missed = eventDraftOf(anEvent('leave', '2025-05-01', { went: false }), '2025-05-06');
  expect(read(missed).output.went).toBe(false);
  expect(read({ ...missed, start: '5.20' }).output).not.toHaveProperty('went');
});

test('any leave that the form accepts can be stored, and opens as it was typed', () => {
  const days = fc.nat(9);
  const anyShares = fc.record({
    reward: days,
    comfort: days,
    compensation: days,
    other: days,
    free: days,
  });
  const roundTrip = fc.property(anyDay, days, anyShares, (start, regular, own) => {
    const length = regular + sum(Object.values(own));
    fc.pre(length > 0);
    const draft = {
      ...eventDraftOf({ type: 'leave', start, end: plusDays(start, length - 1) }),
      shares: own,
    };
    const stored = v.parse(eventSchema, { ...read(draft).output, id: '1', soldierId: 'a' });
    expect(eventDraftOf(stored)).toEqual(draft);
  });
  fc.assert(roundTrip, { seed: 1 });
});

test('a shared event carries neither memo nor draws', () => {
  const event = anEvent('leave', '2025-05-22', { memo: 'private', draws: { reward: 1 } });
  expect(Object.keys(v.parse(sharedEventSchema, event))).toEqual(['id', 'type', 'start', 'title']);
});
