import { THEMES } from '../../src/constants/themes';
import { channels } from '../../src/lib/colour';
import { quoteOn } from '../../src/lib/quotes';
import { planService } from '../../src/lib/service';
import { aSoldier, withSoldier } from '../helpers/soldiers';
import { expect, field, goTo, openApp, press, storedText, test } from './app';
import { chooseFile } from './files';
import { quarters } from './pictures';

const rgb = (hex) => `rgb(${channels(hex).join(', ')})`;
const title = (page) => page.getByRole('heading', { level: 1 });

/** As if it were chosen in another window. */
const switchTheme = (page, themeId) =>
  page.evaluate((id) => {
    const key = 'majung:appearance';
    localStorage[key] = localStorage[key].replace(/(?<="themeId":")\w+/, id);
    dispatchEvent(new StorageEvent('storage', { key, storageArea: localStorage }));
  }, themeId);

const EVENTS = [
  { type: 'visit', start: '2025-05-10' },
  { type: 'leave', start: '2025-05-24', end: '2025-05-27' },
].map((event) => ({ id: event.start, soldierId: 'a', title: '', ...event }));

test('theme: a new partner starts on a warm one, and sees another as she picks it', async ({
  page,
}) => {
  await openApp(page, '/', { saved: {} });
  await expect(page.getByRole('radio', { name: 'Blossom' })).toBeChecked();
  await expect(title(page)).toHaveCSS('color', rgb(THEMES.blossom.day.palette.text));

  await press(page, 'Voyage', 'radio');
  await expect(page.getByTestId('scene-sea')).toBeVisible();
  await expect(title(page)).toHaveCSS('color', rgb(THEMES.sea.day.palette.text));
  await field(page, 'Nickname').fill('민준');
  await field(page, 'Enlistment date').fill('2024-03-04');
  await press(page, 'Start counting');
  await expect(page.getByTestId('theme-sea')).toBeVisible();
  expect(await storedText(page, 'appearance')).toContain('"sea"');
});

test('theme: each dresses the whole app by day and night, and Home fits the screen', async ({
  page,
}) => {
  await openApp(page, '/customise', {
    saved: { ...withSoldier({ anniversary: '2023-07-01' }), events: EVENTS },
  });
  await expect(page.getByRole('radio', { name: 'Notebook', exact: true })).toBeChecked();
  await chooseFile(
    page,
    /^Choose a photo/,
    await quarters(400, 400).jpeg().toBuffer(),
    'image/jpeg'
  );
  await press(page, 'Use this');
  await expect(page.getByRole('radio', { name: 'My photo' })).toBeChecked();

  const quote = quoteOn(planService(aSoldier()), '2025-05-06', 'partner', 'en');
  const cheer = page.getByRole('button', { name: /cheer/i });
  const tab = page.getByRole('tab', { name: 'Home' }).getByText('Home');
  async function expectDressed({ palette }) {
    await expect(title(page)).toHaveCSS('color', rgb(palette.text));
    await expect(cheer.locator('..')).toHaveCSS('background-color', rgb(palette.accent));
    await expect(tab).toHaveCSS('color', rgb(palette.accent));
  }

  await goTo(page, '/');
  for (const [id, { day }] of Object.entries(THEMES)) {
    await switchTheme(page, id);
    await expectDressed(day);
    for (const lowest of [page.getByText(quote), cheer])
      await expect(lowest, id).toBeInViewport({ ratio: 1 });
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectDressed(THEMES.photo.night);
});
