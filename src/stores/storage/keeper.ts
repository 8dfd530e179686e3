/**
 * Keeps the store and the device's storage in step. Its one rule: a slice is written only over
 * an entry that this window has read successfully and that has not changed since.
 */
import type { UnknownAction } from '@reduxjs/toolkit';

import { currentKey, nextKey, setAsideKeys, sliceOfKey } from '@/lib/saved/keys';
import { sameData } from '@/lib/saved/same-data';

import type { Slices, States } from '../slice-table';
import {
  emptyState,
  type Entry,
  nextEntry,
  readEntry,
  type Reading,
  type StorageServices,
  writeEntries,
  WriteRefused,
} from './entries';
import {
  readFailed,
  type ReadProblem,
  replaceable,
  slicesReplaced,
  type StorageStatus,
  writeEnded,
  type WriteProblem,
  type WriteResult,
} from './status';

/** A function is given the state once other windows' writes are in it, and may throw `WriteRefused`. */
export type Change<State = never> =
  UnknownAction | ((latest: State) => UnknownAction | UnknownAction[]);

export interface Keeper {
  /** The first read, for redux-persist. Nothing else runs until `start` is called. */
  open(): Promise<States & { storage: StorageStatus }>;
  start(): void;
  /** Stores the result of the actions and only then dispatches them: all of them, or none. */
  save<State>(changes: Change<State>[]): Promise<WriteResult>;
  /** Saves whole slices made from the latest state, setting aside any of them that are unread. */
  restore(make: (present: States) => States): Promise<WriteResult>;
  /** Stores whatever plain dispatches have changed. */
  flush(): Promise<void>;
  retry(name: string): Promise<void>;
  /** Leaves an unreadable entry where it is, and starts the slice afresh under a new key. */
  setAside(name: string): Promise<WriteResult>;
  listSetAside(): Promise<string[]>;
  /** Puts a set-aside entry back in use if it now reads, setting the present one aside. */
  bringBack(key: string): Promise<WriteResult<`read.${ReadProblem}` | `write.${WriteProblem}`>>;
  /** Erases every slice, set-aside entries included. */
  wipe(): Promise<WriteResult>;
}

const SLOW_READ_MS = 3000;

