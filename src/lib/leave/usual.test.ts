import { expect, test } from 'vitest';

import { aGrant, aServing } from '../../../test/helpers/schedule';
import { usualGrantId, usualRegularDays, withUsualGrant } from './usual';

test.each([
  ['army', 24],
  ['marines', 24],
  ['navy', 27],
  ['air_force', 28],
  ['social', 28],
  ['graduate_officer', 63],
  ['industrial_active', undefined],
])('regular leave in %s starts at %s days', (category, days) => {
  expect(usualRegularDays(aServing({ category }).plan)).toBe(days);
});

test('a discharge date set by hand earns no more leave', () => {
  expect(usualRegularDays(aServing({ dischargeOverride: '2025-12-01' }).plan)).toBe(24);
});

test('an edited figure takes the place of the usual one, and stays first', () => {
  const days = (stored) => withUsualGrant(stored, 'a', aServing().plan).map((grant) => grant.days);
  const reward = aGrant('reward', 4);
  expect(days([reward])).toEqual([24, 4]);
  expect(days([reward, aGrant('regular', 20, { id: usualGrantId('a') })])).toEqual([20, 4]);
});
