/** What matters today, how long is left, and when do we next meet? */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { CardButton } from '@/components/cards/card-button';
import { DidHeGo } from '@/components/leave/did-he-go';
import { BookOffer } from '@/components/letters/book-offer';
import { ConversationButton } from '@/components/letters/conversation-button';
import { Gathered } from '@/components/letters/gathered';
import { useLater } from '@/components/shell/use-later';
import { TogetherNotice } from '@/components/spaces/together-notice';
import { HomeScene, useSky } from '@/components/themes/home-scene';
import { Portrait } from '@/components/themes/portrait';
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
const TWO_ROWS_OF_BUTTONS = 96;

function Timeline(): ReactNode {
  const { later } = useLater();
  return later && <later.TimelinePane />;
}

/** Capture and cards, beside the main button if that is the child. */
function Buttons({ day, children, ...view }: { day: HomeDay } & ViewProps): ReactNode {
  return (
    <View testID="home-buttons" className="flex-row flex-wrap gap-2" {...view}>
      <View className="justify-center border border-rule bg-card">
        <CaptureDashboard day={day} />
      </View>
      <View className="grow">
        <CardButton />
      </View>
      {children && <View style={{ ...textColumn(120), flexGrow: 99 }}>{children}</View>}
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
  const parent = soldier.version === 'parent';
  // Large text wraps the buttons. Only the main one then stays at the foot, and the others scroll.
  const { width } = useWindowDimensions();
  const [wrapsAt, setWrapsAt] = useState<number>();
  const apart = !parent && wrapsAt === width;
  const buttons =
    parent || apart ? (
      <ConversationButton />
    ) : (
      <Buttons
        day={day}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > TWO_ROWS_OF_BUTTONS && setWrapsAt(width)
        }>
        <ConversationButton />
      </Buttons>
    );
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
      {parent ? <ParentSummary day={day} /> : <Dashboard day={day} compact={room === 'tight'} />}
      {apart && <Buttons day={day} />}
      {desktop && buttons}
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
      footer={!desktop && buttons}>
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
