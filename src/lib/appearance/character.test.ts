import { expect, test } from 'vitest';

import { aSoldier } from '../../../test/helpers/soldiers';
import { planService } from '../service';
import { characterOn } from './character';

const on = (day, own) => characterOn(planService(aSoldier(own)), day);

test.each([
  ['2024-03-03', 'civilian'],
  ['2024-03-04', 'recruit'],
  ['2024-05-31', 'recruit'],
  ['2024-06-01', 'worker'],
  ['2024-12-01', 'ace'],
  ['2025-06-01', 'oldHand'],
  ['2025-09-02', 'oldHand'],
  ['2025-09-03', 'free'],
])('on %s he is %s', (day, stage) => {
  expect(on(day).stage).toBe(stage);
});

test('without ranks he changes with each quarter of the service', () => {
  const days = ['2024-04-01', '2025-01-01', '2025-10-01', '2026-07-01'];
  expect(days.map((day) => on(day, { category: 'researcher' }).stage)).toEqual([
    'recruit',
    'worker',
    'ace',
    'oldHand',
  ]);
});

test('his clothes follow the service', () => {
  const categories = ['army', 'navy', 'air_force', 'social'];
  expect(categories.map((category) => on('2024-04-01', { category }).outfit)).toEqual([
    'olive',
    'navy',
    'sky',
    'plain',
  ]);
});
