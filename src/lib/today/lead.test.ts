import { describe, expect, it } from 'vitest';

import { anEvent, aServing } from '../../../test/helpers/schedule';
import { plusDays } from '../dates/day';
import { occurrences } from '../schedule/occurrences';
import { VERSIONS } from '../words/define';
import { checklistOn } from './checklist';
import { leadText } from './describe';
import { comingDates, leadOn } from './lead';
import { lookBack } from './look-back';

const PERSONAL = {
  birthday: '2005-02-20',
  partnerBirthday: '2005-05-25',
  partnerBirthdayCalendar: 'lunar',
  anniversary: '2025-03-17',
};
const EVENTS = [
  anEvent('visit', '2026-06-06'),
  anEvent('leave', '2026-08-10/2026-08-13'),
  anEvent('leave', '2027-01-26/2027-01-30', { confirmed: true }),
  anEvent('training', '2027-02-09/2027-02-12'),
];

/** What leads from each day on, where no occasion does. The August leave is never confirmed. */
const STRETCHES = {
  '2026-06-06': 'meeting',
  '2026-06-07': 'waiting for leave',
  '2027-01-26': 'meeting',
  '2027-01-31': 'waiting for discharge',
  '2027-02-09': 'exercise',
  '2027-02-13': 'waiting for discharge',
};
// prettier-ignore
const COUPLE_DAYS = {
  partnerBirthday: ['2026-07-09', '2027-06-29'],
  anniversary: ['2026-03-17', '2027-03-17'],
  together: ['2026-04-20', '2026-07-29', '2026-11-06', '2027-02-14', '2027-05-25', '2027-09-02', '2027-12-11'],
};
// prettier-ignore
const SERVICES = [
  ['army', '2026-03-09', '2026-04-14', '2027-09-08', {
    promotion: ['2026-06-01', '2026-12-01', '2027-06-01'],
    served: ['2026-06-16'], halfway: ['2026-12-08'], left: ['2027-05-31'],
  }],
  ['air_force', '2026-03-09', '2026-04-10', '2027-12-08', {
    promotion: ['2026-06-01', '2026-12-01', '2027-06-01'],
    served: ['2026-06-16'], halfway: ['2027-01-22'], left: ['2027-08-30'],
  }],
  ['social', '2026-03-12', '2026-04-02', '2027-12-11', {
    promotion: ['2026-05-01', '2026-11-01', '2027-05-01'],
    served: ['2026-06-19'], halfway: ['2027-01-25'], left: ['2027-09-02'],
  }],
];

function nameOf(lead) {
  if (lead.kind === 'occasion') return lead.occasions[0].type;
  return lead.kind === 'waiting' ? `waiting for ${lead.next?.type ?? 'discharge'}` : lead.kind;
}

describe.each(SERVICES)('%s from %s', (category, enlistmentDate, graduation, discharge, days) => {
  it.each(VERSIONS)('leads with the right thing on every day in the %s version', (version) => {
    const serving = aServing({ category, enlistmentDate, version, ...PERSONAL });
    const stretches = {
      [enlistmentDate]: 'recruit',
      [graduation]: 'waiting for visit',
      ...STRETCHES,
      [discharge]: 'after',
    };
    const occasions = Object.entries({
      discharge: [discharge],
      enlistment: [enlistmentDate],
      graduation: [graduation],
      birthday: ['2027-02-20'],
      ...(version !== 'parent' && COUPLE_DAYS),
      ...days,
    });

    const [got, expected] = [{}, {}];
    let stretch = 'before';
    for (let day = '2026-03-01'; day < '2028-01-08'; day = plusDays(day, 1)) {
      stretch = stretches[day] ?? stretch;
      expected[day] = occasions.find(([, dates]) => dates.includes(day))?.[0] ?? stretch;
      got[day] = nameOf(leadOn(serving, EVENTS, day));
    }
    expect(got).toEqual(expected);
  });
});

const army = (own) => aServing({ enlistmentDate: '2026-03-09', ...PERSONAL, ...own });
const said = (day, { events = EVENTS, language = 'ko', ...own } = {}) =>
  leadText(leadOn(army(own), events, day), army(own), day, language);

it.each([
  ['2026-03-02', '입대까지 7일', '7 days to enlistment'],
  ['2026-03-24', '훈련병 3주차 · 수료식 D-21', 'Recruit, week 3 · Graduation D-21'],
  ['2026-07-29', '사귄 지 500일', '500 days together'],
  ['2026-12-01', '상병 진급', 'Promotion to Corporal'],
  ['2027-01-08', '휴가 D-18', 'Leave D-18'],
  ['2027-01-29', '휴가 중 · 복귀 D-1', 'On leave · Back D-1'],
  ['2027-01-30', '휴가 중 · 오늘 복귀', 'On leave · Back today'],
  ['2027-02-11', '훈련 중 · 연락까지 D-2', 'In training · Contact D-2'],
  ['2027-08-09', '집에 오는 날 D-30', 'Home for good D-30'],
  ['2027-09-08', '전역을 축하해요!', 'Discharge day!'],
  ['2027-09-09', '예비역 병장', 'Reserve Sergeant'],
  ['2028-01-01', '예비역 병장 · 예비군 1년 차', 'Reserve Sergeant · Year 1'],
])('on %s Home says %s', (day, ko, en) => {
  expect([said(day).headline, said(day, { language: 'en' }).headline]).toEqual([ko, en]);
});

it('counts to the end of leaves that run together, and to discharge from the last one', () => {
  const events = ['2027-07-05/2027-07-07', '2027-07-08/2027-07-10', '2027-09-03/2027-09-08'].map(
    (days) => anEvent('leave', days, { confirmed: true })
  );
  expect(said('2027-07-06', { events }).headline).toBe('휴가 중 · 복귀 D-4');
  expect(said('2027-09-06', { events }).headline).toBe('휴가 중 · 전역 D-2');
});

it('uses the words of a service that has no barracks and no rank to keep', () => {
  expect(said('2027-11-08', { category: 'social' }).headline).toBe('소집해제 D-30');
  expect(said('2027-12-09', { category: 'social' }).headline).toBe('소집해제됐어요');
});

it('counts the weekend under way, and none in the last week', () => {
  expect(['2027-09-05', '2027-09-06'].map((day) => said(day, { language: 'en' }).detail)).toEqual([
    'One more weekend to go',
    'Only a few more days',
  ]);
});

it('makes the graduation a recruit’s next meeting', () => {
  const types = comingDates(army(), EVENTS, '2026-03-24').map(({ type }) => type);
  expect(types).toEqual(['graduation', 'visit', 'leave']);
});

it('offers each checklist in its time, and the last only until it is done', () => {
  const due = (day, own) => checklistOn(army(own), day).due;
  const days = ['2026-03-09', '2026-03-10', '2027-09-09', '2028-09-09'];
  expect(days.map((day) => due(day))).toEqual([true, false, true, false]);
  const { open } = checklistOn(army(), '2027-09-09');
  const checklist = Object.fromEntries(open.map((item) => [item, true]));
  expect(due('2027-09-09', { checklist })).toBe(false);
});

it('looks back at the meetings that took place and the calls within the service', () => {
  const { plan } = army();
  const events = occurrences([...EVENTS, anEvent('visit', '2027-01-26')], plan);
  const calls = ['2026-03-01', '2026-06-01T19:30'].map((at) => ({ at, durationSec: 600 }));
  expect(lookBack(plan, events, calls)).toEqual({
    days: 549,
    meetings: 3,
    daysTogether: 6,
    calls: 1,
    callSeconds: 600,
  });
});
