/** All that the parent version's Home leaves out. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardButton } from '@/components/cards/card-button';
import { Screen } from '@/components/ui/screen';
import { useHomeDay } from '@/hooks/home/use-home-day';
import { useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { homeWords } from '@/locales/home';

import { CaptureDashboard, Dashboard } from './dashboard';

export function FiguresScreen(): ReactNode {
  const t = useWords(homeWords);
  const whose = useWhose();
  const day = useHomeDay();
  return (
    <Screen eyebrow={whose} title={t('figures')} actions={<CaptureDashboard day={day} />}>
      <View className="gap-3">
        <Dashboard day={day} />
        <CardButton />
      </View>
    </Screen>
  );
}
