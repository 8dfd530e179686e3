/** Forms that are saved over a change of someone else's. */
import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { soldierEdited } from '@/hooks/profile/soldier-edited';
import { eventEdited } from '@/hooks/schedule/event-edited';
import { plusDays } from '@/lib/dates/day';
import { shownOf } from '@/lib/schedule/changes';
import { occurrences } from '@/lib/schedule/occurrences';
import { planService } from '@/lib/service';
import { usualAudience } from '@/lib/spaces/habits';

import { testServer } from '../../test/server/harness';
import { aFamily } from '../../test/server/spaces';

const server = testServer();
const EVERY_SIX_WEEKS = { weeks: 6 };

test.each([
  ['a pass', undefined, 0, 'onward'],
  ['a whole repeating pass', EVERY_SIX_WEEKS, 0, 'onward'],
  ['one time of a repeating pass', EVERY_SIX_WEEKS, 1, 'once'],
  ['the rest of a repeating pass', EVERY_SIX_WEEKS, 1, 'onward'],
])('on %s, the same field is asked about and the others hold', async (_, repeat, time, scope) => {
  const { him, her, settle } = await aFamily(server);
  await him.add('pass', 'family', { type: 'daypass', endTime: '20:00', repeat });
  await settle();
  const plan = planService(her.soldier());
  const timeOf = (phone) => occurrences(phone.state().events, plan)[time];
  const opened = timeOf(her);
  await him.edit('pass', { endTime: '21:00', startTime: '08:00' });
  await settle();

  const shown = shownOf(opened);
  const details = { ...shown, endTime: '21:30', title: '영화' };
  await her.save(eventEdited(plan, { opened, shown, details, scope, newId: 'part' }));
  await settle();
  expect(timeOf(him)).toMatchObject({ startTime: '08:00', endTime: '21:00', title: '영화' });
  expect(her.questions()).toMatchObject([
    { mine: { endTime: '21:30' }, theirs: { endTime: '21:00' } },
  ]);
  expect(usualAudience(her.space(), 'daypass')).toBe('couple');

  await her.answer('mine');
  await settle();
  expect(timeOf(him).endTime).toBe('21:30');
});

/** His pass comes on 05-10, 06-21 and 08-02, and last on 09-13. */
async function aRepeatingPass(audience = 'family', author = 'him') {
  const family = await aFamily(server);
  const { him, settle } = family;
  await him.editSoldier({ enlistmentDate: '2024-04-08' });
  await family[author].add('pass', audience, { type: 'daypass', repeat: EVERY_SIX_WEEKS });
  await settle();
  const plan = planService(him.soldier());
  const timesOf = (phone) => occurrences(phone.state().events, plan);
  return {
    ...family,
    daysOf: (phone) =>
      timesOf(phone)
        .map(({ start }) => start.slice(5))
        .join(' '),
    move(phone, time, scope, days, edits = {}) {
      const opened = timesOf(phone)[time];
      const shown = shownOf(opened);
      const details = { ...shown, start: plusDays(shown.start, days), ...edits };
      return phone.save(eventEdited(plan, { opened, shown, details, scope, newId: randomUUID() }));
    },
  };
}

test.each([
  [1, 'once', 'once', '05-10 06-22 08-02 09-13', '05-10 06-28 08-02 09-13'],
  [1, 'once', 'onward', '05-10 06-22 08-09 09-20', '05-10 06-28 08-09 09-20'],
  [1, 'onward', 'once', '05-10 06-22 08-03 09-14', '05-10 06-28 08-03 09-14'],
  [0, 'once', 'onward', '05-11 06-28 08-09 09-20', '05-17 06-28 08-09 09-20'],
  [0, 'onward', 'once', '05-11 06-22 08-03 09-14', '05-17 06-22 08-03 09-14'],
])(
  'when he moves time %i of a pass %s and she %s, she is asked, and it is there once',
  async (time, his, hers, theirs, mine) => {
    for (const [answer, days] of Object.entries({ theirs, mine })) {
      const { him, her, mum, settle, move, daysOf } = await aRepeatingPass();
      await move(him, time, his, 1);
      await move(her, time, hers, 7);
      await settle();
      expect([him, her, mum].map(daysOf)).toEqual([theirs, theirs, theirs]);
      const moved = (all) => ({ start: `2025-${all.split(' ')[time]}` });
      expect(her.questions()).toMatchObject([
        { reason: 'changed', mine: moved(mine), theirs: moved(theirs) },
      ]);

      await her.answer(answer);
      await settle();
      expect([him, her, mum].map(daysOf)).toEqual([days, days, days]);
      expect([him.space().outbox, her.space().outbox]).toEqual([[], []]);
    }
  }
);

describe.each([
  [2, 'once', 0, 7, '05-17 06-28 08-03 09-20'],
  [2, 'once', 1, 7, '05-10 06-28 08-03 09-20'],
  [2, 'onward', 0, -7, '05-03 06-14 08-03 09-14'],
  [3, 'onward', 1, 7, '05-10 06-28 08-09 09-14'],
  [2, 'onward', 1, -7, '05-10 06-14 08-03 09-14'],
])('he moves time %i %s, and she all from time %i by %i days', (time, scope, from, by, days) => {
  test.each(['his', 'hers', 'his, and she has seen it'])(
    'each time is there once when the first to arrive is %s',
    async (first) => {
      const { him, her, mum, settle, move, daysOf } = await aRepeatingPass();
      await move(him, time, scope, 1);
      if (first.includes('seen')) await settle();
      await move(her, from, 'onward', by);
      if (first === 'hers') await her.sync();
      await settle();
      expect([him, her, mum].map(daysOf)).toEqual([days, days, days]);
      expect([him.space().outbox, her.space().outbox]).toEqual([[], []]);
    }
  );
});

