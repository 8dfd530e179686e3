/** The month's calendar, and what falls on the chosen day. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BesideList } from '@/components/timeline/beside-list';
import { ListRow } from '@/components/timeline/list-row';
import { Button } from '@/components/ui/button';
import type { Motion } from '@/components/ui/gesture';
import { GestureArea } from '@/components/ui/gesture-area';
import { type DayMarks, MonthGrid } from '@/components/ui/month-grid';
import { RuledList } from '@/components/ui/ruled-list';
import { Empty, Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useMonth } from '@/hooks/schedule/use-month';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { type Day, dayParts, monthStart, plusMonths } from '@/lib/dates/day';
import { formatDay } from '@/lib/dates/format';
import { commonWords } from '@/locales/common';
import { notesHubWords } from '@/locales/notes-hub';
import { timelineWords } from '@/locales/timeline';

import { DayBands } from './day-bands';

const MOST_SPOKEN = 3;
const TURNS_AT = 56;

export function ScheduleNote(): ReactNode {
  const t = useWords(notesHubWords);
  const timeline = useWords(timelineWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const today = useToday();
  const serving = useSoldier();
  const own = !serving.soldier.followedToken;
  const [picked, setPicked] = useState<Day>();
  const day = picked ?? today;
  const [dayWidth, setDayWidth] = useState(0);
  const { days, holidaysKnown, nameOf, labelsOf } = useMonth(serving, monthStart(day));
  const items = days.get(day)?.items ?? [];
  const holiday = items.find((item) => item.type === 'holiday');

  function marksOf(each: Day): DayMarks | undefined {
    const layout = days.get(each);
    if (!layout) return undefined;
    const names = layout.items.slice(0, MOST_SPOKEN).map(nameOf).join(', ');
    const count = layout.items.length - MOST_SPOKEN;
    return {
      tone: layout.items.some(({ type }) => type === 'holiday') ? 'danger' : undefined,
      spoken: count > 0 ? t('andMore', { names, count }) : names,
      below: <DayBands {...{ layout, labelsOf, dayWidth, today }} />,
    };
  }

  function turnTo(month: Day): void {
    setPicked(month === monthStart(today) ? undefined : month);
  }

  function swiped({ dx }: Motion): void {
    if (Math.abs(dx) > TURNS_AT) turnTo(plusMonths(monthStart(day), -Math.sign(dx)));
  }

  const calendar = (
    <>
      <View className="border border-rule bg-card px-1 pb-1">
        <GestureArea
          sideways
          testID="calendar"
          onEnd={swiped}
          onLayout={({ nativeEvent }) => setDayWidth(nativeEvent.layout.width / 7)}>
          <MonthGrid
            month={day}
            onMonthChange={turnTo}
            today={today}
            selected={day}
            onSelect={setPicked}
            marksOf={marksOf}
          />
        </GestureArea>
      </View>
      {!holidaysKnown && <Notice text={t('noHolidays', { year: dayParts(day).year })} />}
    </>
  );

  const heading = (
    <View className="min-h-11 flex-row flex-wrap items-center justify-end gap-x-1">
      <View className="grow">
        <Txt kind="heading" role="heading" aria-level={2}>
          {formatDay(day, language, today)}
        </Txt>
        {holiday && (
          <Txt kind="label" tone="danger">
            {holiday.name}
          </Txt>
        )}
      </View>
      {day !== today && (
        <Button kind="quiet" label={common('today')} onPress={() => setPicked(undefined)} />
      )}
      {own && (
        <Button
          kind="main"
          icon="add"
          label={common('add')}
          spoken={timeline('addEvent')}
          onPress={() => router.push({ pathname: '/event', params: { day } })}
        />
      )}
    </View>
  );

  return (
    <BesideList lead={calendar}>
      {(above) => (
        <RuledList
          data={items.filter((item) => item.type !== 'holiday')}
          keyExtractor={({ id }) => id}
          renderRow={(entry) => <ListRow {...{ entry, serving, today }} />}
          header={
            <>
              {above}
              {heading}
            </>
          }
          empty={<Empty title={t('freeDay')} message={timeline(own ? 'empty.all' : 'followed')} />}
        />
      )}
    </BesideList>
  );
}
