import { randomBytes } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { fakeDevice } from '../../../test/fakes/device';
import { fakeMedia } from '../../../test/fakes/media';
import { fakeStorage } from '../../../test/fakes/storage';
import {
  aCall,
  backupOf,
  badBackups,
  MEDIA,
  PASSPHRASE,
  RECORDS,
  SEALED,
  withByte,
} from '../../../test/helpers/backups';
import { digests, sourceOf } from '../../../test/helpers/bytes';
import { aMember } from '../../../test/helpers/online';
import { aSoldier, withSoldier } from '../../../test/helpers/soldiers';
import { usualGrantId } from '../../lib/leave/usual';
import { questionsOf, sendable } from '../../lib/spaces/outbox';
import { refreshSpaceRows } from '../jobs/space-sync';
import { SAVED_SLICES, SLICE_NAMES } from '../saved-slices';
import { callSaved } from '../slices/calls';
import { spaceStarted } from '../spaces/start';
import { emptyState } from '../storage/entries';
import { slicesReplaced } from '../storage/status';
import { createAppStore } from '../store';
import { joinOf } from './joins';
import { makeBackup, statesToKeep } from './make';
import { pairsIn, readBackup, replacedBy, restoreBackup } from './restore';

const EVERYTHING = { ...RECORDS, ...SEALED };
const quiet = () => {};

async function aPhone(saved = {}, own = {}) {
  const device = fakeDevice(own);
  const store = createAppStore(device);
  expect(await store.keeper.save([slicesReplaced(saved)])).toEqual({ ok: true });
  const read = (file, passphrase = undefined) =>
    readBackup(sourceOf(file), { ...device, passphrase }, quiet);
  return {
    device,
    store,
    read,
    holds: () => statesToKeep(store.getState(), true),
    onDisk: () => [Object.fromEntries(device.storage.entries), digests(device.media.files)],
    async backUp(choices = {}, onProgress = quiet) {
      const order = { recordings: true, madeAt: new Date(), random: randomBytes, ...choices };
      await (await makeBackup(device, store.getState(), order, onProgress)).save();
      return device.documents.handed.at(-1).bytes;
    },
    async differing(file) {
      const backup = await read(file);
      return replacedBy(backup, store.getState(), pairsIn(backup, store.getState()));
    },
    async restore(file, { passphrase = undefined, onProgress = quiet, ...chosen } = {}) {
      const backup = await read(file, passphrase);
      const choices = { winner: 'file', same: pairsIn(backup, store.getState()), ...chosen };
      await restoreBackup({ ...device, ...store }, backup, choices, onProgress);
    },
  };
}

const aFullPhone = () => aPhone(EVERYTHING, { media: fakeMedia(MEDIA) });

test('the sample has every slice of the user’s, and every list has a rule for joining', () => {
  const own = SLICE_NAMES.filter((name) => SAVED_SLICES[name].keeping !== 'local');
  expect(Object.keys(EVERYTHING).sort()).toEqual(own.sort());
  const lists = own.filter((name) => Array.isArray(emptyState(SAVED_SLICES[name])));
  expect(lists.filter((name) => !joinOf(name).rows)).toEqual([]);
});

test('a locked backup moves everything to a new phone, where it outlives a restart', async () => {
  const [old, fresh] = [await aFullPhone(), await aPhone()];
  const reached = {};
  const file = await old.backUp(
    { passphrase: PASSPHRASE },
    (step, share) => (reached[step] = share)
  );
  await fresh.restore(file, { passphrase: PASSPHRASE });

  expect(reached).toEqual({ locking: 1, writing: 1 });
  expect((await aPhone({}, fresh.device)).holds()).toEqual(EVERYTHING);
  expect(digests(fresh.device.media.files)).toEqual(digests(Object.entries(MEDIA)));
  expect([...fresh.device.storage.entries.values()].join()).not.toMatch(/2025-04-23|127\.99/);
  expect(await fresh.device.media.held()).toEqual([]);
});

test('an open backup leaves out the sealed and local slices, and a restore keeps them', async () => {
  const draft = { ...emptyState(SAVED_SLICES.draft), uid: 'mine' };
  const phone = await aPhone({ ...EVERYTHING, draft });
  const file = await phone.backUp();
  expect((await phone.read(file)).states).toEqual(RECORDS);

  await phone.restore(file);
  await phone.restore(await backupOf({ draft: { ...draft, uid: 'theirs' } }));
  expect(phone.store.getState()).toMatchObject({ ...SEALED, draft });
});

