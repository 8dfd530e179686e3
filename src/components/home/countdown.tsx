/** The big figures: the date that is counted to, its D-day, the percentage and the rank. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DischargeTag } from '@/components/service/discharge-tag';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { formatDDay, formatDotted, formatWeekday } from '@/lib/dates/format';
import { countedTo, endKey, progressOn, type ServicePlan } from '@/lib/service';
import { serviceWords } from '@/lib/service/words';
import { homeWords } from '@/locales/home';

import { LivePercent } from './live-percent';
import { RankRing } from './rank-ring';

/** The card's width on a phone 390 points wide, for which the sizes below are drawn. */
const DRAWN_WIDTH = 356;
const FULL = { date: 25, dDay: 54, done: 27, ring: 104 };
const COMPACT = { date: 22, dDay: 36, done: 22, ring: 76 };

export interface CountdownProps {
  plan: ServicePlan;
  today: Day;
  /** For a picture or a preview: nothing can be pressed. */
  still?: boolean;
  compact?: boolean;
}

export function Countdown({ plan, today, still, compact }: CountdownProps): ReactNode {
  const t = useWords(homeWords);
  const service = useWords(serviceWords);
  const language = useLanguage();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 390 + DRAWN_WIDTH);
  const scale = Math.min(width / DRAWN_WIDTH, 1.15);
  const sizes = compact ? COMPACT : FULL;

  const { state, countdown } = progressOn(plan, today);
  const { event, day } = countedTo(plan, today);
  const before = state === 'before';
  const dDay = formatDDay(countdown);
  const date = (
    <>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Txt kind="label" tone="accent" className="shrink">
          {service('dateOf', { event: service(event) })} · {service(plan.category)}
        </Txt>
        {!before && <DischargeTag plan={plan} />}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Txt kind="hero" size={sizes.date * scale}>
          {formatDotted(day)}
        </Txt>
        <Txt kind="tiny" size={13 * scale}>
          {formatWeekday(day, language)}
        </Txt>
        {!still && <Icon name="chevron-forward" size={13 * scale} tone="faint" />}
      </View>
    </>
  );

  return (
    <View
      className={`flex-row items-center gap-1 px-3.5 ${compact ? 'py-2' : 'py-3'}`}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <View className="flex-1">
        {still ? (
          <View className="gap-0.5">{date}</View>
        ) : (
          <Tap
            testID={before ? 'enlistment' : 'discharge'}
            accessibilityHint={t('explain')}
            onPress={() => router.push('/explain')}
            className="min-h-11 gap-0.5">
            {date}
          </Tap>
        )}
        <View className={compact ? 'flex-row flex-wrap items-baseline gap-x-2.5' : ''}>
          <View testID="countdown" className="shrink flex-row flex-wrap items-baseline gap-x-2">
            {state === 'discharged' ? (
              <>
                <Txt
                  kind="title"
                  tone="accent"
                  size={sizes.done * scale}
                  className="min-w-0 shrink py-1">
                  {service(`${endKey(plan.category)}Done`)}
                </Txt>
                <Txt kind="number" tone="accent">
                  {dDay}
                </Txt>
              </>
            ) : (
              <Txt
                kind="hero"
                tone="accent"
                size={sizes.dDay * Math.min(1, 6 / dDay.length) * scale}>
                {dDay}
              </Txt>
            )}
            {before && (
              <Txt kind="label" tone="accent">
                {t('until', { event: service(event).toLowerCase() })}
              </Txt>
            )}
          </View>
          <LivePercent plan={plan} />
        </View>
      </View>
      <RankRing plan={plan} today={today} size={sizes.ring * scale} />
    </View>
  );
}
