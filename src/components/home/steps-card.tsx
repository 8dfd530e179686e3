/** The next pay step and the next promotion. Outside the service, its first day and the reserve. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bar } from '@/components/ui/bar';
import { Card } from '@/components/ui/card';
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
import { promotionName, serviceWords, startDateName } from '@/lib/service/words';
import { homeWords } from '@/locales/home';

interface GoalProps {
  title: string;
  tag?: ReactNode;
  note?: string;
  date?: Day;
  daysAway?: number;
  share?: number;
}

function Goal({ title, tag, note, date, daysAway, share }: GoalProps): ReactNode {
  return (
    <View className="gap-1.5 px-3.5 py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-2">
          <Txt kind="prose" className="shrink">
            {title}
          </Txt>
          {tag}
        </View>
        <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
          {note && <Txt kind="caption">{note}</Txt>}
          {date && (
            <Txt kind="digits" size={12} tone="faint">
              {formatDotted(date)}
            </Txt>
          )}
          {daysAway !== undefined && (
            <Txt kind="number" size={13}>
              {formatDDay(daysAway)}
            </Txt>
          )}
        </View>
      </View>
      {share !== undefined && <Bar share={share} label={title} />}
    </View>
  );
}

export function StepsCard({ plan, today }: { plan: ServicePlan; today: Day }): ReactNode {
  const t = useWords(homeWords);
  const service = useWords(serviceWords);
  const rank = rankOn(plan, today);
  const pay = payStepOn(plan, today);
  const promotion = nextPromotion(plan, today);
  const reserve = reserveOn(plan, today);
  const unit = rank ? 'Step' : 'Month';

  return (
    <Card ruled>
      {pay ? (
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
      ) : (
        <Goal title={startDateName(service, plan.category)} date={plan.enlistmentDate} />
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
    </Card>
  );
}
