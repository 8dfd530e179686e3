import sharp from 'sharp';

import { expect, openApp, press, test } from './app';
import { coloursAt, download, quarters } from './pictures';

test('card: her photo is saved 1080 wide in each shape, without the name or dates', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Make a card');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Photo', 'radio');
  const buffer = await quarters(1200, 1200).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'us.jpg', mimeType: 'image/jpeg', buffer });
  await press(page, 'Use this');

  const card = page.getByTestId('card');
  await expect(card).toHaveText(/Waiting for 민준.*D-120.*2025\.09\.03Majung$/);
  await press(page, 'Show the name', 'switch');
  await press(page, 'Show dates', 'switch');
  await expect(card).toHaveText('Waiting for youDischargeD-120Majung');

  for (const [shape, height] of Object.entries({ '9:16': 1920, '4:5': 1350, '1:1': 1080 })) {
    await press(page, shape, 'radio');
    const { png } = await download(page, 'Save picture');
    expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 1080, height });
    expect(await coloursAt(png, [2, 2], [97, 2], [2, 52], [97, 52])).toEqual([
      'red',
      'green',
      'blue',
      'yellow',
    ]);
  }
});

test('card: an occasion on Home leads to its card in one tap', async ({ page }) => {
  await openApp(page, '/', { now: '2025-06-01T12:00:00+09:00' });
  await page.getByTestId('today').click();
  await expect(page.getByTestId('card')).toContainText('Promotion to Sergeant');
});
