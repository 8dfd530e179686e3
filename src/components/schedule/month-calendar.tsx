/** A month with its events drawn as bands. A swipe turns it. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Motion } from '@/components/ui/gesture';
import { GestureArea } from '@/components/ui/gesture-area';
import { Icon } from '@/components/ui/icon';
import { type DayMarks, MonthGrid } from '@/components/ui/month-grid';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { Month } from '@/hooks/schedule/use-month';
import { useWords } from '@/hooks/use-words';
import { type Day, dayParts, monthStart, plusMonths } from '@/lib/dates/day';
import { scheduleWords } from '@/lib/schedule/words';
import { timelineWords } from '@/locales/timeline';

import { DayBands } from './day-bands';

const MOST_SPOKEN = 3;
const TURNS_AT = 56;

interface MonthCalendarProps {
  month: Month;
  day: Day;
  today: Day;
  onSelect: (day: Day) => void;
  onTurn: (month: Day) => void;
  /** Given while only the week of `day` is shown. */
  onUnfold?: () => void;
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { day, today, onSelect, onTurn, onUnfold } = props;
  const { days, holidays, nameOf, labelsOf } = props.month;
  const t = useWords(timelineWords);
  const schedule = useWords(scheduleWords);
  const [dayWidth, setDayWidth] = useState(0);

  function marksOf(each: Day): DayMarks | undefined {
    const layout = days.get(each);
    if (!layout) return undefined;
    const names = layout.items.slice(0, MOST_SPOKEN).map(nameOf).join(', ');
    const count = layout.items.length - MOST_SPOKEN;
    return {
      tone: layout.items.some(({ type }) => type === 'holiday') ? 'danger' : undefined,
      spoken: count > 0 ? schedule('andMore', { names, count }) : names,
      below: <DayBands {...{ layout, labelsOf, dayWidth, today }} />,
    };
  }

  function swiped({ dx }: Motion): void {
    if (Math.abs(dx) > TURNS_AT) onTurn(plusMonths(monthStart(day), -Math.sign(dx)));
  }

  return (
    <View className="gap-1.5">
      <View className="border border-rule bg-card px-1 pb-1">
        <GestureArea
          sideways
          testID="calendar"
          onEnd={swiped}
          onLayout={({ nativeEvent }) => setDayWidth(nativeEvent.layout.width / 7)}>
          <MonthGrid
            month={day}
            selected={day}
            folded={onUnfold !== undefined}
            onMonthChange={onTurn}
            {...{ today, onSelect, marksOf }}
          />
        </GestureArea>
        {onUnfold && (
          <Tap
            onPress={onUnfold}
            className="-mb-1 min-h-11 flex-row items-center justify-center gap-1">
            <Txt kind="caption">{t('wholeMonth')}</Txt>
            <Icon name="chevron-down" size={14} tone="faint" />
          </Tap>
        )}
      </View>
      {holidays !== 'published' && !onUnfold && (
        <Txt kind="caption">
          {t(holidays === 'expected' ? 'expectedHolidays' : 'noHolidays', {
            year: dayParts(day).year,
          })}
        </Txt>
      )}
    </View>
  );
}
