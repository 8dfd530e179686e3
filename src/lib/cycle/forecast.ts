/** The period prediction: the last start plus the mean of the last three gaps. */
import { type Day, daysBetween, plusDays } from '../dates/day';
import { sum } from '../numbers';
import type { EventType } from '../schedule/event';
import { byStart, lastDay, type Span, spanDays, touches } from '../schedule/span';
import type { CycleEntry } from './entry';
import { countedGaps, doubtfulGap, type Gap, gapsOf, USUAL_CYCLE_DAYS } from './gaps';

const USUAL_PERIOD_DAYS = 5;
/** A period with no end is taken to be going on for this many days, and then to lack its end. */
const OPEN_DAYS = 10;
/** Later than this, a forgotten entry is likelier than a late period. */
const STALE_DAYS = 14;
const CYCLES_AHEAD = 6;

export interface Forecast {
  next: Day;
  cycleDays: number;
  /** How many gaps the mean is of. With none, `cycleDays` is the usual 28. */
  basis: number;
  state: 'ahead' | 'late' | 'stale';
  /** The period that has started and not yet ended. */
  ongoing?: CycleEntry;
  logged: Span[];
  /** From today on: the rest of the period under way, and those to come. A late one is due today. */
  expected: Required<Span>[];
  question?: Gap;
}

const later = (a: Day, b: Day): Day => (a > b ? a : b);

function mean(values: number[], otherwise: number): number {
  if (!values.length) return otherwise;
  return Math.round(sum(values) / values.length);
}

/** The period without an end that `day` could be the last day of. */
export function openOn(entries: readonly CycleEntry[], day: Day): CycleEntry | undefined {
  const latest = entries
    .filter(({ start }) => start <= day)
    .sort(byStart)
    .at(-1);
  return latest && !latest.end && daysBetween(latest.start, day) < OPEN_DAYS ? latest : undefined;
}

/** Starts 28, 30 and 29 days apart give the last start plus 29 days. */
export function forecastOf(entries: readonly CycleEntry[], today: Day): Forecast | undefined {
  const ordered = [...entries].sort(byStart);
  const last = ordered.at(-1);
  if (!last) return undefined;

  const gaps = gapsOf(ordered);
  const counted = countedGaps(gaps).map(({ days }) => days);
  const cycleDays = mean(counted, USUAL_CYCLE_DAYS);
  const ended = ordered.filter(({ end }) => end).slice(-3);
  const periodDays = mean(ended.map(spanDays), USUAL_PERIOD_DAYS);
  const next = plusDays(last.start, cycleDays);
  const late = daysBetween(next, today);
  const stale = late > STALE_DAYS;
  const ongoing = openOn(ordered, today);
  const starts = Array.from({ length: stale ? 0 : CYCLES_AHEAD }, (_, index) =>
    plusDays(later(next, today), index * cycleDays)
  );

  return {
    next,
    cycleDays,
    basis: counted.length,
    state: stale ? 'stale' : late > 0 ? 'late' : 'ahead',
    ongoing,
    logged: ordered.map((entry) => (entry === ongoing ? { ...entry, end: today } : entry)),
    expected: (ongoing ? [ongoing.start, ...starts] : starts).map((start) => ({
      start: later(start, today),
      end: later(plusDays(start, periodDays - 1), today),
    })),
    question: doubtfulGap(gaps),
  };
}

/** A leave or a pass: any time that he is let out. */
export function isOuting({ type }: { type: EventType }): boolean {
  return type === 'leave' || type === 'overnight' || type === 'daypass';
}

/** The days, from today on, that an expected period shares with an outing. */
export function overlapsOf<Outing extends Span>(
  expected: readonly Required<Span>[],
  outings: readonly Outing[],
  today: Day
): (Required<Span> & { outing: Outing })[] {
  return expected.flatMap(({ start, end }) =>
    outings
      .filter((outing) => touches(outing, start, end))
      .map((outing) => ({
        outing,
        start: later(outing.start, start),
        end: lastDay(outing) < end ? lastDay(outing) : end,
      }))
      .filter((shared) => shared.end >= today)
  );
}