test('a moved time stays out of a pass that both moved, whoever has their way', async () => {
  const { him, her, settle, move, daysOf } = await aRepeatingPass();
  await move(him, 2, 'once', 1);
  await settle();
  await move(him, 0, 'onward', 2);
  await move(her, 0, 'onward', 7);
  await settle();
  expect(daysOf(her)).toBe('05-12 06-23 08-03 09-15');
  await her.answer('mine');
  await settle();
  expect(daysOf(him)).toBe('05-17 06-28 08-03 09-20');
});

test('a moved time stays out of a pass that was split twice meanwhile', async () => {
  const { him, her, settle, move, daysOf } = await aRepeatingPass();
  await move(him, 3, 'once', 1);
  await move(her, 1, 'onward', 7);
  await move(her, 2, 'onward', 7);
  await her.sync();
  await settle();
  expect(daysOf(her)).toBe('05-10 06-28 08-16 09-14');
});

test('a delete that was undone takes no time from the part that she split off', async () => {
  const { him, her, settle, move, daysOf } = await aRepeatingPass();
  await him.edit('pass', { repeat: { weeks: 6, skipped: ['2025-08-02'] } });
  await him.edit('pass', { repeat: EVERY_SIX_WEEKS });
  await move(her, 1, 'onward', 7);
  await her.sync();
  await settle();
  expect(daysOf(him)).toBe('05-10 06-28 08-09 09-20');
});

test.each([
  ['family', 'couple', 'once'],
  ['couple', 'family', 'once'],
  ['family', 'couple', 'onward'],
])('she is asked when he took the time from %s to %s, %s', async (was, audience, scope) => {
  const { him, her, mum, settle, move, daysOf } = await aRepeatingPass(was);
  await move(him, 1, scope, 1, { audience });
  const his = daysOf(him);
  await move(her, 1, scope, 7, { memo: '기차표' });
  await settle();
  expect(her.questions()).toMatchObject([
    { reason: 'changed', mine: { start: '2025-06-28' }, theirs: { start: '2025-06-22', audience } },
  ]);

  await her.answer('theirs');
  await settle();
  expect([him, her].map(daysOf)).toEqual([his, his]);
  expect(her.state().events.filter(({ memo }) => memo)).toMatchObject([{ start: '2025-06-22' }]);
  expect(mum.heard()).not.toMatch(was === 'couple' ? /event:pass|2025-06-21/ : /2025-06-22/);
});

test.each(['couple', 'self'])(
  'he is asked when she moved it first, and what he meant for %s goes no further',
  async (audience) => {
    const { him, her, mum, settle, move, daysOf } = await aRepeatingPass();
    await move(her, 1, 'once', 7);
    await her.sync();
    await move(him, 1, 'once', 1, { audience, title: '깜짝' });
    await settle();
    expect(daysOf(him)).toBe('05-10 06-28 08-02 09-13');
    expect(him.questions()).toMatchObject([
      { mine: { audience }, theirs: { start: '2025-06-28' } },
    ]);

    await him.answer('mine');
    await settle();
    expect([him, mum].map(daysOf)).toEqual(['05-10 06-22 08-02 09-13', '05-10 08-02 09-13']);
    expect(mum.heard()).not.toContain('깜짝');
  }
);

test('his mother cannot overrule the time that he moved, and keeps hers until she gives way', async () => {
  const { him, mum, settle, move, daysOf } = await aRepeatingPass('family', 'mum');
  await move(him, 1, 'onward', 1);
  await move(mum, 1, 'once', 7);
  const his = daysOf(him);
  await settle();
  await mum.answer('mine');
  await settle();
  expect(daysOf(him)).toBe(his);
  expect(mum.questions()).toMatchObject([
    { mine: { start: '2025-06-28' } },
    { reason: 'forbidden' },
  ]);

  await mum.answer('theirs');
  await mum.answer('theirs');
  expect([daysOf(mum), mum.space().outbox]).toEqual([his, []]);
});

test('a time that he moved for himself alone leaves no sign when she moves it too', async () => {
  const { him, her, mum, settle, move, daysOf } = await aRepeatingPass();
  await move(him, 1, 'once', 1, { audience: 'self' });
  await move(her, 1, 'once', 7);
  await settle();
  expect(her.questions()).toEqual([]);
  expect(her.heard()).not.toContain('2025-06-22');
  expect(daysOf(mum)).toBe('05-10 06-28 08-02 09-13');
});

test('phone hours are asked about', async () => {
  const { him, her, settle } = await aFamily(server);
  const until = (to) => ({ phoneHours: { workday: { from: '18:00', to }, dayOff: null } });
  const opened = her.soldier();
  await him.editSoldier(until('20:00'));
  await settle();
  await her.save(soldierEdited(opened, () => until('22:00')));
  await settle();
  expect(him.soldier()).toMatchObject(until('20:00'));
  expect(her.questions()).toMatchObject([{ mine: until('22:00'), theirs: until('20:00') }]);
});
