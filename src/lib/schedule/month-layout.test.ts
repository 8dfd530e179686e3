import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anySpans, daysOf } from '../../../test/helpers/spans';
import { plusDays, weekdayOf } from '../dates/day';
import { LANES, layOutMonth } from './month-layout';

function bandsOf(layout) {
  return [...layout].flatMap(([start, { bands }]) =>
    bands.flatMap((band, lane) =>
      band ? { start, end: plusDays(start, band.days - 1), lane, item: band.item } : []
    )
  );
}

test('a range is cut at the end of each week and of the month', () => {
  const layout = layOutMonth([{ start: '2025-06-20', end: '2025-07-03' }], '2025-06-01');
  expect(bandsOf(layout)).toMatchObject([
    { start: '2025-06-20', end: '2025-06-21' },
    { start: '2025-06-22', end: '2025-06-28' },
    { start: '2025-06-29', end: '2025-06-30' },
  ]);
});

test('each day shows or counts everything on it, and no two bands share a lane', () => {
  const property = fc.property(anySpans('2025-04-15', 50), (spans) => {
    const layout = layOutMonth(spans, '2025-05-01');
    const bands = bandsOf(layout);
    for (const band of bands) expect(weekdayOf(band.start) + daysOf(band).length).toBeLessThan(8);
    for (const [day, { items, hidden }] of layout) {
      const over = bands.filter(({ start, end }) => start <= day && day <= end);
      expect(items).toEqual(spans.filter(({ start, end = start }) => start <= day && day <= end));
      expect(over.every(({ item }) => items.includes(item))).toBe(true);
      expect(new Set(over.map(({ lane }) => lane)).size).toBe(Math.min(items.length, LANES));
      expect(over.length + hidden).toBe(items.length);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
