import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aGrant, anEvent, aServing } from '../../../test/helpers/schedule';
import { anySpans } from '../../../test/helpers/spans';
import { plusDays } from '../dates/day';
import { byStart, spanDays, touches } from '../schedule/span';
import { leaveBalance } from './balance';
import { bestDays, finalLeave } from './best-days';

const REGULAR = aGrant('regular', 24);

function outlookOf({ soldier, events = [], grants = [REGULAR], today = '2027-01-08' } = {}) {
  const serving = aServing({ enlistmentDate: '2026-03-09', ...soldier });
  const ordered = [...events].sort(byStart);
  const leaves = ordered.filter(({ type }) => type === 'leave');
  const balance = leaveBalance(grants, leaves, today, serving.plan);
  return { serving, events: ordered, grants, balance, today };
}
const suggested = (own, avoid = []) => bestDays(outlookOf(own), 4, avoid);

describe('the best days', () => {
  test('are the long weekends, best first', () => {
    expect(suggested()).toMatchObject([
      { start: '2027-02-06', end: '2027-02-09', daysOff: 4, draws: { regular: 4 } },
      { start: '2027-04-30', daysOff: 3 },
      { start: '2027-02-26', daysOff: 3 },
    ]);
  });

  test('take in her birthday, but not for a parent', () => {
    const birthdays = (version) =>
      suggested({ soldier: { version, partnerBirthday: '2004-03-22' } }).flatMap(
        ({ occasions }) => occasions
      );
    expect(birthdays('partner')).toMatchObject([{ type: 'partnerBirthday', start: '2027-03-22' }]);
    expect(birthdays('parent')).toEqual([]);
  });

  test('keep clear of training and of the days to avoid', () => {
    const events = [anEvent('training', '2027-02-01/2027-02-12')];
    const [best] = suggested({ events }, [{ start: '2027-04-29', end: '2027-05-05' }]);
    expect(best.start).toBe('2027-02-26');
  });

  test('spend what expires first, before it does', () => {
    const grants = [
      REGULAR,
      aGrant('comfort', 4, { expires: '2027-06-30' }),
      aGrant('reward', 3, { expires: '2027-01-20' }),
    ];
    expect(suggested({ grants }).slice(0, 2)).toMatchObject([
      { start: '2027-01-16', draws: { reward: 3, comfort: 1 }, saves: { kind: 'reward', days: 3 } },
      { start: '2027-02-06', draws: { comfort: 4 }, saves: { expires: '2027-06-30' } },
    ]);
  });

  test('begin after basic training', () => {
    const starts = suggested({ today: '2026-02-01' }).map(({ start }) => start);
    expect(starts).toHaveLength(3);
    expect(starts.every((start) => start > '2026-04-14')).toBe(true);
  });

  test('can each be planned without a clash or a shortfall, as can the final leave', () => {
    const day = fc.nat(300).map((days) => plusDays('2026-12-01', days));
    const maybeDay = fc.option(day, { nil: undefined });
    const grant = fc.record({
      kind: fc.constantFrom('regular', 'reward'),
      days: fc.nat(40),
      received: maybeDay,
      expires: maybeDay,
    });
    const anyGrants = fc.array(grant, { minLength: 2, maxLength: 6 });
    let checked = 0;
    const property = fc.property(
      anyGrants,
      anySpans('2026-12-01', 280),
      day,
      (given, spans, today) => {
        const grants = given.map((own, id) => aGrant(own.kind, own.days, { ...own, id }));
        const events = spans.map((span, index) => ({
          ...span,
          type: index % 3 ? 'training' : 'leave',
        }));
        const before = outlookOf({ grants, events, today });
        const trips = bestDays(before, 5, []);
        for (const { start, end } of trips) {
          expect(events.filter((event) => touches(event, start, end))).toEqual([]);
        }
        const final = finalLeave(before);
        for (const trip of final?.days === spanDays(final ?? { start: today })
          ? [...trips, final]
          : trips) {
          const { total } = outlookOf({
            grants,
            events: [...events, { ...trip, type: 'leave' }],
            today,
          }).balance;
          expect(trip.start > today && trip.end < '2027-09-08').toBe(true);
          expect(total).toMatchObject({
            short: before.balance.total.short,
            left: before.balance.total.left - spanDays(trip),
          });
          checked++;
        }
      }
    );
    fc.assert(property, { seed: 1, numRuns: 50 });
    expect(checked).toBeGreaterThan(30);
  });
});

describe('the final leave', () => {
  test('is all that is left, up to the eve of discharge', () => {
    expect(finalLeave(outlookOf())).toEqual({
      start: '2027-08-15',
      end: '2027-09-07',
      days: 24,
      lost: 0,
      draws: { regular: 24 },
    });
  });

  test('counts a grant only if the leave can start by its date', () => {
    const withGrantUntil = (expires) =>
      finalLeave(outlookOf({ grants: [REGULAR, aGrant('reward', 5, { expires })] }));
    expect(['2027-08-10', '2027-08-09'].map(withGrantUntil)).toMatchObject([
      { start: '2027-08-10', lost: 0 },
      { start: '2027-08-15', lost: 5 },
    ]);
  });

  test('joins up with leave that is already planned for the end', () => {
    const events = [anEvent('leave', '2027-09-01/2027-09-04')];
    expect(finalLeave(outlookOf({ events }))).toMatchObject({ start: '2027-08-15', days: 20 });
  });

  test('starts tomorrow at the earliest, and there is none on the eve', () => {
    expect(finalLeave(outlookOf({ today: '2027-09-01' }))).toMatchObject({
      start: '2027-09-02',
      days: 6,
    });
    expect(finalLeave(outlookOf({ today: '2027-09-07' }))).toBeUndefined();
  });
});
