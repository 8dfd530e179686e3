/** What is drawn under a day's number. A band is drawn whole by its first day, over those after it. */
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { useReadingSize, useTextStyle } from '@/components/ui/txt';
import { ENTRY_TONES } from '@/constants/schedule-colours';
import type { CalendarItem } from '@/hooks/schedule/use-month';
import { usePalette } from '@/hooks/use-look';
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
  training: 'notifications-off',
  custom: 'bookmark',
  birthday: 'gift',
  partnerBirthday: 'gift',
  together: 'heart',
  anniversary: 'heart',
  enlistment: 'enter',
  graduation: 'school',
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
const GAP = 2;

/** A browser turns these into classes once, where it would set an inline style on every band. */
const styles = StyleSheet.create({
  band: { position: 'absolute', left: GAP / 2, borderWidth: 1, overflow: 'hidden' },
  label: { textAlign: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center' },
});

interface DayBandsProps {
  layout: DayLayout<CalendarItem>;
  labelsOf: (item: CalendarItem) => string[];
  /** 0 until the calendar has been measured. */
  dayWidth: number;
  today: Day;
}

export function DayBands({ layout, labelsOf, dayWidth, today }: DayBandsProps): ReactNode {
  const palette = usePalette();
  const { fontFamily } = useTextStyle('tiny', 'faint');
  const roomy = dayWidth >= ROOMY;
  // Lanes must line up from day to day, so the system's text size leaves them alone.
  const fontSize = useReadingSize(roomy ? 12 : 10);
  const height = fontSize + 7;
  const pitch = height + GAP;
  const lanes = Math.max(layout.bands.length + Number(layout.hidden > 0), roomy ? LANES : 1);
  const text = { fontFamily, fontSize, lineHeight: height - 2 };

  // A full month has about a hundred bands, so each is one plain element.
  function band({ item, days }: Band<CalendarItem>, lane: number): ReactNode {
    const holiday = item.type === 'holiday';
    const tone = holiday ? 'danger' : ENTRY_TONES[item.type];
    const hollow = holiday || (item.type === 'leave' && isTentative(item, today));
    const ink = hollow ? tone : 'card';
    const label = fittingLabel(labelsOf(item), (days * dayWidth - EDGES) / fontSize);
    const box = {
      top: lane * pitch,
      width: days * dayWidth - GAP,
      height,
      borderColor: holiday ? 'transparent' : palette[tone],
      backgroundColor: hollow ? undefined : palette[tone],
    };
    return label ? (
      <Text
        key={lane}
        testID="band"
        allowFontScaling={false}
        style={[styles.band, styles.label, { ...text, ...box, color: palette[ink] }]}>
        {label}
      </Text>
    ) : (
      <View key={lane} testID="band" style={[styles.band, styles.icon, box]}>
        <Icon name={ICONS[item.type]} size={fontSize} tone={ink} />
      </View>
    );
  }

  return (
    <View aria-hidden style={{ pointerEvents: 'none', height: lanes * pitch - GAP }}>
      {dayWidth > 0 && layout.bands.map((each, lane) => each && band(each, lane))}
      {dayWidth > 0 && layout.hidden > 0 && (
        <Text
          allowFontScaling={false}
          style={[styles.label, { ...text, color: palette.faint, marginTop: LANES * pitch }]}>
          +{layout.hidden}
        </Text>
      )}
    </View>
  );
}
