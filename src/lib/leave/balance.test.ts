import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aGrant, anEvent, aServing } from '../../../test/helpers/schedule';
import { anySpans, daysOf } from '../../../test/helpers/spans';
import { plusDays } from '../dates/day';
import { expiringSoon, leaveBalance, timeOnBase } from './balance';

const TODAY = '2025-05-06';
const leave = (days, draws, own) => anEvent('leave', days, { draws, ...own });
const dayAround = fc.integer({ min: -150, max: 150 }).map((days) => plusDays(TODAY, days));

describe('the balance', () => {
  test('counts a confirmed leave as used once it begins, from each kind that it draws on', () => {
    const { kinds, total } = leaveBalance(
      [aGrant('regular', 24), aGrant('reward', 4)],
      [
        leave('2025-05-06/2025-05-10', undefined, { confirmed: true }),
        leave('2025-07-01/2025-07-06', { regular: 3, reward: 2 }),
      ],
      TODAY
    );
    expect(kinds.regular).toMatchObject({ granted: 24, used: 5, planned: 3, left: 16 });
    expect(kinds.reward).toMatchObject({ granted: 4, used: 0, planned: 2, left: 2 });
    expect(total).toEqual({ granted: 28, used: 5, planned: 5, left: 18, lapsed: 0, short: 0 });
  });

  test('does not let one kind cover another', () => {
    const leaves = [leave('2025-06-01/2025-06-03', { reward: 3 })];
    const { kinds } = leaveBalance([aGrant('regular', 24), aGrant('reward', 1)], leaves, TODAY);
    expect(kinds.reward).toMatchObject({ left: -2, short: 2 });
  });

  test('spends the grant that expires first, and loses what is left of it', () => {
    const grants = [aGrant('reward', 5), aGrant('reward', 3, { expires: '2025-03-31' })];
    const leaves = [leave('2025-03-31/2025-04-01', { reward: 2 })];
    expect(leaveBalance(grants, leaves, '2025-03-31').total).toMatchObject({ lapsed: 0, left: 6 });
    expect(leaveBalance(grants, leaves, TODAY).total).toMatchObject({ lapsed: 1, left: 5 });
  });

  test('falls short for a leave that starts after its grant expires', () => {
    const grants = [aGrant('reward', 4, { expires: '2025-05-31' })];
    expect(leaveBalance(grants, [leave('2025-06-01', { reward: 1 })], TODAY).total.short).toBe(1);
  });

  test('lets no earlier trip draw on a grant', () => {
    const grants = [
      aGrant('regular', 24),
      aGrant('reward', 4),
      aGrant('reward', 3, { received: '2027-01-08', expires: '2027-01-20' }),
    ];
    const leaves = [leave('2026-11-10/2026-11-13', { reward: 4 }, { went: true })];
    const now = leaveBalance(grants, leaves, '2027-01-08');
    expect(expiringSoon(grants, now, '2027-01-08')).toEqual({ days: 3, first: '2027-01-20' });
    expect(leaveBalance(grants, leaves, '2027-01-25').total.left).toBe(24);
    expect(leaveBalance([grants[2]], leaves, '2027-01-08').shortfalls).toMatchObject([
      { days: 4, mistimed: { why: 'received', day: '2027-01-08' } },
    ]);
  });

  test('gives the first leave its own days, once', () => {
    const first = leave('2024-06-01/2024-06-04', { first: 4 }, { went: true });
    const grants = [aGrant('regular', 24)];
    expect(leaveBalance(grants, [first], TODAY).total).toMatchObject({ used: 4, left: 24 });
    const again = leave('2024-08-01/2024-08-02', { first: 2 });
    expect(leaveBalance(grants, [first, again], TODAY).kinds.first.short).toBe(2);
  });

  test('deducts a day away once, and none outside the service', () => {
    const { plan } = aServing({ enlistmentDate: '2026-03-09' });
    const left = (...trips) =>
      leaveBalance(
        [aGrant('regular', 24)],
        trips.map((days) => leave(days)),
        '2027-01-08',
        plan
      ).total.left;
    const march = '2027-03-10/2027-03-14';
    expect(left('2026-01-05/2026-01-09', march, march, '2027-10-01/2027-10-05')).toBe(19);
    expect(left(march, '2027-03-13/2027-03-16', '2027-09-07/2027-09-12')).toBe(15);
  });

  test.each([
    [undefined, { used: 0, planned: 4, left: 20 }],
    [true, { used: 4, planned: 0, left: 20 }],
    [false, { used: 0, planned: 0, left: 24 }],
  ])('counts a planned leave whose day has come by whether he went: %s', (went, tally) => {
    const leaves = [leave('2025-05-06/2025-05-09', undefined, { went })];
    expect(leaveBalance([aGrant('regular', 24)], leaves, TODAY).total).toMatchObject(tally);
  });

  test('says once that a grant expires before the trip that draws on it', () => {
    const grants = [aGrant('reward', 4, { expires: '2027-01-20' })];
    const balance = leaveBalance(
      grants,
      [leave('2027-02-10/2027-02-11', { reward: 2 })],
      '2027-01-08'
    );
    expect(balance.shortfalls).toMatchObject([{ mistimed: { why: 'expires', day: '2027-01-20' } }]);
    expect(expiringSoon(grants, balance, '2027-01-08')).toBeUndefined();
  });

  test('warns of the unspent days that expire within 30 days', () => {
    const grants = ['2025-05-05', '2025-05-10', '2025-05-20', '2025-06-05', '2025-06-06'].map(
      (expires) => aGrant('reward', 2, { id: expires, expires })
    );
    const balance = leaveBalance(grants, [leave('2025-05-08/2025-05-10', { reward: 3 })], TODAY);
    expect(expiringSoon(grants, balance, TODAY)).toEqual({ days: 3, first: '2025-05-20' });
    expect(expiringSoon(grants, balance, '2025-01-01')).toBeUndefined();
  });

  test('falls short by no more than any way of spending the grants would', () => {
    const grant = fc.record({
      days: fc.nat(30),
      expires: fc.option(dayAround, { nil: undefined }),
    });
    const property = fc.property(fc.array(grant), anySpans('2025-01-01', 240), (given, leaves) => {
      const grants = given.map((own, id) => aGrant('regular', own.days, { ...own, id }));
      // Leave from any day on can draw only on the grants still good that day.
      const lacking = leaves.map(({ start: day }) => {
        const good = grants.filter(({ expires = day }) => expires >= day);
        const away = (spans) => new Set(spans.flatMap(daysOf)).size;
        const wanted = away(leaves) - away(leaves.filter(({ start }) => start < day));
        return wanted - good.reduce((sum, { days }) => sum + days, 0);
      });
      const { total, unspent } = leaveBalance(grants, leaves, TODAY);
      expect(total.short).toBe(Math.max(0, ...lacking));
      const rest = [...unspent.values()].reduce((sum, days) => sum + days, 0);
      expect(total.left).toBe(rest - total.lapsed - total.short);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('time on base', () => {
  const { plan } = aServing();

  test('counts overlapping leave once, and none before tomorrow or after discharge', () => {
    const leaves = [
      leave('2025-05-05/2025-05-08', undefined, { went: true }),
      leave('2025-05-06/2025-05-20', undefined, { went: false }),
      leave('2025-06-01/2025-06-05', undefined, { confirmed: true }),
      leave('2025-06-04/2025-06-07'),
      leave('2025-09-01/2025-09-10'),
    ];
    expect(timeOnBase(plan, leaves, TODAY)).toEqual({
      remaining: 120,
      away: 12,
      unconfirmed: 5,
      onBase: 108,
    });
  });

  test('equals a count of the days one by one', () => {
    const service = daysOf({ start: plan.enlistmentDate, end: plan.dischargeDate });
    const anyToday = fc.nat(700).map((days) => plusDays('2024-01-01', days));
    const property = fc.property(anySpans('2024-02-01', 600), anyToday, (leaves, today) => {
      const away = new Set(leaves.flatMap(daysOf));
      const onBase = service.filter((day) => day > today && !away.has(day));
      expect(timeOnBase(plan, leaves, today).onBase).toBe(onBase.length);
    });
    fc.assert(property, { seed: 1 });
  });
});
