/** The gaps between one period's start and the next, and which of them look like a missed entry. */
import { type Day, daysBetween } from '../dates/day';
import type { CycleEntry } from './entry';

export const USUAL_CYCLE_DAYS = 28;
/** Two starts closer than this are one period logged twice. Only a restore can bring that about. */
export const MIN_GAP_DAYS = 7;
const GAPS_COUNTED = 3;
const GAPS_COMPARED = 12;
/** A missed entry doubles a gap. This is well past any ordinary lateness, and short of double. */
const DOUBTFUL_RATIO = 1.6;

export interface Gap {
  from: Day;
  /** The period that ends the gap, and holds the user's answer about it. */
  entry: CycleEntry;
  days: number;
  /** `undefined` until the user has said. */
  missed?: boolean;
}

/** Takes the entries in order. */
export function gapsOf(entries: readonly CycleEntry[]): Gap[] {
  return entries.slice(1).map((entry, index) => {
    const from = entries[index]!.start;
    const days = daysBetween(from, entry.start);
    return { from, entry, days, missed: entry.gap?.days === days ? entry.gap.missed : undefined };
  });
}

const isCycle = ({ days, missed }: Gap): boolean => !missed && days >= MIN_GAP_DAYS;

/** The last three gaps that are real cycles. */
export function countedGaps(gaps: readonly Gap[]): Gap[] {
  return gaps.filter(isCycle).slice(-GAPS_COUNTED);
}

/** The latest unanswered gap that moves the prediction and is far longer than her others. */
export function doubtfulGap(gaps: readonly Gap[]): Gap | undefined {
  const trusted = gaps
    .filter(isCycle)
    .filter(({ days, missed }) => missed === false || days < USUAL_CYCLE_DAYS * DOUBTFUL_RATIO)
    .slice(-GAPS_COMPARED);
  return countedGaps(gaps)
    .reverse()
    .find((gap) => {
      const others = trusted.filter((other) => other !== gap).sort((a, b) => a.days - b.days);
      const usual = others[Math.floor(others.length / 2)]?.days ?? USUAL_CYCLE_DAYS;
      return gap.missed === undefined && gap.days >= usual * DOUBTFUL_RATIO;
    });
}

export function withAnswer({ entry, days }: Gap, missed: boolean): CycleEntry {
  return { ...entry, gap: { days, missed } };
}
