/** A finished backup, which is not safe until the user has put it somewhere. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { notifyError } from '@/hooks/notify';
import { useWords } from '@/hooks/use-words';
import { formatSize } from '@/lib/files/bytes';
import { backupWords } from '@/locales/backup';
import type { MadeBackup } from '@/stores/backup/make';

export function MadeCard({ name, size, save, share }: MadeBackup): ReactNode {
  const t = useWords(backupWords);
  const [saved, setSaved] = useState(false);
  const fail = (): void => notifyError(t('made.failed'));
  return (
    <Card accent>
      <View className="gap-1">
        <Txt kind="heading" role="alert">
          {t(saved ? 'made.saved' : 'made.ready')}
        </Txt>
        <Txt kind="digits" tone="faint">
          {name}
        </Txt>
        <Txt kind="figure">{formatSize(size)}</Txt>
      </View>
      <Txt kind="caption">{t('made.advice')}</Txt>
      <Button
        kind={saved ? 'plain' : 'main'}
        icon="download-outline"
        label={t('made.save')}
        onPress={() => save().then((done) => setSaved(saved || done), fail)}
      />
      {share && (
        <Button icon="share-outline" label={t('made.share')} onPress={() => share().catch(fail)} />
      )}
    </Card>
  );
}
