import { plusDays } from '../../src/lib/dates/day';
import { aGrant, anEvent } from '../helpers/schedule';
import { withSoldier } from '../helpers/soldiers';
import { expect, field, openApp, press, test } from './app';

const LEAVE = anEvent('leave', '2025-05-22/2025-05-26', { title: 'Spring leave' });
const saved = { ...withSoldier({ anniversary: '2025-03-01' }), events: [LEAVE] };

const entries = (page, hasText) => page.getByTestId('entry').filter({ visible: true, hasText });

test('check 5: a leave that ends before it starts is blocked with a message', async ({ page }) => {
  await openApp(page, '/timeline');
  await press(page, 'Add an event');
  await field(page, 'Start date').fill('2025-05-22');
  await field(page, 'End date').fill('2025-05-21');
  await field(page, 'Title').fill('Spring leave');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('The end date is before the start date.');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Spring leave');

  await field(page, 'End date').fill('2025-05-26');
  await press(page, 'Save');
  await expect(entries(page, 'Spring leave')).toHaveText(/D-16.*May 22 – Mon, May 26 · 5 days/);
  await page.goto('/');
  await expect(page.getByTestId('next-meetings')).toHaveText(/D-16Spring leave/);
});

test('the timeline folds the past, filters, and undoes a delete by swipe or key', async ({
  page,
}) => {
  await openApp(page, '/timeline', { saved });
  await expect(entries(page).first()).toContainText('Spring leave');
  await press(page, '6 past dates');
  await expect(entries(page, 'Enlistment')).toContainText('D+428');
  await press(page, 'Occasions', 'radio');
  await expect(entries(page, '100 days together')).toContainText('D-33');
  await press(page, 'Meet-ups', 'radio');
  await expect(entries(page)).toHaveText([/Graduation/, /Spring leave/]);
  await press(page, '1 past date');

  await entries(page).hover({ position: { x: 300, y: 20 } });
  const { y } = await entries(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByText('Nothing is coming up')).toBeVisible();
  await press(page, 'Undo');
  await entries(page).press('Delete');
  await expect(entries(page)).toHaveCount(0);
});

test('a leave draws on two kinds, and overdrawing warns and still saves', async ({ page }) => {
  await openApp(page, '/leave', { saved: { ...saved, leave: [aGrant('reward', 1)] } });
  await press(page, 'Leave dates', 'tab');
  await entries(page).click();
  await press(page, 'Reward: one day more');
  await press(page, 'Reward: one day more');
  await expect(page.getByRole('alert')).toContainText('overdrawn by 1 day. You can still save.');
  await press(page, 'Save');

  await expect(entries(page)).toContainText('Regular 3 + Reward 2');
  await expect(page.getByRole('row', { name: /^Reward/ }).getByRole('cell')).toHaveText([
    '1',
    '0',
    '2',
    '-1',
  ]);
  await expect(page.getByTestId('leaveLeft')).toHaveText('20');
  await expect(page.getByTestId('onBase')).toHaveText('115');
});

test('desktop: the calendar stands beside its day, with ranges and holidays', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const events = [anEvent('leave', '2027-12-23/2027-12-27', { title: 'Winter leave' })];
  const now = '2027-12-01T12:00:00+09:00';
  await openApp(page, '/notes', {
    now,
    saved: { ...withSoldier({ enlistmentDate: '2027-01-04' }), events },
  });
  const christmas = page.getByRole('radio', { name: /Dec 25, 2027, Winter leave, Christmas/ });
  await christmas.click();
  await expect(entries(page)).toHaveText([/D-22Winter leave/]);

  const band = page.getByTestId('band').filter({ hasText: 'Winter leave' }).first();
  const day = await christmas.boundingBox();
  expect((await band.boundingBox()).width / day.width).toBeCloseTo(3, 1);
  expect((await entries(page).boundingBox()).x).toBeGreaterThan(day.x + day.width);

  await press(page, 'Today');
  await page.clock.setSystemTime('2049-12-01T12:00:00+09:00');
  await page.clock.fastForward('01:00');
  await expect(page.getByText('The holidays of 2049 are expected')).toBeVisible();
});

test('a long timeline draws only a few rows, under another screen too', async ({ page }) => {
  const events = Array.from({ length: 500 }, (_, index) => ({ ...LEAVE, id: `${index}` }));
  await openApp(page, '/timeline', { saved: { ...saved, events } });
  await entries(page).first().click();
  await press(page, 'Reward: one day more');
  await expect(entries(page)).toHaveCount(0);
  expect(await page.getByTestId('entry').count()).toBeLessThan(50);
});

test('desktop: Tab walks 40 events in order, Delete passes focus on, and arrows pick a day', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const events = Array.from({ length: 40 }, (_, index) =>
    anEvent('custom', plusDays('2025-05-07', index), { title: `No. ${index}.` })
  );
  await openApp(page, '/timeline', { saved: { ...saved, events } });
  const focused = page.locator(':focus');
  const keys = async (...names) => {
    for (const name of names) await page.keyboard.press(name);
  };
  await entries(page).first().focus();
  for (const { title } of events.slice(1)) {
    await keys('Tab');
    expect(await focused.textContent()).toContain(title);
  }
  await keys('Shift+Tab', 'Delete');
  await expect(entries(page, 'No. 38.')).toHaveCount(0);
  await expect(focused).toContainText('No. 39.');

  await keys('Enter');
  await page.getByRole('radio', { name: /Jun 15/ }).focus();
  await keys('ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowLeft', 'Enter');
  await expect(field(page, 'Start date')).toHaveValue('2025.07.05');
});

test('a small phone shows the next dates, and a tapped day’s events, without scrolling', async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const events = [LEAVE, anEvent('visit', '2025-05-31'), anEvent('custom', '2025-05-31')];
  await openApp(page, '/timeline', { saved: { ...saved, events } });
  await expect(entries(page).nth(2)).toBeInViewport({ ratio: 1 });
  await press(page, 'Open the calendar');
  await page.getByRole('radio', { name: /May 31/ }).click();
  await expect(page.getByRole('button', { name: /D-25 Event/ })).toBeInViewport({ ratio: 1 });
});
