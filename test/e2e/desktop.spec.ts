import { once } from 'node:events';
import { createServer, request } from 'node:http';

import { test as base, expect, field, openApp, press, storedText } from './app';
import { API_URL } from './stack';

/** The server at an address of the test's own, which can go away or publish a new release. */
const test = base.extend({
  site: async ({ baseURL }, run) => {
    base.skip(baseURL !== API_URL, 'Only a release has a service worker');
    let release = 1;
    const proxy = createServer(async ({ url, headers }, response) => {
      if (url === '/sw.js') {
        const worker = await (await fetch(API_URL + url)).text();
        return response.setHeader('Content-Type', 'text/javascript').end(`${worker}//${release}`);
      }
      request(API_URL + url, { headers }, (answer) =>
        answer.pipe(response.writeHead(answer.statusCode, answer.headers))
      ).end();
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    const stop = () => proxy.close().closeAllConnections();
    await run({ url: `http://127.0.0.1:${proxy.address().port}`, stop, publish: () => release++ });
    stop();
  },
});

test.use({ viewport: { width: 1280, height: 800 } });

test.describe('once it has been visited', () => {
  test.use({ serviceWorkers: 'allow' });

  test('desktop: it can be installed, takes a new release, and restarts with no network', async ({
    page,
    context,
    site,
  }) => {
    await openApp(page, site.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const devtools = await context.newCDPSession(page);
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    site.publish();
    await page.evaluate(() => window.dispatchEvent(new Event('focus')));
    await expect(page.getByText('A new version is ready')).toBeVisible();
    await Promise.all([page.waitForEvent('load'), press(page, 'Reload')]);
    const waiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
    expect(await page.evaluate(waiting)).toBe(false);

    site.stop();
    await devtools.send('Network.clearBrowserCache');
    await context.setOffline(true);
    await page.goto(`${site.url}/pay`);
    await expect(page.getByRole('heading', { name: 'Pay and savings' })).toBeVisible();
    await page.goto(site.url);
    await expect(page.getByTestId('countdown')).toHaveText('D-120');

    await page.goto(`${site.url}/customise`);
    const sample = page.getByRole('radio', { name: 'Gaegu' }).locator('img');
    await expect(sample).toHaveJSProperty('naturalWidth', 570);
    await press(page, 'Gaegu', 'radio');
    const fonts = () => [...document.fonts].map(({ family, status }) => `${family} ${status}`);
    await expect.poll(() => page.evaluate(fonts)).toContain('Gaegu-Bold loaded');
  });
});

test('desktop: two windows that save at once keep both notes', async ({ page, context }) => {
  const windows = [page, await context.newPage()];
  const titles = ['From the left window', 'From the right window'];
  for (const [index, window] of windows.entries()) {
    await openApp(window, '/timeline');
    await press(window, 'Add an event');
    await field(window, 'Start date').fill(`2025-05-1${index}`);
    await field(window, 'Title').fill(titles[index]);
  }
  await Promise.all(windows.map((window) => press(window, 'Save')));

  const saved = (window) => window.getByTestId('entry').getByText(/From the \w+ window/);
  for (const window of windows) await expect(saved(window)).toHaveCount(2);
  await expect(page).toHaveURL('/timeline');
  await page.reload();
  await expect(saved(page)).toHaveCount(2);
});

test('desktop: Home stands beside the timeline, and the keyboard reaches the menu', async ({
  page,
}) => {
  await openApp(page);
  const countdown = await page.getByTestId('countdown').boundingBox();
  const landmark = await page.getByText(/^100 days/).boundingBox();
  expect(landmark.x).toBeGreaterThan(countdown.x + countdown.width);

  for (let step = 0; step < 3; step++) await page.keyboard.press('Tab');
  const notes = page.getByRole('navigation').getByRole('button', { name: 'Notes' });
  await expect(notes).toBeFocused();
  await expect(notes).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/notes');
});

test('desktop: keys reach only the screen in view, and Enter saves a form', async ({ page }) => {
  await openApp(page);
  await press(page, 'Timeline');
  await press(page, 'Add an event');
  await field(page, 'Start date').fill('2025-05-10');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Add an event' })).toBeFocused();
  const stored = await storedText(page, 'events');
  expect(stored).toContain('2025-05-10');

  await press(page, 'More');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('More');
  const screenInFocus = () =>
    document.activeElement.closest('[data-scene]')?.querySelector('h1').textContent ?? 'More';
  for (let step = 0; step < 30; step++) {
    await page.keyboard.press('Tab');
    await page.keyboard.press('Delete');
    expect(await page.evaluate(screenInFocus)).toBe('More');
  }
  expect(await storedText(page, 'events')).toBe(stored);
});
