/** Dates set by hand in the profile: which there are, their rules, and moving later ones along. */
import { type Day, daysBetween, monthsBetween, plusDays, plusMonths } from '../dates/day';
import { parseDay } from '../dates/parse-day';
import { duePromotions } from './promotions';
import { workOutTerm } from './term';
import { MAX_TERM_MONTHS, type Rank, RANKS, type ServiceTerms } from './terms';
import { dueGraduation } from './training';

export type Adjustable = Rank | 'discharge' | 'graduation';
export const ADJUSTABLE: readonly Adjustable[] = ['discharge', 'graduation', ...RANKS];

/** The text in each field; null while the field follows the calculated date. */
export type TypedOverrides = Partial<Record<Adjustable, string | null>>;

export interface AdjustableDate {
  key: Adjustable;
  calculated: Day;
  date: Day;
}

export function overrideOf(terms: Partial<ServiceTerms>, key: Adjustable): Day | undefined {
  if (key === 'discharge' || key === 'graduation') return terms[`${key}Override`];
  return terms.promotionOverrides?.[key];
}

/** Why `day` cannot be a date in a service that began on `start`, if it cannot. */
export function overrideProblem(
  start: Day,
  day: Day
): 'notAfterStart' | 'serviceTooLong' | undefined {
  if (day <= start) return 'notAfterStart';
  return day > plusMonths(start, MAX_TERM_MONTHS) ? 'serviceTooLong' : undefined;
}

/** The discharge, then each promotion that the service reaches or that was set by hand. */
export function adjustableDates(terms: ServiceTerms): [AdjustableDate, ...AdjustableDate[]] {
  const term = workOutTerm(terms);
  const dated = (key: Adjustable, calculated: Day): AdjustableDate => ({
    key,
    calculated,
    date: overrideOf(terms, key) ?? calculated,
  });
  const discharge = dated('discharge', term.end);
  const promotions = duePromotions(terms, term)
    .filter(
      ({ rank, date }) => date <= term.end || date <= discharge.date || overrideOf(terms, rank)
    )
    .map(({ rank, date }) => dated(rank, date));
  return [discharge, ...promotions];
}

/** The graduation, where the rules give one. */
export function adjustableGraduation(terms: ServiceTerms): AdjustableDate[] {
  const calculated = dueGraduation(terms);
  if (!calculated) return [];
  return [{ key: 'graduation', calculated, date: terms.graduationOverride ?? calculated }];
}

/** Adds the typed dates to `terms`. One that is blank or equals the calculated date is no override. */
export function applyOverrides(
  terms: ServiceTerms,
  typed: TypedOverrides,
  refuse: (key: Adjustable, code: string) => void
): ServiceTerms {
  const calculated = new Map(
    [...adjustableDates(terms), ...adjustableGraduation(terms)].map(({ key, date }) => [key, date])
  );
  const days: Partial<Record<Adjustable, Day>> = {};
  const problems: Partial<Record<Adjustable, string>> = {};
  for (const key of ADJUSTABLE) {
    const parsed = parseDay(typed[key] ?? '');
    if (!parsed.ok) {
      if (parsed.problem !== 'empty') problems[key] = `day.${parsed.problem}`;
      continue;
    }
    problems[key] = overrideProblem(terms.enlistmentDate, parsed.day);
    if (!problems[key] && parsed.day !== calculated.get(key)) days[key] = parsed.day;
  }
  const {
    discharge: dischargeOverride,
    graduation: graduationOverride,
    ...promotionOverrides
  } = days;
  const adjusted = { ...terms, dischargeOverride, graduationOverride, promotionOverrides };

  // Only the fields in sight can be refused. Those of another category's ranks are just kept.
  const [discharge, ...promotions] = adjustableDates(adjusted);
  promotions.forEach(({ key, date }, index) => {
    const below = promotions[index - 1];
    if (!below || below.date < date) return;
    if (days[key]) problems[key] ??= 'notAfterLowerRank';
    else if (days[below.key]) problems[below.key] ??= 'notBeforeHigherRank';
  });
  if (graduationOverride && graduationOverride >= discharge.date) {
    problems.graduation = 'notBeforeEnd';
  }
  for (const { key } of [discharge, ...adjustableGraduation(adjusted), ...promotions])
    if (problems[key]) refuse(key, problems[key]);
  return adjusted;
}

/**
 * The promotions after `moved`, shifted as far as it was: by whole months if it kept its day number,
 * or else by days. Those that are already there are left out.
 */
export function followingMoves(terms: ServiceTerms, moved: Adjustable): AdjustableDate[] {
  const [, ...promotions] = adjustableDates(terms);
  const index = promotions.findIndex(({ key }) => key === moved);
  if (index < 0) return [];
  const { calculated: from, date: to } = promotions[index]!;
  const shift = (day: Day): Day =>
    from.slice(8) === to.slice(8)
      ? plusMonths(day, monthsBetween(from, to))
      : plusDays(day, daysBetween(from, to));
  return promotions
    .slice(index + 1)
    .filter(({ calculated, date }) => shift(calculated) !== date)
    .map((later) => ({ ...later, date: shift(later.calculated) }));
}
