import { anEvent } from '../helpers/schedule';
import { withSoldier } from '../helpers/soldiers';
import { expect, field, openApp, press, test } from './app';

async function onboard(page, enlistmentDate) {
  await openApp(page, '/', { saved: {} });
  await field(page, 'Nickname').fill('Minjun');
  await field(page, 'Enlistment date').fill(enlistmentDate);
  await press(page, 'Start counting');
}

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('check 1: army from 2024-03-04 is discharged on 2025-09-03 after 549 days', async ({
    page,
  }) => {
    await onboard(page, '2024-03-04');
    await expect(page.getByTestId('discharge')).toContainText('2025.09.03');
    await expect(page.getByTestId('total-days')).toHaveText('549');
    const percent = page.getByTestId('percent');
    await expect(percent).toHaveText(/^78\.19\d{5}%$/);
    await expect(percent).not.toHaveText(await percent.innerText());

    await page.reload();
    await press(page, 'Edit profile');
    await expect(field(page, 'Enlistment date')).toHaveValue('2024.03.04');
  });
});

test('check 2: an override adds seven days and a badge, and a reset undoes it', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByTestId('remaining-days')).toHaveText('120');
  await press(page, 'Edit profile');
  await field(page, 'Discharge date').fill('2025-09-10');
  await press(page, 'Save');
  await expect(page.getByTestId('discharge')).toHaveText(/Adjusted.*2025\.09\.10/);
  await expect(page.getByTestId('remaining-days')).toHaveText('127');

  await press(page, 'Edit profile');
  await press(page, 'Reset to calculated: Discharge date');
  await press(page, 'Save');
  await expect(page.getByTestId('discharge')).toContainText('2025.09.03');
  await expect(page.getByTestId('discharge')).not.toContainText('Adjusted');
});

test('check 3: a future enlistment shows 0.00% and the days to it', async ({ page }) => {
  await onboard(page, '250605');
  await expect(page.getByTestId('percent')).toHaveText('0.00%');
  await expect(page.getByTestId('countdown')).toHaveText(/D-30\s*to enlistment/);
});

test('check 4: an enlistment two years ago shows Discharged and 100%', async ({ page }) => {
  await onboard(page, '2023년 5월 6일');
  await expect(page.getByTestId('countdown')).toContainText('Discharged');
  await expect(page.getByTestId('percent')).toHaveText('100.00%');
  await expect(page.getByTestId('remaining-days')).toHaveText('0');
});

test('Home fits 390 × 844 with its main button on every kind of day', async ({ page }) => {
  const events = ['visit', 'leave', 'daypass', 'overnight', 'training'].map((type, index) =>
    anEvent(type, `2025-06-1${index}`, { confirmed: true })
  );
  const appearance = { themeId: 'bear', fontId: 'notebook' };
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, '/', { saved: { ...withSoldier(), events, appearance } });
  await expect(page.getByTestId('entry').nth(3)).toBeInViewport({ ratio: 1 });

  for (const [day, lead] of [
    ['2024-02-26', '7 days to enlistment'],
    ['2024-03-19', 'Recruit, week 3'],
    ['2025-06-01', 'Promotion to Sergeant'],
    ['2025-06-11', 'On leave'],
    ['2025-06-14', 'In training'],
    ['2025-09-03', 'Discharge day!'],
    ['2026-01-05', 'Reserve Sergeant'],
  ]) {
    await page.clock.setSystemTime(`${day}T12:00:00+09:00`);
    await page.clock.fastForward('01:00');
    await expect(page.getByTestId('today')).toContainText(lead);
    await expect(page.getByTestId('quote')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('home-buttons')).toBeInViewport({ ratio: 1 });
  }
});

test('the pay table keeps its columns in English at 360 wide', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openApp(page, '/pay');
  const edges = await page
    .getByRole('cell')
    .evaluateAll((cells) => cells.map((cell) => Math.round(cell.getBoundingClientRect().right)));
  expect(new Set(edges).size).toBe(2);
});

test('a second soldier is added and switched to, and deleting both returns to onboarding', async ({
  page,
}) => {
  await openApp(page, '/more');
  await page.getByRole('button', { name: 'Add a soldier' }).click();
  await field(page, 'Nickname').fill('<b>{{name}}');
  await page.getByRole('combobox', { name: 'Service category' }).selectOption('social');
  await field(page, 'Call-up date').fill('20230922');
  await press(page, 'Add');
  await expect(page.getByRole('heading', { name: 'Waiting for <b>{{name}}' })).toBeVisible();
  await expect(page.getByTestId('discharge')).toHaveText(/Release date.*2025\.06\.21/);

  await press(page, 'Switch soldier');
  await page.getByRole('dialog').getByRole('button', { name: /민준/ }).click();
  await expect(page.getByTestId('discharge')).toContainText('2025.09.03');

  for (const name of ['민준', '<b>{{name}}']) {
    await press(page, 'Edit profile');
    await field(page, 'His birthday').fill('040508');
    await press(page, `Delete ${name}`);
    await expect(page.getByText(/events, leave, call notes and recordings/)).toBeVisible();
    await press(page, 'Delete');
  }
  await expect(page.getByRole('button', { name: 'Start counting' })).toBeVisible();
});
