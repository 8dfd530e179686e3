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

test('Home says how long is left and when you next meet, without scrolling', async ({ page }) => {
  const events = ['visit', 'leave', 'daypass', 'overnight'].map((type, index) => ({
    id: type,
    soldierId: 'a',
    type,
    title: '',
    start: `2025-06-0${index + 1}`,
  }));
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, '/', { saved: { ...withSoldier(), events } });
  await expect(page.getByTestId('countdown')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('entry').nth(3)).toBeInViewport({ ratio: 1 });
});

test('a second soldier is added and switched to, and deleting both returns to onboarding', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Add a soldier');
  await field(page, 'Nickname').fill('<b>{{name}}');
  await page.getByRole('combobox', { name: 'Service category' }).selectOption('social');
  await field(page, 'Call-up date').fill('20230922');
  await press(page, 'Add');
  await expect(page.getByRole('heading', { name: 'Waiting for <b>{{name}}' })).toBeVisible();
  await expect(page.getByTestId('discharge')).toHaveText(/Release date.*2025\.06\.21/);

  await press(page, 'Switch soldier');
  await page.getByRole('button', { name: /민준/ }).click();
  await expect(page.getByTestId('discharge')).toContainText('2025.09.03');

  for (const name of ['민준', '<b>{{name}}']) {
    await press(page, 'Edit profile');
    await field(page, 'Birthday').fill('040508');
    await press(page, `Delete ${name}`);
    await expect(page.getByText(/events, leave, call notes and recordings/)).toBeVisible();
    await press(page, 'Delete');
  }
  await expect(page.getByRole('button', { name: 'Start counting' })).toBeVisible();
});
