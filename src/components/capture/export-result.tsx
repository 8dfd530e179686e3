import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/states';
import type { PictureExport } from '@/hooks/capture/use-picture-export';
import { useDevice } from '@/hooks/use-device';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';
import { pictureWords } from '@/locales/pictures';

/** How saving a picture went, and what can be done next. */
export function ExportResult({ status, save, share }: PictureExport): ReactNode {
  const t = useWords(pictureWords);
  const common = useWords(commonWords);
  const { openSettings } = useDevice().links;
  const sharing = share && { label: t('share'), onPress: share };

  if (status === 'denied' || status === 'saveFailed') {
    return (
      <View className="gap-2">
        <Notice kind={status === 'denied' ? 'warning' : 'error'} text={t(status)} />
        <View className="flex-row flex-wrap gap-2">
          {status === 'denied' && openSettings && (
            <Button label={common('openSettings')} onPress={openSettings} className="grow" />
          )}
          <Button label={common('retry')} onPress={save} className="grow" />
          {sharing && <Button {...sharing} className="grow" />}
        </View>
      </View>
    );
  }
  return (
    <View aria-live="polite">
      {status === 'idle' || status === 'saving' ? (
        <Notice icon="hourglass-outline" text={t('saving')} />
      ) : (
        <Notice
          icon={status === 'shareFailed' ? 'alert-circle-outline' : 'checkmark-circle-outline'}
          text={t(status)}
          action={sharing}
        />
      )}
    </View>
  );
}
