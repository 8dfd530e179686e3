import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anEvent } from '../../../test/helpers/schedule';
import { aSoldier } from '../../../test/helpers/soldiers';
import { inEveryZone } from '../../../test/helpers/time-zones';
import { koreanDay, plusDays } from '../dates/day';
import { USUAL_REMINDERS } from './choices';
import { planReminders } from './plan';

const NOW = new Date('2025-05-05T23:59:59+09:00');

function plan({ soldiers = [aSoldier()], events = [], language = 'en', now = NOW, ...own }) {
  const choices = { ...USUAL_REMINDERS, enabled: true, ...own };
  return planReminders({ soldiers, events, choices, language }, now);
}
const told = (sources) => plan(sources).map(({ at, title }) => `${koreanDay(at)} ${title}`);

test('nothing is planned until the user opts in', () => {
  expect(plan(USUAL_REMINDERS)).toEqual([]);
});

test('each chosen topic is told at each chosen lead that is still ahead', () => {
  const events = [anEvent('leave', '2025-05-10/2025-05-14'), anEvent('visit', '2025-05-20')];
  expect(told({ events, topics: ['leave', 'promotion'] })).toEqual([
    '2025-05-09 Tomorrow · Leave',
    '2025-05-25 In 7 days · Promotion to Sergeant',
    '2025-05-31 Tomorrow · Promotion to Sergeant',
  ]);
});

test('a lone date gives its days, and several on one day share a reminder', () => {
  const events = [
    anEvent('leave', '2025-05-28/2025-05-30', { title: '상병 휴가', memo: '비밀' }),
    anEvent('visit', '2025-05-22'),
  ];
  expect(plan({ events, topics: ['leave', 'visit'], language: 'ko' })).toMatchObject([
    { title: '7일 뒤 · 면회', body: '5월 22일 (목)' },
    { title: '내일 · 면회 외 1건', body: '7일 뒤 · 상병 휴가' },
    { title: '내일 · 상병 휴가', body: '5월 28일 (수) – 30일 (금) · 2박 3일' },
  ]);
});

test('with two soldiers a reminder says whose date it is, in the words of his service', () => {
  const soldiers = [aSoldier(), aSoldier({ id: 'b', nickname: '서준', category: 'social' })];
  const last = plan({ soldiers, topics: ['service'], leadDays: [0], language: 'ko' }).slice(-2);
  expect(last).toMatchObject([
    { title: '오늘 · 민준 · 전역', soldierId: 'a' },
    { title: '오늘 · 서준 · 소집해제', soldierId: 'b' },
  ]);
});

test('a parent hears of birthdays and not of couple days', () => {
  const own = { version: 'parent', birthday: '2003-07-02', anniversary: '2025-03-01' };
  expect(told({ soldiers: [aSoldier(own)], topics: ['special'], leadDays: [1] })).toEqual([
    '2025-07-01 Tomorrow · 민준’s birthday',
  ]);
});

test('training is told of, and so is the day on which he can be reached again', () => {
  const events = [anEvent('training', '2025-05-19/2025-05-22')];
  expect(told({ events, topics: ['custom'] })).toEqual([
    '2025-05-12 In 7 days · Training',
    '2025-05-18 Tomorrow · Training',
    '2025-05-22 Tomorrow · Back in touch after training',
  ]);
});

test('the eves of enlistment, graduation and discharge say what to see to', () => {
  const soldiers = [aSoldier({ enlistmentDate: '2025-06-02', checklist: { haircut: true } })];
  const [enlistment, graduation, ...later] = plan({ soldiers, topics: ['service'], leadDays: [1] });
  expect(enlistment.body).toMatch(/17 things on the checklist/);
  expect(graduation.body).toMatch(/Jul 8.*only expected/s);
  expect(later.at(-1).body).toMatch(/Keep the savings account open/);
});

inEveryZone(() => {
  test('the nearest 64 are kept, one to a Korean day, at the chosen hour on the phone', () => {
    const property = fc.property(fc.nat(365), fc.nat(23), (offset, hour) => {
      const today = plusDays('2025-01-01', offset);
      const days = Array.from({ length: 80 }, (_, index) => plusDays(today, index + 1));
      const events = days.map((day) => anEvent('visit', day)).reverse();
      const now = new Date(`${today}T23:59:59+09:00`);
      const times = plan({ events, now, hour, leadDays: [0], topics: ['visit'] }).map(
        ({ at }) => at
      );
      expect(times.map(koreanDay)).toEqual(days.slice(0, 64));
      // A change of the clocks can take that hour out of one day.
      expect(times.filter((at) => at.getHours() !== hour).length).toBeLessThan(2);
    });
    fc.assert(property, { seed: 1, numRuns: 15, examples: [[280, 10]] });
  });
});
