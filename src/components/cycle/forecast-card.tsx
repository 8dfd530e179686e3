/** The next expected start, and the one question that could change it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import type { Cycle } from '@/hooks/cycle/use-cycle';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Forecast } from '@/lib/cycle/forecast';
import type { Gap } from '@/lib/cycle/gaps';
import { type Day, daysBetween } from '@/lib/dates/day';
import { formatDDay, formatDotted, formatWeekday } from '@/lib/dates/format';
import { cycleWords } from '@/locales/cycle';

export function ForecastCard({ forecast, today }: { forecast: Forecast; today: Day }): ReactNode {
  const t = useWords(cycleWords);
  const language = useLanguage();
  const { next, cycleDays: days, basis, state, ongoing } = forecast;
  const away = daysBetween(today, next);
  const stale = state === 'stale';
  return (
    <Card accent>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Txt kind="label" className="grow">
            {t(stale ? 'next.stale' : 'next')}
          </Txt>
          {ongoing && (
            <Tag tone="love" label={t('ongoing', { day: daysBetween(ongoing.start, today) + 1 })} />
          )}
          <Tag label={t('estimate.tag')} />
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Txt kind="figure" size={24} tone={stale ? 'faint' : 'text'} testID="next-period">
            {formatDotted(next)}
          </Txt>
          <Txt kind="label" className="grow">
            {formatWeekday(next, language)}
          </Txt>
          {!stale && (
            <Txt kind="figure" size={24} tone="love">
              {formatDDay(away)}
            </Txt>
          )}
        </View>
        <Txt kind="caption">
          {basis ? t('basis', { count: basis, days }) : t('basis.none', { days })}
        </Txt>
      </View>
      {state !== 'ahead' && <Txt>{t(state, { count: -away })}</Txt>}
    </Card>
  );
}

export function GapQuestion({ gap, cycle }: { gap: Gap; cycle: Cycle }): ReactNode {
  const t = useWords(cycleWords);
  const [from, to] = [formatDotted(gap.from), formatDotted(gap.entry.start)];
  const answer = (missed: boolean) => () => cycle.answer(gap, missed);
  return (
    <Card>
      <View className="gap-1">
        <Txt kind="prose">{t('gap.title')}</Txt>
        <Txt kind="caption">{t('gap.message', { from, to, days: gap.days })}</Txt>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" label={t('gap.missed')} onPress={answer(true)} />
        <Button className="grow" label={t('gap.real')} onPress={answer(false)} />
      </View>
    </Card>
  );
}