test('a backup without recordings keeps the calls, and the recordings already here', async () => {
  const phone = await aFullPhone();
  const file = await phone.backUp({ recordings: false });
  const { states, media } = await phone.read(file);
  expect(states.calls).toEqual(RECORDS.calls);
  expect(media.map(({ name }) => name)).toEqual(['ground.jpg', 'logo.png', 'widget.jpg']);
  await phone.restore(file);
  expect(digests(phone.device.media.files)).toEqual(digests(Object.entries(MEDIA)));
});

describe('over a phone that has moved on', () => {
  const second = aSoldier({ id: 'b', nickname: '지호' });
  const [edited, later] = [aCall({ memo: '고친 메모' }), aCall({ id: 'c2', soldierId: 'b' })];
  const best = { dig: { seed: 1, moves: 'D', score: 900 } };
  const since = {
    soldiers: { list: [RECORDS.soldiers.list[0], second], activeId: 'b' },
    calls: [edited, later],
    games: { playing: {}, best },
  };

  test('only what both hold is replaced, and that is counted beforehand', async () => {
    const [phone, file] = [await aPhone(since), await backupOf(RECORDS)];
    expect(await phone.differing(file)).toEqual({ calls: 1 });
    await phone.restore(file);
    expect(phone.holds()).toEqual({
      ...RECORDS,
      soldiers: { ...since.soldiers, activeId: 'a' },
      calls: [...RECORDS.calls, later],
      games: since.games,
    });
    expect(await phone.differing(file)).toEqual({});
  });

  test('the phone’s version can stay, while what it lacks still arrives', async () => {
    const phone = await aPhone(since);
    await phone.restore(await backupOf(RECORDS), { winner: 'device' });
    expect(phone.holds()).toEqual({ ...RECORDS, ...since });
  });

  test('a note saved while the recordings are copied is kept', async () => {
    const phone = await aPhone({ soldiers: since.soldiers });
    await phone.restore(await backupOf(RECORDS, { media: MEDIA }), {
      onProgress: () => void phone.store.keeper.save([callSaved(later)]),
    });
    expect(phone.holds().calls).toEqual([later, ...RECORDS.calls]);
  });

  test('each soldier keeps his portrait', async () => {
    const appearanceOf = (soldierId) => ({ ...RECORDS.appearance, portraits: [{ soldierId }] });
    const phone = await aPhone({ ...since, appearance: appearanceOf('b') });
    await phone.restore(await backupOf({ appearance: appearanceOf('a') }));
    expect(phone.holds().appearance.portraits).toEqual([{ soldierId: 'b' }, { soldierId: 'a' }]);
  });

  test('a period logged on both is one period, and the note stays locked', async () => {
    const entries = [
      { id: 'mine', start: '2025-04-23' },
      { id: 'next', start: '2025-05-21' },
    ];
    const phone = await aPhone({ cycle: { entries, locked: true } });
    await phone.restore(await backupOf(SEALED));
    expect(phone.holds().cycle).toEqual({
      entries: [entries[1], ...SEALED.cycle.entries],
      locked: true,
    });
  });
});

describe('over a phone where he was typed in first', () => {
  const typed = aSoldier({ id: 'typed', nickname: '자기' });
  const leave = { ...RECORDS.events[0], id: 'again', soldierId: 'typed', title: '첫 휴가' };
  const onboarded = { soldiers: { list: [typed], activeId: 'typed' }, events: [leave] };
  const usual = { id: usualGrantId('a'), soldierId: 'a', kind: 'regular', days: 20, title: '' };
  const filed = {
    ...EVERYTHING,
    events: [{ ...RECORDS.events[0], memo: '2번 출구' }],
    leave: [usual],
  };

  test('one soldier remains, with all that the file holds of him', async () => {
    const [phone, file] = [await aPhone(onboarded), await backupOf(filed)];
    expect(await phone.differing(file)).toEqual({ soldiers: 1 });
    await phone.restore(file, { winner: 'device' });

    const { soldiers, events, ...rest } = phone.holds();
    expect(soldiers.list).toEqual([{ ...typed, anniversary: '2023-01-01' }]);
    expect(events).toEqual([{ ...leave, memo: '2번 출구' }]);
    expect(rest.leave).toEqual([{ ...usual, id: usualGrantId('typed'), soldierId: 'typed' }]);
    expect(rest.places.units[0].soldierId).toBe('typed');
    expect(JSON.stringify(rest)).not.toContain('"soldierId":"a"');
  });

  test('two men who enlisted together stay two when the user says so', async () => {
    const phone = await aPhone({ ...onboarded, events: [{ ...leave, id: 'e1' }] });
    await phone.restore(await backupOf(filed), { same: [] });
    const { soldiers, events } = phone.holds();
    expect(soldiers.list.map(({ id }) => id)).toEqual(['typed', 'a']);
    expect(events.map(({ soldierId }) => soldierId)).toEqual(['typed', 'a']);
  });
});

