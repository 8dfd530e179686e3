/** Everything that a family link holds: for its owner before making it, and for a follower before following. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Insignia } from '@/components/service/insignia';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { textColumn, Txt } from '@/components/ui/txt';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Countdown } from '@/lib/api/family';
import { formatDDay, formatDotted } from '@/lib/dates/format';
import { openCountdown } from '@/lib/family/countdown';
import { entryDates } from '@/lib/schedule/describe';
import { eventName, scheduleWords } from '@/lib/schedule/words';
import { progressOn, rankOn, startKey } from '@/lib/service';
import { endDateName, promotionName, serviceWords, startDateName } from '@/lib/service/words';
import { disclosureWords } from '@/locales/disclosure';
import { homeWords } from '@/locales/home';

const FIRST_LINES = 20;

function PreviewRow({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Txt className="min-w-0 shrink">{name}</Txt>
      {children}
    </View>
  );
}

export function CountdownPreview({ countdown }: { countdown: Countdown }): ReactNode {
  const t = useWords(disclosureWords);
  const service = useWords(serviceWords);
  const schedule = useWords(scheduleWords);
  const language = useLanguage();
  const today = useToday();
  const { serving, events } = openCountdown(countdown);
  const [whole, setWhole] = useState(false);
  const shown = whole ? events : events.slice(0, FIRST_LINES);
  const home = useWords(homeWords);
  const { soldier, plan } = serving;
  const progress = progressOn(plan, today);
  const rank = rankOn(plan, today);
  const dates = [
    { name: startDateName(service, plan.category), date: plan.enlistmentDate },
    ...plan.promotions.map(({ rank: next, date }) => ({
      name: promotionName(service, next),
      date,
    })),
    { name: endDateName(service, plan.category), date: plan.dischargeDate },
  ];

  return (
    <Card ruled testID="link-preview">
      <View className="flex-row flex-wrap items-center gap-x-3 p-4">
        {rank && <Insignia rank={rank} />}
        <View style={textColumn(96)}>
          <Txt kind="heading">{soldier.nickname}</Txt>
          <Txt kind="caption">
            {service(plan.category)}
            {rank && ` · ${service(rank)}`}
          </Txt>
        </View>
        <View className="items-end">
          {progress.state === 'before' && (
            <Txt kind="caption">
              {home('until', { event: service(startKey(plan.category)).toLowerCase() })}
            </Txt>
          )}
          <Txt kind="figure" size={26} tone="accent">
            {formatDDay(progress.countdown)}
          </Txt>
        </View>
      </View>
      <View className="gap-1.5 px-4 py-3">
        {dates.map(({ name, date }) => (
          <PreviewRow key={name} name={name}>
            <Txt kind="digits" tone="faint">
              {formatDotted(date)}
            </Txt>
          </PreviewRow>
        ))}
      </View>
      <View className="gap-1.5 px-4 py-3">
        {shown.map((event) => (
          <PreviewRow key={event.id} name={eventName(schedule, event)}>
            <Txt kind="caption" className="shrink">
              {entryDates(event, serving, language, today)}
            </Txt>
          </PreviewRow>
        ))}
        {!events.length && <Txt tone="faint">{t('noneShared')}</Txt>}
      </View>
      {shown.length < events.length && (
        <Button
          kind="quiet"
          label={t('moreEvents', { count: events.length - shown.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </Card>
  );
}
