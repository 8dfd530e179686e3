/** The dates that follow from a profile: the service's landmarks, birthdays and couple days. */
import { type Day, daysBetween, plusDays, plusMonths } from '../dates/day';
import type { ServicePlan } from '../service';
import type { Entry, Milestone, Occasion, Serving } from './entry';
import type { ScheduleEvent } from './event';
import { occurrences } from './occurrences';
import { byStart, touches } from './span';
import { yearlyReturns } from './yearly';

const HUNDRED = 100;
/** A lunar year can run to 385 days, so this always reaches the next birthday. */
const MONTHS_AHEAD = 13;

const on = (start: Day, occasion: Occasion): Milestone => ({
  ...occasion,
  start,
  id: `${occasion.type === 'promotion' ? occasion.promotion.rank : occasion.type}:${start}`,
});

function landmarks(plan: ServicePlan): Milestone[] {
  const { enlistmentDate: first, dischargeDate: last, totalDays } = plan;
  const hundreds = [
    on(plusDays(first, HUNDRED - 1), { type: 'served', count: HUNDRED }),
    on(plusDays(last, -HUNDRED), { type: 'left', count: HUNDRED }),
  ];
  const halfway = on(plusDays(first, Math.ceil(totalDays / 2) - 1), { type: 'halfway' });
  return [
    on(first, { type: 'enlistment' }),
    ...(plan.training ? [on(plan.training.end, { type: 'graduation' })] : []),
    ...plan.promotions.map((promotion) => on(promotion.date, { type: 'promotion', promotion })),
    ...[...hundreds, halfway].filter(({ start }) => start > first && start < last),
    on(last, { type: 'discharge' }),
  ];
}

/** The first day together is day 1: from 2027-01-01, day 100 is 04-10. */
function coupleDays(since: Day, from: Day, to: Day): Milestone[] {
  const days = yearlyReturns(since, 'solar', from, to)
    .filter(({ years }) => years > 0)
    .map(({ day, years }) => on(day, { type: 'anniversary', count: years }));
  const first = Math.max(1, Math.ceil((daysBetween(since, from) + 1) / HUNDRED)) * HUNDRED;
  for (let count = first; count <= daysBetween(since, to) + 1; count += HUNDRED) {
    days.push(on(plusDays(since, count - 1), { type: 'together', count }));
  }
  return days;
}

/** Every milestone from `from` to `to`, in no order. The parent version has none of the couple's. */
export function milestonesBetween({ soldier, plan }: Serving, from: Day, to: Day): Milestone[] {
  const couple = soldier.version !== 'parent';
  const birthdays = (type: 'birthday' | 'partnerBirthday'): Milestone[] => {
    const born = soldier[type];
    const returns = born
      ? yearlyReturns(born, soldier[`${type}Calendar`] ?? 'solar', from, to)
      : [];
    return returns.map(({ day }) => on(day, { type }));
  };
  return [
    ...landmarks(plan).filter((landmark) => touches(landmark, from, to)),
    ...birthdays('birthday'),
    ...(couple ? birthdays('partnerBirthday') : []),
    ...(couple && soldier.anniversary ? coupleDays(soldier.anniversary, from, to) : []),
  ];
}

/** His events' occurrences, with the milestones of the service and the year ahead, in order. */
export function allEntries(
  serving: Serving,
  events: readonly ScheduleEvent[],
  today: Day
): Entry[] {
  const { enlistmentDate, dischargeDate } = serving.plan;
  const ahead = plusMonths(today, MONTHS_AHEAD);
  const from = today < enlistmentDate ? today : enlistmentDate;
  const to = ahead > dischargeDate ? ahead : dischargeDate;
  return [...milestonesBetween(serving, from, to), ...occurrences(events, serving.plan)].sort(
    byStart
  );
}
