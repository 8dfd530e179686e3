/** Every field of a soldier, an event and a grant, from one phone to another. */
import { randomBytes } from 'node:crypto';

import { omit } from 'es-toolkit/object/omit';
import { expect, test } from 'vitest';

import { withTimeSkipped } from '@/lib/schedule/changes';
import { CHECKLIST_ITEMS } from '@/lib/service/checklists';
import { EVENT_FIELDS, fieldsWith, GRANT_FIELDS, SOLDIER_FIELDS } from '@/lib/spaces/fields';
import { makeBackup } from '@/stores/backup/make';
import { pairsIn, readBackup, restoreBackup } from '@/stores/backup/restore';
import { refreshSpaceRows } from '@/stores/jobs/space-sync';
import { eventSaved } from '@/stores/slices/events';
import { grantSaved } from '@/stores/slices/leave';
import { soldierSaved } from '@/stores/slices/soldiers';

import { sourceOf } from '../../test/helpers/bytes';
import { aSoldier } from '../../test/helpers/soldiers';
import { testServer } from '../../test/server/harness';
import { aFamily, phoneOf, syncAll } from '../../test/server/spaces';

const server = testServer();
const quiet = () => {};

const SOLDIER = {
  category: 'army',
  enlistmentDate: '2024-03-05',
  ruleSet: 'current',
  branch: 'army',
  months: 18,
  countFromEnlistment: true,
  dischargeOverride: '2025-09-10',
  graduationOverride: '2024-04-10',
  promotionOverrides: { sergeant: '2025-07-01' },
  birthday: '2004-02-30',
  birthdayCalendar: 'lunar',
  phoneHours: { workday: { from: '18:00', to: '21:00' }, dayOff: null },
  checklist: { [CHECKLIST_ITEMS[0]]: true, [CHECKLIST_ITEMS[1]]: false },
  anniversary: '2023-02-14',
  partnerBirthday: '2004-11-02',
  partnerBirthdayCalendar: 'lunar',
  nickname: '자기',
  version: 'partner',
};
const PASS = {
  type: 'overnight',
  start: '2025-01-04',
  end: '2025-01-05',
  startTime: '08:00',
  endTime: '21:00',
  repeat: { weeks: 6, until: '2025-08-01', skipped: ['2025-02-15'] },
  title: '정기 외박',
  memo: '기차표',
};
const LEAVE = { type: 'leave', confirmed: true, went: false, draws: { compensation: 1 } };
const GRANT = {
  kind: 'compensation',
  days: 2,
  title: '주말 근무',
  received: '2025-01-02',
  expires: '2025-06-30',
};

async function backUp({ device, state }) {
  const order = { recordings: true, madeAt: new Date(), random: randomBytes };
  await (await makeBackup(device, state(), order, quiet)).save();
  return device.documents.handed.at(-1).bytes;
}

async function restore({ device, store }, file) {
  const backup = await readBackup(sourceOf(file), device, quiet);
  const choices = { winner: 'file', same: pairsIn(backup, store.getState()) };
  await restoreBackup({ ...device, ...store }, backup, choices, quiet);
  await refreshSpaceRows(store);
}

test.each([
  ['a soldier', SOLDIER_FIELDS, SOLDIER],
  ['an event', EVENT_FIELDS, { ...PASS, ...LEAVE }],
  ['a grant', GRANT_FIELDS, GRANT],
])('the sample of %s has every field that a user types', (_, table, sample) => {
  const typed = omit(table, [...fieldsWith(table, 'device'), 'audience', 'authorUid']);
  expect(Object.keys(sample).sort()).toEqual(Object.keys(typed).sort());
});

test('every field reaches her new phone, by signing in or from a backup, and his if it is for him', async () => {
  const { him, her, settle } = await aFamily(server);
  await her.editSoldier(SOLDIER);
  await her.add('pass', 'couple', PASS);
  await her.add('leave', 'couple', LEAVE);
  await her.save(grantSaved({ ...GRANT, id: 'grant', soldierId: her.soldier().id }));
  await settle();

  const [signedIn, restored, both] = await Promise.all(
    [1, 2, 3].map(() => phoneOf(server, her.account))
  );
  const file = await backUp(her);
  for (const phone of [restored, both]) await restore(phone, file);
  await syncAll(signedIn, both);

  const held = (phone) => [
    phone.state().soldiers.list,
    phone.eventIds().map(phone.event),
    phone.state().leave,
  ];
  for (const phone of [signedIn, restored, both]) {
    expect(held(phone)).toMatchObject([[SOLDIER], [LEAVE, PASS], [GRANT]]);
  }
  expect(both.space().outbox).toEqual([]);
  expect(held(him)).toMatchObject([
    [omit(SOLDIER, ['nickname', 'version'])],
    [LEAVE, omit(PASS, ['memo'])],
    [GRANT],
  ]);
});

test('two people who each call off a time of one repeating pass both have their way', async () => {
  const { him, her, mum, settle } = await aFamily(server);
  await him.add('pass', 'family', PASS);
  await settle();
  const skip = (phone, day, skipped) =>
    phone.save(eventSaved(withTimeSkipped(phone.event('pass'), day, skipped)));
  await skip(him, '2025-05-10', true);
  await skip(him, '2025-02-15', false);
  await skip(her, '2025-03-29', true);
  await settle();
  expect(her.questions()).toEqual([]);
  expect(mum.event('pass').repeat).toEqual({
    ...PASS.repeat,
    skipped: ['2025-03-29', '2025-05-10'],
  });
});

test.each([
  ['her memo on an event that he typed too', { ...PASS, repeat: undefined }, { memo: PASS.memo }],
  ['her repeating pass, of which he typed one time', PASS, { repeat: PASS.repeat }],
])('a backup from before she joined offers %s', async (_, hers, kept) => {
  const { him, her, settle } = await aFamily(server);
  const old = await phoneOf(server, her.account);
  await old.save(soldierSaved(aSoldier()));
  await old.add('hers', undefined, hers);
  await him.add('his', 'couple', omit(PASS, ['repeat', 'memo']));
  await settle();

  await restore(her, await backUp(old));
  expect(her.questions()).toMatchObject([{ reason: 'missing', mine: kept }]);
  await her.answer('mine');
  await settle();
  expect(her.state().events).toContainEqual(expect.objectContaining(kept));
  expect(him.heard()).not.toMatch(/기차표|weeks/);
});
