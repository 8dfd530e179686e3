import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/tag';
import { useWords } from '@/hooks/use-words';
import { isEstimate, type ServicePlan } from '@/lib/service';
import { serviceWords } from '@/lib/service/words';

/** Marks a discharge date that was set by hand or is only an estimate. */
export function DischargeTag({ plan }: { plan: ServicePlan }): ReactNode {
  const t = useWords(serviceWords);
  if (plan.dischargeAdjusted) return <Tag label={t('adjusted')} tone="visit" />;
  return isEstimate(plan.term) && <Tag label={t('estimate')} tone="leave" />;
}
