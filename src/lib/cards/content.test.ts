import { expect, test } from 'vitest';

import { aSoldier } from '../../../test/helpers/soldiers';
import { planService } from '../service';
import { VERSIONS } from '../words/define';
import { cardContent } from './content';

const EVENTS = [
  { type: 'leave', start: '2024-07-01', end: '2024-07-04', confirmed: true },
  { type: 'visit', start: '2025-05-24', title: '민준 5.24 면회' },
].map((event) => ({ id: event.start, soldierId: 'a', title: '', ...event }));

function contentOn(today, shown = { name: true, dates: true }, own = {}) {
  const soldier = aSoldier({ birthday: '2003-05-06', anniversary: '2023-07-01', ...own });
  const lookBack = { days: 549, meetings: 2, daysTogether: 5, calls: 0, callSeconds: 0 };
  return cardContent(
    { soldier, plan: planService(soldier), events: EVENTS, lookBack, today, language: 'ko' },
    shown
  );
}

test('offers each number that the day has', () => {
  const values = (...day) => Object.values(contentOn(...day).numbers).map(({ value }) => value);
  expect(values('2025-05-06')).toEqual(['D-120', 'D-18', '676일', '78.1%']);
  expect(values('2024-03-01', undefined, { version: 'parent' })).toEqual(['D-3']);
});

test('the grid has a dot for each day, and marks only the meetings that have been', () => {
  const { days } = contentOn('2025-05-06').grid;
  const count = (kind) => days.filter((day) => day === kind).length;
  expect(['served', 'together', 'ahead'].map(count)).toEqual([425, 4, 120]);
});

test('an occasion has a card on its day, and the look back from discharge on, with no zeros', () => {
  expect(contentOn('2025-06-01')).toMatchObject({
    occasion: { title: '병장 진급' },
    lookBack: undefined,
  });
  expect(contentOn('2025-09-04')).toMatchObject({
    occasion: undefined,
    lookBack: { title: '549일의 기다림', totals: [{ value: '2번' }, { value: '5일' }] },
  });
});

test.each(VERSIONS)('what is left out appears on no card of the %s version', (version) => {
  for (const day of ['2025-05-06', '2025-09-03']) {
    const said = (shown) => JSON.stringify(contentOn(day, shown, { version }));
    expect(said({ name: true, dates: true })).toMatch(/민준.*2025\.09\.03/);
    expect(said({ name: false, dates: true })).not.toContain('민준');
    expect(said({ name: true, dates: false })).not.toMatch(/202\d\.|5\.24/);
  }
});
