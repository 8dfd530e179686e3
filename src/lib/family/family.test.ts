import { describe, expect, test } from 'vitest';

import { aCountdown, LEAVE } from '../../../test/helpers/family';
import { aSoldier } from '../../../test/helpers/soldiers';
import { countdownSchema, MAX_SHARED_EVENTS } from '../api/family';
import { plusDays } from '../dates/day';
import { choiceFrom, shareCountdown } from './share';
import { standingOf } from './standing';
import { findToken } from './token';

const TODAY = '2025-05-06';
const NOTHING = { name: '', picks: {}, newMeetings: false };
const event = (id, own = {}) => ({ ...LEAVE, id, soldierId: 'a', ...own });
const sharedIds = (events, choice) =>
  shareCountdown(aSoldier(), events, { ...NOTHING, ...choice }, TODAY).events.map(({ id }) => id);

describe('what is shared', () => {
  test('has no memo, birthday, anniversary or private nickname', () => {
    const soldier = aSoldier({ nickname: '울애기', birthday: '2004-05-08', anniversary: TODAY });
    const events = [event(LEAVE.id, { memo: 'Gate 2', draws: { regular: 5 } })];
    const choice = { ...NOTHING, name: '민준', picks: { [LEAVE.id]: true } };
    expect(shareCountdown(soldier, events, choice, TODAY)).toEqual(aCountdown());
  });

  test('takes a later event only when asked to, and only a meeting', () => {
    const events = [event('yes'), event('no'), event('new'), event('own', { type: 'custom' })];
    const picks = { yes: true, no: false };
    expect(sharedIds(events, { picks })).toEqual(['yes']);
    expect(sharedIds(events, { picks, newMeetings: true })).toEqual(['yes', 'new']);
  });

  test('loses the oldest events first when there are too many', () => {
    const events = Array.from({ length: MAX_SHARED_EVENTS + 5 }, (_, n) =>
      event(`${n}`, { start: plusDays(TODAY, n - 100), end: undefined })
    );
    expect(sharedIds(events, { newMeetings: true })).toEqual(events.slice(5).map(({ id }) => id));
  });

  test('starts from what another device shared, unless that was someone else', () => {
    const shared = aCountdown({ nickname: '김민준' });
    expect(choiceFrom(aSoldier(), shared)).toMatchObject({
      name: '김민준',
      picks: { [LEAVE.id]: true },
    });
    expect(choiceFrom(aSoldier({ enlistmentDate: '2025-01-06' }), shared)).toEqual(NOTHING);
  });
});

test('a link is current once the server holds what its writer would send', () => {
  const soldier = aSoldier({
    promotionOverrides: { sergeant: '2025-07-01', corporal: '2025-01-01' },
    months: undefined,
  });
  const countdown = shareCountdown(soldier, [event('a')], { ...NOTHING, newMeetings: true }, TODAY);
  const link = {
    writerId: 'mine',
    countdown: countdownSchema.parse(JSON.parse(JSON.stringify(countdown))),
  };
  const publication = { writerId: 'mine', soldierId: 'a' };

  expect(standingOf(link, { publication, countdown })).toBe('current');
  expect(standingOf(link, { publication, countdown: aCountdown() })).toBe('behind');
  expect(standingOf(link, { publication: { ...publication, soldierId: null } })).toBe('ending');
  expect(standingOf(link, { publication })).toBe('elsewhere');
  expect(standingOf({ ...link, writerId: 'theirs' }, { publication, countdown })).toBe('elsewhere');
  expect(standingOf(link, {})).toBe('elsewhere');
});

describe('a pasted link', () => {
  const token = 'Zq3Tz7Kp0Xw9Bv2Nm5Lr8A';

  test.each([
    ` ${token}\n`,
    `https://majung.example/f/${token}`,
    `민준의 남은 날이에요.https://majung.example/f/${token}에서 봐요`,
    `webcal://majung.example/f/${token}/calendar.ics?lang=ko`,
    `majung://follow?link=${token}`,
  ])('%j gives its token', (pasted) => expect(findToken(pasted)).toBe(token));

  test.each(['', 'hello', `https://majung.example/f/${token.slice(1)}`, `/f/${token}x`])(
    '%j gives none',
    (pasted) => expect(findToken(pasted)).toBeUndefined()
  );
});
