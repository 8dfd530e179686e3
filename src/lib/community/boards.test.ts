import * as v from 'valibot';
import { expect, test } from 'vitest';

import { CATEGORIES, planService } from '../service';
import { badgeOf } from './badges';
import { boardSchema, intakeOf } from './boards';

const termsOf = (category, branch?) => ({
  category,
  branch,
  enlistmentDate: '2026-03-09',
  ruleSet: 'current',
});

test('every soldier has an intake, by branch and month alone', () => {
  for (const category of CATEGORIES)
    expect(v.safeParse(boardSchema, intakeOf(termsOf(category))).success).toBe(true);
  expect(
    [termsOf('katusa'), termsOf('military_police', 'navy'), termsOf('social')].map(intakeOf)
  ).toEqual(['army-2026-03', 'navy-2026-03', 'social-2026-03']);
});

test.each([
  ['army', '2026-03-08', 'partner.before'],
  ['army', '2027-01-08', 'partner.corporal'],
  ['army', '2027-09-09', 'partner.after'],
  ['rotc', '2027-01-08', 'partner.serving'],
])('the badge for %s on %s is %s', (category, day, badge) => {
  expect(badgeOf('partner', planService(termsOf(category)), day)).toBe(badge);
});
