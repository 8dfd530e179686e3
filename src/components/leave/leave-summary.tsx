/** The two figures people ask for: leave left, and the days he will really spend on base. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { textColumn, Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { timeOnBase } from '@/lib/leave/balance';
import type { Leave } from '@/lib/leave/charges';
import { endKey, type ServicePlan } from '@/lib/service';
import { leaveWords } from '@/locales/leave';

type FigureName = 'leaveLeft' | 'leaveUnused' | 'onBase' | 'onDuty';

/** Whoever is released, not discharged, serves somewhere other than a base. */
function dutyName({ category }: ServicePlan): FigureName {
  return endKey(category) === 'discharge' ? 'onBase' : 'onDuty';
}

function Figure({ name, days }: { name: FigureName; days: number }): ReactNode {
  const t = useWords(leaveWords);
  return (
    <View accessible style={textColumn(112)}>
      <Txt kind="label" tone="accent">
        {t(name)}
      </Txt>
      <View className="flex-row items-baseline gap-1">
        <Txt kind="hero" size={40} tone={days < 0 ? 'danger' : 'accent'} testID={name}>
          {days}
        </Txt>
        <Txt kind="label">{t('unit', { count: days })}</Txt>
      </View>
    </View>
  );
}

interface LeaveSummaryProps {
  plan: ServicePlan;
  leaves: readonly Leave[];
  /** Undefined where his grants are not known. */
  left?: number;
  today: Day;
}

export function LeaveSummary({ plan, leaves, left, today }: LeaveSummaryProps): ReactNode {
  const t = useWords(leaveWords);
  const { remaining, away, unconfirmed, onBase } = timeOnBase(plan, leaves, today);
  const spare = Math.min(left ?? 0, onBase);
  const working = [
    away > 0 && t('onBaseSum', { remaining, away }),
    unconfirmed > 0 && t('unconfirmed', { count: unconfirmed }),
    spare > 0 && t('onBaseLeast', { count: onBase - spare }),
  ].filter(Boolean);

  return (
    <Card accent>
      <View className="flex-row flex-wrap gap-3">
        {left !== undefined && (
          <Figure name={today < plan.dischargeDate ? 'leaveLeft' : 'leaveUnused'} days={left} />
        )}
        <Figure name={dutyName(plan)} days={onBase} />
      </View>
      {working.length > 0 && <Txt kind="caption">{working.join(' ')}</Txt>}
    </Card>
  );
}
