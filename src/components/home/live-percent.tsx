import type { ReactNode } from 'react';

import { Txt } from '@/components/ui/txt';
import { useLiveNow } from '@/hooks/home/use-live-now';
import { formatPercent, progressAt, type ServicePlan } from '@/lib/service';

/** Two decimals move about once in 79 minutes, so these follow in small type. */
const FINE_DIGITS = 5;

/** The only component that the tick of each second redraws. */
export function LivePercent({ plan }: { plan: ServicePlan }): ReactNode {
  const { percent } = progressAt(plan, useLiveNow());
  return (
    <Txt kind="figure" size={20} testID="percent">
      {formatPercent(percent)}
      {percent > 0 && percent < 100 && (
        <Txt kind="figure" size={13} tone="faint" aria-hidden>
          {formatPercent(percent, 2 + FINE_DIGITS).slice(-FINE_DIGITS)}
        </Txt>
      )}
      %
    </Txt>
  );
}
