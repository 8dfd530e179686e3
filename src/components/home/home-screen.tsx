/** How long is left, and when do we next meet? */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CaptureButton } from '@/components/capture/capture-button';
import { CheerButton } from '@/components/cheers/cheer-button';
import { useLater } from '@/components/shell/use-later';
import { NextMeetings } from '@/components/timeline/next-meetings';
import { Button, IconButton } from '@/components/ui/button';
import { Aside } from '@/components/ui/card';
import { Panes, Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useIsDesktop } from '@/hooks/use-look';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatDay } from '@/lib/dates/format';
import { payGap } from '@/lib/pay/pay';
import { quoteOn } from '@/lib/quotes';
import { progressOn, type ServicePlan } from '@/lib/service';
import { homeWords } from '@/locales/home';
import { selectFollowEnded } from '@/stores/slices/family';

import { Calculator } from './calculator';
import { SoldierSwitch } from './soldier-switch';

function Timeline(): ReactNode {
  const { later } = useLater();
  return later && <later.TimelinePane />;
}

const openProfile = (): void => router.push('/profile');

function Shortcuts({ plan }: { plan: ServicePlan }): ReactNode {
  const t = useWords(homeWords);
  return (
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
  );
}

export function HomeScreen(): ReactNode {
  const t = useWords(homeWords);
  const language = useLanguage();
  const today = useToday();
  const desktop = useIsDesktop();
  const { soldier, plan } = useSoldier();
  const linkEnded = useAppSelector((state) => selectFollowEnded(state, soldier));
  const title = t(`title.${progressOn(plan, today).state}`, { name: soldier.nickname });
  const quote = quoteOn(plan, today, soldier.version, language);

  return (
    <Screen
      tab
      wide
      eyebrow={t('today', { day: formatDay(today, language, today) })}
      title={title}
      titleLines={2}
      actions={
        <>
          <SoldierSwitch activeId={soldier.id} today={today} />
          <CaptureButton title={title} quote={quote}>
            <Calculator still plan={plan} today={today} />
          </CaptureButton>
          <IconButton
            icon={soldier.followedToken ? 'link-outline' : 'create-outline'}
            label={t(soldier.followedToken ? 'following' : 'edit')}
            onPress={openProfile}
          />
        </>
      }>
      {linkEnded && (
        <Notice
          kind="warning"
          icon="unlink-outline"
          text={t('linkEnded')}
          action={{ label: t('whatNext'), onPress: openProfile }}
        />
      )}
      <Panes>
        <View className="gap-3.5">
          <Calculator plan={plan} today={today} />
          <NextMeetings />
          <Aside>{quote}</Aside>
          <View className="gap-1">
            <CheerButton />
            <Shortcuts plan={plan} />
          </View>
        </View>
        {desktop && <Timeline />}
      </Panes>
    </Screen>
  );
}
