import sharp from 'sharp';
import { expect, test } from 'vitest';

import { sourceOf } from '../../../test/helpers/bytes';
import { isCutShort } from './cut-short';

const pixels = Buffer.from(Array.from({ length: 64 * 64 * 3 }, (_, at) => (at * at) % 251));
const picture = (format, options) =>
  sharp(pixels, { raw: { width: 64, height: 64, channels: 3 } })
    .toFormat(format, options)
    .toBuffer();
const cutShort = (bytes) => isCutShort(sourceOf(bytes));

test.each([['jpeg'], ['jpeg', { progressive: true }], ['png'], ['webp']])(
  'a %s is whole only with its last byte',
  async (format, options) => {
    const whole = await picture(format, options);
    expect(await cutShort(whole)).toBe(false);
    for (const length of [30, whole.length >> 1, whole.length - 1]) {
      expect(await cutShort(whole.subarray(0, length))).toBe(true);
    }
  }
);

test('a thumbnail’s end is not taken for the photo’s, and a video after the photo is no damage', async () => {
  const jpeg = await picture('jpeg');
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(jpeg.length + 2, 4);
  const photo = Buffer.concat([header, jpeg, jpeg.subarray(2)]);
  expect(await cutShort(photo.subarray(0, -100))).toBe(true);
  expect(await cutShort(Buffer.concat([photo, Buffer.alloc(256 * 1024 - 1, 7)]))).toBe(false);
});
