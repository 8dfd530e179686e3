/** Runs of whole days, with both ends counted. */
import { type Day, daysBetween } from '../dates/day';

export interface Span {
  start: Day;
  /** Left out for a single day. */
  end?: Day;
}

export function lastDay({ start, end }: Span): Day {
  return end ?? start;
}

export function spanDays(span: Span): number {
  return daysBetween(span.start, lastDay(span)) + 1;
}

/** Whether the span has a day from `from` to `to`, or holds `from` when that is all that is given. */
export function touches(span: Span, from: Day, to: Day = from): boolean {
  return span.start <= to && lastDay(span) >= from;
}

export function byStart(a: Span, b: Span): number {
  return a.start < b.start ? -1 : Number(a.start > b.start);
}

/** The days from `from` to `to` that the spans cover, each in one span only. Takes them in order. */
export function covered(spans: readonly Span[], from: Day, to: Day): Required<Span>[] {
  const runs: Required<Span>[] = [];
  for (const span of spans) {
    const start = span.start < from ? from : span.start;
    const end = lastDay(span) > to ? to : lastDay(span);
    if (start > end) continue;
    const previous = runs.at(-1);
    if (!previous || start > previous.end) runs.push({ start, end });
    else if (end > previous.end) previous.end = end;
  }
  return runs;
}
