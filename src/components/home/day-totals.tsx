import type { ReactNode } from 'react';

import { useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { progressOn, type ServicePlan } from '@/lib/service';
import { homeWords } from '@/locales/home';

import { Cells } from './cells';
import { Figure } from './figure';

export function DayTotals({ plan, today }: { plan: ServicePlan; today: Day }): ReactNode {
  const t = useWords(homeWords);
  const { servedDays, remainingDays } = progressOn(plan, today);
  return (
    <Cells ems={5.5}>
      <Figure label={t('total')} value={plan.totalDays} testID="total-days" />
      <Figure label={t('served')} value={servedDays} testID="served-days" />
      <Figure label={t('remaining')} value={remainingDays} testID="remaining-days" />
    </Cells>
  );
}
