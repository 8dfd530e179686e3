import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CaptureButton } from '@/components/capture/capture-button';
import { Aside } from '@/components/ui/card';
import type { HomeDay } from '@/hooks/home/use-home-day';

import { Calculator } from './calculator';
import { ComingDates } from './coming-dates';
import { TodayCard } from './today-card';

/** Today, the figures, the coming dates and the day's line. */
export function Dashboard({ day, compact }: { day: HomeDay; compact?: boolean }): ReactNode {
  return (
    <>
      <TodayCard day={day} />
      <Calculator plan={day.serving.plan} today={day.today} compact={compact || day.lastDay} />
      {!day.lastDay && <ComingDates day={day} />}
      <View testID="quote">
        <Aside>{day.quote}</Aside>
      </View>
    </>
  );
}

export function CaptureDashboard({ day }: { day: HomeDay }): ReactNode {
  return (
    <CaptureButton title={day.title} quote={day.quote}>
      <Calculator still plan={day.serving.plan} today={day.today} />
    </CaptureButton>
  );
}
