import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { useUnreadable } from '@/hooks/storage/use-unreadable';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';
import { storageWords } from '@/locales/storage';
import type { SliceName } from '@/stores/saved-slices';

/** Shows its children once the slice has been read; until then, what went wrong and the ways on. */
export function WhenReadable({
  name,
  children,
}: {
  name: SliceName;
  children?: ReactNode;
}): ReactNode {
  const t = useWords(storageWords);
  const common = useWords(commonWords);
  const { problem, retry, setAside } = useUnreadable(name);
  if (!problem) return children;
  return (
    <Card>
      <View className="gap-1">
        <Txt kind="prose">{t(`part.${name}`)}</Txt>
        <Txt tone="faint">{t(`read.${problem}`)}</Txt>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" label={common('retry')} icon="refresh" onPress={retry} />
        <Button className="grow" label={t('aside.action')} onPress={setAside} />
      </View>
    </Card>
  );
}
