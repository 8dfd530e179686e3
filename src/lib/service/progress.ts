/** How far a service has come, on a day or at an instant. Days turn at midnight in Korea. */
import { type Day, daysBetween, koreanDay, koreanMidnight } from '../dates/day';
import { clamp } from '../numbers';
import { endKey, startKey } from './categories';
import type { ServicePlan } from './plan';

export interface Progress {
  /** The discharge date itself is the last day of `serving`: D-day, with no days remaining. */
  state: 'before' | 'serving' | 'discharged';
  servedDays: number;
  remainingDays: number;
  /** Days to enlistment before it, and from then on days to discharge, negative once past. */
  countdown: number;
  /** From 0 to 100, unrounded. */
  percent: number;
}

type Span = Pick<ServicePlan, 'enlistmentDate' | 'dischargeDate' | 'totalDays'>;

/** For what changes once a day: the percentage is served ÷ total. */
export function progressOn({ enlistmentDate, dischargeDate, totalDays }: Span, day: Day): Progress {
  const servedDays = clamp(daysBetween(enlistmentDate, day) + 1, 0, totalDays);
  const before = day < enlistmentDate;
  return {
    state: before ? 'before' : day > dischargeDate ? 'discharged' : 'serving',
    servedDays,
    remainingDays: totalDays - servedDays,
    countdown: daysBetween(day, before ? enlistmentDate : dischargeDate),
    percent: (servedDays * 100) / totalDays,
  };
}

/** The date that `countdown` counts to, with the key of its name in `serviceWords`. */
export function countedTo(
  { category, enlistmentDate, dischargeDate }: ServicePlan,
  day: Day
): { event: ReturnType<typeof startKey | typeof endKey>; day: Day } {
  return day < enlistmentDate
    ? { event: startKey(category), day: enlistmentDate }
    : { event: endKey(category), day: dischargeDate };
}

/** The live percentage runs from the first midnight to the last, so it is 100 when no days remain. */
export function progressAt(span: Span, now: Date): Progress {
  const start = koreanMidnight(span.enlistmentDate).getTime();
  const length = koreanMidnight(span.dischargeDate).getTime() - start;
  const percent = (clamp(now.getTime() - start, 0, length) * 100) / length;
  return { ...progressOn(span, koreanDay(now)), percent };
}

/** Rounds down, so that 99.999 is `99.99` and `100.00` is never shown early. */
export function formatPercent(percent: number, decimals = 2): string {
  // Cutting the text avoids the error in 0.29 * 100, which would round down to 28.
  const [whole, fraction] = percent.toFixed(12).split('.') as [string, string];
  return decimals ? `${whole}.${fraction.slice(0, decimals)}` : whole;
}
