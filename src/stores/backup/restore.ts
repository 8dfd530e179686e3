/** Reads a backup file, and joins it to what this device holds: all of it, or nothing. */
import type { Media } from '@/device/media/types';
import type { Cipher } from '@/lib/backup/cipher';
import { type OpenBackup, openBackup } from '@/lib/backup/file';
import { refuse } from '@/lib/backup/problem';
import { type ByteSource, totalSize } from '@/lib/files/bytes';
import { unwrap } from '@/lib/saved/format';

import { mediaNamesIn, SLICE_TABLE, type States } from '../slice-table';
import type { Keeper } from '../storage/keeper';
import { joinOf } from './joins';
import { isBlank } from './make';
import { type OnProgress, tally } from './progress';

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

/** By slice, how many of the records in `present` the file holds in another form. */
export function replacedBy({ states }: Backup, present: States): Record<string, number> {
  const counts = Object.entries(states).map(([name, theirs]): [string, number] => {
    if (!(name in present)) return [name, 0];
    const { join, rows = (state: unknown) => [state] } = joinOf(name);
    // The schema puts fields in one order, so that equal records give equal text.
    const texts = (state: unknown): string[] =>
      rows(SLICE_TABLE[name]!.schema.safeParse(state).data ?? state).map((row) =>
        JSON.stringify(row)
      );
    const after = new Set(texts(join(present[name], theirs)));
    return [name, texts(present[name]).filter((text) => !after.has(text)).length];
  });
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

/** Which copy stays, of a record that both hold. */
export type Winner = 'file' | 'device';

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
  winner: Winner,
  onProgress: OnProgress
): Promise<void> {
  const joined = (present: States): States =>
    Object.fromEntries(
      Object.entries(backup.states).map(([name, theirs]) => {
        const ours = present[name];
        const { join } = joinOf(name);
        const oursStays = winner === 'device' && !isBlank(name, ours);
        return [name, oursStays ? join(theirs, ours) : join(ours, theirs)];
      })
    );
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
