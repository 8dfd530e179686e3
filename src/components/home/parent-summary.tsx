/** The parent version's Home: when he comes home, how far along he is, and when they next meet. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DischargeTag } from '@/components/service/discharge-tag';
import { Bar } from '@/components/ui/bar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { HomeDay } from '@/hooks/home/use-home-day';
import { useMinute } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { daysBetween } from '@/lib/dates/day';
import { formatDay } from '@/lib/dates/format';
import { entryName } from '@/lib/schedule/describe';
import { countedTo, endKey, formatPercent, progressAt } from '@/lib/service';
import { endDateName, serviceWords } from '@/lib/service/words';
import { nextMeeting } from '@/lib/today/lead';
import { homeWords } from '@/locales/home';

import { TodayCard } from './today-card';

function Homecoming({ day: { serving, lead, today } }: { day: HomeDay }): ReactNode {
  const { plan } = serving;
  const t = useWords(homeWords);
  const service = useWords(serviceWords);
  const language = useLanguage();
  const { state, countdown, servedDays, percent } = progressAt(plan, new Date(useMinute()));
  const { event, day } = countedTo(plan, today);
  const before = state === 'before';
  // With nothing to say about today, the count has the room to itself.
  const alone = lead.kind === 'waiting';
  const counting = countdown > 0;
  return (
    <View className={alone ? 'gap-3 px-4 py-6' : 'gap-1 px-4 py-3'}>
      <View testID="discharge" className="flex-row flex-wrap items-center gap-x-2">
        <Txt kind="strong" tone="accent">
          {service('dateOf', { event: service(event) })}
        </Txt>
        <Txt kind="strong">{formatDay(day, language)}</Txt>
        {!before && <DischargeTag plan={plan} />}
      </View>
      <View accessible testID="countdown" className="flex-row flex-wrap items-baseline gap-x-1">
        {counting && (
          <Txt kind="hero" size={alone ? 76 : undefined} tone="accent">
            {countdown}
          </Txt>
        )}
        <Txt kind="title" size={counting ? 20 : 26} tone="accent" className="shrink">
          {state === 'discharged'
            ? service(`${endKey(plan.category)}Done`)
            : t(counting ? 'daysToGo' : 'itIsToday', { count: countdown })}
        </Txt>
      </View>
      {before ? (
        <Txt kind="caption">
          {endDateName(service, plan.category)} {formatDay(plan.dischargeDate, language)}
        </Txt>
      ) : (
        <>
          <Bar share={percent / 100} label={t('served')} />
          <View className="flex-row flex-wrap justify-between gap-x-3 pt-0.5">
            <Txt kind="caption">{t('daysGone', { total: plan.totalDays, served: servedDays })}</Txt>
            <Txt kind="label" tone="text" testID="percent">
              {formatPercent(percent)}%
            </Txt>
          </View>
        </>
      )}
    </View>
  );
}

function NextMeeting({ day: { serving, events, today } }: { day: HomeDay }): ReactNode {
  const t = useWords(homeWords);
  const language = useLanguage();
  const next = nextMeeting(serving, events, today);
  const count = next ? daysBetween(today, next.start) : 0;
  return (
    <Tap
      testID="next-meetings"
      onPress={() => (next ? router.navigate('/timeline') : router.push('/event'))}
      className="flex-row items-center gap-3 px-4 py-2.5">
      <View className="flex-1">
        <Txt kind="label">
          {t('nextMeeting')}
          {next && (
            <Txt kind="label" tone="accent">
              {` · ${t(count > 1 ? 'inDays' : 'tomorrow', { count })}`}
            </Txt>
          )}
        </Txt>
        <Txt kind="prose">
          {next
            ? `${formatDay(next.start, language, today)} · ${entryName(next, serving, language)}`
            : t('noMeeting')}
        </Txt>
      </View>
      <Icon name={next ? 'chevron-forward' : 'add'} tone="faint" />
    </Tap>
  );
}

export function ParentSummary({ day }: { day: HomeDay }): ReactNode {
  const t = useWords(homeWords);
  const { lead, situation } = day;
  return (
    <>
      {lead.kind !== 'waiting' && <TodayCard day={day} />}
      <Card ruled>
        <Homecoming day={day} />
        {!['before', 'recruit', 'after'].includes(situation.kind) && <NextMeeting day={day} />}
        <Tap
          onPress={() => router.push('/figures')}
          className="min-h-12 flex-row items-center gap-3 px-4 py-2">
          <Txt kind="strong" tone="accent" className="flex-1">
            {t('toFigures')}
          </Txt>
          <Icon name="chevron-forward" tone="faint" />
        </Tap>
      </Card>
    </>
  );
}
