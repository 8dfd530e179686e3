import AxeBuilder from '@axe-core/playwright';

import { scheduleData } from '../../bench/data/schedule';
import { withSoldier } from '../helpers/soldiers';
import { openSignedIn } from './account';
import { expect, goTo, openApp, test } from './app';
import { ROUTES } from './routes';
import { createAccount } from './server-helpers';

async function expectAccessible(page, route) {
  await expect(page.getByRole('heading', { level: 1 }), route).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Loading|불러오는/ }), route).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(serious, route).toEqual([]);
}

async function visitAll(page, routes) {
  const account = await createAccount({ operator: true });
  const { body: post } = await account.post('/posts', { text: 'Halfway there today.' });
  await openSignedIn(page, account, '/', { saved: { ...withSoldier(), ...scheduleData(1) } });
  for (const route of [...routes, `/post/${post.id}`]) {
    await goTo(page, route);
    await expectAccessible(page, route);
    await expect(page).toHaveURL(route);
    const served = await page.request.get(route, { headers: { Accept: 'text/html' } });
    expect(await served.text(), route).toContain('id="root"');
  }
}

test.describe('at desktop width', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('desktop: every route is served and opens, and axe finds nothing serious', async ({
    page,
  }) => {
    test.slow();
    await visitAll(page, [...ROUTES, '/no-such-screen']);
  });
});

test.describe('on a small phone, in Korean, at night', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'ko-KR', colorScheme: 'dark' });

  test('axe finds nothing serious in the tabs', async ({ page }) => {
    await visitAll(page, ['/', '/timeline', '/notes', '/community', '/more']);
  });

  for (const [route, saved, action] of [
    ['/onboarding', {}, '시작하기'],
    ['/recovery', { soldiers: 'damaged' }, '다시 시도'],
  ]) {
    test(`axe finds nothing serious in ${route}`, async ({ page }) => {
      await openApp(page, route, { saved });
      await expect(page.getByRole('button', { name: action })).toBeVisible();
      await expectAccessible(page, route);
    });
  }
});