export function createKeeper(
  services: StorageServices,
  slices: Slices,
  store: { getState(): States; dispatch(action: UnknownAction): unknown },
  /** Sees every save before it is stored, and may refuse it or add to it. */
  review: (actions: UnknownAction[]) => UnknownAction[]
): Keeper {
  const { storage } = services;
  const names = Object.keys(slices);
  const known = new Map<string, Entry>();

  let begin = (): void => {};
  let queue: Promise<unknown> = new Promise<void>((resolve) => (begin = resolve));

  function inTurn(job: () => Promise<void> | void): Promise<WriteResult> {
    const run = async (): Promise<void> => job();
    const outcome = queue
      .then(() => (storage.windows ? storage.windows.withLock(() => catchUp().then(run)) : run()))
      .then(
        (): WriteResult => ({ ok: true }),
        (error: unknown): WriteResult => ({
          ok: false,
          problem: error instanceof WriteRefused ? error.problem : 'failed',
        })
      );
    queue = outcome;
    return outcome;
  }

  function adopt(readings: (readonly [string, Reading])[]): void {
    const states: States = {};
    for (const [name, reading] of readings) {
      if ('problem' in reading) {
        known.delete(name);
        store.dispatch(readFailed({ name, problem: reading.problem }));
      } else {
        known.set(name, reading);
        states[name] = reading.state;
      }
    }
    if (Object.keys(states).length) store.dispatch(slicesReplaced(states));
  }

  /** Takes in what other windows have written. */
  async function catchUp(): Promise<void> {
    const keys = await storage.keys();
    const readings: [string, Reading][] = [];
    for (const [name, { key, raw }] of known) {
      if (key === currentKey(keys, name) && raw === (await storage.read(key))) continue;
      readings.push([name, await readEntry(services, name, slices[name]!)]);
    }
    adopt(readings);
  }

  /** Answers `slow` rather than wait on. The read goes on, and counts when it ends. */
  function readInTime(name: string, listed = storage.keys()): Promise<Reading> {
    const read = readEntry(services, name, slices[name]!, { listed });
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        resolve({ problem: 'slow' });
        void read.then((reading) => adoptIfHeld(name, reading));
      }, SLOW_READ_MS);
      void read.then(resolve).then(() => clearTimeout(timer));
    });
  }

  function adoptIfHeld(name: string, reading: Reading): Promise<WriteResult> {
    return inTurn(() => adopt(known.has(name) ? [] : [[name, reading]]));
  }

  /** One write for all. A slice named in `anew` goes under a new key, setting its entry aside. */
  async function write(states: States, anew: string[] = []): Promise<void> {
    const changes = [];
    for (const [name, state] of Object.entries(states)) {
      const before = anew.includes(name)
        ? { key: nextKey(await storage.keys(), name), raw: null, text: null }
        : known.get(name);
      if (!before) throw new WriteRefused('held');
      changes.push({
        name,
        before,
        after: await nextEntry(services, slices[name]!, before, state),
      });
    }
    await writeEntries(services, changes);
    for (const { name, after } of changes) known.set(name, after);
  }

  async function commit(actions: UnknownAction[], anew: string[] = []): Promise<void> {
    const present = store.getState();
    const changed: States = {};
    for (const [name, slice] of Object.entries(slices)) {
      const next = actions.reduce(replaceable(name, slice), present[name]);
      // An unread slice stands in the way only of a change that the user would miss.
      const differs = known.has(name)
        ? next !== present[name]
        : slice.keeping !== 'local' && !sameData(next, present[name]);
      if (differs || anew.includes(name)) changed[name] = next;
    }
    await write(changed, anew);
    for (const action of actions) store.dispatch(action);
  }

  return {
    async open() {
      const states: States = {};
      const problems: StorageStatus['problems'] = {};
      const listed = storage.keys();
      const readings = await Promise.all(names.map((name) => readInTime(name, listed)));
      readings.forEach((reading, index) => {
        const name = names[index]!;
        if ('problem' in reading) {
          problems[name] = reading.problem;
        } else {
          known.set(name, reading);
          states[name] = reading.state;
        }
      });
      return { ...states, storage: { problems, unsaved: null } };
    },

    start() {
      begin();
      // Every turn begins by catching up.
      storage.windows?.watch(() => void inTurn(() => {}));
    },

    save: (changes) =>
      inTurn(() => {
        const latest = store.getState() as never;
        return commit(
          review(changes.flatMap((each) => (typeof each === 'function' ? each(latest) : each)))
        );
      }),

    restore: (make) =>
      inTurn(() => {
        const states = make(store.getState());
        const unread = Object.keys(states).filter((name) => !known.has(name));
        return commit([slicesReplaced(states)], unread);
      }),

    async flush() {
      const { problem } = await inTurn(() => {
        const present = store.getState();
        const changed = [...known].filter(([name, entry]) => entry.state !== present[name]);
        return write(Object.fromEntries(changed.map(([name]) => [name, present[name]])));
      });
      store.dispatch(writeEnded(problem ?? null));
    },

    async retry(name) {
      await adoptIfHeld(name, await readInTime(name));
    },

    setAside: (name) =>
      inTurn(async () => {
        if (!known.has(name))
          await commit([slicesReplaced({ [name]: emptyState(slices[name]!) })], [name]);
      }),

    async listSetAside() {
      return setAsideKeys(await storage.keys()).filter((key) => sliceOfKey(key)! in slices);
    },

    async bringBack(key) {
      const name = sliceOfKey(key)!;
      const reading = await readEntry(services, name, slices[name]!, { at: key });
      if ('problem' in reading) return { ok: false, problem: `read.${reading.problem}` };
      if (reading.raw === null) return { ok: false, problem: 'read.failed' };
      const { problem } = await inTurn(async () => {
        await commit([slicesReplaced({ [name]: reading.state })], [name]);
        await storage.remove([key]);
      });
      return problem ? { ok: false, problem: `write.${problem}` } : { ok: true };
    },

    wipe: () =>
      inTurn(async () => {
        const keys = (await storage.keys()).filter(sliceOfKey);
        if (keys.length) await storage.remove(keys);
        adopt(
          await Promise.all(names.map(async (name) => [name, await readInTime(name)] as const))
        );
      }),
  };
}
