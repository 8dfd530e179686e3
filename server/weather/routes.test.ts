import { expect, test } from 'vitest';

import { fakeWeather } from '../../test/fakes/weather';
import { testServer } from '../../test/server/harness';

const weather = fakeWeather();
const server = testServer({ weather });
const weatherAt = (query) => server.guest.get(`/weather?${query}`);

test('a cell is read once in 15 minutes, rounded, and named in no log', async () => {
  server.clock.set('2027-01-07T00:00:00Z');
  const { body } = await weatherAt('lat=38.106123&lng=127.708456');
  expect(body).toEqual({ tempC: -3, condition: 'snow', fetchedAt: '2027-01-07T00:00:00.000Z' });

  server.clock.set('2027-01-07T00:14:59Z');
  expect((await weatherAt('lat=38.1&lng=127.7')).body).toEqual(body);
  expect(weather.asked).toEqual([{ lat: 38.1, lng: 127.7 }]);

  server.clock.advance(1000);
  expect((await weatherAt('lat=38.1&lng=127.7')).body.fetchedAt).toBe('2027-01-07T00:15:00.000Z');
  expect((await weatherAt('lat=35.2&lng=129.1')).body.condition).toBe('clear');
  expect(weather.asked).toHaveLength(3);
  expect(server.logs.join()).not.toMatch(/38\.1|127\.7/);
});

test('a network that has used up its calls to the source still gets cached cells', async () => {
  await weatherAt('lat=40.7&lng=-74');
  await server.db.run('UPDATE rate_limits SET used = 300');
  expect((await weatherAt('lat=40.8&lng=-74')).code).toBe('rateLimited');
  expect((await weatherAt('lat=40.7&lng=-74')).status).toBe(200);
});

test.each(['lat=91&lng=0', 'lat=0&lng=181', 'lat=&lng=', 'lat=1', 'lat=NaN&lng=1'])(
  '?%s is refused',
  async (query) => {
    expect((await weatherAt(query)).code).toBe('invalid');
  }
);
