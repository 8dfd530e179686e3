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
import { isCopyOf, isSurelyHim, type Pair } from '@/lib/spaces/same-soldier';
import { restoreWords } from '@/locales/restore';
import {
  type Backup,
  pairsIn,
  readBackup,
  replacedBy,
  restoreBackup,
  type Winner,
} from '@/stores/backup/restore';
import { refreshFollowed } from '@/stores/jobs/followed';
import { refreshSpaceRows } from '@/stores/jobs/space-sync';
import { selectSpaceOf } from '@/stores/slices/spaces';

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
  /** The soldiers who look typed in on both sides, and whether each is taken for one man. */
  twins: (Pair & { same: boolean })[];
  answer(twin: Pair, same: boolean): void;
  /** Whether the file holds a soldier who is in a space here. */
  meetsSpace: boolean;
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
  const [answers, setAnswers] = useState<Record<string, boolean>>({});
  const present = useAppSelector((state) => ({ ...state }), shallowEqual);
  const { pairs, same, replaced } = useMemo(() => {
    if (stage.is !== 'open') return { pairs: [], same: [], replaced: {} };
    const found = pairsIn(stage.backup, present);
    const agreed = found.filter(
      ({ theirs, ours }) =>
        isCopyOf(theirs, ours) || (answers[theirs.id] ?? isSurelyHim(theirs, ours))
    );
    return { pairs: found, same: agreed, replaced: replacedBy(stage.backup, present, agreed) };
  }, [stage, present, answers]);

  useEffect(() => file?.discard, [file]);

  async function look(picked: TemporaryFile): Promise<Stage> {
    if ((await readHeader(picked)).locked) return { is: 'locked', file: picked };
    return { is: 'open', file: picked, backup: await readBackup(picked, { cipher }, () => {}) };
  }

  return {
    stage,
    job,
    replaced,
    twins: pairs
      .filter(({ theirs, ours }) => !isCopyOf(theirs, ours))
      .map((pair) => ({ ...pair, same: same.includes(pair) })),
    answer: ({ theirs }, isHim) => setAnswers({ ...answers, [theirs.id]: isHim }),
    meetsSpace: same.some(({ ours }) => selectSpaceOf(present, ours.id)),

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
        await restoreBackup(target, backup, { winner, same }, onProgress);
        // What a space lacks of the file becomes a question there, and not an event.
        await refreshSpaceRows(store);
        setStage({ is: 'done', backup });
        // The file holds a followed soldier as he was when it was made.
        void refreshFollowed(store, device);
      });
    },
  };
}
