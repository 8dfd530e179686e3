/** The one thing that matters most: the discharge date, the D-day, the percentage and the rank. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DischargeTag } from '@/components/service/discharge-tag';
import { Insignia } from '@/components/service/insignia';
import { CountdownFrame } from '@/components/themes/calculator-theme';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { formatDDay, formatDotted, formatWeekday } from '@/lib/dates/format';
import { endKey, progressOn, rankOn, type ServicePlan, startKey } from '@/lib/service';
import { endDateName, serviceWords } from '@/lib/service/words';
import { homeWords } from '@/locales/home';

import { LivePercent } from './live-percent';
import { Ring } from './ring';

/** The card's inner width on a phone 390 points wide, for which the sizes below are drawn. */
const DRAWN_WIDTH = 324;
const STATE_ICONS = {
  before: 'hourglass-outline',
  serving: 'briefcase-outline',
  discharged: 'home',
} as const;

export interface CountdownProps {
  plan: ServicePlan;
  today: Day;
  /** For a picture or a preview: nothing can be pressed. */
  still?: boolean;
}

export function CountdownCard({ plan, today, still }: CountdownProps): ReactNode {
  const t = useWords(homeWords);
  const service = useWords(serviceWords);
  const language = useLanguage();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 390 + DRAWN_WIDTH);
  const scale = Math.min(width / DRAWN_WIDTH, 1.15);

  const { category, dischargeDate } = plan;
  const { state, countdown, percent } = progressOn(plan, today);
  const rank = rankOn(plan, today);
  const start = { event: service(startKey(category)).toLowerCase() };
  const rankSize = (language === 'ko' ? 13 : 10) * scale;
  const dDay = formatDDay(countdown);
  const date = (
    <>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Txt kind="label" tone="accent" className="shrink">
          {endDateName(service, category)} · {service(category)}
        </Txt>
        <DischargeTag plan={plan} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Txt kind="hero" size={25 * scale}>
          {formatDotted(dischargeDate)}
        </Txt>
        <Txt kind="tiny" size={13 * scale}>
          {formatWeekday(dischargeDate, language)}
        </Txt>
        {!still && <Icon name="chevron-forward" size={13 * scale} tone="faint" />}
      </View>
    </>
  );

  return (
    <CountdownFrame>
      <View
        className="flex-row items-center gap-1"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
        <View className="flex-1">
          {still ? (
            <View className="gap-1">{date}</View>
          ) : (
            <Tap
              testID="discharge"
              accessibilityHint={t('explain')}
              onPress={() => router.push('/explain')}
              className="min-h-11 gap-1">
              {date}
            </Tap>
          )}
          <View testID="countdown" className="flex-row flex-wrap items-baseline gap-x-2">
            {state === 'discharged' ? (
              <>
                <Txt kind="title" tone="accent" size={27 * scale} className="min-w-0 shrink py-1">
                  {service(`${endKey(category)}Done`)}
                </Txt>
                <Txt kind="number" tone="accent">
                  {dDay}
                </Txt>
              </>
            ) : (
              <Txt kind="hero" tone="accent" size={Math.min(56, 330 / dDay.length) * scale}>
                {dDay}
              </Txt>
            )}
            {state === 'before' && (
              <Txt kind="label" tone="accent">
                {t('until', start)}
              </Txt>
            )}
          </View>
          <LivePercent plan={plan} />
        </View>
        <Ring percent={percent} size={104 * scale}>
          {rank ? (
            <Insignia rank={rank} size={40 * scale} />
          ) : (
            <Icon name={STATE_ICONS[state]} size={30 * scale} tone="accent" />
          )}
          {rank && (
            // Fitted to the ring. The steps below give the rank in the reader's own size.
            <Txt
              kind="tiny"
              allowFontScaling={false}
              className="text-center"
              style={{ fontSize: rankSize, lineHeight: rankSize * 1.25 }}>
              {service(rank)}
            </Txt>
          )}
        </Ring>
      </View>
    </CountdownFrame>
  );
}
