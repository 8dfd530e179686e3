/** One date with its D-day. An event opens its form. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { DischargeTag } from '@/components/service/discharge-tag';
import { SharingMark } from '@/components/spaces/sharing-mark';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { textColumn, Txt } from '@/components/ui/txt';
import { ENTRY_TONES } from '@/constants/schedule-colours';
import { useLanguage, useWords } from '@/hooks/use-words';
import { type Day, daysBetween } from '@/lib/dates/day';
import { formatDDay } from '@/lib/dates/format';
import { entryDays, entryName, timesText } from '@/lib/schedule/describe';
import { type Entry, isEvent, type Serving } from '@/lib/schedule/entry';
import { isTentative, isUnderWay } from '@/lib/schedule/event';
import { lastDay } from '@/lib/schedule/span';
import { scheduleWords } from '@/lib/schedule/words';
import { serviceWords } from '@/lib/service/words';

export interface EntryProps {
  entry: Entry;
  serving: Serving;
  today: Day;
}

function EntryTag({ entry, serving, today }: EntryProps): ReactNode {
  const t = useWords(scheduleWords);
  const service = useWords(serviceWords);
  const tone = ENTRY_TONES[entry.type];
  switch (entry.type) {
    case 'leave':
    case 'visit':
    case 'overnight':
    case 'daypass':
    case 'training': {
      if (entry.went === false) return <Tag label={t('missedLeave')} />;
      const planned = entry.type === 'leave' && isTentative(entry, today);
      const type = t(planned ? 'plannedLeave' : entry.type);
      return <Tag tone={tone} label={isUnderWay(entry, today) ? t(`${entry.type}Now`) : type} />;
    }
    case 'birthday':
    case 'partnerBirthday':
      return <Tag tone={tone} label={t('birthday')} />;
    case 'together':
    case 'anniversary':
      return <Tag tone={tone} label={t('coupleDay')} />;
    case 'graduation':
      if (serving.plan.training?.adjusted) return <Tag tone="visit" label={service('adjusted')} />;
      return <Tag label={service('expected')} />;
    case 'promotion':
      if (entry.promotion.adjusted) return <Tag tone="visit" label={service('adjusted')} />;
      return entry.promotion.earliest && <Tag label={service('earliest')} />;
    case 'discharge':
      return <DischargeTag plan={serving.plan} />;
    default:
      return null;
  }
}

interface EntryRowProps extends EntryProps, PressableProps {
  /** A line or two under the dates. */
  note?: string;
}

const LINE = 'min-h-14 flex-row flex-wrap content-center items-center gap-x-3 px-4 py-1.5';

export function EntryRow({ entry, serving, today, note, ...press }: EntryRowProps): ReactNode {
  const t = useWords(scheduleWords);
  const language = useLanguage();
  const away = daysBetween(today, entry.start);
  const now = isEvent(entry) ? isUnderWay(entry, today) : away === 0;
  const past = lastDay(entry) < today;
  const times = isEvent(entry) && timesText(t, entry);
  const repeat = isEvent(entry) && entry.repeat && t('everyWeeks', { count: entry.repeat.weeks });

  const content = (
    <>
      <Txt kind="number" tone={now ? 'accent' : past ? 'faint' : 'text'} className="min-w-14">
        {now && away < 0 ? t('nthDay', { count: 1 - away }) : formatDDay(away)}
      </Txt>
      <View style={textColumn(160)}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Txt kind="prose" tone={past ? 'faint' : 'text'} style={textColumn(96)}>
            {entryName(entry, serving, language)}
          </Txt>
          <EntryTag {...{ entry, serving, today }} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Txt kind="caption" className="max-w-full">
            {entryDays(entry, serving, language, today)}
          </Txt>
          {times || repeat ? (
            <Txt kind="caption" tone="text" className="max-w-full">
              {[times, repeat].filter(Boolean).join(' · ')}
            </Txt>
          ) : null}
          {isEvent(entry) && <SharingMark event={entry} />}
        </View>
        {note ? (
          <Txt kind="caption" numberOfLines={2}>
            {note}
          </Txt>
        ) : null}
      </View>
    </>
  );

  return isEvent(entry) ? (
    <Tap
      testID="entry"
      className={LINE}
      onPress={() => router.push({ pathname: '/event', params: { id: entry.id } })}
      {...press}>
      {content}
    </Tap>
  ) : (
    <View testID="entry" accessible className={LINE}>
      {content}
    </View>
  );
}
