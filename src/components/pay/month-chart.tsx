/** A column for each month, stacked from the series. The table beside it holds the same figures. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card, Section } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import type { Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-look';
import { useLanguage } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { formatMonth } from '@/lib/dates/format';
import { sum } from '@/lib/numbers';
import { formatWon } from '@/lib/pay/pay';

const HEIGHT = 120;

interface Series {
  name: string;
  tone: Tone;
  values: number[];
}

interface MonthChartProps {
  title: string;
  months: Day[];
  series: Series[];
}

export function MonthChart({ title, months, series }: MonthChartProps): ReactNode {
  const palette = usePalette();
  const language = useLanguage();
  const shown = series.filter(({ values }) => values.some(Boolean));
  const stacked = (month: number, layers: number): number =>
    sum(shown.slice(0, layers).map(({ values }) => values[month]!));
  const highest = Math.max(...months.map((_, month) => stacked(month, shown.length)));

  return (
    <Section title={title}>
      <Card>
        <View accessible role="img" aria-label={title} className="gap-1">
          <Txt kind="digits" size={11} tone="faint">
            {formatWon(highest)}
          </Txt>
          <View className="border-y border-rule">
            <Svg
              width="100%"
              height={HEIGHT}
              viewBox={`0 0 ${months.length} ${HEIGHT}`}
              preserveAspectRatio="none">
              {shown.flatMap(({ tone, values }, layer) =>
                values.map((value, month) => (
                  <Rect
                    key={`${layer} ${month}`}
                    x={month + 0.12}
                    width={0.76}
                    y={HEIGHT * (1 - stacked(month, layer + 1) / highest)}
                    height={(HEIGHT * value) / highest}
                    fill={palette[tone]}
                  />
                ))
              )}
            </Svg>
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Txt kind="caption">{formatMonth(months[0]!, language)}</Txt>
            <Txt kind="caption">{formatMonth(months.at(-1)!, language)}</Txt>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {shown.map(({ name, tone }) => (
            <View key={name} className="flex-row items-center gap-1.5">
              <View className="h-2.5 w-2.5" style={{ backgroundColor: palette[tone] }} />
              <Txt kind="caption">{name}</Txt>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
