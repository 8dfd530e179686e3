/** What a monthly deposit in the soldiers' savings scheme (장병내일준비적금) comes to at discharge. */
import { type Day, daysBetween, plusMonths } from '../dates/day';
import type { ServicePlan } from '../service';
import { lastConscriptDay, payGap } from './pay';

/** The terms that apply to a deposit, by the day on which it is paid in. */
const SCHEME = [
  { from: '2018-08-29', limit: 400_000, extraPoints: 1, matchPercent: 0, matchesInterest: false },
  { from: '2022-01-01', limit: 400_000, extraPoints: 1, matchPercent: 33, matchesInterest: true },
  { from: '2023-01-01', limit: 400_000, extraPoints: 1, matchPercent: 71, matchesInterest: true },
  { from: '2024-01-01', limit: 400_000, extraPoints: 0, matchPercent: 100, matchesInterest: false },
  { from: '2025-01-01', limit: 550_000, extraPoints: 0, matchPercent: 100, matchesInterest: false },
];

/** The state's extra point of interest went only to men still serving on this day. */
const EXTRA_POINTS_FROM: Day = '2021-10-14';
export const MAX_DEPOSITS = 24;
export const MAX_DEPOSIT = Math.max(...SCHEME.map(({ limit }) => limit));
export const MAX_RATE = 20;

export interface SavingsChoice {
  /** Won a month. A year with a lower limit takes only that much. */
  deposit: number;
  /** The bank's yearly rate in percent, to two decimals. */
  rate: number;
  /** How many of `depositDays` pass before the account is opened. */
  skipped: number;
}

export const USUAL_SAVINGS: SavingsChoice = { deposit: MAX_DEPOSIT, rate: 5, skipped: 0 };

export interface Deposit {
  day: Day;
  deposit: number;
  /** The bank's simple interest, by the day, free of tax. */
  interest: number;
  /** The state's match and its extra interest. */
  state: number;
  total: number;
}

/**
 * One day in each of the category's months since the scheme began: the day number of enlistment.
 * The account takes nothing on discharge day, and runs no longer when a service does.
 */
export function depositDays(plan: ServicePlan): Day[] {
  if (payGap(plan)) return [];
  return Array.from({ length: plan.term.months }, (_, month) =>
    plusMonths(plan.enlistmentDate, month)
  )
    .filter((day) => day >= SCHEME[0]!.from && day < lastConscriptDay(plan))
    .slice(-MAX_DEPOSITS);
}

export function savingsByMonth(plan: ServicePlan, choice: SavingsChoice): Deposit[] {
  const maturity = lastConscriptDay(plan);
  const days = depositDays(plan);
  // A service shortened after the choice was made still has its last deposit.
  return days.slice(Math.min(choice.skipped, days.length - 1)).map((day) => {
    const terms = SCHEME.filter(({ from }) => from <= day).pop()!;
    const deposit = Math.min(choice.deposit, terms.limit);
    const interestAt = (rate: number): number =>
      Math.floor((deposit * Math.round(rate * 100) * daysBetween(day, maturity)) / 3_650_000);
    const interest = interestAt(choice.rate);
    const extra = maturity >= EXTRA_POINTS_FROM ? interestAt(terms.extraPoints) : 0;
    const matched = deposit + (terms.matchesInterest ? interest + extra : 0);
    const state = extra + Math.floor((matched * terms.matchPercent) / 100);
    return { day, deposit, interest, state, total: deposit + interest + state };
  });
}
