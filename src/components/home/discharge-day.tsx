/** The day that the app is named for: a celebration, over a look back at the whole service. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FlowerShoes } from '@/components/art/flower-shoes';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { textColumn, Txt } from '@/components/ui/txt';
import { openCard } from '@/hooks/cards/open-card';
import type { HomeDay } from '@/hooks/home/use-home-day';
import { useLookBack } from '@/hooks/home/use-look-back';
import { useLanguage, useWords } from '@/hooks/use-words';
import { leadText } from '@/lib/today/describe';
import { homeWords } from '@/locales/home';

import { Cells } from './cells';
import { Confetti } from './confetti';
import { Figure } from './figure';

export function DischargeDay({ day: { lead, serving, today } }: { day: HomeDay }): ReactNode {
  const t = useWords(homeWords);
  const { headline, detail } = leadText(lead, serving, today, useLanguage());
  const { days, meetings, calls } = useLookBack();
  return (
    <>
      <Tap
        testID="today"
        onPress={() => openCard('lookBack')}
        className="flex-row flex-wrap items-center gap-x-4 overflow-hidden bg-accent p-4">
        <Confetti />
        <View className="h-24 w-24 items-center justify-center rounded-full bg-card">
          {serving.soldier.version === 'partner' ? (
            <FlowerShoes size={80} />
          ) : (
            <Icon name="home" size={48} tone="accent" />
          )}
        </View>
        <View className="gap-1" style={textColumn(160)}>
          <Txt kind="strong" size={21} tone="card">
            {headline}
          </Txt>
          <Txt kind="caption" tone="card">
            {detail}
          </Txt>
          <View className="flex-row items-center gap-0.5">
            <Txt kind="label" tone="card" className="shrink">
              {t('toCard')}
            </Txt>
            <Icon name="chevron-forward" size={14} tone="card" />
          </View>
        </View>
      </Tap>
      <View testID="look-back">
        <Cells ems={5.5}>
          <Figure label={t('lookBack.days')} value={days} />
          {meetings > 0 && <Figure label={t('lookBack.meetings')} value={meetings} />}
          {calls > 0 && <Figure label={t('lookBack.calls')} value={calls} />}
        </Cells>
      </View>
    </>
  );
}
