import fc from 'fast-check';

import { plusDays } from '../../src/lib/dates/day';
import { byStart, spanDays } from '../../src/lib/schedule/span';

/** Spans of up to 20 days, in order, that start within `within` days of `from`. */
export function anySpans(from, within) {
  const span = fc.tuple(fc.nat(within), fc.nat(19)).map(([offset, nights]) => ({
    start: plusDays(from, offset),
    ...(nights > 0 && { end: plusDays(from, offset + nights) }),
  }));
  return fc.array(span, { maxLength: 12 }).map((spans) => spans.sort(byStart));
}

export function daysOf(span) {
  return Array.from({ length: spanDays(span) }, (_, index) => plusDays(span.start, index));
}
