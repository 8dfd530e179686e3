/** Removes the photos and recordings that nothing needs any more. In doubt, a file stays. */
import type { Media } from '@/device/media/types';
import { DAY_MS } from '@/lib/dates/day';
import { currentKey, sliceOfKey } from '@/lib/saved/keys';

import { mediaNamesIn, type Slices, type States } from '../slice-table';
import { readEntry, type StorageServices } from '../storage/entries';

/** A dropped file is held for longer than a toast offers its undo. */
const UNDO_MS = 15_000;
export const SWEEP_DELAY_MS = 20_000;

interface Watched {
  getState(): States;
  subscribe(listener: () => void): () => void;
}

const QUOTED_NAME = /"([\w-]+\.\w+)/g;

/**
 * What storage itself refers to, or `null` when that cannot be told. Every entry's text is searched
 * too, which covers those that are set aside, damaged, or written by a newer release.
 */
async function readStored(
  services: StorageServices,
  slices: Slices
): Promise<{ names: Set<string>; whole: boolean } | null> {
  const keys = await services.storage.keys();
  const names = new Set<string>();
  let whole = true;
  for (const key of keys.filter(sliceOfKey)) {
    const text = await services.storage.read(key);
    if (text === null) return null;
    for (const [, name] of text.matchAll(QUOTED_NAME)) names.add(name!);

    const owner = sliceOfKey(key)!;
    const slice = slices[owner];
    if (!slice?.mediaNames) continue;
    const reading = await readEntry(services, owner, slice, { at: key });
    if ('state' in reading) for (const name of slice.mediaNames(reading.state)) names.add(name);
    else if (slice.keeping === 'sealed' || key === currentKey(keys, owner)) return null;
    else whole = false;
  }
  return { names, whole };
}

/** Sweeps after each change that drops a file, and once for what earlier runs left. Gives `stop`. */
export function startMediaSweep(
  device: StorageServices & { media: Media },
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
    if (!stored || (why === 'stray' && !stored.whole)) return;
    const held = new Set([...heldBefore, ...(await media.held())]);
    const shown = mediaNamesIn(slices, store.getState());
    const unneeded = candidates.filter((name) => !shown.has(name) && !stored.names.has(name));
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
