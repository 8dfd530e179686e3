/** Reads a backup file, and joins it to what this device holds: all of it, or nothing. */
import * as v from 'valibot';

import type { Media } from '@/device/media/types';
import type { Cipher } from '@/lib/backup/cipher';
import { type OpenBackup, openBackup } from '@/lib/backup/file';
import { refuse } from '@/lib/backup/problem';
import { type ByteSource, totalSize } from '@/lib/files/bytes';
import { unwrap } from '@/lib/saved/format';
import { type Pair, pairSoldiers } from '@/lib/spaces/same-soldier';

import type { SavedState } from '../saved-slices';
import { mediaNamesIn, SLICE_TABLE, type States } from '../slice-table';
import type { Keeper } from '../storage/keeper';
import { joinOf } from './joins';
import { isBlank } from './make';
import { type OnProgress, tally } from './progress';
import { recognise } from './recognise';

export interface Backup extends Omit<OpenBackup, 'slices'> {
  /** Migrated and validated, as if read from storage. */
  states: States;
}

export async function readBackup(
  file: ByteSource,
  sealing: { cipher: Cipher; passphrase?: string },
  onProgress: OnProgress
): Promise<Backup> {
  const { madeAt, slices, media } = await openBackup(file, sealing, (share) =>
    onProgress('unlocking', share)
  );
  const states: States = {};
  for (const { name, read } of slices) {
    const slice = Object.hasOwn(SLICE_TABLE, name) ? SLICE_TABLE[name]! : refuse('newer');
    if (slice.keeping === 'local') continue;
    const found = unwrap(slice, await read());
    states[name] = 'state' in found ? found.state : refuse(found.problem);
  }
  const named = mediaNamesIn(SLICE_TABLE, states);
  return { madeAt, states, media: media.filter(({ name }) => named.has(name)) };
}

/** The file's soldiers who may be on this device already. */
export function pairsIn({ states }: Backup, { soldiers }: SavedState): Pair[] {
  return pairSoldiers((states as Partial<SavedState>).soldiers?.list ?? [], soldiers.list);
}

/** By slice, how many of the device's records the file holds in another form. */
export function replacedBy(
  backup: Backup,
  device: SavedState,
  same: readonly Pair[]
): Record<string, number> {
  const { theirs: states, ours: present }: Pair<States> = recognise(backup.states, device, same);
  const counts = Object.entries(states).map(([name, theirs]): [string, number] => {
    if (isBlank(name, present[name])) return [name, 0];
    const { join, rows = (state: unknown) => [state] } = joinOf(name);
    // The schema puts fields in one order, so that equal records give equal text.
    const texts = (state: unknown): string[] => {
      const read = v.safeParse(SLICE_TABLE[name]!.schema, state, { abortEarly: true });
      return rows(read.success ? read.output : state).map((row) => JSON.stringify(row));
    };
    const after = new Set(texts(join(present[name], theirs)));
    return [name, texts(present[name]).filter((text) => !after.has(text)).length];
  });
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

/** Which copy stays, of a record that both hold. */
export type Winner = 'device' | 'file';

export interface RestoreChoices {
  winner: Winner;
  /** Those of `pairsIn` who are one soldier. */
  same: readonly Pair[];
}

const WRITE_PROBLEMS = {
  failed: 'noRoom',
  held: 'noRoom',
  gone: 'noRoom',
  tooLarge: 'overfull',
  invalid: 'overfull',
} as const;

export async function restoreBackup(
  { media, keeper, getState }: { media: Media; keeper: Keeper; getState(): States },
  backup: Backup,
  { winner, same }: RestoreChoices,
  onProgress: OnProgress
): Promise<void> {
  function joined(present: States): States {
    const both: Pair<States> = recognise(backup.states, present as SavedState, same);
    return Object.fromEntries(
      Object.entries(both.theirs).map(([name, theirs]) => {
        const ours = both.ours[name];
        const { join } = joinOf(name);
        const oursStays = winner === 'device' && !isBlank(name, ours);
        return [name, oursStays ? join(theirs, ours) : join(ours, theirs)];
      })
    );
  }
  const count = tally(totalSize(backup.media), (share) => onProgress('restoring', share));
  const holds = backup.media.map(({ name }) => media.hold(name));
  const added: string[] = [];
  try {
    // Files go first: nothing refers to them until the one write of the slices succeeds.
    for (const { name, fill } of backup.media) {
      if (await media.open(name)) {
        // Read all the same, so that trying a backup on the device that made it proves it whole.
        await count(fill)(() => {});
      } else {
        await media.write(name, count(fill));
        added.push(name);
      }
    }
    const { problem } = await keeper.restore(joined);
    if (problem) refuse(WRITE_PROBLEMS[problem]);
  } catch (error) {
    // Another window may have restored the same file meanwhile.
    const needed = mediaNamesIn(SLICE_TABLE, getState());
    await Promise.allSettled(added.filter((name) => !needed.has(name)).map(media.remove));
    throw error;
  } finally {
    for (const release of holds) release();
  }
}
