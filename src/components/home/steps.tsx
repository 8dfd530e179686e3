/** The pay step and the next promotion. Outside the service, its other end and the reserve. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DischargeTag } from '@/components/service/discharge-tag';
import { Bar } from '@/components/ui/bar';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import { type Day, daysBetween } from '@/lib/dates/day';
import { formatDDay, formatDotted } from '@/lib/dates/format';
import {
  nextPromotion,
  payStepOn,
  rankFractionOn,
  rankOn,
  reserveOn,
  type ServicePlan,
} from '@/lib/service';
import { endDateName, promotionName, serviceWords, startDateName } from '@/lib/service/words';
import { homeWords } from '@/locales/home';

import { Cells } from './cells';

interface GoalProps {
  title: string;
  tag?: ReactNode;
  note?: string;
  date?: Day;
  daysAway?: number;
  share?: number;
  testID?: string;
}

function Goal({ title, tag, note, date, daysAway, share, testID }: GoalProps): ReactNode {
  return (
    <View testID={testID} className="grow justify-end gap-1 px-3.5 py-2">
      <View className="grow flex-row flex-wrap items-start gap-x-1.5">
        <Txt kind="label" tone="text" className="shrink">
          {title}
        </Txt>
        {tag}
      </View>
      {share !== undefined && <Bar share={share} label={title} />}
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        {note && (
          <Txt kind="caption" size={12}>
            {note}
          </Txt>
        )}
        {date && (
          <Txt kind="digits" size={12} tone="faint">
            {formatDotted(date)}
          </Txt>
        )}
        {daysAway !== undefined && (
          <Txt kind="number" size={12} className="ml-auto">
            {formatDDay(daysAway)}
          </Txt>
        )}
      </View>
    </View>
  );
}

export function Steps({ plan, today }: { plan: ServicePlan; today: Day }): ReactNode {
  const t = useWords(homeWords);
  const service = useWords(serviceWords);
  const rank = rankOn(plan, today);
  const pay = payStepOn(plan, today);
  const promotion = nextPromotion(plan, today);
  const reserve = reserveOn(plan, today);
  const unit = rank ? 'Step' : 'Month';

  return (
    <Cells ems={12}>
      {today < plan.enlistmentDate && (
        <Goal
          testID="discharge"
          title={endDateName(service, plan.category)}
          tag={<DischargeTag plan={plan} />}
          date={plan.dischargeDate}
          daysAway={daysBetween(today, plan.dischargeDate)}
        />
      )}
      {today > plan.dischargeDate && (
        <Goal title={startDateName(service, plan.category)} date={plan.enlistmentDate} />
      )}
      {pay && (
        <Goal
          title={
            rank
              ? service('payStep', { rank: service(rank), step: pay.step })
              : t('serviceMonth', { step: pay.step })
          }
          note={t(pay.next ? `next${unit}` : `last${unit}`, { step: pay.step + 1 })}
          daysAway={pay.next ? daysBetween(today, pay.next) : undefined}
          share={pay.fraction}
        />
      )}
      {promotion && (
        <Goal
          title={promotionName(service, promotion.rank)}
          tag={promotion.adjusted && <Tag label={service('adjusted')} tone="visit" />}
          note={promotion.earliest ? service('earliest') : undefined}
          date={promotion.date}
          daysAway={daysBetween(today, promotion.date)}
          share={pay ? rankFractionOn(plan, today) : undefined}
        />
      )}
      {reserve && (
        <Goal
          title={t(reserve.year ? 'reserveYear' : 'reserveStart', { year: reserve.year })}
          note={t('reserveEnd')}
          date={reserve.end}
          share={reserve.fraction}
        />
      )}
    </Cells>
  );
}
