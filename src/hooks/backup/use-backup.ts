/** The backup screen: what there is to keep, the user's choices, and the file made from them. */
import { getRandomValues } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { Control } from 'react-hook-form';
import { shallowEqual } from 'react-redux';

import { useCycleLock } from '@/hooks/cycle/use-cycle-lock';
import { useDevice } from '@/hooks/use-device';
import { useSchemaForm } from '@/hooks/use-form';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import type { MediaFile } from '@/lib/backup/file';
import { type BackupChoices, type BackupDraft, backupFormSchema } from '@/lib/backup/form';
import type { Bytes } from '@/lib/files/bytes';
import { type MadeBackup, makeBackup, statesToKeep } from '@/stores/backup/make';
import { mediaNamesIn, SLICE_TABLE, type States } from '@/stores/slice-table';

import { type BackupJob, useBackupJob } from './use-backup-job';

const random = (length: number): Bytes => getRandomValues(new Uint8Array(length));

export interface BackupForm {
  control: Control<BackupDraft, unknown, BackupChoices>;
  /** All that a locked backup would hold. */
  states: States;
  files: MediaFile[];
  job: BackupJob;
  made?: MadeBackup;
  make(): Promise<void>;
  startOver(): void;
}

export function useBackup(): BackupForm {
  const device = useDevice();
  const store = useAppStore();
  const job = useBackupJob();
  const cycleLock = useCycleLock();
  const states = useAppSelector((state) => statesToKeep({ ...state }, true), shallowEqual);
  const { control, handleSubmit } = useSchemaForm(backupFormSchema, {
    // Only a locked file can hold the sealed slices, and a backup is whole unless the user says otherwise.
    locked: Object.keys(states).some((name) => SLICE_TABLE[name]!.keeping === 'sealed'),
    passphrase: '',
    repeated: '',
    recordings: true,
  });
  const [files, setFiles] = useState<MediaFile[]>([]);
  const [made, setMade] = useState<MadeBackup>();

  useEffect(() => {
    const named = mediaNamesIn(SLICE_TABLE, states);
    device.media.list().then(
      (all) => setFiles(all.filter(({ name }) => named.has(name))),
      // The list is only for show. Making the file opens each one, and reports a failure.
      () => {}
    );
  }, [device, states]);

  return {
    control,
    states,
    files,
    job,
    made,
    startOver: () => setMade(undefined),

    make: handleSubmit(async (choices) => {
      // A file is a way to read the period note, so it asks for what opening the note asks for.
      const guarded = choices.passphrase !== undefined && 'cycle' in states && cycleLock.shut;
      if (guarded && !(await cycleLock.open())) return;
      await job.run(async (onProgress) => {
        const order = { ...choices, madeAt: new Date(), random };
        setMade(await makeBackup(device, { ...store.getState() }, order, onProgress));
      });
    }),
  };
}
