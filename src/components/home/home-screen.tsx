/** How long is left, and when do we next meet? */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Aside } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatDay } from '@/lib/dates/format';
import { payGap } from '@/lib/pay/pay';
import { quoteOn } from '@/lib/quotes';
import { progressOn } from '@/lib/service';
import { homeWords } from '@/locales/home';

import { Calculator } from './calculator';
import { SoldierSwitch } from './soldier-switch';

export function HomeScreen(): ReactNode {
  const t = useWords(homeWords);
  const language = useLanguage();
  const today = useToday();
  const { soldier, plan } = useSoldier();

  return (
    <Screen
      tab
      eyebrow={t('today', { day: formatDay(today, language, today) })}
      title={t(`title.${progressOn(plan, today).state}`, { name: soldier.nickname })}
      actions={
        <>
          <SoldierSwitch activeId={soldier.id} today={today} />
          <IconButton
            icon="create-outline"
            label={t('edit')}
            onPress={() => router.push('/profile')}
          />
        </>
      }>
      <View className="gap-3.5">
        <Calculator plan={plan} today={today} />
        <Aside>{quoteOn(plan, today, soldier.version, language)}</Aside>
        <View className="flex-row flex-wrap justify-center">
          {!payGap(plan) && (
            <Button
              kind="quiet"
              icon="wallet-outline"
              label={t('pay')}
              onPress={() => router.push('/pay')}
            />
          )}
          <Button
            kind="quiet"
            icon="person-add-outline"
            label={t('add')}
            onPress={() => router.push('/soldier-new')}
          />
        </View>
      </View>
    </Screen>
  );
}
