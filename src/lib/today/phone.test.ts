import * as v from 'valibot';
import { afterEach, expect, it, vi } from 'vitest';

import { anEvent, aServing } from '../../../test/helpers/schedule';
import { nextPhoneTime } from './phone';
import { phoneHoursForm } from './phone-form';
import { phoneText } from './phone-text';

const EVENTS = [
  anEvent('leave', '2027-01-26/2027-01-30', { confirmed: true }),
  anEvent('training', '2027-02-10/2027-02-12'),
];

function said(time, { zone = 'Asia/Seoul', ...own } = {}) {
  vi.stubEnv('TZ', zone);
  const now = new Date(`${time}:00+09:00`);
  const serving = aServing({ enlistmentDate: '2026-03-09', ...own });
  return phoneText(nextPhoneTime(serving, EVENTS, now), now, 'ko');
}

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['2026-03-24T12:00', '휴대폰은 3월 28일 (토) 1시간쯤'],
  ['2027-01-08T17:59', '휴대폰은 오늘 18:00부터'],
  ['2027-01-08T18:00', '지금 휴대폰 시간 · 21:00까지'],
  ['2027-01-08T21:00', '휴대폰은 내일 08:30부터'],
  ['2027-03-01T07:00', '휴대폰은 오늘 08:30부터'],
  ['2027-02-10T19:00', '휴대폰은 2월 13일 (토) 08:30부터'],
  ['2027-01-27T12:00', undefined],
  ['2027-09-08T12:00', undefined],
])('at %s in Korea: %s', (time, text) => {
  expect(said(time)).toBe(text);
});

it('adds the reader’s own clock abroad', () => {
  const noon = (zone) => said('2027-01-08T12:00', { zone });
  expect(noon('America/New_York')).toBe('휴대폰은 오늘 18:00부터 · 내 시각 금 04:00');
  expect(noon('Europe/Paris')).toBe('휴대폰은 오늘 18:00부터 · 내 시각 10:00');
  expect(noon('Asia/Tokyo')).toBe('휴대폰은 오늘 18:00부터');
});

it('follows his own hours, and has none for someone who goes home at night', () => {
  const phoneHours = v.parse(phoneHoursForm, {
    workday: { from: '', to: '' },
    dayOff: { from: '오후 1시', to: '2030' },
  });
  expect(said('2027-01-08T12:00', { phoneHours })).toBe('휴대폰은 내일 13:00부터');
  expect(said('2027-01-08T12:00', { category: 'social' })).toBeUndefined();
});

it('names the hour that cannot be right', () => {
  const { issues } = v.safeParse(phoneHoursForm, {
    workday: { from: '18:00', to: '9' },
    dayOff: { from: 'soon', to: '21:00' },
  });
  expect(issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`)).toEqual([
    'workday.to endsFirst',
    'dayOff.from notATime',
  ]);
});
