import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { weatherClient } from './client';

const SEOUL = { lat: 37.6, lng: 127 };
const UNAVAILABLE = { code: 'weatherUnavailable' };
let answer, asked, now, client;

const reply =
  (status, body, headers = {}) =>
  (response) =>
    response.writeHead(status, headers).end(JSON.stringify(body));
const current = (temperature_2m, weather_code) =>
  reply(200, { current: { temperature_2m, weather_code } });
const source = createServer((request, response) => {
  asked.push(request.url);
  answer(response);
});
const connect = (timeoutMs?) =>
  weatherClient(`http://127.0.0.1:${source.address().port}/meteo/`, () => new Date(now), timeoutMs);

beforeAll(async () => void (await once(source.listen(0, '127.0.0.1'), 'listening')));
afterAll(() => source.close().closeAllConnections());
beforeEach(() => {
  [answer, asked, now] = [current(-3.4, 71), [], 0];
  client = connect();
});

test('speaks the protocol, once for callers who ask together', async () => {
  const readings = await Promise.all([client.read(SEOUL), client.read(SEOUL)]);
  expect(readings).toEqual(Array(2).fill({ tempC: -3.4, condition: 'snow' }));
  expect(asked).toEqual([
    '/meteo/v1/forecast?latitude=37.6&longitude=127.0&current=temperature_2m,weather_code',
  ]);
});

test.each([
  [0, 0, 'clear'],
  [5, 3, 'cloud'],
  [5, 48, 'fog'],
  [5, 57, 'drizzle'],
  [5, 82, 'rain'],
  [5, 99, 'thunder'],
  [5, 42, null],
  [0, null, null],
  [null, 85, 'snow'],
])('%s° with code %s reads as %s', async (tempC, code, condition) => {
  answer = current(tempC, code);
  expect(await client.read(SEOUL)).toEqual({ tempC, condition });
});

test.each([
  ['two nulls', current(null, null)],
  ['a 400', reply(400, { error: true, reason: 'Latitude must be in range' })],
  ['another shape', reply(200, { hourly: [] })],
  ['a page of HTML', (response) => response.end('<html>')],
  ['a dropped connection', (response) => response.destroy()],
])(
  'fault: %s from the weather source is no reading, and the next call recovers',
  async (_, fault) => {
    answer = fault;
    await expect(client.read(SEOUL)).rejects.toMatchObject(UNAVAILABLE);
    answer = current(1, 0);
    expect((await client.read(SEOUL)).tempC).toBe(1);
  }
);

test.each([
  ['from the start', () => {}],
  ['in mid-answer', (response) => response.write('{"current":')],
])('fault: a weather source that is silent %s is given up on', async (_, silence) => {
  answer = silence;
  await expect(connect(60).read(SEOUL)).rejects.toMatchObject(UNAVAILABLE);
});

test.each([
  [{ 'Retry-After': '120' }, 120],
  [{}, 60],
])('fault: after a 429 with %o the source is left alone for %i s', async (headers, seconds) => {
  answer = reply(429, { error: true, reason: 'Too many requests' }, headers);
  await expect(client.read(SEOUL)).rejects.toMatchObject(UNAVAILABLE);
  answer = current(1, 0);
  now = seconds * 1000 - 1;
  await expect(client.read(SEOUL)).rejects.toMatchObject(UNAVAILABLE);
  expect(asked).toHaveLength(1);
  now++;
  expect((await client.read(SEOUL)).tempC).toBe(1);
});

test('with no address there is no weather', async () => {
  await expect(weatherClient(undefined, () => new Date()).read(SEOUL)).rejects.toMatchObject(
    UNAVAILABLE
  );
});