test('fault: a restore over a space publishes nothing and rolls nothing back', async () => {
  const [leave] = RECORDS.events;
  const surprise = { id: 'e2', soldierId: 'a', type: 'visit', start: '2025-06-07', title: '깜짝' };
  const deleted = { ...surprise, id: 'e3', start: '2025-07-05', title: '지운 일정' };
  const phone = await aPhone({
    ...withSoldier({ dischargeOverride: '2025-09-10' }),
    events: [{ ...leave, end: '2025-05-28' }, surprise],
    savings: [{ ...RECORDS.savings[0], deposit: 550_000 }],
    account: { me: aMember() },
  });
  const start = { soldierId: 'a', role: 'partner', name: '민준', audiences: { e1: 'family' } };
  await phone.store.keeper.save([spaceStarted(start)]);
  const before = phone.store.getState();

  const events = [leave, surprise, deleted].map((event) => ({ ...event, audience: 'family' }));
  const file = await backupOf({ ...RECORDS, events });
  expect(await phone.differing(file)).toEqual({});
  await phone.restore(file, { winner: 'file' });
  await refreshSpaceRows(phone.store);

  const after = phone.store.getState();
  const [space] = after.spaces.list;
  expect([after.soldiers, after.events]).toEqual([before.soldiers, before.events]);
  expect(sendable(space)).toEqual(sendable(before.spaces.list[0]));
  expect(questionsOf(space)).toMatchObject([
    { reason: 'missing', mine: { title: '지운 일정', audience: 'self' } },
    { reason: 'missing', kind: 'grant' },
  ]);
  expect(after.calls).toEqual(RECORDS.calls);
});

test('unreadable entries are set aside by a restore, and not overwritten', async () => {
  const unreadable = {
    'majung:calls': '{"version":1,"data":[{"memo":"보고',
    'majung:cycle': 'lost:00',
  };
  const phone = await aPhone({}, { storage: fakeStorage(unreadable) });
  expect(phone.store.getState().storage.problems).toEqual({ calls: 'damaged', cycle: 'noKey' });
  await phone.restore(await backupOf(EVERYTHING));
  expect(phone.store.getState().storage.problems).toEqual({});
  expect(phone.holds()).toEqual(EVERYTHING);
  expect(phone.onDisk()[0]).toMatchObject(unreadable);
});

test.each(await badBackups())('a file that is %s is refused as %s', async (_, problem, file) => {
  await expect((await aPhone()).read(file)).rejects.toMatchObject({ problem });
});

describe('fault: a restore that fails changes nothing', async () => {
  const file = await backupOf(EVERYTHING, { media: MEDIA });
  const crowd = (prefix) =>
    Array.from({ length: 400 }, (_, at) => aCall({ id: prefix + at, memo: '가'.repeat(1000) }));
  const cases = {
    'the last photo is damaged': [
      'damaged',
      (phone) => phone.restore(withByte(file, file.length - 1, (byte) => byte ^ 1)),
    ],
    'the media folder fills up': [
      'full',
      (phone) => {
        const { write, files } = phone.device.media;
        phone.device.media.write = (...what) =>
          files.size > 2 ? Promise.reject(new Error('full')) : write(...what);
        return phone.restore(file);
      },
    ],
    'storage fills up between two slices': [
      'noRoom',
      (phone) => {
        const { write } = phone.device.storage;
        phone.device.storage.write = async (entries) => {
          phone.device.storage.write = write;
          await write(entries.slice(0, -1));
          throw new Error('full');
        };
        return phone.restore(file);
      },
    ],
    'the joined calls outgrow one entry': [
      'overfull',
      async (phone) => phone.restore(await backupOf({ ...RECORDS, calls: crowd('theirs') })),
    ],
    'the user cancels': [
      'stop',
      (phone) =>
        phone.restore(file, {
          onProgress(_, share) {
            if (share > 0.9) throw new Error('stop');
          },
        }),
    ],
  };

  test.each(Object.entries(cases))('when %s', async (_, [message, attempt]) => {
    const saved = { ...withSoldier({ nickname: '그대로' }), calls: crowd('mine') };
    const phone = await aPhone(saved, { media: fakeMedia({ 'mine.m4a': 'mine' }) });
    const before = phone.onDisk();
    await expect(attempt(phone)).rejects.toThrow(message);
    expect(phone.onDisk()).toEqual(before);
    expect(phone.holds()).toEqual(saved);
  });
});
