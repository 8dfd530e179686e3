/** A leave that the app suggests: its dates, why, what it costs, and one tap to plan it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { textColumn, Txt } from '@/components/ui/txt';
import type { Tone } from '@/constants/tokens';
import type { BestDays } from '@/hooks/leave/use-best-days';
import { useDrawsText } from '@/hooks/leave/use-draws-text';
import { useLanguage, useWords } from '@/hooks/use-words';
import { type Day, daysBetween } from '@/lib/dates/day';
import { formatDay, formatDDay, formatRange } from '@/lib/dates/format';
import type { FinalLeave, Suggestion, Trip } from '@/lib/leave/best-days';
import { entryName } from '@/lib/schedule/describe';
import type { Serving } from '@/lib/schedule/entry';
import { chiefHolidays } from '@/lib/schedule/holidays';
import { spanDays } from '@/lib/schedule/span';
import { scheduleWords } from '@/lib/schedule/words';
import { endKey } from '@/lib/service';
import { serviceWords } from '@/lib/service/words';
import { bestDaysWords } from '@/locales/best-days';
import { leaveWords } from '@/locales/leave';

interface TripProps<Kind extends Trip> extends Pick<BestDays, 'plan'> {
  trip: Kind;
  serving: Serving;
  today: Day;
}

function PlanLine({ trip, today, plan, title }: TripProps<Trip> & { title?: string }): ReactNode {
  const t = useWords(bestDaysWords);
  const dates = formatRange(trip.start, trip.end, useLanguage(), today);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <Txt kind="label" style={textColumn(120)}>
        {useDrawsText()(trip.draws)}
      </Txt>
      <Button
        icon="add"
        label={t('plan')}
        spoken={t('planSpoken', { dates })}
        onPress={() => plan(trip, title)}
      />
    </View>
  );
}

function Reason({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} tone={tone} />
      <Txt size={14} className="flex-1">
        {text}
      </Txt>
    </View>
  );
}

export function SuggestionCard(props: TripProps<Suggestion> & { best: boolean }): ReactNode {
  const { trip, serving, today, best } = props;
  const { start, end, daysOff, occasions, saves } = trip;
  const t = useWords(bestDaysWords);
  const leave = useWords(leaveWords);
  const schedule = useWords(scheduleWords);
  const language = useLanguage();
  const holidays = chiefHolidays(start, end, language).map(({ name, expected }) =>
    expected ? schedule('expectedHoliday', { name }) : name
  );
  const rest = [t('daysOff', { count: daysOff }), ...holidays].join(' · ');
  const saved = saves && {
    kind: leave(saves.kind),
    count: saves.days,
    day: formatDay(saves.expires, language, today),
  };

  return (
    <Card accent={best} testID="suggestion">
      <View accessible className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Txt kind="number" tone="accent">
            {formatDDay(daysBetween(today, start))}
          </Txt>
          {best && <Tag tone="accent" label={t('best')} />}
        </View>
        <Txt kind="heading">{formatRange(start, end, language, today)}</Txt>
        {saved && <Reason icon="hourglass-outline" tone="leave" text={t('saves', saved)} />}
        {occasions.map((each) => (
          <Reason
            key={each.id}
            icon="heart-outline"
            tone="love"
            text={entryName(each, serving, language)}
          />
        ))}
        <Reason icon="sunny-outline" tone="visit" text={daysOff ? rest : t('clear')} />
      </View>
      <PlanLine {...props} />
    </Card>
  );
}

export function FinalLeaveCard(props: TripProps<FinalLeave>): ReactNode {
  const { trip, serving, today } = props;
  const t = useWords(bestDaysWords);
  const language = useLanguage();
  const end = useWords(serviceWords)(endKey(serving.plan.category));
  const joins = trip.days < spanDays(trip);
  const working = [
    t('finalDetail', { count: trip.days, end }),
    joins && t('finalJoins'),
    trip.lost > 0 && t('finalLoses', { count: trip.lost }),
  ];

  return (
    <Section title={t('finalLead')}>
      <Card testID="final-leave">
        <View accessible className="gap-1.5">
          <Txt kind="label">{t('home')}</Txt>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Txt kind="heading">{formatDay(trip.start, language, today)}</Txt>
            <Txt kind="number" tone="accent">
              {formatDDay(daysBetween(today, trip.start))}
            </Txt>
          </View>
          <Txt kind="caption">{working.filter(Boolean).join(' ')}</Txt>
        </View>
        {!joins && <PlanLine {...props} title={t('final')} />}
      </Card>
    </Section>
  );
}
