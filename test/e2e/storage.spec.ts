import { expect, field, openApp, press, storedText, test } from './app';

test('an entry that is cut short is explained and kept, and the rest opens', async ({ page }) => {
  const cutShort = '{"version":1,"data":[{"id":"first","title":"첫 휴';
  await page.addInitScript((text) => (localStorage['majung:events'] ??= text), cutShort);
  await openApp(page);
  await expect(page.getByText('What was saved is cut short or damaged.')).toBeVisible();

  await press(page, 'Set aside and go on');
  await press(page, 'Set aside');
  await expect(page.getByTestId('countdown')).toHaveText('D-120');
  expect(await storedText(page, 'events')).toBe(cutShort);
});

test('fault: full storage is reported, and the text saves once there is room', async ({ page }) => {
  await openApp(page, '/event');
  const soldiers = await storedText(page, 'soldiers');
  await field(page, 'Start date').fill('2025-05-10');
  await field(page, 'Title').fill('First leave');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // Half as much may still fit.
      }
    }
  });

  await press(page, 'Save');
  await expect(page.getByText(/Not saved\. Free some storage/).first()).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('First leave');
  expect(await storedText(page, 'soldiers')).toBe(soldiers);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await press(page, 'Save');
  await expect.poll(() => storedText(page, 'events')).toContain('First leave');
});

test('the page shows the saved countdown before any of the app has loaded', async ({ page }) => {
  test.skip(Boolean(process.env.E2E_BASE_URL), 'Only a release has the splash');
  await openApp(page);
  await page.route('**/_expo/**/*.js', () => {});
  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('#splash')).toHaveText(/민준.*2025\.09\.03.*D-120.*78\.19%/s);
});

test('a first visit whose second script fails says so, and goes on once it arrives', async ({
  page,
}) => {
  test.skip(Boolean(process.env.E2E_BASE_URL), 'Only a release has these scripts');
  await page.route('**/later-*.js', (route) => route.abort());
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await page.unrouteAll();
  await page.clock.fastForward(5000);
  await expect(field(page, 'Enlistment date')).toBeVisible();
});
