import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { fakeStorage } from '../../../test/fakes/storage';
import { fakeVault } from '../../../test/fakes/vault';
import { aSoldier, withSoldier } from '../../../test/helpers/soldiers';
import { SAVED_SLICES } from '../saved-slices';
import { settingsChanged } from '../slices/settings';
import { soldierSaved } from '../slices/soldiers';
import { createAppStore } from '../store';
import { slicesReplaced } from './status';

const KEY = 'majung:soldiers';
const STORED = JSON.stringify({ version: 1, data: withSoldier().soldiers });
const second = soldierSaved(aSoldier({ id: 'b', nickname: '지호' }));
const night = settingsChanged({ scheme: 'night' });

const pass = (ms = 200) => vi.advanceTimersByTimeAsync(ms);
const names = (store) => store.getState().soldiers.list.map(({ nickname }) => nickname);
const refuse = () => Promise.reject(new Error('refused'));

async function start(storage, vault = fakeVault(), ms = 200) {
  const store = createAppStore({ storage, vault });
  await pass(ms);
  return store;
}

const original = { ...SAVED_SLICES.soldiers };
beforeEach(() => {
  vi.useFakeTimers();
  SAVED_SLICES.soldiers.migrations = undefined;
});
afterEach(() => {
  vi.useRealTimers();
  Object.assign(SAVED_SLICES.soldiers, original);
});

test('a save and a plain dispatch are both there after a restart, one key to a slice', async () => {
  const storage = fakeStorage({ [KEY]: STORED });
  const store = await start(storage);
  expect(await store.keeper.save([second])).toEqual({ ok: true });
  store.dispatch(night);
  await pass();

  const again = await start(storage);
  expect(names(again)).toEqual(['민준', '지호']);
  expect(again.getState().settings.scheme).toBe('night');
  expect([...storage.entries.keys()]).toEqual([KEY, 'majung:settings']);
});

describe('fault: unreadable state is never overwritten', () => {
  const cases = {
    'cut short': ['damaged', (storage) => storage.entries.set(KEY, STORED.slice(0, 60))],
    'of another shape': [
      'damaged',
      (storage) => storage.entries.set(KEY, STORED.replace('army', 'x')),
    ],
    'from a newer version': [
      'newer',
      (storage) => storage.entries.set(KEY, STORED.replace('1', '2')),
    ],
    'failing to read': [
      'failed',
      (storage) => (storage.read = (key) => (key === KEY ? refuse() : null)),
    ],
    'listed but answered with nothing': ['failed', (storage) => (storage.read = async () => null)],
    'under a migration that throws': [
      'damaged',
      () => (SAVED_SLICES.soldiers.migrations = [(data) => data.no.such]),
    ],
  };

  test.each(Object.entries(cases))('%s', async (_, [problem, spoil]) => {
    const storage = fakeStorage({ [KEY]: STORED });
    spoil(storage);
    const before = storage.entries.get(KEY);
    const store = await start(storage);
    expect(store.getState().storage.problems).toEqual({ soldiers: problem });

    expect(await store.keeper.save([second])).toEqual({ ok: false, problem: 'held' });
    store.dispatch(second);
    store.dispatch(night);
    await pass(60_000);
    expect(storage.entries.get(KEY)).toBe(before);
    expect(storage.entries.get('majung:settings')).toContain('night');
  });

  test('a read of six seconds is called slow, and opens by itself when it ends', async () => {
    const storage = fakeStorage({ [KEY]: STORED });
    const { read } = storage;
    storage.read = (key) => new Promise((resolve) => setTimeout(() => resolve(read(key)), 6000));
    const store = await start(storage, fakeVault(), 5500);
    expect(store.getState().storage.problems.soldiers).toBe('slow');
    await pass(1000);
    expect(store.getState().storage.problems).toEqual({});
    expect(names(store)).toEqual(['민준']);
    expect([...storage.entries]).toEqual([[KEY, STORED]]);
  });

  test('a retry opens what failed the first time', async () => {
    const storage = fakeStorage({ [KEY]: STORED });
    const { keys } = storage;
    storage.keys = refuse;
    const store = await start(storage);
    storage.keys = keys;
    await store.keeper.retry('soldiers');
    expect(await store.keeper.save([second])).toEqual({ ok: true });
    expect(names(store)).toEqual(['민준', '지호']);
  });

  test('what is set aside is kept, and can later take the place of its successor', async () => {
    const newer = STORED.replace('1', '2');
    const storage = fakeStorage({ [KEY]: newer });
    const store = await start(storage);
    await store.keeper.setAside('soldiers');
    await store.keeper.save([second]);
    expect(storage.entries.get(KEY)).toBe(newer);
    expect(await store.keeper.bringBack(KEY)).toEqual({ ok: false, problem: 'read.newer' });

    SAVED_SLICES.soldiers.migrations = [(data) => data];
    const updated = await start(storage);
    expect(names(updated)).toEqual(['지호']);
    expect(await updated.keeper.bringBack(KEY)).toEqual({ ok: true });
    expect(names(await start(storage))).toEqual(['민준']);
    const aside = await updated.keeper.listSetAside();
    expect(aside.map((key) => storage.entries.get(key))).toEqual([expect.stringContaining('지호')]);
  });
});

