/** Pictures that a test hands to the app, and reading those that the app saves. */
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { press } from './app';

const COLOURS = { '100': 'red', '010': 'green', '001': 'blue', '110': 'yellow' };

/** Red and green above blue and yellow. */
export function quarters(width, height) {
  const pixels = Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0]);
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

/** The colours at places given in hundredths of the picture's width and height. */
export async function coloursAt(png, ...places) {
  const pixels = await sharp(png).resize(100, 100, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return places.map(([x, y]) => {
    const at = (y * 100 + x) * 3;
    return COLOURS[[...pixels.subarray(at, at + 3)].map((value) => Number(value > 127)).join('')];
  });
}

export async function download(page, button) {
  const started = page.waitForEvent('download');
  await press(page, button);
  const file = await started;
  return { name: file.suggestedFilename(), png: await readFile(await file.path()) };
}
