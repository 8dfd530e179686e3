/** Where a man stands on a given day: his rank, next promotion, pay step (호봉) and reserve year. */
import {
  type Day,
  dayParts,
  daysBetween,
  makeDay,
  monthsBetween,
  monthStart,
  plusDays,
} from '../dates/day';
import type { ServicePlan } from './plan';
import type { Promotion } from './promotions';
import { termEnd } from './term';
import { isCareerRank, type Rank } from './terms';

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

/** The months since `origin` that are over when `day` begins. */
function monthsServed(origin: Day, day: Day): number {
  const months = monthsBetween(origin, day);
  return termEnd(origin, months) < day ? months : months - 1;
}

interface StepRule {
  /** The first day of the first step, and the day from which the steps are measured. */
  since: Day;
  origin?: Day;
  months: number;
  /** The promotion that starts the steps again. */
  until?: Day;
  lastStep?: number;
}

function stepRule(plan: ServicePlan, day: Day): StepRule {
  const { enlistmentDate, term } = plan;
  const rank = rankOn(plan, day);
  if (rank && isCareerRank(rank)) {
    const appointment = plan.promotions.find((each) => each.rank === 'staff_sergeant');
    return { since: appointment?.date ?? enlistmentDate, months: 12 };
  }
  if (plan.countFromEnlistment) return { since: enlistmentDate, months: 1, lastStep: term.months };
  if (!rank) return { since: enlistmentDate, months: 1 };
  const since = lastPromotion(plan, day)?.date ?? enlistmentDate;
  return { since, origin: monthStart(since), months: 1, until: nextPromotion(plan, day)?.date };
}

/**
 * A conscript's step is his month in the present rank and turns on the 1st; an officer's or NCO's
 * is his year of service. Without ranks, or for a conscript counted from enlistment, it is the month
 * of service. Null outside the service.
 */
export function payStepOn(plan: ServicePlan, day: Day): PayStep | null {
  if (day < plan.enlistmentDate || day > plan.dischargeDate) return null;
  const rule = stepRule(plan, day);
  const { since, origin = since, months, until = plusDays(plan.dischargeDate, 1) } = rule;
  const after = (steps: number): Day =>
    steps ? plusDays(termEnd(origin, steps * months), 1) : since;
  const step = Math.min(
    Math.floor(monthsServed(origin, day) / months) + 1,
    rule.lastStep ?? Infinity
  );
  const next = step !== rule.lastStep && after(step) < until ? after(step) : null;
  return { step, next, fraction: fractionOf(after(step - 1), next ?? until, day) };
}

const RESERVE_YEARS = 8;

/**
 * A conscript is in the reserve until the eighth calendar year after his service ends; the year of
 * discharge is year 0. Null outside that time, and for those without a conscript's rank or grade.
 */
export function reserveOn(
  plan: ServicePlan,
  day: Day
): { year: number; end: Day; fraction: number } | null {
  const rank = rankOn(plan, day);
  const left = dayParts(plan.dischargeDate).year;
  const end = makeDay(left + RESERVE_YEARS, 12, 31);
  if (!rank || isCareerRank(rank) || day <= plan.dischargeDate || day > end) return null;
  const fraction = daysBetween(plan.dischargeDate, day) / daysBetween(plan.dischargeDate, end);
  return { year: dayParts(day).year - left, end, fraction };
}
