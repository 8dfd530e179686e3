/** Logged and expected days on a month, over the soldier's outings. A tapped day can be logged. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { type DayMarks, MonthGrid } from '@/components/ui/month-grid';
import { Txt } from '@/components/ui/txt';
import type { Cycle } from '@/hooks/cycle/use-cycle';
import { useLanguage, useWords } from '@/hooks/use-words';
import { type Day, monthEnd, monthStart } from '@/lib/dates/day';
import { formatDay } from '@/lib/dates/format';
import { type Span, touches } from '@/lib/schedule/span';
import { commonWords } from '@/locales/common';
import { cycleWords } from '@/locales/cycle';

const MARKS = ['logged', 'expected', 'outing', 'both'] as const;
type Mark = (typeof MARKS)[number];

const STRIPES = {
  logged: 'h-1.5 bg-love',
  expected: 'mx-px h-1.5 border border-love',
  outing: 'h-1.5 bg-leave',
  none: 'h-1.5',
};

function Sign({ mark }: { mark: Mark | 'none' }): ReactNode {
  if (mark !== 'both') return <View className={STRIPES[mark]} />;
  return (
    <View className="items-center">
      <Icon name="alert-circle" size={13} tone="love" />
    </View>
  );
}

function ChosenDay({ day, cycle }: { day: Day; cycle: Cycle }): ReactNode {
  const t = useWords(cycleWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const step = cycle.stepOn(day);
  const entry = cycle.entries.find((each) => touches(each, day));
  return (
    <View className="min-h-14 flex-row flex-wrap items-center gap-2 py-2 pl-4 pr-2">
      <Txt kind="prose" className="grow">
        {formatDay(day, language, cycle.today)}
      </Txt>
      {entry ? (
        <Button
          label={common('edit')}
          onPress={() => router.push({ pathname: '/cycle', params: { id: entry.id } })}
        />
      ) : (
        step && <Button label={t(`${step.kind}.then`)} onPress={step.take} />
      )}
    </View>
  );
}

export function CycleCalendar({ cycle }: { cycle: Cycle }): ReactNode {
  const t = useWords(cycleWords);
  const { today, forecast, outings } = cycle;
  const [month, setMonth] = useState(today);
  const [chosen, setChosen] = useState<Day>();

  const [first, last] = [monthStart(month), monthEnd(month)];
  const shown = [forecast?.logged, forecast?.expected, outings].map((spans: readonly Span[] = []) =>
    spans.filter((span) => touches(span, first, last))
  );

  function marksOf(day: Day): DayMarks {
    const [logged, expected, away] = shown.map((spans) => spans.some((span) => touches(span, day)));
    const period = logged ? 'logged' : expected ? 'expected' : 'none';
    const marks: (Mark | 'none')[] = [period];
    if (away) marks.push('outing');
    if (away && expected) marks.push('both');
    return {
      spoken: marks.flatMap((mark) => (mark === 'none' ? [] : t(`mark.${mark}`))).join(', '),
      below: marks.map((mark) => <Sign key={mark} mark={mark} />),
    };
  }

  return (
    <Card ruled>
      <View className="px-1 pb-3">
        <MonthGrid
          month={month}
          onMonthChange={setMonth}
          today={today}
          selected={chosen}
          onSelect={setChosen}
          marksOf={marksOf}
        />
        <View aria-hidden className="flex-row flex-wrap justify-end gap-x-3 gap-y-1 px-3 pt-1">
          {MARKS.map((mark) => (
            <View key={mark} className="flex-row items-center gap-1">
              <View className="w-4">
                <Sign mark={mark} />
              </View>
              <Txt kind="caption">{t(`mark.${mark}`)}</Txt>
            </View>
          ))}
        </View>
      </View>
      {chosen && <ChosenDay day={chosen} cycle={cycle} />}
    </Card>
  );
}
