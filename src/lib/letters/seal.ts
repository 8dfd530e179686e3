/** The days of a service until which a letter can be sealed. */
import type { Message, Seal } from '../api/letters';
import type { Day } from '../dates/day';
import { nextPromotion, type ServicePlan } from '../service';

export const isSealed = (message: Message): boolean =>
  message.kind === 'letter' && message.state === 'sealed';

/** Every milestone that a seal can follow, with the day on which it now stands. */
export function milestonesOf({ training, promotions, dischargeDate }: ServicePlan): Seal[] {
  return [
    ...(training ? [{ until: 'graduation', day: training.end } as const] : []),
    ...promotions.map(({ rank, date }) => ({ until: rank, day: date })),
    { until: 'discharge', day: dischargeDate },
  ];
}

/** Those that a writer is offered: his graduation, next promotion and discharge, while ahead. */
export function comingMilestones(plan: ServicePlan, today: Day): Seal[] {
  const offered = ['graduation', nextPromotion(plan, today)?.rank, 'discharge'];
  return milestonesOf(plan).filter(({ until, day }) => day > today && offered.includes(until));
}
