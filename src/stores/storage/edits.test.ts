import { expect, test } from 'vitest';

import { fakeDevice } from '../../../test/fakes/device';
import { fakeStorage } from '../../../test/fakes/storage';
import { anEvent } from '../../../test/helpers/schedule';
import { aSoldier } from '../../../test/helpers/soldiers';
import { eventRemoved, eventSaved } from '../slices/events';
import { soldierRemoved, soldierSaved } from '../slices/soldiers';
import { createAppStore } from '../store';
import { editsSaved } from './edits';

const OPENED = anEvent('visit', '2027-02-06/2027-02-07', { id: 'visit' });
const edit = (fields) => (latest) =>
  editsSaved(eventSaved, latest.events[0], OPENED, { ...OPENED, ...fields });

async function twoWindows() {
  const storage = { ...fakeStorage(), windows: { withLock: (job) => job(), watch() {} } };
  const [left, right] = [0, 1].map(() => createAppStore(fakeDevice({ storage })));
  await left.keeper.save([soldierSaved(aSoldier()), eventSaved(OPENED)]);
  return { left, right };
}

test('two windows that opened one event each save only what they changed', async () => {
  const { left, right } = await twoWindows();
  await left.keeper.save([edit({ memo: '도시락' })]);
  await right.keeper.save([edit({ title: '첫 면회', end: undefined })]);
  expect(right.getState().events).toEqual([
    { ...OPENED, memo: '도시락', title: '첫 면회', end: undefined },
  ]);
});

test('an edit to what another window deleted is refused, and leaves no orphan', async () => {
  const { left, right } = await twoWindows();
  const gone = { ok: false, problem: 'gone' };
  await left.keeper.save([eventRemoved('visit')]);
  expect(await right.keeper.save([edit({ title: '첫 면회' })])).toEqual(gone);
  await left.keeper.save([soldierRemoved('a')]);
  expect(await right.keeper.save([eventSaved(OPENED)])).toEqual(gone);
  expect(right.getState().events).toEqual([]);
});
