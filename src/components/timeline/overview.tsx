/** The grid of days with the leave balance hung under it. A short screen folds the grid away. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { textColumn, Txt } from '@/components/ui/txt';
import { useBalance } from '@/hooks/leave/use-leave';
import { useIsDesktop, useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import type { Serving } from '@/lib/schedule/entry';
import { leaveWords } from '@/locales/leave';
import { timelineWords } from '@/locales/timeline';

import { ServiceGrid } from './service-grid';

/** From this height, at the usual text size, the next dates show under the grid. */
const TALL = 800;
const LINE = 'min-h-11 flex-row items-center gap-2 bg-card py-1 pl-4 pr-3';

interface OverviewProps {
  serving: Serving;
  today: Day;
}

function LeaveLinks({ serving, today }: OverviewProps): ReactNode {
  const t = useWords(leaveWords);
  const balance = useBalance(serving, today);
  const left = today < serving.plan.dischargeDate ? balance?.total.left : undefined;
  return (
    <View className="flex-row flex-wrap gap-px border border-t-0 border-rule bg-rule">
      <Tap onPress={() => router.push('/leave')} className={LINE} style={textColumn(172)}>
        <Icon name="ticket-outline" size={16} tone="leave" />
        <Txt kind="label" className="flex-1">
          {t(left === undefined ? 'title' : 'leaveLeft')}
        </Txt>
        {left !== undefined && (
          <Txt kind="strong" tone={left < 0 ? 'danger' : 'text'}>
            {t('days', { count: left })}
          </Txt>
        )}
        <Icon name="chevron-forward" size={16} tone="faint" />
      </Tap>
      {left !== undefined && left > 0 && (
        <Tap onPress={() => router.push('/best-days')} className={`grow ${LINE}`}>
          <Txt kind="label" className="grow">
            {t('bestDaysBrief')}
          </Txt>
          <Icon name="chevron-forward" size={16} tone="faint" />
        </Tap>
      )}
    </View>
  );
}

export function Overview(props: OverviewProps): ReactNode {
  const t = useWords(timelineWords);
  const { height, fontScale } = useWindowDimensions();
  const { textScale } = useLook();
  const roomy = useIsDesktop() || height / (fontScale * textScale) >= TALL;
  const [unfolded, setUnfolded] = useState(false);
  return (
    <View>
      {!roomy && (
        <Tap
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          className={`border border-rule ${unfolded ? 'border-b-0' : ''} ${LINE}`}>
          <Icon name="grid-outline" size={16} tone="accent" />
          <Txt kind="label" className="flex-1">
            {t('overview')}
          </Txt>
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={16} tone="faint" />
        </Tap>
      )}
      {(roomy || unfolded) && <ServiceGrid {...props} />}
      <LeaveLinks {...props} />
    </View>
  );
}
