import { describe, expect, it } from 'vitest';

import { isEstimate, planService } from '.';

const plan = (category, enlistmentDate, more = {}) =>
  planService({ category, enlistmentDate, ruleSet: 'current', ...more });
const dates = ({ promotions }) => promotions.map(({ date }) => date);
const ranks = ({ firstRank, promotions }) => [firstRank, ...promotions.map(({ rank }) => rank)];

describe('the term', () => {
  it('counts both the first and the last day', () => {
    expect(plan('army', '2024-03-04')).toMatchObject({
      dischargeDate: '2025-09-03',
      totalDays: 549,
    });
  });

  it.each([
    ['air_force', '2027-03-08', {}, '2028-12-07'],
    ['army', '2027-05-31', {}, '2028-11-30'],
    ['army', '2027-08-29', {}, '2029-02-28'],
    ['army', '2017-08-01', {}, '2019-04-15'],
    ['army', '2019-01-01', {}, '2020-08-09'],
    ['army', '2024-03-04', { ruleSet: 'legacy' }, '2025-12-03'],
    ['army', '2008-01-14', { ruleSet: 'legacy' }, '2009-12-08'],
    ['army', '2024-03-04', { branch: 'navy', months: 3 }, '2025-09-03'],
    ['military_police', '2024-03-04', { branch: 'air_force' }, '2025-12-03'],
    ['industrial_active', '2024-03-04', {}, '2027-01-03'],
    ['industrial_supplementary', '2024-03-04', {}, '2026-02-03'],
    ['researcher', '2024-03-04', {}, '2027-03-03'],
    ['rotc', '2024-03-01', {}, '2026-06-30'],
    ['rotc', '2024-03-01', { branch: 'marines' }, '2026-02-28'],
    ['rotc', '2024-03-01', { branch: 'air_force' }, '2027-02-28'],
    ['paid_volunteer', '2024-03-04', { months: 12 }, '2026-09-03'],
    ['custom', '2024-03-04', { months: 156 }, '2037-03-03'],
  ])('%s from %s with %j ends on %s', (category, entry, more, end) => {
    expect(plan(category, entry, more).dischargeDate).toBe(end);
  });

  it('estimates along a straight line where only the bounds are known', () => {
    // 396 of the era's 791 days have passed, so 31 of the 61 days between 26 and 24 months are off.
    const { term } = plan('army', '2002-09-01');
    expect(term).toMatchObject({ certainty: 'bounded', daysOff: 31, end: '2004-09-30' });
  });

  it.each([
    ['army', '2024-03-04', 'sourced', false],
    ['navy', '2018-03-05', 'inferred', false],
    ['social', '1992-01-01', 'beforeFirst', true],
    ['fulltime_reserve', '1997-01-01', 'beforeFirst', true],
    ['riot_police', '2011-12-27', 'closed', true],
  ])('%s from %s is %s', (category, entry, certainty, estimate) => {
    const { term } = plan(category, entry);
    expect([term.certainty, isEstimate(term)]).toEqual([certainty, estimate]);
  });
});

describe('promotions', () => {
  it.each([
    ['army', '2024-03-04', ['2024-06-01', '2024-12-01', '2025-06-01']],
    ['army', '2024-04-01', ['2024-06-01', '2024-12-01', '2025-06-01']],
    ['navy', '2020-08-31', ['2020-11-01', '2021-05-01', '2021-11-01']],
    ['army', '2015-10-13', ['2016-02-01', '2016-09-01', '2017-04-01']],
    ['army', '2012-08-14', ['2013-01-01', '2013-07-01', '2014-02-01']],
    // Seven months as 일병 became six on 2019-09-01, the day on which he had served six.
    ['army', '2018-11-12', ['2019-03-01', '2019-09-01', '2020-03-01']],
    ['social', '2024-03-04', ['2024-05-01', '2024-11-01', '2025-05-01']],
    // January 2020 was his tenth month: the new table raised him at once, and again in his 15th.
    ['social', '2019-04-15', ['2019-07-01', '2020-01-01', '2020-06-01']],
  ])('%s from %s rises on %j', (category, entry, expected) => {
    expect(dates(plan(category, entry))).toEqual(expected);
  });

  it('can count from the enlistment day', () => {
    expect(dates(plan('army', '2024-03-04', { countFromEnlistment: true }))).toEqual([
      '2024-05-04',
      '2024-11-04',
      '2025-05-04',
    ]);
  });

  it('gives each category its own ranks', () => {
    expect(ranks(plan('industrial_active', '2024-03-04'))).toEqual([null]);
    expect(ranks(plan('police', '2021-03-04'))).toEqual([
      'police_1',
      'police_2',
      'police_3',
      'police_4',
    ]);
    expect(ranks(plan('graduate_officer', '2024-06-01'))).toEqual([
      'second_lieutenant',
      'first_lieutenant',
    ]);
    expect(plan('third_academy', '2024-03-01').promotions[1]).toMatchObject({
      rank: 'captain',
      date: '2027-03-01',
      earliest: true,
    });
    expect(plan('paid_volunteer', '2024-03-04', { months: 12 }).promotions.slice(3)).toMatchObject([
      { rank: 'staff_sergeant', date: '2025-09-04' },
    ]);
  });

  it('lets an override win and keeps the later ranks after it', () => {
    const { promotions } = plan('army', '2024-03-04', {
      promotionOverrides: { corporal: '2025-07-01' },
    });
    expect(promotions.slice(1)).toMatchObject([
      { date: '2025-07-01', adjusted: true },
      { date: '2025-07-02', adjusted: false },
    ]);
  });

  it('drops those after an early discharge', () => {
    expect(dates(plan('army', '2024-03-04', { dischargeOverride: '2025-01-15' }))).toEqual([
      '2024-06-01',
      '2024-12-01',
    ]);
  });
});
