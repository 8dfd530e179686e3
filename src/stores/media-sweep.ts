/** Removes the photos and recordings that nothing needs any more. In doubt, a file stays. */
import type { Media } from '@/device/media/types';
import { DAY_MS } from '@/lib/dates/day';
import { currentKey, sliceOfKey } from '@/lib/saved/keys';

import { mediaNamesIn, type Slices, type States } from './slice-table';
import { readEntry, type Shelf } from './storage/entries';

/** A dropped file is held for longer than a toast offers its undo. */
const UNDO_MS = 15_000;
export const SWEEP_DELAY_MS = 20_000;

interface Watched {
  getState(): States;
  subscribe(listener: () => void): () => void;
}

/** What storage itself refers to, set-aside entries included; `null` when that cannot be told. */
async function readStored(
  shelf: Shelf,
  slices: Slices
): Promise<{ names: Set<string>; unreadable: string[] } | null> {
  const keys = await shelf.storage.keys();
  const names = new Set<string>();
  const unreadable: string[] = [];
  for (const key of keys) {
    const owner = sliceOfKey(key) ?? '';
    const slice = slices[owner];
    if (!slice?.mediaNames) continue;
    const reading = await readEntry(shelf, owner, slice, key);
    if ('state' in reading) {
      for (const name of slice.mediaNames(reading.state)) names.add(name);
      continue;
    }
    const searchable = slice.keeping !== 'sealed' && key !== currentKey(keys, owner);
    const text = searchable ? await shelf.storage.read(key) : null;
    if (text === null) return null;
    unreadable.push(text);
  }
  return { names, unreadable };
}

/** Sweeps after each change that drops a file, and once for what earlier runs left. Gives `stop`. */
export function startMediaSweep(
  device: Shelf & { media: Media },
  slices: Slices,
  store: Watched
): () => void {
  const { media } = device;
  const owners = Object.keys(slices).filter((name) => slices[name]!.mediaNames);
  let seen = store.getState();
  let stopped = false;

  async function sweep(candidates: string[], why: 'dropped' | 'stray'): Promise<void> {
    // Holds are asked for on both sides of the read: a form may save and let go during it.
    const heldBefore = await media.held();
    const stored = await readStored(device, slices);
    // A stray may be all that is left of the part of an entry that was cut off.
    if (!stored || (why === 'stray' && stored.unreadable.length)) return;
    const held = new Set([...heldBefore, ...(await media.held())]);
    const shown = mediaNamesIn(slices, store.getState());
    const unneeded = candidates.filter(
      (name) =>
        !shown.has(name) &&
        !stored.names.has(name) &&
        !stored.unreadable.some((text) => text.includes(name))
    );
    if (stopped) return;
    sweepLater(unneeded.filter((name) => held.has(name)));
    await Promise.all(unneeded.filter((name) => !held.has(name)).map(media.remove));
  }

  // A sweep that fails loses nothing, and the next start tries again.
  const leaveForNextStart = (): void => {};

  function sweepLater(names: string[]): void {
    if (!names.length) return;
    setTimeout(() => void sweep(names, 'dropped').catch(leaveForNextStart), SWEEP_DELAY_MS);
  }

  async function sweepStrays(): Promise<void> {
    const shown = mediaNamesIn(slices, seen);
    const strays = (await media.list())
      .filter(({ name, changedAt }) => !shown.has(name) && changedAt < Date.now() - DAY_MS)
      .map(({ name }) => name);
    if (strays.length) await sweep(strays, 'stray');
  }

  const unsubscribe = store.subscribe(() => {
    const [before, after] = [seen, store.getState()];
    seen = after;
    if (owners.every((name) => before[name] === after[name])) return;
    const kept = mediaNamesIn(slices, after);
    const dropped = [...mediaNamesIn(slices, before)].filter((name) => !kept.has(name));
    if (!dropped.length) return;
    const holds = dropped.map(media.hold);
    setTimeout(() => holds.forEach((release) => release()), UNDO_MS);
    sweepLater(dropped);
  });

  void sweepStrays().catch(leaveForNextStart);
  return () => {
    stopped = true;
    unsubscribe();
  };
}
