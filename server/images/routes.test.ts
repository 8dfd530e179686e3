import sharp from 'sharp';
import { expect, test } from 'vitest';

import { testServer } from '../../test/server/harness';
import { plainImage } from '../../test/server/images';

const server = testServer();

async function stored(file) {
  const { body } = await (await server.member()).post('/images', file);
  return server.guest.get(body.url);
}

const pixelOf = async (jpeg, left, top) => [
  ...(await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];
const near = (colour) => colour.map((channel) => expect.closeTo(channel, -1.5));

test('fault: a photo with GPS tags and a rotation flag is stored upright, with no metadata', async () => {
  const redHalf = await plainImage(40, 40, 'red').png().toBuffer();
  const photo = await plainImage(80, 40, 'blue')
    .composite([{ input: redHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'A camera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 6/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const { bytes, headers } = await stored(photo);
  const metadata = await sharp(bytes).metadata();
  expect(headers.get('Content-Type')).toBe('image/jpeg');
  expect(metadata).toMatchObject({ width: 40, height: 80 });
  for (const kind of ['exif', 'xmp', 'iptc', 'icc', 'orientation'])
    expect(metadata[kind]).toBeUndefined();
  // A quarter turn clockwise brings the left half to the top.
  expect(await pixelOf(bytes, 20, 10)).toEqual(near([255, 0, 0]));
  expect(await pixelOf(bytes, 20, 70)).toEqual(near([0, 0, 255]));
});

test("a camera's twelve megapixels are shrunk, and transparency becomes white", async () => {
  const large = await stored(await plainImage(4032, 3024).jpeg().toBuffer());
  expect(await sharp(large.bytes).metadata()).toMatchObject({ width: 1600, height: 1200 });
  const clear = await stored(await plainImage().ensureAlpha(0).webp().toBuffer());
  expect(await pixelOf(clear.bytes, 5, 5)).toEqual(near([255, 255, 255]));
});

test('fault: a long screenshot stays wide enough to read', async () => {
  const { bytes } = await stored(await plainImage(1080, 10_000).jpeg().toBuffer());
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 720, height: 6667 });
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('not an image')],
  [
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a JPEG cut short',
    async () => (await plainImage(800, 800).jpeg().toBuffer()).subarray(0, 1500),
  ],
])('%s is refused', async (_, file) => {
  expect(await (await server.member()).post('/images', await file())).toMatchObject({
    status: 400,
    code: 'badImage',
  });
});

test('an upload serves one post of its uploader, and goes with that post', async () => {
  const [owner, other] = await server.members(2);
  const upload = async (width) =>
    owner.post('/images', await plainImage(width, 20).png().toBuffer(), {
      'Idempotency-Key': 'one-upload',
    });
  const image = (await upload(40)).body;
  expect((await upload(40)).body).toEqual(image);
  expect((await upload(50)).code).toBe('keyReused');

  const post = (user) => user.post('/posts', { text: 'Look', imageId: image.id });
  expect((await post(other)).code).toBe('imageExpired');
  const { body } = await post(owner);
  expect(body).toMatchObject({ imageUrl: image.url, imageRatio: 2 });
  expect((await post(owner)).code).toBe('imageExpired');

  await owner.delete(`/posts/${body.id}`);
  expect((await owner.get(image.url)).status).toBe(404);
});
