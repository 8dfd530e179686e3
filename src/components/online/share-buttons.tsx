import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { notify, notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useWords } from '@/hooks/use-words';
import { onlineWords } from '@/locales/online';

/** Copies `text` alone, or shares the `message` that holds it. */
export function ShareButtons({ text, message }: { text: string; message: string }): ReactNode {
  const t = useWords(onlineWords);
  const { copy, share } = useDevice().textSharing;

  async function copyText(): Promise<void> {
    if (await copy(text)) notify(t('copied'));
    else notifyError(t('notCopied'));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button className="grow" icon="copy-outline" label={t('copy')} onPress={copyText} />
      {share && (
        <Button
          className="grow"
          icon="share-outline"
          label={t('share')}
          onPress={() => void share(message)}
        />
      )}
    </View>
  );
}
