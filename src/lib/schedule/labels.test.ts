import { expect, test } from 'vitest';

import { anEvent, aServing } from '../../../test/helpers/schedule';
import { entryLabels, fittingLabel } from './labels';
import { allEntries } from './milestones';

const serving = aServing({ birthday: '2003-07-02', anniversary: '2023-05-20' });

test('a label gives way to a briefer one, and then to none', () => {
  const labels = entryLabels(
    anEvent('leave', '2025-05-22', { title: '신병 위로 휴가' }),
    serving,
    'ko'
  );
  expect([9, 4, 1].map((room) => fittingLabel(labels, room))).toEqual([
    '신병 위로 휴가',
    '휴가',
    undefined,
  ]);
});

test('each Korean milestone has a label for one day of the narrowest phone', () => {
  const labels = allEntries(serving, [], '2025-05-06').map((entry) =>
    fittingLabel(entryLabels(entry, serving, 'ko'), 3.6)
  );
  expect(labels).not.toContain(undefined);
  expect(labels).toEqual(
    expect.arrayContaining(['입대', '병장', 'D-100', '700일', '2주년', '생일'])
  );
});
