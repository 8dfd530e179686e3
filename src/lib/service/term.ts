/** The last day of a service by the rules, with the working that the explanation shows. */
import { type Day, daysBetween, plusDays, plusMonths } from '../dates/day';
import { CATEGORY_RULES } from './categories';
import type { Era } from './eras';
import type { ServiceTerms } from './terms';

/** `bounded`, `beforeFirst` and `closed` are estimates; see `isEstimate`. */
export type Certainty = 'sourced' | 'inferred' | 'bounded' | 'beforeFirst' | 'closed';

export interface Term {
  era: Era;
  months: number;
  /** Where `months` end before any cut. */
  fullEnd: Day;
  daysOff: number;
  /** A paid volunteer's extension as an NCO, which follows his term as a conscript. */
  extension?: { from: Day; months: number };
  end: Day;
  certainty: Certainty;
}

/** The shortest extension on offer, assumed until a paid volunteer gives his own. */
const LEAST_AGREED_MONTHS = 6;

/**
 * The eve of the same day number `months` on, or that month's last day if it has no such number:
 * 18 months from 2024-03-04 end on 2025-09-03, and 20 from 2020-08-31 on 2022-04-30.
 */
export function termEnd(start: Day, months: number): Day {
  const sameDate = plusMonths(start, months);
  return sameDate.slice(8) === start.slice(8) ? plusDays(sameDate, -1) : sameDate;
}

export function isEstimate({ certainty }: Term): boolean {
  return certainty !== 'sourced' && certainty !== 'inferred';
}

function erasOf({ category, branch = 'army', ruleSet }: ServiceTerms): readonly Era[] {
  const { schedule } = CATEGORY_RULES[category];
  const all = 'army' in schedule ? schedule[branch] : schedule;
  const reform = all.findIndex((era) => era.reform);
  return ruleSet === 'legacy' && reform > 0 ? all.slice(0, reform) : all;
}

function daysOffIn(era: Era, nextEra: Era | undefined, entry: Day): number {
  const elapsed = Math.max(0, daysBetween(era.from, entry));
  if (era.cutEvery) {
    const heldBack = era.heldBack?.includes(entry) ? 1 : 0;
    return Math.floor(elapsed / era.cutEvery) + (era.firstCut ?? 1) - heldBack;
  }
  if (era.fallsTo && nextEra) {
    const wholeCut = daysBetween(termEnd(entry, era.fallsTo), termEnd(entry, era.months));
    return Math.round((wholeCut * elapsed) / daysBetween(era.from, nextEra.from));
  }
  return 0;
}

function certaintyOf({ category, enlistmentDate: entry }: ServiceTerms, era: Era): Certainty {
  const { opened = era.from, closed = entry } = CATEGORY_RULES[category];
  if (entry < opened) return 'beforeFirst';
  if (entry > closed) return 'closed';
  if (era.fallsTo) return 'bounded';
  return era.inferred ? 'inferred' : 'sourced';
}

export function workOutTerm(terms: ServiceTerms): Term {
  const { category, enlistmentDate: entry } = terms;
  const eras = erasOf(terms);
  const index = Math.max(0, eras.filter(({ from }) => from <= entry).length - 1);
  const era = eras[index]!;
  const months = category === 'custom' ? (terms.months ?? era.months) : era.months;
  const fullEnd = termEnd(entry, months);
  const daysOff = daysOffIn(era, eras[index + 1], entry);
  const end = plusDays(fullEnd, -daysOff);
  const term = { era, months, fullEnd, daysOff, end, certainty: certaintyOf(terms, era) };
  if (category !== 'paid_volunteer') return term;

  const extension = { from: plusDays(end, 1), months: terms.months ?? LEAST_AGREED_MONTHS };
  return { ...term, extension, end: termEnd(extension.from, extension.months) };
}
