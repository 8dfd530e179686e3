/** The lock, the recordings, and the button that makes the file. */
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormText } from '@/components/ui/form';
import { SwitchRow } from '@/components/ui/row';
import { Notice } from '@/components/ui/states';
import type { BackupForm } from '@/hooks/backup/use-backup';
import { useWords } from '@/hooks/use-words';
import { PASSPHRASE_LENGTH } from '@/lib/backup/form';
import { MAX_BACKUP_BYTES } from '@/lib/backup/header';
import { formatSize } from '@/lib/files/bytes';
import { backupWords } from '@/locales/backup';

import { useSecretEntry } from './use-secret-entry';

const LIMIT = { limit: formatSize(MAX_BACKUP_BYTES) };

export function BackupChoices({ control, job: { problem }, make }: BackupForm): ReactNode {
  const t = useWords(backupWords);
  const secret = useSecretEntry();
  const { value: locked, onChange: setLocked } = useController({ control, name: 'locked' }).field;
  const { value: recordings, onChange: setRecordings } = useController({
    control,
    name: 'recordings',
  }).field;
  const bound = {
    ...secret,
    control,
    problems: backupWords,
    autoComplete: 'new-password',
  } as const;
  const cause = problem === 'tooLarge' || problem === 'unreadable' ? problem : 'noRoom';

  return (
    <>
      <Card ruled>
        <View>
          <SwitchRow
            icon="lock-closed-outline"
            title={t('lock')}
            detail={t('lock.detail')}
            value={locked}
            onChange={setLocked}
          />
          {locked && (
            <View className="gap-4 px-4 pb-4 pt-2">
              <FormText
                {...bound}
                name="passphrase"
                label={t('passphrase')}
                hint={t('passphrase.hint', PASSPHRASE_LENGTH)}
              />
              <FormText
                {...bound}
                name="repeated"
                label={t('passphrase.again')}
                trailing={null}
                onSubmitEditing={() => void make()}
              />
            </View>
          )}
        </View>
        <SwitchRow
          icon="mic-outline"
          title={t('withRecordings')}
          detail={t('withRecordings.detail', LIMIT)}
          value={recordings}
          onChange={setRecordings}
        />
      </Card>
      {problem && <Notice kind="error" text={t(`problem.${cause}`, LIMIT)} />}
      <Button kind="main" icon="archive-outline" label={t('make')} onPress={make} />
    </>
  );
}
