import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { fakeDevice } from '../../../test/fakes/device';
import { fakeMedia } from '../../../test/fakes/media';
import { fakeStorage } from '../../../test/fakes/storage';
import { aCall } from '../../../test/helpers/backups';
import { aSoldier } from '../../../test/helpers/soldiers';
import { SLICE_TABLE } from '../slice-table';
import { callRemoved, callSaved } from '../slices/calls';
import { soldierRemoved, soldierSaved } from '../slices/soldiers';
import { createAppStore } from '../store';
import { startMediaSweep, SWEEP_DELAY_MS } from './media-sweep';

const CALL = aCall({ audioName: 'voice.m4a' });
const entry = (data, version = 1) => JSON.stringify({ version, data });
const NAMING = entry([CALL]);

const pass = (ms = 3 * SWEEP_DELAY_MS) => vi.advanceTimersByTimeAsync(ms);

const aDevice = (entries) =>
  fakeDevice({ storage: fakeStorage(entries), media: fakeMedia({ 'voice.m4a': 'voice' }) });

async function start(device) {
  const store = createAppStore(device);
  await pass(200);
  startMediaSweep(device, SLICE_TABLE, store);
  await pass(200);
  return (...actions) => store.keeper.save(actions);
}

async function filesLeft({ media }) {
  await pass();
  return [...media.files.keys()];
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([callRemoved(CALL.id), soldierRemoved('a')])(
  'a recording goes after $type',
  async (action) => {
    const device = aDevice({ 'majung:calls': NAMING });
    const save = await start(device);
    expect(await filesLeft(device)).toEqual(['voice.m4a']);
    await save(action);
    expect(await filesLeft(device)).toEqual([]);
  }
);

test('an undone delete keeps its recording, even if another window opens meanwhile', async () => {
  const device = aDevice({ 'majung:calls': NAMING });
  const save = await start(device);
  await save(soldierSaved({ ...aSoldier(), id: CALL.soldierId }));
  await save(callRemoved(CALL.id));
  await start(device);
  await pass(8000);
  await save(callSaved(CALL));
  expect(await filesLeft(device)).toEqual(['voice.m4a']);
});

test('a start removes an old stray, but not a new file or one that a form holds', async () => {
  const device = fakeDevice({ media: fakeMedia({ 'stray.m4a': 'a', 'open.m4a': 'b' }) });
  const fresh = await device.media.keep('c', 'm4a');
  const release = device.media.hold('open.m4a');
  await start(device);
  expect(await filesLeft(device)).toEqual(['open.m4a', fresh]);
  release();
  expect(await filesLeft(device)).toEqual([fresh]);
});

describe('a file stays while it may be named by', () => {
  const aside = (text) => ({ 'majung:calls': text, 'majung:calls:1': entry([]) });
  const cases = {
    'a damaged entry': { 'majung:calls': NAMING.slice(0, 40) },
    'a newer release’s entry': { 'majung:calls': entry([CALL], 9) },
    'a slice that only a newer release has': { 'majung:letters': entry([{ scan: 'voice.m4a' }]) },
    'a field that only a newer release has': { 'majung:calls': entry([aCall({ b: 'voice.m4a' })]) },
    'a damaged draft': { 'majung:draft': '{"version":1,"data":{"photo":{"name":"voice.m4a' },
    'a set-aside entry': aside(NAMING),
    'a set-aside entry, cut off before the name': aside(NAMING.slice(0, 40)),
  };

  test.each(Object.entries(cases))('%s', async (_, entries) => {
    const device = aDevice(entries);
    await start(device);
    expect(await filesLeft(device)).toEqual(['voice.m4a']);
  });

  const afterDelete = {
    'a damaged set-aside entry': ({ entries }) => entries.set('majung:calls', NAMING.slice(0, -3)),
    'another window’s write': ({ entries }) => entries.set('majung:calls:1', NAMING),
    'storage that does not answer': (storage) => (storage.read = () => Promise.reject(new Error())),
    'an entry that is listed and reads as nothing': (storage) => (storage.read = async () => null),
  };

  test.each(Object.entries(afterDelete))(
    '%s, though its call was deleted here',
    async (_, then) => {
      const device = aDevice({ 'majung:calls:1': NAMING });
      const save = await start(device);
      await save(callRemoved(CALL.id));
      await pass(200);
      then(device.storage);
      expect(await filesLeft(device)).toEqual(['voice.m4a']);
    }
  );
});
