/** The Notes hub's period tab. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { WhenReadable } from '@/components/storage/when-readable';
import { Button } from '@/components/ui/button';
import { Aside } from '@/components/ui/card';
import { Empty, Notice } from '@/components/ui/states';
import { type Cycle, useCycle } from '@/hooks/cycle/use-cycle';
import { useIsDesktop } from '@/hooks/use-look';
import { useLanguage, useVersion, useWords } from '@/hooks/use-words';
import { overlapsOf } from '@/lib/cycle/forecast';
import { formatRange } from '@/lib/dates/format';
import { eventName, scheduleWords } from '@/lib/schedule/words';
import { cycleWords } from '@/locales/cycle';

import { CycleCalendar } from './cycle-calendar';
import { LockSwitch, WhenUnlocked } from './cycle-lock';
import { ForecastCard, GapQuestion } from './forecast-card';
import { PeriodList } from './period-list';

/** The calendar marks them all; only the nearest are spelled out. */
const OVERLAPS_TOLD = 2;

function Outlook({ cycle }: { cycle: Cycle }): ReactNode {
  const t = useWords(cycleWords);
  const schedule = useWords(scheduleWords);
  const language = useLanguage();
  const { today, forecast, outings } = cycle;
  const step = cycle.stepOn(today);
  const overlaps = overlapsOf(forecast?.expected ?? [], outings, today).slice(0, OVERLAPS_TOLD);
  return (
    <>
      {forecast ? (
        <ForecastCard forecast={forecast} today={today} />
      ) : (
        <Empty icon="water-outline" title={t('empty.title')} message={t('empty.message')} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {step && (
          <Button
            kind="main"
            className="grow"
            label={t(`${step.kind}.today`)}
            onPress={step.take}
          />
        )}
        <Button
          icon="add"
          className="grow"
          label={t('add')}
          onPress={() => router.push('/cycle')}
        />
      </View>
      {forecast?.question && <GapQuestion gap={forecast.question} cycle={cycle} />}
      {overlaps.map(({ outing, start, end }) => (
        <Notice
          key={outing.id + start}
          kind="warning"
          text={t('overlap', {
            outing: eventName(schedule, outing),
            range: formatRange(start, end, language, today),
          })}
        />
      ))}
    </>
  );
}

function OpenNote(): ReactNode {
  const t = useWords(cycleWords);
  const desktop = useIsDesktop();
  const cycle = useCycle();
  const calendar = (
    <>
      <CycleCalendar cycle={cycle} />
      <Aside>{t('estimate')}</Aside>
      <LockSwitch />
    </>
  );
  return (
    <View className="flex-1 flex-row gap-8">
      {desktop && (
        <View className="flex-1">
          <ScrollView contentContainerClassName="gap-4 pb-8">{calendar}</ScrollView>
        </View>
      )}
      <View className="flex-1">
        <PeriodList
          cycle={cycle}
          header={
            <>
              <Outlook cycle={cycle} />
              {!desktop && calendar}
            </>
          }
        />
      </View>
    </View>
  );
}

export function CycleNote(): ReactNode {
  if (useVersion() === 'parent') return null;
  return (
    <WhenReadable name="cycle">
      <WhenUnlocked>
        <OpenNote />
      </WhenUnlocked>
    </WhenReadable>
  );
}
