import type { ReactNode } from 'react';

import { Insignia } from '@/components/service/insignia';
import { Icon } from '@/components/ui/icon';
import type { Day } from '@/lib/dates/day';
import { progressOn, rankOn, type ServicePlan } from '@/lib/service';

import { Ring } from './ring';

const STATE_ICONS = {
  before: 'hourglass-outline',
  serving: 'briefcase-outline',
  discharged: 'home',
} as const;

interface RankRingProps {
  plan: ServicePlan;
  today: Day;
  size: number;
}

/** The share served, around his rank's patch. The pay step beneath it names the rank. */
export function RankRing({ plan, today, size }: RankRingProps): ReactNode {
  const { state, percent } = progressOn(plan, today);
  const rank = rankOn(plan, today);
  return (
    <Ring percent={percent} size={size}>
      {rank ? (
        <Insignia rank={rank} size={size * 0.44} />
      ) : (
        <Icon name={STATE_ICONS[state]} size={size * 0.32} tone="accent" />
      )}
    </Ring>
  );
}
