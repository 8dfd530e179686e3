import { expect, test } from 'vitest';

import { aServing } from '../../../test/helpers/schedule';
import { CATEGORIES } from '../service';
import { dayGrid } from './day-grid';

const { plan } = aServing();
const cells = ({ paths }) =>
  Object.fromEntries(
    Object.entries(paths).map(([layer, path]) => [layer, path.split('M').length - 1])
  );

test('every day has one cell, however many leaves cover it', () => {
  const leaves = [
    { start: '2025-05-30', end: '2025-06-02' },
    { start: '2025-06-01', end: '2025-06-03' },
    { start: '2025-09-02', end: '2025-09-09' },
  ];
  const grid = dayGrid(plan, leaves, '2025-05-06');
  expect(cells(grid)).toEqual({ served: 429, ahead: 120, leave: 7, landmark: 4, today: 1 });
  expect(grid.paths.today).toMatch(/^M5 14h/);
  expect(grid.labels.slice(9, 12)).toEqual(['12', '25.01', '02']);
});

test('outside the service there is no today', () => {
  expect(cells(dayGrid(plan, [], '2024-01-01'))).toMatchObject({ served: 0, ahead: 549, today: 0 });
  expect(cells(dayGrid(plan, [], '2026-01-01'))).toMatchObject({ served: 549, ahead: 0, today: 0 });
});

test('no category needs more than 25 rows', () => {
  for (const category of CATEGORIES) {
    const { labels } = dayGrid(aServing({ category }).plan, [], '2025-05-06');
    expect(labels.length, category).toBeLessThanOrEqual(25);
  }
});
