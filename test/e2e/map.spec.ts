import { MID_SERVICE } from '../helpers/soldiers';
import { expect, openApp, press, test } from './app';

const isWeather = (url) => url.pathname === '/weather';
const jumpTo = (page, town) => page.getByLabel('Jump to a town').selectOption(town);

test('check 10: with location denied the map opens and asks for a pin by hand', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.route(isWeather, (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'weatherUnavailable', message: '' } } })
  );
  const blocked = [];
  page.on(
    'console',
    (line) => /Content.Security.Policy/i.test(line.text()) && blocked.push(line.text())
  );
  await openApp(page, '/map');
  const map = page.getByRole('application', { name: 'Map' });
  await expect(map.getByText('Seoul')).toBeVisible();
  for (const lines of ['.provinces', '.rivers']) await expect(map.locator(lines)).toBeInViewport();
  await expect(page.getByText('Place your pin on the map instead.')).toBeVisible();

  await press(page, 'Place by hand');
  await jumpTo(page, 'New York');
  await map.press('Enter');
  await expect(page.getByTestId('end-own')).toContainText('Near New York');

  await press(page, 'Place the unit’s pin');
  await jumpTo(page, 'Suwon');
  await expect(map.getByText('Busan')).toHaveCount(0);
  const seoul = await map.getByText('Seoul').boundingBox();
  await page.mouse.click(seoul.x + seoul.width / 2, seoul.y - 4);
  await press(page, 'Place it here');
  await expect(page.getByTestId('end-unit')).toContainText('Near Seoul');
  await expect(page.getByTestId('distance')).toHaveText(/^11,05\dkm$/);
  await expect(page.getByText('Weather unavailable')).toHaveCount(2);
  for (const name of ['Me', '민준']) await expect(map.getByRole('img', { name })).toBeInViewport();
  expect(blocked).toEqual([]);
});

test('no request carries an unrounded position, and the last weather stays offline', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 37.566345, longitude: 126.977893 });
  const fetchedAt = new Date(Date.parse(MID_SERVICE) - 3.5 * 3_600_000).toISOString();
  await page.route(isWeather, (route) =>
    route.fulfill({ json: { tempC: 18.4, condition: 'rain', fetchedAt } })
  );
  const requests = [];
  page.on('request', (request) => request.url().startsWith('http') && requests.push(request));

  await openApp(page, '/map');
  await expect(page.getByTestId('end-own')).toContainText('Near Seoul');
  await press(page, 'Place the unit’s pin');
  await jumpTo(page, 'Hwacheon');
  await press(page, 'Place it here');
  await expect(page.getByTestId('distance')).toHaveText('88km');
  await expect(page.getByText('18°C')).toHaveCount(2);

  const addresses = requests.map((request) => new URL(request.url()));
  expect(new Set(addresses.filter(isWeather).map(({ search }) => search))).toEqual(
    new Set(['?lat=37.6&lng=127', '?lat=38.1&lng=127.7'])
  );
  expect(new Set(addresses.map(({ hostname }) => hostname))).toEqual(new Set(['localhost']));
  const exact = /37\.56|126\.97|38\.1[01]|127\.7[01]/;
  expect(requests.map((request) => request.url() + request.postData()).join()).not.toMatch(exact);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(exact);

  await page.route(isWeather, (route) => route.abort());
  await page.reload();
  await page.getByRole('application', { name: 'Map' }).waitFor();
  await context.setOffline(true);
  await expect(page.getByText('You are offline.')).toBeVisible();
  await expect(page.getByTestId('end-own')).toContainText(/18°C.*Rain.*As of 3 h ago/);
});
