import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useWords } from '@/hooks/use-words';
import { helplineWords } from '@/locales/helplines';

const HELPLINES = [
  { line: 'defence', number: '1303' },
  { line: 'crisis', number: '109' },
  { line: 'rights', number: '1331' },
  { line: 'manpower', number: '1588-9090' },
] as const;

export function HelplinesScreen(): ReactNode {
  const t = useWords(helplineWords);
  const { links } = useDevice();

  async function call(number: string): Promise<void> {
    if (!(await links.dial(number))) notifyError(t('cannotCall', { number }));
  }

  return (
    <Screen title={t('title')}>
      <Txt kind="prose">{t('intro')}</Txt>
      <Card ruled>
        {HELPLINES.map(({ line, number }) => (
          <Tap
            key={line}
            aria-label={t('call', { name: t(line), number })}
            accessibilityHint={t(`${line}.detail`)}
            onPress={() => call(number)}
            className="flex-row items-center gap-3 px-4 py-3">
            <View className="flex-1">
              <Txt kind="figure" tone="accent">
                {number}
              </Txt>
              <Txt kind="strong">{t(line)}</Txt>
              <Txt kind="caption">{t(`${line}.detail`)}</Txt>
            </View>
            <Icon name="call" size={22} tone="accent" />
          </Tap>
        ))}
      </Card>
      <Txt kind="caption">{t('inKorea')}</Txt>
    </Screen>
  );
}
