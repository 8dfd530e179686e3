/** What a family link gives, for someone who has none yet. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import { familyWords } from '@/locales/family';

const WAYS = [
  ['page', 'glasses-outline'],
  ['calendar', 'calendar-outline'],
  ['app', 'apps-outline'],
] as const;

export function FamilyIntro(): ReactNode {
  const t = useWords(familyWords);
  return (
    <Card ruled>
      <View className="gap-2 p-4">
        <Txt kind="prose">{t('intro')}</Txt>
        {WAYS.map(([way, icon]) => (
          <View key={way} className="flex-row items-center gap-2.5">
            <Icon name={icon} size={18} tone="accent" />
            <Txt tone="faint" size={14} className="flex-1">
              {t(`way.${way}`)}
            </Txt>
          </View>
        ))}
      </View>
      <Button kind="quiet" label={t('follow')} onPress={() => router.push('/follow')} />
    </Card>
  );
}
