import sharp from 'sharp';

import { withSoldier } from '../helpers/soldiers';
import { expect, openApp, press, test } from './app';
import { chooseFile } from './files';
import { coloursAt, download, quarters } from './pictures';

/** The mean difference between two pictures' pixels, from 0 to 255, at one small size. */
async function difference(one, other) {
  const [first, second] = await Promise.all(
    [one, other].map((image) => image.resize(32, 8, { fit: 'fill' }).removeAlpha().raw().toBuffer())
  );
  return first.reduce((sum, value, at) => sum + Math.abs(value - second[at]), 0) / first.length;
}

const choosePhoto = (page, bytes) => chooseFile(page, /^Choose a photo/, bytes, 'image/jpeg');

const capture = (page) => download(page, 'Save the calculator as a picture');

test('check 11: the saved PNG shows the calculator', async ({ page }) => {
  const appearance = { themeId: 'bear', fontId: 'notebook' };
  await openApp(page, '/', { saved: { ...withSoldier(), appearance } });
  const { name, png } = await capture(page);
  expect(name).toBe('majung-2025-05-06.png');
  await expect(page.getByText('Picture downloaded')).toBeVisible();

  const card = page.getByTestId('capture');
  await expect(card.getByRole('button')).toHaveCount(0);
  const frame = await card.boundingBox();
  expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: frame.width * 3 });

  const parts = ['2025.09.03', 'D-120', '549'].map((text) => card.getByText(text, { exact: true }));
  for (const part of [...parts, card.locator('svg').first()]) {
    const { x, y, width, height } = await part.boundingBox();
    const [left, top, across, down] = [x - frame.x, y - frame.y, width, height].map((points) =>
      Math.round(points * 3)
    );
    const saved = () => sharp(png).extract({ left, top, width: across, height: down });
    const shown = await part.screenshot();
    const blank = await sharp(shown).resize(1, 1, { fit: 'fill' }).toBuffer();
    expect(await difference(saved(), sharp(shown))).toBeLessThan(
      (await difference(saved(), sharp(blank))) / 2
    );
  }
});

test('an 8000 × 6000 photo taken sideways becomes an upright background', async ({ page }) => {
  const photo = quarters(8000, 6000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await openApp(page, '/customise');
  await choosePhoto(page, await photo);
  await press(page, 'Use this');
  await expect(page.getByRole('radio', { name: 'My photo' })).toBeChecked();

  await page.goto('/');
  await expect(page.getByTestId('photo')).toHaveJSProperty('naturalWidth', 1440);
  const { png } = await capture(page);
  expect(await coloursAt(png, [25, 20], [75, 20])).toEqual(['blue', 'red']);
});

test('the logo is the square that was dragged and zoomed to, and marks the messenger button', async ({
  page,
}) => {
  await openApp(page, '/logo');
  await choosePhoto(page, Buffer.from('Not a picture'));
  await expect(page.getByText(/does not open as a picture/)).toBeVisible();
  const photo = await quarters(2400, 1800).jpeg().toBuffer();
  await choosePhoto(page, photo.subarray(0, photo.length >> 1));
  await expect(page.getByText(/photo is damaged/)).toBeVisible();

  // With no extension, the browser gives it no picture's type.
  await chooseFile(page, /^Choose a photo/, photo);
  const frame = page.getByTestId('crop');
  for (const key of ['+', '+', ...Array(5).fill('ArrowDown')]) await frame.press(key);
  await frame.hover();
  const { x, y, width, height } = await frame.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 4, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await press(page, 'Use this');

  // The quarters now meet 25% across and 78% down.
  const { png } = await download(page, 'Save as PNG');
  expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 512, height: 512 });
  expect(await coloursAt(png, [21, 74], [29, 74], [21, 82], [29, 82])).toEqual([
    'red',
    'green',
    'blue',
    'yellow',
  ]);

  await press(page, 'KakaoTalk', 'radio');
  await expect(page.getByRole('radio', { name: 'KakaoTalk' })).toBeChecked();
  await page.goto('/more');
  const button = page.getByRole('button', { name: 'Open KakaoTalk' });
  await expect(button.getByTestId('photo')).toHaveJSProperty('naturalWidth', 512);
  await page.evaluate(() => (window.open = (address) => void (window.opened = address)));
  await button.click();
  expect(await page.evaluate(() => window.opened)).toMatch(/id=com\.kakao\.talk$|id362057947$/);
});

test('a font is fetched only when chosen, and its digits are all one width', async ({ page }) => {
  const fetched = [];
  page.on('request', (request) => request.resourceType() === 'font' && fetched.push(request.url()));
  await openApp(page, '/customise');
  const percent = page.getByTestId('percent');

  for (const [name, family] of [
    ['Gowun Dodum', 'GowunDodum'],
    ['Jua', 'Jua'],
    ['Do Hyeon', 'DoHyeon'],
    ['Gaegu', 'Gaegu'],
    ['Pretendard', 'Pretendard'],
    ['Notebook (default)', 'IBMPlexMono'],
  ]) {
    const usual = ['Pretendard', 'IBMPlexMono'].includes(family);
    if (!usual) expect(fetched.join()).not.toContain(family);
    await press(page, name, 'radio');
    await expect(percent).toHaveCSS('font-family', new RegExp(`^${family}`));
    await expect.poll(() => fetched.join()).toContain(family);

    const widths = await percent.evaluate(async (element) => {
      await document.fonts.ready;
      return [...'0123456789'].map((digit) => {
        const probe = element.appendChild(document.createElement('span'));
        probe.textContent = digit;
        const { width } = probe.getBoundingClientRect();
        probe.remove();
        return width;
      });
    });
    expect(Math.max(...widths) - Math.min(...widths), name).toBeLessThan(0.1);
  }
  expect(new Set(fetched.map((url) => new URL(url).origin))).toEqual(
    new Set([new URL(page.url()).origin])
  );
});
