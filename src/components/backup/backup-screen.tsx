/** Makes a backup file, beside a list of what goes into it. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Aside, Section } from '@/components/ui/card';
import { Panes, Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useBackup } from '@/hooks/backup/use-backup';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { backupWords } from '@/locales/backup';
import { storageWords } from '@/locales/storage';
import { SAVED_SLICES, SLICE_NAMES } from '@/stores/saved-slices';

import { BackupChoices } from './backup-choices';
import { Contents } from './contents';
import { JobProgress } from './job-progress';
import { MadeCard } from './made-card';

export function BackupScreen(): ReactNode {
  const t = useWords(backupWords);
  const storage = useWords(storageWords);
  const form = useBackup();
  const { control, states, files, job, made, startOver } = form;
  const [locked, recordings] = useWatch({ control, name: ['locked', 'recordings'] });
  const problems = useAppSelector((state) => state.storage.problems);
  const unread = SLICE_NAMES.filter(
    (name) => problems[name] && SAVED_SLICES[name].keeping === 'sealed'
  );

  return (
    <Screen
      wide
      title={t('title')}
      actions={<Button label={t('restore')} onPress={() => router.push('/restore')} />}>
      <Panes>
        <>
          <Aside>{t('intro')}</Aside>
          {job.progress ? (
            <JobProgress {...job.progress} onCancel={job.cancel} />
          ) : made ? (
            <>
              <MadeCard {...made} />
              <Button kind="quiet" label={t('made.again')} onPress={startOver} className="-my-3" />
            </>
          ) : (
            <BackupChoices {...form} />
          )}
        </>
        <Section title={t('contents')}>
          <Contents
            states={states}
            files={files}
            without={{ sealed: !locked, recordings: !recordings }}
          />
          {unread.map((name) => (
            <Notice
              key={name}
              kind="warning"
              text={t('unread', { part: storage(`part.${name}`) })}
            />
          ))}
        </Section>
      </Panes>
    </Screen>
  );
}
