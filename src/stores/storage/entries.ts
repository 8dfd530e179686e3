/** Reads and writes the storage entries that hold slices. */
import * as v from 'valibot';

import type { Storage } from '@/device/storage/types';
import type { Vault } from '@/device/vault/types';
import { unwrap, wrap } from '@/lib/saved/format';
import { currentKey } from '@/lib/saved/keys';

import type { SavedSlice } from '../saved-slice';
import type { ReadProblem, WriteProblem } from './status';

export interface StorageServices {
  storage: Storage;
  vault: Vault;
}

export interface Entry<State = unknown> {
  key: string;
  /** Exactly what is stored, or `null` when nothing is. */
  raw: string | null;
  /** `raw` before it was sealed. */
  text: string | null;
  state: State;
}

export type Reading<State = unknown> = Entry<State> | { problem: ReadProblem };

/** Android reads an entry through a 2 MiB window, and can never read back a larger one. */
const MAX_ENTRY_BYTES = 1_900_000;

export class WriteRefused extends Error {
  constructor(readonly problem: WriteProblem) {
    super(problem);
  }
}

export function emptyState<State>(slice: SavedSlice<State>): State {
  return slice.reducer(undefined, { type: 'storage/empty' });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Never throws and never writes. Reads the slice's entry in use unless `at` names another. */
export async function readEntry<State>(
  { storage, vault }: StorageServices,
  name: string,
  slice: SavedSlice<State>,
  { at, listed }: { at?: string; listed?: Promise<readonly string[]> } = {}
): Promise<Reading<State>> {
  try {
    const keys = await (listed ?? storage.keys());
    const key = at ?? currentKey(keys, name);
    const raw = await storage.read(key);
    if (raw === null) {
      // iOS answers `null` for a listed entry whose file it could not open.
      return keys.includes(key)
        ? { problem: 'failed' }
        : { key, raw, text: null, state: emptyState(slice) };
    }
    const text = slice.keeping === 'sealed' ? await vault.open(raw) : raw;
    if (text === null) return { problem: 'noKey' };
    const found = unwrap(slice, parseJson(text));
    if ('state' in found) return { key, raw, text, state: found.state };
    const disposable = slice.keeping === 'local' && found.problem === 'damaged';
    return disposable ? { key, raw, text, state: emptyState(slice) } : found;
  } catch {
    return { problem: 'failed' };
  }
}

/** The entry that would hold `state` in the place of `before`. */
export async function nextEntry<State>(
  { vault }: StorageServices,
  slice: SavedSlice<State>,
  before: Omit<Entry, 'state'>,
  state: State
): Promise<Entry<State>> {
  const text = JSON.stringify(wrap(slice, state));
  if (text === before.text) return { ...before, state };
  const raw = slice.keeping === 'sealed' ? await vault.seal(text) : text;
  // No UTF-16 unit takes more than three bytes, so short text need not be measured.
  if (raw.length * 3 > MAX_ENTRY_BYTES && new TextEncoder().encode(raw).length > MAX_ENTRY_BYTES) {
    throw new WriteRefused('tooLarge');
  }
  // What the next start could not read back must not replace what it can.
  if (!v.is(slice.schema, state)) throw new WriteRefused('invalid');
  return { key: before.key, raw, text, state };
}

type Stored = Pick<Entry, 'key' | 'raw'>;

async function put(storage: Storage, entries: Stored[]): Promise<void> {
  const gone = entries.filter(({ raw }) => raw === null).map(({ key }) => key);
  const kept = entries.flatMap(({ key, raw }): [string, string][] =>
    raw === null ? [] : [[key, raw]]
  );
  if (gone.length) await storage.remove(gone);
  if (kept.length) await storage.write(kept);
}

/** Stores every change, or puts back what was there and throws. */
export async function writeEntries(
  { storage }: StorageServices,
  changes: { before: Stored; after: Stored }[]
): Promise<void> {
  const growth = ({ before, after }: (typeof changes)[number]): number =>
    (after.raw?.length ?? 0) - (before.raw?.length ?? 0);
  // Shrinking entries go first and are put back last, so that undoing fits in a full storage.
  const ordered = changes
    .filter(({ before, after }) => before.raw !== after.raw)
    .sort((a, b) => growth(a) - growth(b));
  try {
    await put(
      storage,
      ordered.map(({ after }) => after)
    );
  } catch (error) {
    await put(storage, ordered.map(({ before }) => before).reverse());
    throw error;
  }
}
