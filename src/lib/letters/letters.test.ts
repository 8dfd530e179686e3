import { expect, test } from 'vitest';

import { planService } from '../service';
import { checkDraft } from './draft';
import { comingMilestones } from './seal';
import { volumesOf } from './volumes';
import { postmarkOf } from './words';

const plan = planService({ category: 'army', enlistmentDate: '2024-03-04', ruleSet: 'current' });

test('a seal is offered for the graduation, the next promotion and discharge while they are ahead', () => {
  expect(comingMilestones(plan, '2024-03-05')).toEqual([
    { until: 'graduation', day: '2024-04-09' },
    { until: 'private_first_class', day: '2024-06-01' },
    { until: 'discharge', day: '2025-09-03' },
  ]);
  expect(comingMilestones(plan, '2024-06-01')).toMatchObject([{ until: 'corporal' }, {}]);
  expect(comingMilestones(plan, '2025-09-03')).toEqual([]);
});

test('a seal’s date is read as people type it, and must be ahead', () => {
  const check = (day) => checkDraft({ text: '안녕', seal: { until: 'date', day } }, '2025-05-06');
  expect(check('3.9').content.seal).toEqual({ until: 'date', day: '2026-03-09' });
  expect(check('내일').day).toBe('2025-05-07');
  expect(check('오늘')).toEqual({ problems: { day: 'sealPassed' } });
  expect(check('').content).toBeUndefined();
});

test('a letter is dated in Korea', () => {
  const letter = { createdAt: '2025-09-01T15:00:00.000Z', dischargeDate: '2025-09-03' };
  expect(postmarkOf(letter)).toBe('2025.09.02 · D-1');
});

test('volumes hold every opened letter once, oldest first, within their limits', () => {
  const letters = Array.from({ length: 300 }, (_, id) => ({
    kind: 'letter',
    id,
    text: 'x',
    photos: id < 21 ? [1, 2, 3] : [],
  }));
  const volumes = volumesOf([{ kind: 'letter', text: null }, ...letters.toReversed()]);
  expect(volumes).toMatchObject([
    { letters: 20, photos: 60 },
    { letters: 250, photos: 3 },
    { letters: 30 },
  ]);
  expect(volumes.flatMap(({ messages }) => messages)).toEqual(letters);
});
