import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { planService } from '../service';
import { formatWon, payByMonth, payGap, sumOf } from './pay';
import { savingsByMonth, USUAL_SAVINGS } from './savings';
import { typedDeposit, typedRate } from './schema';

const plan = (enlistmentDate, more = {}) =>
  planService({ category: 'army', enlistmentDate, ruleSet: 'current', ...more });

describe('pay', () => {
  it('follows the ranks and the years', () => {
    // 2024  March 640,000 × 28/31 = 578,064; April and May 1,280,000; June to November 4,800,000;
    //       December 1,000,000
    // 2025  January to May 6,000,000; June to August 4,500,000; September 1,500,000 × 3/30 = 150,000
    const months = payByMonth(plan('2024-03-04'));
    expect(months).toHaveLength(19);
    expect(formatWon(sumOf(months, 'won'))).toBe('18,308,064');
  });

  it('counts what is earned so far by the day', () => {
    // 578,064 for March, and 640,000 × 15/30 = 320,000 for half of April.
    expect(sumOf(payByMonth(plan('2024-03-04'), '2024-04-15'), 'won')).toBe(898_064);
    expect(payByMonth(plan('2024-03-04'), '2024-03-03')).toEqual([]);
  });

  it('splits a month at a promotion set by hand', () => {
    // (800,000 × 15 + 1,000,000 × 16) / 31 = 903,225.8
    const months = payByMonth(
      plan('2024-03-04', { promotionOverrides: { corporal: '2024-12-16' } })
    );
    expect(months[9]).toMatchObject({ month: '2024-12-01', rank: 'corporal', won: 903_225 });
  });

  it('pays social service by its grades', () => {
    // 2 × 750,000 + 6 × 900,000 + 6 × 1,200,000 + 7 × 1,500,000
    expect(sumOf(payByMonth(plan('2025-01-01', { category: 'social' })), 'won')).toBe(24_600_000);
  });

  it('marks the months that borrow the last published figures', () => {
    expect(payByMonth(plan('2026-03-09')).slice(9, 11)).toMatchObject([
      { month: '2026-12-01', won: 1_200_000, assumed: false },
      { month: '2027-01-01', won: 1_200_000, assumed: true },
    ]);
  });

  it('stops where a paid volunteer becomes an NCO', () => {
    expect(payByMonth(plan('2024-03-04', { category: 'paid_volunteer', months: 12 }))).toEqual(
      payByMonth(plan('2024-03-04'))
    );
  });

  it('gives no number where it has no figures', () => {
    const plans = [
      plan('2024-03-01', { category: 'rotc' }),
      plan('2024-03-04', { category: 'researcher' }),
      plan('2014-12-30'),
    ];
    expect(plans.map(payGap)).toEqual(['category', 'category', 'era']);
    expect(
      plans.flatMap((each) => [...payByMonth(each), ...savingsByMonth(each, USUAL_SAVINGS)])
    ).toEqual([]);
  });
});

describe('savings', () => {
  it('adds interest by the day and the full match', () => {
    // Discharge on 2026-06-30. The last three deposits wait 90, 60 and 29 days at 27,500 a year:
    // 6,780 + 4,520 + 2,184 = 13,484. With 1,650,000 paid in and as much matched: 3,313,484.
    const rows = savingsByMonth(plan('2025-01-01'), { ...USUAL_SAVINGS, skipped: 15 });
    expect(rows.map(({ interest }) => interest)).toEqual([6_780, 4_520, 2_184]);
    expect(sumOf(rows, 'total')).toBe(3_313_484);
  });

  it('keeps to the limit of each year', () => {
    // 10 × 400,000 in 2024 and 8 × 550,000 in 2025, matched in full.
    const rows = savingsByMonth(plan('2024-03-04'), { ...USUAL_SAVINGS, rate: 0 });
    expect([rows.length, sumOf(rows, 'deposit'), sumOf(rows, 'total')]).toEqual([
      18, 8_400_000, 16_800_000,
    ]);
  });

  it('matches interest too in 2023, with the extra point', () => {
    // 365 days to 2024-06-30: 20,000 from the bank, 4,000 extra, and 71% of 424,000 = 301,040.
    const july = savingsByMonth(plan('2023-01-01'), USUAL_SAVINGS)[6];
    expect(july).toEqual({
      day: '2023-07-01',
      deposit: 400_000,
      interest: 20_000,
      state: 305_040,
      total: 725_040,
    });
  });

  it('has one deposit for each month of a term that ends on a short month', () => {
    expect(savingsByMonth(plan('2027-05-31'), USUAL_SAVINGS)).toHaveLength(18);
  });

  it.each([
    ['2027-09-09', 18],
    ['2027-11-20', 18],
    ['2027-08-09', 17],
  ])('with the discharge moved to %s has %i deposits', (dischargeOverride, count) => {
    const rows = savingsByMonth(plan('2026-03-09', { dischargeOverride }), USUAL_SAVINGS);
    expect(rows).toHaveLength(count);
  });

  it('names a minus sign as the problem', () => {
    for (const rule of [typedDeposit, typedRate])
      expect(v.safeParse(rule, '-5').issues[0].message).toBe('negative');
  });

  it('has nothing before the scheme, and nothing from the state before October 2021', () => {
    expect(savingsByMonth(plan('2016-01-04'), USUAL_SAVINGS)).toEqual([]);
    expect(sumOf(savingsByMonth(plan('2019-06-10'), USUAL_SAVINGS), 'state')).toBe(0);
  });

  it('reads amounts and rates as people type them', () => {
    for (const text of ['550000', '550,000원', '₩550,000', '55만', '55만 원', '５５만원'])
      expect(v.parse(typedDeposit, text)).toBe(550_000);
    for (const text of ['5.5', '5,5', '연 5.50 %']) expect(v.parse(typedRate, text)).toBe(5.5);
    const problem = (schema, text) => v.safeParse(schema, text).issues[0].message;
    expect([
      problem(typedDeposit, '56만'),
      problem(typedRate, '5.125'),
      problem(typedRate, '21'),
    ]).toEqual(['tooLarge:550000', 'notARate', 'tooLarge:20']);
  });
});
