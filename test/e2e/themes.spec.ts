import { THEMES } from '../../src/constants/themes';
import { channels } from '../../src/lib/colour';
import { quoteOn } from '../../src/lib/quotes';
import { planService } from '../../src/lib/service';
import { themeWords } from '../../src/locales/themes';
import { aSoldier, withSoldier } from '../helpers/soldiers';
import { expect, field, goTo, openApp, press, storedText, test } from './app';
import { chooseFile } from './files';
import { quarters } from './pictures';

const rgb = (hex) => `rgb(${channels(hex).join(', ')})`;
const title = (page) => page.getByRole('heading', { level: 1 });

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
  for (const [index, id] of Object.keys(THEMES).entries()) {
    const night = index % 2 === 1;
    const { palette } = THEMES[id][night ? 'night' : 'day'];
    await page.emulateMedia({ colorScheme: night ? 'dark' : 'light' });
    await goTo(page, '/customise');
    await press(page, themeWords.tables.en[id], 'radio');
    await expect(title(page)).toHaveCSS('color', rgb(palette.text));
    await goTo(page, '/');

    const cheer = page.getByRole('button', { name: /cheer/i });
    await expect(cheer).toBeInViewport({ ratio: 1 });
    await expect(cheer.locator('..')).toHaveCSS('background-color', rgb(palette.accent));
    await expect(page.getByRole('tab', { name: 'Home' }).getByText('Home')).toHaveCSS(
      'color',
      rgb(palette.accent)
    );
    await expect(page.getByText(quote), id).toBeInViewport({ ratio: 1 });
  }
});
