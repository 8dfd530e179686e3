/** What matters today, how long is left, and when do we next meet? */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CardButton } from '@/components/cards/card-button';
import { DidHeGo } from '@/components/leave/did-he-go';
import { BookOffer } from '@/components/letters/book-offer';
import { ConversationButton } from '@/components/letters/conversation-button';
import { Gathered } from '@/components/letters/gathered';
import { useLater } from '@/components/shell/use-later';
import { HomeScene, useSky } from '@/components/themes/home-scene';
import { Portrait } from '@/components/themes/portrait';
import { TogetherNotice } from '@/components/together/together-notice';
import { IconButton } from '@/components/ui/button';
import { Panes, Screen } from '@/components/ui/screen';
import { textColumn } from '@/components/ui/txt';
import { type HomeDay, useHomeDay } from '@/hooks/home/use-home-day';
import { useRoom } from '@/hooks/home/use-room';
import { useIsDesktop } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { homeWords } from '@/locales/home';

import { CaptureDashboard, Dashboard } from './dashboard';
import { ParentSummary } from './parent-summary';
import { SoldierSwitch } from './soldier-switch';

const GAPS = { tight: 8, enough: 10, ample: 16 };

function Timeline(): ReactNode {
  const { later } = useLater();
  return later && <later.TimelinePane />;
}

function Buttons({ day }: { day: HomeDay }): ReactNode {
  if (day.serving.soldier.version === 'parent') return <ConversationButton />;
  return (
    <View testID="home-buttons" className="flex-row flex-wrap gap-2">
      <View className="justify-center border border-rule bg-card">
        <CaptureDashboard day={day} />
      </View>
      <View className="grow">
        <CardButton />
      </View>
      <View style={{ ...textColumn(120), flexGrow: 99 }}>
        <ConversationButton />
      </View>
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const t = useWords(homeWords);
  const desktop = useIsDesktop();
  const [noticesHeight, setNoticesHeight] = useState(0);
  const room = useRoom(noticesHeight);
  const gap = GAPS[room];
  const sky = useSky();
  const day = useHomeDay();
  const { soldier, plan } = day.serving;
  const column = (
    // It takes back most of the margin under a screen, so as not to scroll.
    <View className="-mb-6" style={{ gap }}>
      <HomeScene plan={plan} today={day.today} />
      <View
        style={{ gap, marginBottom: noticesHeight ? 0 : -gap }}
        onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)}>
        <Gathered>
          <TogetherNotice />
        </Gathered>
        <DidHeGo />
        {day.lastDay && <BookOffer />}
      </View>
      {soldier.version === 'parent' ? (
        <ParentSummary day={day} />
      ) : (
        <Dashboard day={day} compact={room === 'tight'} />
      )}
      {desktop && <Buttons day={day} />}
    </View>
  );

  return (
    <Screen
      tab
      wide
      headerColour={sky}
      leading={<Portrait soldierId={soldier.id} />}
      eyebrow={day.eyebrow}
      title={day.title}
      titleLines={2}
      actions={
        <>
          <SoldierSwitch activeId={soldier.id} today={day.today} />
          <IconButton
            icon="create-outline"
            label={t('edit')}
            onPress={() => router.push('/profile')}
          />
        </>
      }
      footer={!desktop && <Buttons day={day} />}>
      {desktop ? (
        <Panes>
          {column}
          <Timeline />
        </Panes>
      ) : (
        column
      )}
    </Screen>
  );
}
