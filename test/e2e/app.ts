/** What every browser test starts from. */
import { setTimeout as sleep } from 'node:timers/promises';

import { test as base, expect } from '@playwright/test';

import { MID_SERVICE, withSoldier } from '../helpers/soldiers';

export { expect };

/** Fails a test in which the page threw, whatever else it found. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const thrown = [];
    page.on('pageerror', (error) => thrown.push(error.message));
    await run(page);
    expect(thrown).toEqual([]);
  },
});

/**
 * Opens `path` in a browser that already holds `saved` (unsealed slices, by name). They are put
 * there once, so a reload finds what the app stored. The clock starts at `now` and runs; `null`
 * leaves the real one.
 */
export async function openApp(page, path = '/', { saved = withSoldier(), now = MID_SERVICE } = {}) {
  // Against `npm run dev`, saving a file must not reload the page under a test.
  if (process.env.E2E_BASE_URL) await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  if (now) await page.clock.install({ time: new Date(now) });
  await page.addInitScript((slices) => {
    if (!location.origin.startsWith('http') || localStorage.getItem('seeded')) return;
    localStorage.setItem('seeded', 'yes');
    for (const [name, data] of Object.entries(slices)) {
      localStorage.setItem(`majung:${name}`, JSON.stringify({ version: 1, data }));
    }
  }, saved);
  await page.goto(path);
  await page.getByRole('heading', { level: 1 }).first().waitFor();
}

/** Opens another address in the running app, as the browser's history does, with no reload. */
export async function goTo(page, path) {
  await page.evaluate(async (address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, path);
}

/** The text of a slice's stored entry, or '' when there is none. */
export const storedText = (page, slice) =>
  page.evaluate((name) => localStorage.getItem(`majung:${name}`) ?? '', slice);

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

const lastPress = new WeakMap();

/** Of two controls with one name it takes the later, which is the one in a dialog. */
export async function press(page, name, role = 'button') {
  const control = page.getByRole(role, { name, exact: true }).last();
  await control.scrollIntoViewIfNeeded().catch(() => {});
  const box = await control.boundingBox();
  const y = box && box.y + box.height / 2;
  const before = lastPress.get(page);
  // Any sooner, and the app would take it for the second half of a double tap.
  if (before && Math.abs(y - before.y) < 24) await sleep(before.at + 310 - Date.now());
  await control.click();
  lastPress.set(page, { y, at: Date.now() });
}
