/** Gathers what the store and the media folder hold into a backup file. */
import type { Device } from '@/device';
import type { MadeFile } from '@/device/documents/types';
import type { Media } from '@/device/media/types';
import { backupName, type MediaFile, sealBackup } from '@/lib/backup/file';
import type { BackupChoices } from '@/lib/backup/form';
import { refuse } from '@/lib/backup/problem';
import type { Bytes, ByteSource } from '@/lib/files/bytes';
import { isRecording } from '@/lib/files/media-name';
import { wrap } from '@/lib/saved/format';
import { sameData } from '@/lib/saved/same-data';

import { mediaNamesIn, SLICE_TABLE, type States } from '../slice-table';
import { emptyState } from '../storage/entries';
import { joinOf } from './joins';
import { type OnProgress, tally } from './progress';

/** Whether a slice has no records, or only the choices that it starts with. */
export function isBlank(name: string, state: unknown): boolean {
  const { rows } = joinOf(name);
  if (rows) return rows(state).length === 0;
  return sameData(state, emptyState(SLICE_TABLE[name]!));
}

/** The slices that a backup holds: the sealed ones only if it is `locked`. */
export function statesToKeep(all: States, locked: boolean): States {
  return Object.fromEntries(
    Object.entries(SLICE_TABLE)
      .filter(([, { keeping }]) => keeping === 'record' || (keeping === 'sealed' && locked))
      .filter(([name]) => name in all && !isBlank(name, all[name]))
      .map(([name]) => [name, all[name]])
  );
}

/** Those of the named files that are on this device. */
async function openMedia(
  media: Media,
  names: Iterable<string>
): Promise<(MediaFile & ByteSource)[]> {
  const found = await Promise.all(
    [...names].map(async (name) => {
      const source = await media.open(name).catch(() => refuse('unreadable'));
      return source ? [{ name, ...source }] : [];
    })
  );
  return found.flat();
}

export interface MadeBackup extends MadeFile {
  name: string;
}

export async function makeBackup(
  { cipher, documents, media }: Pick<Device, 'cipher' | 'documents' | 'media'>,
  all: States,
  order: BackupChoices & { madeAt: Date; random(length: number): Bytes },
  onProgress: OnProgress
): Promise<MadeBackup> {
  const { passphrase, recordings, madeAt, random } = order;
  const states = statesToKeep(all, passphrase !== undefined);
  const names = [...mediaNamesIn(SLICE_TABLE, states)];
  const content = {
    madeAt,
    slices: Object.fromEntries(
      Object.entries(states).map(([name, state]) => [name, wrap(SLICE_TABLE[name]!, state)])
    ),
    media: await openMedia(media, recordings ? names : names.filter((each) => !isRecording(each))),
  };
  const { size, fill } = await sealBackup(content, { cipher, random, passphrase }, (share) =>
    onProgress('locking', share)
  );
  const count = tally(size, (share) => onProgress('writing', share));
  const name = backupName(madeAt);
  return { name, ...(await documents.make(name, count(fill))) };
}
