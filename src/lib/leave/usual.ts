/** The regular leave that a soldier starts with until he enters his own figure. */
import { daysBetween } from '../dates/day';
import { type Ladder, placeOf, type ServicePlan } from '../service';
import type { Grant } from './grant';

const YEAR_DAYS = 365.25;
/** Gives the published totals: 24 days for 18 months, 27 for 20 and 28 for 21. */
const CONSCRIPT_YEARLY = 16;
const CAREER_YEARLY = 21;
const CAREER_LADDERS: readonly Ladder[] = ['nco', 'officer'];

/** Undefined where an employer sets the leave, which is in every category without ranks. */
export function usualRegularDays({
  firstRank,
  enlistmentDate,
  term,
}: ServicePlan): number | undefined {
  if (!firstRank) return undefined;
  const years = (daysBetween(enlistmentDate, term.end) + 1) / YEAR_DAYS;
  const careerYears = CAREER_LADDERS.includes(placeOf(firstRank).ladder)
    ? years
    : (term.extension?.months ?? 0) / 12;
  return Math.round((years - careerYears) * CONSCRIPT_YEARLY + careerYears * CAREER_YEARLY);
}

/** A stored grant with this id takes the place of the usual one. */
export const usualGrantId = (soldierId: string): string => `usual:${soldierId}`;

/** His regular leave first, as he edited it or else as usual, and then the other grants. */
export function withUsualGrant(
  stored: readonly Grant[],
  soldierId: string,
  plan: ServicePlan
): Grant[] {
  const id = usualGrantId(soldierId);
  const days = usualRegularDays(plan);
  const usual: Grant[] = days ? [{ id, soldierId, kind: 'regular', days, title: '' }] : [];
  const edited = stored.filter((grant) => grant.id === id);
  return [...(edited.length ? edited : usual), ...stored.filter((grant) => grant.id !== id)];
}
