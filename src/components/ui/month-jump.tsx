import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useLanguage, useWords } from '@/hooks/use-words';
import { type Day, dayParts, makeDay } from '@/lib/dates/day';
import { formatMonthName } from '@/lib/dates/format';
import { commonWords } from '@/locales/common';

import { IconButton } from './button';
import { Tap } from './tap';
import { Txt } from './txt';

const TWELVE = Array.from({ length: 12 }, (_, index) => index);

/** Reaches a distant month in two taps: its year, then its name. */
export function MonthJump({
  month,
  onPick,
}: {
  month: Day;
  onPick: (month: Day) => void;
}): ReactNode {
  const t = useWords(commonWords);
  const language = useLanguage();
  const shownYear = dayParts(month).year;
  const [firstYear, setFirstYear] = useState(shownYear - 8);
  const [year, setYear] = useState<number>();

  const cells = TWELVE.map((index) => {
    if (year === undefined) {
      const each = firstYear + index;
      return { label: String(each), current: each === shownYear, pick: () => setYear(each) };
    }
    const each = makeDay(year, index + 1, 1);
    return {
      label: formatMonthName(each, language),
      current: each === month,
      pick: () => onPick(each),
    };
  });

  function turn(years: number): void {
    setYear(undefined);
    setFirstYear(firstYear + years);
  }

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton icon="chevron-back" label={t('date.previousYears')} onPress={() => turn(-12)} />
        <Txt kind="number">{year ?? `${firstYear} – ${firstYear + 11}`}</Txt>
        <IconButton icon="chevron-forward" label={t('date.nextYears')} onPress={() => turn(12)} />
      </View>
      <View className="flex-row flex-wrap">
        {cells.map(({ label, current, pick }, index) => (
          <Tap
            key={index}
            onPress={pick}
            className={`h-20 w-1/4 items-center justify-center ${current ? 'bg-sunk' : ''}`}>
            <Txt kind="strong">{label}</Txt>
          </Tap>
        ))}
      </View>
    </View>
  );
}
