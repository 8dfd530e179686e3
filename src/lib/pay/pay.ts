/** A conscript's or social service worker's pay, month by month, from his own promotion dates. */
import { type Day, dayParts, daysBetween, monthEnd, monthStart, plusDays } from '../dates/day';
import { sum } from '../numbers';
import {
  isCareerRank,
  nextPromotion,
  placeOf,
  type Rank,
  rankOn,
  type ServicePlan,
} from '../service';

/** Won a month on each of the four rungs. A new year is one more row. */
const MONTHLY_PAY: Record<number, readonly [number, number, number, number]> = {
  2015: [129_400, 140_000, 154_800, 171_400],
  2016: [148_800, 161_000, 178_000, 197_100],
  2017: [163_000, 176_400, 195_000, 216_000],
  2018: [306_100, 331_300, 366_200, 405_700],
  2019: [306_100, 331_300, 366_200, 405_700],
  2020: [408_100, 441_600, 488_200, 540_900],
  2021: [459_100, 496_900, 549_200, 608_500],
  2022: [510_100, 552_100, 610_200, 676_100],
  2023: [600_000, 680_000, 800_000, 1_000_000],
  2024: [640_000, 800_000, 1_000_000, 1_250_000],
  2025: [750_000, 900_000, 1_200_000, 1_500_000],
  2026: [750_000, 900_000, 1_200_000, 1_500_000],
};

const PAY_YEARS = Object.keys(MONTHLY_PAY).map(Number);
export const FIRST_PAY_YEAR = Math.min(...PAY_YEARS);
export const LAST_PAY_YEAR = Math.max(...PAY_YEARS);

export interface PayMonth {
  /** The 1st of the month. */
  month: Day;
  /** The rank held on the month's last paid day. */
  rank: Rank;
  won: number;
  /** The year has no published figure, so that of `LAST_PAY_YEAR` stands in. */
  assumed: boolean;
}

const earliest = (...days: Day[]): Day => days.reduce((a, b) => (b < a ? b : a));

export function sumOf<Key extends string>(rows: readonly Record<Key, number>[], key: Key): number {
  return sum(rows.map((row) => row[key]));
}

export function runningSums<Key extends string>(
  rows: readonly Record<Key, number>[],
  key: Key
): number[] {
  let total = 0;
  return rows.map((row) => (total += row[key]));
}

/** Why this service has no pay table, if it has none. */
export function payGap(plan: ServicePlan): 'category' | 'era' | null {
  if (!plan.firstRank || isCareerRank(plan.firstRank)) return 'category';
  return dayParts(plan.enlistmentDate).year < FIRST_PAY_YEAR ? 'era' : null;
}

/** The last day on a conscript's pay, which for a paid volunteer is the eve of his appointment. */
export function lastConscriptDay(plan: ServicePlan): Day {
  const appointment = plan.promotions.find(({ rank }) => isCareerRank(rank));
  return appointment ? plusDays(appointment.date, -1) : plan.dischargeDate;
}

/** Pay for `first` to `last` of one month, by the day in each rank, rounded down to the won. */
function payFor(plan: ServicePlan, first: Day, last: Day): PayMonth {
  const { year, date: daysInMonth } = dayParts(monthEnd(first));
  const rates = MONTHLY_PAY[Math.min(year, LAST_PAY_YEAR)]!;
  let wonDays = 0;
  for (let day = first; day <= last;) {
    const next = earliest(nextPromotion(plan, day)?.date ?? '9999', plusDays(last, 1));
    wonDays += rates[placeOf(rankOn(plan, day)!).rung]! * daysBetween(day, next);
    day = next;
  }
  return {
    month: monthStart(first),
    rank: rankOn(plan, last)!,
    won: Math.floor(wonDays / daysInMonth),
    assumed: year > LAST_PAY_YEAR,
  };
}

/** Every month of the service, or only what is earned by the end of `until`. */
export function payByMonth(plan: ServicePlan, until: Day = plan.dischargeDate): PayMonth[] {
  if (payGap(plan)) return [];
  const last = earliest(until, lastConscriptDay(plan));
  const months: PayMonth[] = [];
  for (let first = plan.enlistmentDate; first <= last; first = plusDays(monthEnd(first), 1)) {
    months.push(payFor(plan, first, earliest(monthEnd(first), last)));
  }
  return months;
}

/** `1,500,000` */
export function formatWon(won: number): string {
  return String(won).replace(/\B(?=(\d{3})+$)/g, ',');
}
