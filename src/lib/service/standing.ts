/** Where a man stands on a given day: his rank, his next promotion and his pay step (호봉). */
import { type Day, dayParts, daysBetween, monthStart, plusDays, plusMonths } from '../dates/day';
import type { ServicePlan } from './plan';
import type { Promotion } from './promotions';
import { placeOf, type Rank } from './terms';

export interface PayStep {
  step: number;
  /** The first day of the next step; null when the service or the rank ends first. */
  next: Day | null;
  /** Days into the step, this one included, ÷ days in the step. */
  fraction: number;
}

function lastPromotion({ promotions }: ServicePlan, day: Day): Promotion | undefined {
  return promotions.filter(({ date }) => date <= day).pop();
}

/** Null before enlistment and in a category without ranks. After discharge, the last rank held. */
export function rankOn(plan: ServicePlan, day: Day): Rank | null {
  return day < plan.enlistmentDate ? null : (lastPromotion(plan, day)?.rank ?? plan.firstRank);
}

export function nextPromotion({ promotions }: ServicePlan, day: Day): Promotion | undefined {
  return promotions.find(({ date }) => date > day);
}

function fractionOf(start: Day, next: Day, day: Day): number {
  return Math.max(0, daysBetween(start, day) + 1) / daysBetween(start, next);
}

/** How much of the way from the last promotion to the next is done, from 0 to 1. */
export function rankFractionOn(plan: ServicePlan, day: Day): number {
  const since = lastPromotion(plan, day)?.date ?? plan.enlistmentDate;
  const next = nextPromotion(plan, day)?.date ?? plusDays(plan.dischargeDate, 1);
  return Math.min(1, fractionOf(since, next, day));
}

function wholeMonths(from: Day, to: Day): number {
  const [first, last] = [dayParts(from), dayParts(to)];
  const months = (last.year - first.year) * 12 + last.month - first.month;
  return plusMonths(from, months) > to ? months - 1 : months;
}

/** The day from which steps are counted, their length, and the promotion that restarts them. */
function stepRule(
  plan: ServicePlan,
  day: Day
): { origin: Day; months: number; rankSpan?: [Day, Day?] } {
  const rank = rankOn(plan, day);
  if (!rank || plan.countFromEnlistment) return { origin: plan.enlistmentDate, months: 1 };
  if (['nco', 'officer'].includes(placeOf(rank).ladder)) {
    const appointment = plan.promotions.find((each) => each.rank === 'staff_sergeant');
    return { origin: appointment?.date ?? plan.enlistmentDate, months: 12 };
  }
  const since = lastPromotion(plan, day)?.date ?? plan.enlistmentDate;
  return {
    origin: monthStart(since),
    months: 1,
    rankSpan: [since, nextPromotion(plan, day)?.date],
  };
}

/**
 * A conscript's step is his month in the present rank and turns on the 1st; an officer's or NCO's
 * is his year of service. Without ranks, or when counting from enlistment, it is the month of
 * service. Null outside the service.
 */
export function payStepOn(plan: ServicePlan, day: Day): PayStep | null {
  if (day < plan.enlistmentDate || day > plan.dischargeDate) return null;
  const { origin, months, rankSpan: [since = origin, promotion] = [] } = stepRule(plan, day);
  // A term that ends on the last day of a short month does not open one more step on that day.
  const shortEnd = day === plan.dischargeDate && day.slice(8) < origin.slice(8);
  const done = Math.floor(wholeMonths(origin, shortEnd ? plusDays(day, -1) : day) / months);
  const start = done ? plusMonths(origin, done * months) : since;
  const turn = plusMonths(origin, (done + 1) * months);
  const end = promotion ?? plusDays(plan.dischargeDate, 1);
  const turns = turn < end && !(turn === plan.dischargeDate && turn.slice(8) < origin.slice(8));
  return {
    step: done + 1,
    next: turns ? turn : null,
    fraction: fractionOf(start, turns ? turn : end, day),
  };
}