describe('fault: full storage', () => {
  test('a save that is half written is undone and changes no state', async () => {
    const storage = fakeStorage({ [KEY]: STORED });
    storage.write = async (pairs) => {
      for (const [key, text] of pairs) {
        if (text.includes('지호')) throw new Error('full');
        storage.entries.set(key, text);
      }
    };
    const store = await start(storage);
    expect(await store.keeper.save([night, second])).toEqual({ ok: false, problem: 'failed' });
    await pass();
    expect([...storage.entries]).toEqual([[KEY, STORED]]);
    expect([names(store), store.getState().settings.scheme]).toEqual([['민준'], 'device']);
  });

  test('a plain change is reported as unsaved until it can be written', async () => {
    const storage = fakeStorage();
    const { write } = storage;
    storage.write = refuse;
    const store = await start(storage);
    store.dispatch(night);
    await pass();
    expect(store.getState().storage.unsaved).toBe('failed');
    storage.write = write;
    await store.keeper.flush();
    expect(store.getState().storage.unsaved).toBeNull();
    expect(storage.entries.get('majung:settings')).toContain('night');
  });
});

test('nothing is stored that could not be read back', async () => {
  const storage = fakeStorage({ [KEY]: STORED });
  const { keeper } = await start(storage);
  // 1.5 million characters, but over 1.9 million bytes.
  const list = Array.from({ length: 11_500 }, () => aSoldier({ nickname: '가'.repeat(20) }));
  expect(await keeper.save([slicesReplaced({ soldiers: { list, activeId: 'a' } })])).toEqual({
    ok: false,
    problem: 'tooLarge',
  });
  expect(await keeper.save([soldierSaved(aSoldier({ enlistmentDate: 'soon' }))])).toEqual({
    ok: false,
    problem: 'invalid',
  });
  expect(storage.entries.get(KEY)).toBe(STORED);
});

test('a sealed slice is unreadable at rest, and is held on a device without its key', async () => {
  SAVED_SLICES.soldiers.keeping = 'sealed';
  const storage = fakeStorage();
  await (await start(storage)).keeper.save([second, night]);
  expect(storage.entries.get(KEY)).not.toContain('army');
  expect(names(await start(storage))).toEqual(['지호']);

  const newPhone = (await start(storage, fakeVault('other'))).getState();
  expect([newPhone.storage.problems, newPhone.settings.scheme]).toEqual([
    { soldiers: 'noKey' },
    'night',
  ]);
});

test('a window that missed another’s write takes it in before it saves', async () => {
  const storage = { ...fakeStorage(), windows: { withLock: (job) => job(), watch() {} } };
  const [left, right] = [await start(storage), await start(storage)];
  await left.keeper.save([soldierSaved(aSoldier())]);
  await right.keeper.save([second]);
  await pass();
  expect(names(await start(storage))).toEqual(['민준', '지호']);
});

test('a wipe erases set-aside entries too, and nothing that is not ours', async () => {
  const storage = fakeStorage({ [KEY]: '{', [`${KEY}:1`]: STORED, other: 'kept' });
  const store = await start(storage);
  await store.keeper.wipe();
  await pass();
  expect([names(store), [...storage.entries]]).toEqual([[], [['other', 'kept']]]);
});
