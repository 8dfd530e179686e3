/** What is drawn under a day's number. A band is drawn whole by its first day, over those after it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { ENTRY_TONES } from '@/constants/schedule-colours';
import { useIsDesktop, usePalette } from '@/hooks/use-look';
import type { CalendarItem } from '@/hooks/use-month';
import type { Day } from '@/lib/dates/day';
import { isTentative } from '@/lib/schedule/event';
import type { Band, DayLayout } from '@/lib/schedule/month-layout';

interface DayBandsProps {
  layout: DayLayout<CalendarItem>;
  nameOf: (item: CalendarItem) => string;
  today: Day;
}

export function DayBands({ layout: { bands, hidden }, nameOf, today }: DayBandsProps): ReactNode {
  const palette = usePalette();
  // Lanes must line up from day to day, so their text keeps its size. The day's list scales.
  const height = useIsDesktop() ? 20 : 15;
  const text = { fontSize: height / 2 + 2.5, lineHeight: height - 2 };

  function band({ item, days }: Band<CalendarItem>): ReactNode {
    const tone = item.type === 'holiday' ? 'danger' : ENTRY_TONES[item.type];
    const hollow = item.type === 'holiday' || (item.type === 'leave' && isTentative(item, today));
    return (
      <View className="px-px" style={{ width: `${days * 100}%` }}>
        <View
          className="border px-0.5"
          style={{
            borderColor: item.type === 'holiday' ? 'transparent' : palette[tone],
            backgroundColor: hollow ? undefined : palette[tone],
          }}>
          <Txt
            kind="tiny"
            tone={hollow ? tone : 'card'}
            numberOfLines={1}
            allowFontScaling={false}
            className={days === 1 ? 'text-center' : ''}
            style={text}>
            {nameOf(item)}
          </Txt>
        </View>
      </View>
    );
  }

  return (
    <View aria-hidden className="gap-0.5" style={{ pointerEvents: 'none', minHeight: height }}>
      {bands.map((each, lane) => (
        <View key={lane} style={{ height }}>
          {each && band(each)}
        </View>
      ))}
      {hidden > 0 && (
        <Txt kind="tiny" tone="faint" allowFontScaling={false} className="text-center" style={text}>
          +{hidden}
        </Txt>
      )}
    </View>
  );
}
