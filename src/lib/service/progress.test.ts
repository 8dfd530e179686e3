import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { anyDay, inEveryZone } from '../../../test/helpers/time-zones';
import { koreanMidnight, plusDays } from '../dates/day';
import {
  BRANCHES,
  CATEGORIES,
  formatPercent,
  nextPromotion,
  payStepOn,
  planService,
  progressAt,
  progressOn,
  rankOn,
  reserveOn,
  RULE_SETS,
} from '.';

const TERMS = { category: 'army', enlistmentDate: '2024-03-04', ruleSet: 'current' };
const army = planService(TERMS);
const at = (time) => progressAt(army, new Date(`${time}+09:00`));

const anyPlan = fc
  .record({
    category: fc.constantFrom(...CATEGORIES),
    enlistmentDate: anyDay,
    ruleSet: fc.constantFrom(...RULE_SETS),
    branch: fc.constantFrom(...BRANCHES),
    months: fc.integer({ min: 1, max: 48 }),
    countFromEnlistment: fc.boolean(),
  })
  .map(planService);
const share = fc.integer({ min: -100, max: 1100 }).map((thousandths) => thousandths / 1000);
const instant = (plan, part) =>
  new Date(+koreanMidnight(plan.enlistmentDate) + part * plan.totalDays * 864e5);
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 3, numRuns: 250 });

inEveryZone(() => {
  it('turns at midnight in Korea', () => {
    expect(at('2024-03-03T23:59')).toMatchObject({ state: 'before', percent: 0, countdown: 1 });
    expect(at('2024-03-04T00:00')).toMatchObject({
      state: 'serving',
      servedDays: 1,
      countdown: 548,
    });
    expect([at('2025-05-06T23:59').remainingDays, at('2025-05-07T00:00').remainingDays]).toEqual([
      120, 119,
    ]);
    expect(formatPercent(at('2025-09-02T23:59:59.999').percent)).toBe('99.99');
    expect(at('2025-09-03T00:30')).toMatchObject({ state: 'serving', countdown: 0, percent: 100 });
    expect(at('2025-09-04T00:00')).toMatchObject({
      state: 'discharged',
      servedDays: 549,
      percent: 100,
    });
  });

  it('adds up, and never falls', () => {
    holds(anyPlan, share, share, (plan, one, other) => {
      const early = progressAt(plan, instant(plan, Math.min(one, other)));
      const late = progressAt(plan, instant(plan, Math.max(one, other)));
      expect(late.servedDays + late.remainingDays).toBe(plan.totalDays);
      expect(late.percent).toBeGreaterThanOrEqual(early.percent);
      expect(late.percent === 100).toBe(late.remainingDays === 0);
    });
  });

  it('keeps promotions in order and inside the service', () => {
    holds(anyPlan, (plan) => {
      const days = [
        plan.enlistmentDate,
        ...plan.promotions.map(({ date }) => date),
        plusDays(plan.dischargeDate, 1),
      ];
      expect(days).toEqual([...new Set(days)].sort());
    });
  });
});

it('passes through served ÷ total on every day', () => {
  for (let day = army.enlistmentDate; day <= army.dischargeDate; day = plusDays(day, 1)) {
    const { percent } = progressOn(army, day);
    expect(percent).toBeGreaterThanOrEqual(at(`${day}T00:00`).percent);
    expect(percent).toBeLessThanOrEqual(at(`${day}T23:59:59`).percent);
  }
});

it('rounds a percentage down', () => {
  expect([0, 0.29, 55.559, 100].map((each) => formatPercent(each))).toEqual([
    '0.00',
    '0.29',
    '55.55',
    '100.00',
  ]);
  expect([formatPercent(1e-9, 7), formatPercent(99.9, 0)]).toEqual(['0.0000000', '99']);
});

describe('rank and pay step', () => {
  it('changes rank on the day of the promotion', () => {
    const days = ['2024-03-03', '2024-05-31', '2024-06-01', '2026-01-01'];
    expect(days.map((day) => rankOn(army, day))).toEqual([
      null,
      'private',
      'private_first_class',
      'sergeant',
    ]);
    expect(nextPromotion(army, '2024-06-01').rank).toBe('corporal');
    expect(nextPromotion(army, '2025-06-01')).toBeUndefined();
  });

  it.each([
    [{}, '2024-03-04', { step: 1, next: '2024-04-01', fraction: 1 / 28 }],
    [{}, '2024-05-31', { step: 3, next: null, fraction: 1 }],
    [{}, '2025-01-07', { step: 2, next: '2025-02-01', fraction: 7 / 31 }],
    [{}, '2025-09-02', { step: 4, next: null, fraction: 2 / 3 }],
    [{}, '2025-09-04', null],
    [
      { countFromEnlistment: true },
      '2025-01-07',
      { step: 11, next: '2025-02-04', fraction: 4 / 31 },
    ],
    [
      { countFromEnlistment: true, dischargeOverride: '2025-09-10' },
      '2025-09-10',
      { step: 18, next: null, fraction: 1 },
    ],
    [{ category: 'rotc' }, '2025-03-04', { step: 2, next: '2026-03-04', fraction: 1 / 365 }],
    [
      { category: 'paid_volunteer', months: 18 },
      '2025-09-04',
      { step: 1, next: '2026-09-04', fraction: 1 / 365 },
    ],
  ])('with %j on %s is %j', (more, day, expected) => {
    expect(payStepOn(planService({ ...TERMS, ...more }), day)).toEqual(expected);
  });

  it('always has a step whose bar is within bounds, and which turns when it says', () => {
    holds(anyPlan, fc.nat(), (plan, offset) => {
      const { step, next, fraction } = payStepOn(
        plan,
        plusDays(plan.enlistmentDate, offset % plan.totalDays)
      );
      expect(step >= 1 && fraction > 0 && fraction <= 1).toBe(true);
      if (next)
        expect([plusDays(next, -1), next].map((day) => payStepOn(plan, day).step)).toEqual([
          step,
          step + 1,
        ]);
    });
  });
});

describe('the reserve', () => {
  it('runs from the day after discharge to the end of the eighth year after it', () => {
    const days = ['2025-09-03', '2025-09-04', '2026-01-01', '2033-12-31', '2034-01-01'];
    expect(days.map((day) => reserveOn(army, day)?.year)).toEqual([undefined, 0, 1, 8, undefined]);
  });

  it('is not counted for an officer or an NCO', () => {
    for (const category of ['rotc', 'paid_volunteer']) {
      expect(reserveOn(planService({ ...TERMS, category }), '2028-01-01')).toBeNull();
    }
  });
});
