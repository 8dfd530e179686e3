/** One month of days, under the date picker and every calendar. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/tokens';
import { useLanguage, useWords } from '@/hooks/use-words';
import {
  type Day,
  dayParts,
  monthEnd,
  monthStart,
  plusDays,
  plusMonths,
  weekdayOf,
} from '@/lib/dates/day';
import { formatDay, formatMonth, WEEKDAYS } from '@/lib/dates/format';
import { commonWords } from '@/locales/common';

import { IconButton } from './button';
import { Icon } from './icon';
import { MonthJump } from './month-jump';
import { useMonthKeys } from './month-keys';
import { Tap } from './tap';
import { Txt } from './txt';

export interface DayMarks {
  /** The colour of the day's number. */
  tone?: Tone;
  /** What the marks mean, for a screen reader. */
  spoken?: string;
  /** Drawn under the number, edge to edge, so that a range runs across days. */
  below?: ReactNode;
}

interface MonthGridProps {
  /** Any day of the month to show. */
  month: Day;
  onMonthChange: (month: Day) => void;
  today: Day;
  selected?: Day;
  /** The last day of a range that begins on `selected`. */
  until?: Day;
  /** Shows only the week of `selected`. */
  folded?: boolean;
  onSelect: (day: Day) => void;
  marksOf?: (day: Day) => DayMarks | undefined;
}

function weeksOf(first: Day): (Day | null)[][] {
  const blanks = weekdayOf(first);
  const length = dayParts(monthEnd(first)).date;
  return Array.from({ length: Math.ceil((blanks + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const offset = week * 7 + weekday - blanks;
      return offset >= 0 && offset < length ? plusDays(first, offset) : null;
    })
  );
}

export function MonthGrid({
  month,
  onMonthChange,
  today,
  selected,
  until,
  folded,
  onSelect,
  marksOf,
}: MonthGridProps): ReactNode {
  const t = useWords(commonWords);
  const language = useLanguage();
  const [jumping, setJumping] = useState(false);
  const first = monthStart(month);
  const title = formatMonth(first, language);
  const weeks = weeksOf(first).filter((week) => !folded || !selected || week.includes(selected));
  const shown = weeks.flat().filter((day) => day !== null);
  const keys = useMonthKeys(shown, [selected, today], (day) => onMonthChange(monthStart(day)));

  if (jumping) {
    const pick = (picked: Day): void => {
      setJumping(false);
      onMonthChange(picked);
    };
    return <MonthJump month={first} onPick={pick} />;
  }

  function cell(day: Day | null, weekday: number): ReactNode {
    if (!day) return <View key={weekday} className="flex-1" />;
    const marks = marksOf?.(day);
    const chosen = day === selected || day === until;
    const inRange = Boolean(selected && until && day >= selected && day <= until);
    const spoken = [formatDay(day, language), day === today && t('today'), marks?.spoken];
    return (
      <Tap
        key={weekday}
        role="radio"
        aria-checked={chosen || inRange}
        tabIndex={keys.tabIndexOf(day)}
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => onSelect(day)}
        className={`flex-1 gap-0.5 py-1 ${marks?.below ? 'min-h-14' : 'min-h-11 justify-center'} ${inRange ? 'bg-sunk' : ''}`}>
        <View
          className={`min-h-7 min-w-7 items-center justify-center self-center border ${chosen ? 'bg-text' : ''} ${chosen || day === today ? 'border-text' : 'border-transparent'}`}>
          <Txt
            kind="number"
            size={14}
            maxFontSizeMultiplier={1.5}
            tone={chosen ? 'card' : (marks?.tone ?? (weekday === 0 ? 'danger' : 'text'))}>
            {dayParts(day).date}
          </Txt>
        </View>
        {marks?.below}
      </Tap>
    );
  }

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={t('date.previousMonth')}
          onPress={() => onMonthChange(plusMonths(first, -1))}
        />
        <Tap
          aria-label={t('date.jump', { month: title })}
          onPress={() => setJumping(true)}
          className="min-h-11 shrink flex-row items-center gap-1 px-2">
          <Txt kind="prose" className="shrink text-center">
            {title}
          </Txt>
          <Icon name="chevron-down" size={14} tone="faint" />
        </Tap>
        <IconButton
          icon="chevron-forward"
          label={t('date.nextMonth')}
          onPress={() => onMonthChange(plusMonths(first, 1))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS[language].map((name, weekday) => (
          <Txt
            key={name}
            kind="tiny"
            tone={weekday === 0 ? 'danger' : 'faint'}
            className="flex-1 text-center">
            {name}
          </Txt>
        ))}
      </View>
      <View role="radiogroup" aria-label={title} {...keys.group}>
        {weeks.map((week) => (
          <View key={week.find(Boolean)} className="flex-row">
            {week.map(cell)}
          </View>
        ))}
      </View>
    </View>
  );
}
