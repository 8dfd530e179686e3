/** The steps of a restore: pick a file, unlock it, look inside, and agree. */
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useConfirm } from '@/hooks/use-confirm';
import { useDevice } from '@/hooks/use-device';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { MAX_BACKUP_BYTES, readHeader } from '@/lib/backup/header';
import { refuse } from '@/lib/backup/problem';
import type { TemporaryFile } from '@/lib/files/bytes';
import { restoreWords } from '@/locales/restore';
import { statesToKeep } from '@/stores/backup/make';
import {
  type Backup,
  readBackup,
  replacedBy,
  restoreBackup,
  type Winner,
} from '@/stores/backup/restore';
import { refreshFollowed } from '@/stores/jobs/followed';

import { type BackupJob, useBackupJob } from './use-backup-job';

type Stage =
  | { is: 'start'; file?: never; backup?: never }
  | { is: 'locked'; file: TemporaryFile; backup?: never }
  | { is: 'open'; file: TemporaryFile; backup: Backup }
  | { is: 'done'; file?: never; backup: Backup };

export interface Restore {
  stage: Stage;
  job: BackupJob;
  /** By slice, how many of this device's records differ from the file's. */
  replaced: Record<string, number>;
  pick(): Promise<void>;
  unlock(passphrase: string): Promise<void>;
  restore(winner: Winner): Promise<void>;
}

export function useRestore(): Restore {
  const t = useWords(restoreWords);
  const device = useDevice();
  const { cipher, documents, media } = device;
  const store = useAppStore();
  const confirm = useConfirm();
  const job = useBackupJob();
  const [stage, setStage] = useState<Stage>({ is: 'start' });
  const { file, backup } = stage;
  const present = useAppSelector((state) => statesToKeep({ ...state }, true), shallowEqual);
  const replaced = useMemo(
    () => (stage.is === 'open' ? replacedBy(stage.backup, present) : {}),
    [stage, present]
  );

  useEffect(() => file?.discard, [file]);

  async function look(picked: TemporaryFile): Promise<Stage> {
    if ((await readHeader(picked)).locked) return { is: 'locked', file: picked };
    return { is: 'open', file: picked, backup: await readBackup(picked, { cipher }, () => {}) };
  }

  return {
    stage,
    job,
    replaced,

    pick: () =>
      job.run(async () => {
        // Messengers and drives give an unknown extension any type, so none is asked for.
        const picked = await documents
          .pick('*/*', MAX_BACKUP_BYTES)
          .catch(() => 'unreadable' as const);
        if (!picked) return;
        setStage({ is: 'start' });
        if (typeof picked === 'string') refuse(picked);
        await look(picked).then(setStage, (error: unknown) => {
          picked.discard();
          throw error;
        });
      }),

    unlock: (passphrase) =>
      job.run(async (onProgress) => {
        if (!file) return;
        const read = await readBackup(file, { cipher, passphrase }, onProgress);
        setStage({ is: 'open', file, backup: read });
      }),

    async restore(winner) {
      const replacing = winner === 'file' && Object.keys(replaced).length > 0;
      const agreed =
        !replacing ||
        (await confirm({
          title: t('ask.title'),
          message: t('ask.message'),
          confirm: t('ask.confirm'),
          destructive: true,
        }));
      if (!backup || !agreed) return;
      await job.run(async (onProgress) => {
        const target = { media, keeper: store.keeper, getState: () => ({ ...store.getState() }) };
        await restoreBackup(target, backup, winner, onProgress);
        setStage({ is: 'done', backup });
        // The file holds a followed soldier as he was when it was made.
        void refreshFollowed(store, device);
      });
    },
  };
}
