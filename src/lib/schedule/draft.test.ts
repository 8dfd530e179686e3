import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anEvent } from '../../../test/helpers/schedule';
import { anyDay } from '../../../test/helpers/time-zones';
import { plusDays } from '../dates/day';
import { eventDraftOf, eventDraftSchema } from './draft';
import { eventSchema, sharedEventSchema } from './event';

const BLANK = eventDraftOf({ start: '2025-05-22' });
const read = (typed) => eventDraftSchema.safeParse({ ...BLANK, ...typed });
const shares = (own) => ({ ...BLANK.shares, ...own });

test.each([
  ['end: endBeforeStart', { end: '2025.05.21' }],
  ['end: tooManyDays:366', { end: '2026.05.23' }],
  ['end: overShared:3', { end: '2025.05.23', shares: shares({ reward: 2, free: 1 }) }],
  ['start: day.empty', { start: '', end: '2025.05.21' }],
  ['start: day.noSuchDay', { start: '2025.02.30' }],
  ['title: tooLong:40', { title: '휴'.repeat(41) }],
  ['memo: tooLong:2000', { memo: 'a'.repeat(2001) }],
])('a draft is refused with %s', (problem, typed) => {
  const issues = read(typed).error.issues.map(({ path, message }) => `${path}: ${message}`);
  expect(issues).toEqual([problem]);
});

test('the days not given to another kind are regular leave', () => {
  const { data } = read({ end: '250528', shares: shares({ reward: 2, comfort: 1, free: 1 }) });
  expect(data.draws).toEqual({ regular: 3, reward: 2, comfort: 1 });
});

test('an overnight pass with no end lasts a night, and draws on no leave', () => {
  const { data } = read({ type: 'overnight', confirmed: true, shares: shares({ reward: 9 }) });
  expect(data).toEqual({ type: 'overnight', start: '2025-05-22', end: '2025-05-23', title: '' });
});

test('any leave that the form accepts can be stored, and opens as it was typed', () => {
  const days = fc.nat(9);
  const anyShares = fc.record({ reward: days, comfort: days, other: days, free: days });
  const roundTrip = fc.property(anyDay, days, anyShares, (start, regular, own) => {
    const length = regular + own.reward + own.comfort + own.other + own.free;
    fc.pre(length > 0);
    const draft = { ...eventDraftOf({ start, end: plusDays(start, length - 1) }), shares: own };
    const stored = eventSchema.parse({ ...read(draft).data, id: '1', soldierId: 'a' });
    expect(eventDraftOf(stored)).toEqual(draft);
  });
  fc.assert(roundTrip, { seed: 1 });
});

test('a shared event carries neither memo nor draws', () => {
  const event = anEvent('leave', '2025-05-22', { memo: 'private', draws: { reward: 1 } });
  expect(Object.keys(sharedEventSchema.parse(event))).toEqual(['id', 'type', 'start', 'title']);
});
