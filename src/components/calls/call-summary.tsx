/** This month's total, beside the months before it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { useLanguage, useWords } from '@/hooks/use-words';
import { callDay } from '@/lib/calls/call';
import { type CallMonth, recentMonths } from '@/lib/calls/months';
import { formatDuration } from '@/lib/calls/time';
import { type Day, daysBetween } from '@/lib/dates/day';
import { formatMonthName } from '@/lib/dates/format';
import { callWords } from '@/locales/calls';

const MONTHS_SHOWN = 6;
const BAR_HEIGHT = 52;

export function CallSummary({ months, today }: { months: CallMonth[]; today: Day }): ReactNode {
  const t = useWords(callWords);
  const language = useLanguage();
  const last = months[0]?.calls[0];
  if (!last) return null;

  const recent = recentMonths(months, today, MONTHS_SHOWN);
  const current = recent.at(-1)!;
  const most = Math.max(1, ...recent.map(({ seconds }) => seconds));
  const ago = daysBetween(callDay(last), today);

  return (
    <Card accent className="flex-row flex-wrap items-end">
      <View className="grow gap-0.5">
        <Txt kind="label">
          {t('thisMonth')} · {t('count', { count: current.calls.length })}
        </Txt>
        <Txt kind="title" size={24} tone="accent">
          {formatDuration(current.seconds, language)}
        </Txt>
        <Txt kind="caption">{ago > 0 ? t('last.ago', { count: ago }) : t('last.today')}</Txt>
      </View>
      {/* The list below gives the same totals in words. */}
      <View aria-hidden className="grow flex-row items-end gap-1">
        {recent.map(({ month, seconds }) => (
          <View key={month} className="min-w-5 grow items-center gap-1">
            <View
              className={`w-3.5 ${month === current.month ? 'bg-accent' : 'bg-rule'}`}
              style={{ height: Math.max(1, (seconds / most) * BAR_HEIGHT) }}
            />
            <Txt kind="tiny" size={10} tone="faint">
              {formatMonthName(month, language)}
            </Txt>
          </View>
        ))}
      </View>
    </Card>
  );
}
