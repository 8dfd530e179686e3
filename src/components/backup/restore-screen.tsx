/** Restores a backup file. It opens with no soldier, and while saved data cannot be read. */
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Aside, Section } from '@/components/ui/card';
import { Panes, Screen } from '@/components/ui/screen';
import { Empty, Notice } from '@/components/ui/states';
import { useRestore } from '@/hooks/backup/use-restore';
import { useWords } from '@/hooks/use-words';
import { MAX_BACKUP_BYTES } from '@/lib/backup/header';
import { formatSize } from '@/lib/files/bytes';
import { restoreWords } from '@/locales/restore';

import { Contents } from './contents';
import { JobProgress } from './job-progress';
import { AgreeStep, DoneStep, UnlockStep } from './restore-steps';

const LIMIT = { limit: formatSize(MAX_BACKUP_BYTES) };

export function RestoreScreen(): ReactNode {
  const t = useWords(restoreWords);
  const restore = useRestore();
  const { stage, job, pick } = restore;

  return (
    <Screen wide title={t('title')}>
      <Panes>
        <>
          {stage.is === 'start' && <Aside>{t('intro')}</Aside>}
          {job.problem && job.problem !== 'wrongPassphrase' && (
            <Notice kind="error" text={`${t(`problem.${job.problem}`, LIMIT)} ${t('unchanged')}`} />
          )}
          {stage.is === 'locked' && <UnlockStep {...restore} />}
          {stage.is === 'open' && <AgreeStep {...restore} backup={stage.backup} />}
          {job.progress ? (
            <JobProgress {...job.progress} onCancel={job.cancel} />
          ) : stage.is === 'done' ? (
            <DoneStep />
          ) : stage.is === 'start' ? (
            <Button kind="main" icon="folder-open-outline" label={t('pick')} onPress={pick} />
          ) : (
            <Button kind="quiet" label={t('pick.other')} onPress={pick} className="-my-3" />
          )}
        </>
        <Section title={t('contents')}>
          {stage.backup ? (
            <Contents states={stage.backup.states} files={stage.backup.media} />
          ) : stage.is === 'locked' ? (
            <Empty
              icon="lock-closed-outline"
              title={t('locked.title')}
              message={t('locked.message')}
            />
          ) : (
            <Empty
              icon="archive-outline"
              title={t('empty.title')}
              message={t('empty.message', LIMIT)}
            />
          )}
        </Section>
      </Panes>
    </Screen>
  );
}
