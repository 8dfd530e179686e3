import sharp from 'sharp';

import { withSoldier } from '../helpers/soldiers';
import { plainImage } from '../server/images';
import { expect, field, openApp, press, test } from './app';
import { chooseFile } from './files';

test('check 6: with 120 days left the distance widget reads 120m', async ({ page }) => {
  await openApp(page, '/widgets');
  await press(page, 'Distance', 'radio');
  for (const size of ['small', 'medium', 'lock']) {
    await expect(page.getByTestId(`widget-${size}`).getByText('120m')).toBeVisible();
  }
  await page.clock.fastForward('12:00:00');
  await expect(page.getByTestId('widget-medium').getByText('119m')).toBeVisible();
});

test('widget target: the next leave and a chosen date are kept, and move on when they pass', async ({
  page,
}) => {
  const events = [
    { id: 'e', soldierId: 'a', type: 'leave', title: '', start: '2025-05-24', confirmed: true },
  ];
  await openApp(page, '/widgets', { saved: { ...withSoldier(), events } });
  const widget = page.getByTestId('widget-medium');
  await press(page, 'Gomi', 'radio');
  await press(page, 'Next meeting', 'radio');
  await expect(widget).toHaveAccessibleName(/Leave D-18$/);

  await press(page, 'Basic', 'radio');
  await press(page, 'A date I choose', 'radio');
  await field(page, 'What is the day?').fill('Jeju');
  await field(page, 'Date').fill('5.10');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Saved');

  await page.reload();
  await press(page, 'Basic', 'radio');
  await expect(widget).toHaveAccessibleName(/Jeju D-4$/);
  await page.clock.fastForward(19 * 86_400_000);
  await expect(widget).toHaveAccessibleName(/Discharge D-101$/);
  await press(page, 'Gomi', 'radio');
  await expect(page.getByRole('radio', { name: 'Next meeting' })).toBeChecked();
  await expect(widget).toHaveAccessibleName(/Discharge D-101$/);
});

test('a typed colour shows at once under readable text, and is kept', async ({ page }) => {
  await openApp(page, '/widgets');
  const metres = page.getByTestId('widget-small').getByText('120m');
  await expect(metres).toHaveCSS('color', 'rgb(26, 28, 22)');
  await field(page, 'Colour code').fill('03a');
  await expect(metres.locator('..')).toHaveCSS('background-color', 'rgb(0, 51, 170)');
  await expect(metres).toHaveCSS('color', 'rgb(250, 248, 241)');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Saved');

  await page.reload();
  await expect(field(page, 'Colour code')).toHaveValue('#0033AA');
});

test('an 8000 × 6000 photo is shrunk before a widget gets it, and shaded under the text', async ({
  page,
}) => {
  const buffer = await plainImage(8000, 6000, 'white').jpeg().toBuffer();
  await openApp(page, '/widgets');
  await press(page, 'Photo', 'radio');
  await chooseFile(page, 'Choose a photo', buffer, 'image/jpeg');
  await press(page, 'Use this');

  const photo = page.getByTestId('widget-small').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 540);
  await expect(photo).toHaveJSProperty('naturalHeight', 540);
  const besideText = await sharp(await photo.screenshot())
    .resize(100, 100)
    .extract({ left: 80, top: 80, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(besideText[0]).toBeLessThan(110);
});
