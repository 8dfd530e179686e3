/** What is drawn under a day's number. A band is drawn whole by its first day, over those after it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { ENTRY_TONES } from '@/constants/schedule-colours';
import { useLook } from '@/hooks/use-look';
import type { CalendarItem } from '@/hooks/use-month';
import type { Day } from '@/lib/dates/day';
import { isTentative } from '@/lib/schedule/event';
import { fittingLabel } from '@/lib/schedule/labels';
import { type Band, type DayLayout, LANES } from '@/lib/schedule/month-layout';

/** For a band too short for any of its labels. */
const ICONS: Record<CalendarItem['type'], IconName> = {
  holiday: 'flag',
  leave: 'home',
  visit: 'people',
  overnight: 'moon',
  daypass: 'walk',
  custom: 'bookmark',
  birthday: 'gift',
  together: 'heart',
  anniversary: 'heart',
  enlistment: 'enter',
  served: 'footsteps',
  promotion: 'chevron-up',
  halfway: 'hourglass',
  left: 'hourglass',
  discharge: 'ribbon',
};

/** From this width of a day, the bands are set larger and every lane keeps its room. */
const ROOMY = 64;
/** A band's margins and borders. */
const EDGES = 4;

interface DayBandsProps {
  layout: DayLayout<CalendarItem>;
  labelsOf: (item: CalendarItem) => string[];
  /** 0 until the calendar has been measured. */
  dayWidth: number;
  today: Day;
}

export function DayBands({ layout, labelsOf, dayWidth, today }: DayBandsProps): ReactNode {
  const { palette, textScale } = useLook();
  const roomy = dayWidth >= ROOMY;
  // Lanes must line up from day to day, so the system's text size leaves them alone.
  const fontSize = Math.floor((roomy ? 12 : 10) * textScale);
  const height = fontSize + 7;
  const minHeight = roomy ? LANES * (height + 2) : height;
  const text = { fontSize, lineHeight: height - 2 };

  function band({ item, days }: Band<CalendarItem>): ReactNode {
    const holiday = item.type === 'holiday';
    const tone = holiday ? 'danger' : ENTRY_TONES[item.type];
    const hollow = holiday || (item.type === 'leave' && isTentative(item, today));
    const ink = hollow ? tone : 'card';
    const label = fittingLabel(labelsOf(item), (days * dayWidth - EDGES) / fontSize);
    return (
      <View testID="band" className="px-px" style={{ width: `${days * 100}%` }}>
        <View
          className="items-center justify-center border"
          style={{
            height,
            borderColor: holiday ? 'transparent' : palette[tone],
            backgroundColor: hollow ? undefined : palette[tone],
          }}>
          {label ? (
            <Txt kind="tiny" tone={ink} numberOfLines={1} allowFontScaling={false} style={text}>
              {label}
            </Txt>
          ) : (
            dayWidth > 0 && <Icon name={ICONS[item.type]} size={fontSize} tone={ink} />
          )}
        </View>
      </View>
    );
  }

  return (
    <View aria-hidden className="gap-0.5" style={{ pointerEvents: 'none', minHeight }}>
      {layout.bands.map((each, lane) => (
        <View key={lane} style={{ height }}>
          {each && band(each)}
        </View>
      ))}
      {layout.hidden > 0 && (
        <Txt kind="tiny" tone="faint" allowFontScaling={false} className="text-center" style={text}>
          +{layout.hidden}
        </Txt>
      )}
    </View>
  );
}
