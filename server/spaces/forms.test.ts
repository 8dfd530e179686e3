/** Forms that are saved over a change of someone else's. */
import { expect, test } from 'vitest';

import { soldierEdited } from '@/hooks/profile/soldier-edited';
import { eventEdited } from '@/hooks/schedule/event-edited';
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

test('two people who each move the same time of a repeating pass are asked, and it is there once', async () => {
  const { him, her, mum, settle } = await aFamily(server);
  await him.add('pass', 'family', { type: 'daypass', repeat: EVERY_SIX_WEEKS });
  await settle();
  const plan = planService(him.soldier());
  const timesOf = (phone) => occurrences(phone.state().events, plan);
  function move(phone, start) {
    const opened = timesOf(phone)[1];
    const shown = shownOf(opened);
    const details = { ...shown, start };
    return phone.save(eventEdited(plan, { opened, shown, details, scope: 'once', newId: start }));
  }
  await move(him, '2025-06-22');
  await move(her, '2025-06-28');
  await settle();
  expect(timesOf(mum).map(({ start }) => start)).toEqual([
    '2025-05-10',
    '2025-06-22',
    '2025-08-02',
  ]);
  expect(her.questions()).toMatchObject([
    { mine: { start: '2025-06-28' }, theirs: { start: '2025-06-22' } },
  ]);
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
