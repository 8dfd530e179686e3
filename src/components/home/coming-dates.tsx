/** The next leave, visit and passes in one line, with a birthday or couple day where there is room. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { ENTRY_TONES } from '@/constants/schedule-colours';
import type { HomeDay } from '@/hooks/home/use-home-day';
import { useLanguage, useWords } from '@/hooks/use-words';
import { dayParts, daysBetween } from '@/lib/dates/day';
import { formatDDay } from '@/lib/dates/format';
import { entryDates } from '@/lib/schedule/describe';
import { type Entry, isEvent } from '@/lib/schedule/entry';
import { entryLabels, fittingLabel } from '@/lib/schedule/labels';
import { scheduleWords } from '@/lib/schedule/words';
import { comingDates } from '@/lib/today/lead';
import { homeWords } from '@/locales/home';

import { Cells } from './cells';

const CELL = 'min-h-12 grow items-center justify-center p-1';
const PLACES = 3;
/** The room for a name in a line of three cells, and of more, in ems. */
const NAME_EMS = { few: 6.7, many: 4.2 };

interface ComingDateProps {
  entry: Entry;
  day: HomeDay;
  ems: number;
}

function ComingDate({ entry, day: { serving, today }, ems }: ComingDateProps): ReactNode {
  const t = useWords(homeWords);
  const schedule = useWords(scheduleWords);
  const language = useLanguage();
  const away = daysBetween(today, entry.start);
  const labels = entryLabels(entry, serving, language);
  const name = (isEvent(entry) && entry.title) || (fittingLabel(labels, ems) ?? labels.at(-1));
  return (
    <Tap
      testID="entry"
      accessibilityHint={entryDates(entry, serving, language, today)}
      onPress={() => router.navigate('/timeline')}
      className={CELL}>
      <Txt kind="number" tone={ENTRY_TONES[entry.type]}>
        {away < 0 ? schedule('nthDay', { count: 1 - away }) : formatDDay(away)}
      </Txt>
      <View className="max-w-full flex-row gap-1">
        <Txt kind="caption" size={12} tone="text" numberOfLines={1} className="shrink">
          {name}
        </Txt>
        <Txt kind="caption" size={12}>
          {t('briefDay', dayParts(entry.start))}
        </Txt>
      </View>
    </Tap>
  );
}

export function ComingDates({ day }: { day: HomeDay }): ReactNode {
  const t = useWords(homeWords);
  const { serving, events, today } = day;
  const entries = comingDates(serving, events, today);
  const invites = entries.length < PLACES && today < serving.plan.dischargeDate;
  const ems = entries.length > PLACES ? NAME_EMS.many : NAME_EMS.few;
  if (!entries.length && !invites) return null;
  return (
    <Card ruled testID="next-meetings">
      <Cells ems={5.4}>
        {entries.map((entry) => (
          <ComingDate key={entry.id} entry={entry} day={day} ems={ems} />
        ))}
        {invites && (
          <Tap onPress={() => router.push('/event')} className={CELL}>
            <Icon name="add" size={22} tone="accent" />
            <Txt kind="caption" size={12} className="text-center">
              {t('addMeeting')}
            </Txt>
          </Tap>
        )}
      </Cells>
    </Card>
  );
}
