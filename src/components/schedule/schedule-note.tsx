/** The month's calendar, and what falls on the chosen day. */
import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { BesideList } from '@/components/timeline/beside-list';
import { ListRow } from '@/components/timeline/list-row';
import { Button } from '@/components/ui/button';
import { RuledList } from '@/components/ui/ruled-list';
import { Empty } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useMonth } from '@/hooks/schedule/use-month';
import { useIsDesktop } from '@/hooks/use-look';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { type Day, monthStart } from '@/lib/dates/day';
import { formatDay } from '@/lib/dates/format';
import type { Entry } from '@/lib/schedule/entry';
import { scheduleWords } from '@/lib/schedule/words';
import { commonWords } from '@/locales/common';
import { timelineWords } from '@/locales/timeline';

import { MonthCalendar } from './month-calendar';

/** What the day's heading and each of its rows need under the month, in points. */
const ROOM = { heading: 76, row: 60 };

export function ScheduleNote(): ReactNode {
  const t = useWords(timelineWords);
  const schedule = useWords(scheduleWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const today = useToday();
  const desktop = useIsDesktop();
  const serving = useSoldier();
  const [picked, setPicked] = useState<{ day?: Day; folded?: boolean }>({});
  const { day = today } = picked;
  const folded = picked.folded && !desktop;
  const heights = useRef({ note: 0, month: 0 });
  const month = useMonth(serving, monthStart(day));
  const holiday = month.days.get(day)?.items.find((item) => item.type === 'holiday');

  const entriesOn = (each: Day): Entry[] =>
    month.days.get(each)?.items.filter((item) => item.type !== 'holiday') ?? [];

  function measure(part: 'note' | 'month', { nativeEvent }: LayoutChangeEvent): void {
    if (part === 'note' || !folded) heights.current[part] = nativeEvent.layout.height;
  }

  // Where a tapped day's events would not fit under the month, it folds to that week.
  function select(tapped: Day): void {
    const spare = heights.current.note - heights.current.month;
    const needed = ROOM.heading + entriesOn(tapped).length * ROOM.row;
    setPicked({ day: tapped, folded: folded || (heights.current.note > 0 && spare < needed) });
  }

  const calendar = (
    <View onLayout={(event) => measure('month', event)}>
      <MonthCalendar
        {...{ month, day, today }}
        onSelect={select}
        onTurn={(first) => setPicked(first === monthStart(today) ? {} : { day: first })}
        onUnfold={folded ? () => setPicked({ day }) : undefined}
      />
    </View>
  );

  const heading = (
    <View className="min-h-11 flex-row flex-wrap items-center justify-end gap-x-1">
      <View className="grow">
        <Txt kind="heading" role="heading" aria-level={2}>
          {formatDay(day, language, today)}
        </Txt>
        {holiday && (
          <Txt kind="label" tone="danger">
            {holiday.expected ? schedule('expectedHoliday', { name: holiday.name }) : holiday.name}
          </Txt>
        )}
      </View>
      {day !== today && (
        <Button kind="quiet" label={common('today')} onPress={() => setPicked({})} />
      )}
      <Button
        kind="main"
        icon="add"
        label={common('add')}
        spoken={t('addEvent')}
        onPress={() => router.push({ pathname: '/event', params: { day } })}
      />
    </View>
  );

  return (
    <View className="flex-1" onLayout={(event) => measure('note', event)}>
      <BesideList lead={calendar}>
        {(above) => (
          <RuledList
            data={entriesOn(day)}
            keyExtractor={({ id }) => id}
            renderRow={(entry) => <ListRow {...{ entry, serving, today }} />}
            header={
              <>
                {above}
                {heading}
              </>
            }
            empty={<Empty title={t('freeDay')} message={t('empty.all')} />}
          />
        )}
      </BesideList>
    </View>
  );
}
