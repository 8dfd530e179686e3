import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { aSoldier } from '../../../test/helpers/soldiers';
import { draftOf, draftSchema } from './draft';
import { outdatedOverrides } from './edits';
import { followingMoves } from './overrides';
import { soldierSchema } from './soldier';

const { id, ...PROFILE } = aSoldier();
const read = (typed, from = PROFILE) =>
  v.safeParse(draftSchema('2025-05-06'), { ...draftOf(from), ...typed });
const problems = (typed) =>
  Object.fromEntries(read(typed).issues.map((issue) => [v.getDotPath(issue), issue.message]));

describe('a typed profile', () => {
  it('keeps everything else when only the nickname changes', () => {
    const sailor = {
      ...PROFILE,
      category: 'navy',
      dischargeOverride: '2025-11-10',
      promotionOverrides: { corporal: '2024-11-01' },
      birthday: '2004-02-30',
      birthdayCalendar: 'lunar',
      anniversary: '2023-05-05',
    };
    const { output } = read({ nickname: ' 지호 ' }, sailor);
    expect(v.parse(soldierSchema, { ...output, id })).toEqual({ ...sailor, nickname: '지호', id });
  });

  it('keeps what another version or category hides', () => {
    const from = {
      ...PROFILE,
      anniversary: '2023-05-05',
      promotionOverrides: { corporal: '2024-11-01' },
    };
    const changes = { version: 'parent', category: 'researcher' };
    expect(read(changes, from).output).toEqual({ ...from, ...changes });
  });

  it('takes a blank or unchanged date as no override', () => {
    const { output } = read({ overrides: { discharge: '2025.9.3', corporal: '' } });
    expect([output.dischargeOverride, output.promotionOverrides]).toEqual([undefined, {}]);
  });

  it('accepts enlistment from 1990 to a year from today', () => {
    expect(
      ['1990.1.1', '2026.5.6'].map((enlistmentDate) => read({ enlistmentDate }).success)
    ).toEqual([true, true]);
  });

  it.each([
    [
      { nickname: ' ', enlistmentDate: '' },
      { nickname: 'required', enlistmentDate: 'day.empty' },
    ],
    [{ enlistmentDate: '1989.12.31' }, { enlistmentDate: 'tooEarly' }],
    [{ enlistmentDate: '2026.5.7' }, { enlistmentDate: 'tooFarAhead:2026.05.06' }],
    [{ category: 'paid_volunteer', months: '49' }, { months: 'tooLarge:48' }],
    [{ category: 'custom' }, { months: 'required' }],
    [{ birthday: '2004.2.30' }, { birthday: 'day.noSuchDay' }],
    [{ birthday: '2030.1.1' }, { birthday: 'notBornYet' }],
    [{ partnerBirthday: '300101' }, { partnerBirthday: 'notBornYet' }],
    [{ overrides: { graduation: '2025.9.3' } }, { 'overrides.graduation': 'notBeforeEnd' }],
    [{ overrides: { discharge: '2024.3.4' } }, { 'overrides.discharge': 'notAfterStart' }],
    [{ overrides: { discharge: '2095.9.3' } }, { 'overrides.discharge': 'serviceTooLong' }],
    [{ overrides: { corporal: '2024.6.1' } }, { 'overrides.corporal': 'notAfterLowerRank' }],
    [{ overrides: { corporal: '2025.7.1' } }, { 'overrides.corporal': 'notBeforeHigherRank' }],
  ])('refuses %j', (typed, expected) => {
    expect(problems(typed)).toEqual(expected);
  });
});

it.each([
  [{ private_first_class: '2024-07-01' }, ['2025-01-01', '2025-07-01']],
  [{ private_first_class: '2024-06-11' }, ['2024-12-11', '2025-06-11']],
  [{ private_first_class: '2024-07-01', corporal: '2025-01-01', sergeant: '2025-07-01' }, []],
])('after %j the later promotions would move to %j', (promotionOverrides, expected) => {
  const moves = followingMoves({ ...PROFILE, promotionOverrides }, 'private_first_class');
  expect(moves.map(({ date }) => date)).toEqual(expected);
});

it.each([
  [{ category: 'air_force' }, ['discharge']],
  [{ enlistmentDate: '2023.03.04' }, ['discharge']],
  [{ enlistmentDate: '2024년 3월 4일' }, []],
  [{ nickname: '지호', version: 'parent' }, []],
  [{ category: 'air_force', overrides: { discharge: '2025.12.04' } }, []],
])('after %j the adjusted dates to ask about are %j', (typed, expected) => {
  const opened = draftOf({ ...PROFILE, dischargeOverride: '2025-09-04' });
  expect(outdatedOverrides(opened, { ...opened, ...typed })).toEqual(expected);
});
