/** Requests that would exhaust memory, sent to a server process under the heap cap of `npm start`. */
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { crc32, gzipSync } from 'node:zlib';

import { afterEach, beforeAll, expect, test } from 'vitest';

import { IMAGE_MAX_BYTES } from '../src/lib/api/images';
import { apiClient } from '../test/server/client';
import { eventually, testServer } from '../test/server/harness';
import { plainImage } from '../test/server/images';

const server = testServer();
let capped, token, user;

beforeAll(async () => {
  capped = await server.spawn();
  ({ token } = await server.member());
  user = apiClient(capped.url, token);
});

afterEach(async () => {
  expect((await user.get('/health')).status).toBe(200);
  expect(await capped.memory()).toBeLessThan(300);
});

/** Sends the first bytes of a body, and never the rest. */
function startSending(path, bytes, headers = {}) {
  const sending = request(capped.url + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, ...headers },
  });
  sending.on('error', () => {}).write(Buffer.alloc(bytes, ' '));
  return sending;
}

/** A small PNG whose header claims another size. */
async function pngClaiming(width, height) {
  const png = await plainImage().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test.each([
  ['/posts', 'a gigabyte', { 'Content-Length': 2 ** 30 }],
  ['/posts', 'no stated length', {}],
  ['/images', 'a gigabyte', { 'Content-Length': 2 ** 30 }],
  ['/images', 'no stated length', {}],
])('fault: a body for %s of %s is refused before it ends', async (path, _, headers) => {
  const sending = startSending(path, IMAGE_MAX_BYTES + 1, headers);
  const [response] = await once(sending, 'response');
  expect([response.statusCode, (await json(response)).error.code]).toEqual([413, 'tooLarge']);
  sending.destroy();
});

test('fault: a compressed body is refused without being inflated', async () => {
  const compressed = gzipSync(`{"text": "Hello"${' '.repeat(10_000_000)}}`);
  expect((await user.post('/posts', compressed, { 'Content-Encoding': 'gzip' })).code).toBe(
    'malformed'
  );
});

test('fault: JSON nested 60,000 deep is refused in a field, and dropped beside one', async () => {
  const deep = '['.repeat(60_000) + ']'.repeat(60_000);
  const send = (body) => user.post('/posts', body, { 'Idempotency-Key': 'deep-json' });
  expect((await send(`{"text": ${deep}}`)).body.error.fields).toEqual({ text: 'invalid' });
  expect((await send(`{"text": "Hello", "extra": ${deep}}`)).status).toBe(201);
});

test.each([
  [60_000, 60_000],
  [4_000, 4_000],
  [1_000_000, 10],
])('fault: an image of %i × %i pixels is refused from its header', async (width, height) => {
  expect((await user.post('/images', await pngClaiming(width, height))).code).toBe('imageTooLarge');
});

test('fault: an interlaced image, which is decoded whole, may have a quarter of the pixels', async () => {
  const upload = async (...size) =>
    user.post(
      '/images',
      await plainImage(...size)
        .jpeg({ progressive: true })
        .toBuffer()
    );
  expect((await upload(2048, 1536)).status).toBe(201);
  expect((await upload(2048, 1537)).code).toBe('imageTooLarge');
});

test('fault: uploads past the memory set aside for them are told to wait, until others break off', async () => {
  const photo = await plainImage().jpeg().toBuffer();
  const upload = async () => (await user.post('/images', photo)).status;
  const stalled = Array.from({ length: 9 }, () =>
    startSending('/images', 1000, { 'Content-Length': 4 * 1024 * 1024 })
  );
  await Promise.any(stalled.map((sending) => once(sending, 'response')));
  expect(await upload()).toBe(503);
  for (const sending of stalled) sending.destroy();
  await eventually(upload).toBe(201);
});
