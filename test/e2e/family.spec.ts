import AxeBuilder from '@axe-core/playwright';

import { plusDays } from '../../src/lib/dates/day';
import { aCountdown, HTML_NICKNAME, readCalendar } from '../helpers/family';
import { withSoldier } from '../helpers/soldiers';
import { publishCountdown } from '../server/family-link';
import { openSignedIn } from './account';
import { expect, field, goTo, openApp, press, storedText } from './app';
import { API_URL, createAccount, guest } from './server-helpers';
import { inDays, HOME_LEAVE as leave, SERVICE, test } from './together';

const calendarAt = async (path) =>
  readCalendar((await guest.get(`${path}/calendar.ics?lang=en`)).body);

test('family link: publish, follow, edit offline, and revoke', async ({ page, newPage }) => {
  const events = [
    { ...leave, soldierId: 'a', memo: 'Meet at gate 2' },
    { id: 'visit', soldierId: 'a', type: 'visit', title: 'Just us', start: inDays(2) },
  ];
  const saved = { ...withSoldier({ ...SERVICE, nickname: 'Darling' }), events };
  await openSignedIn(page, await createAccount(), '/family', { saved, now: null });

  await field(page, 'The name everyone sees').fill('Minjun');
  await page.getByRole('checkbox', { name: /Home leave/ }).click();
  await expect(page.getByTestId('link-preview')).toContainText(/Minjun.*Home leave/);
  await expect(page.getByTestId('link-preview')).not.toContainText('Just us');
  await press(page, 'Create the link');
  const url = await page.getByTestId('family-link').innerText();
  const path = new URL(url).pathname;
  const shared = await guest.get(path.replace('/f/', '/family/'));
  expect(String(shared.bytes)).not.toMatch(/Darling|gate 2|Just us/);
  expect(await calendarAt(path)).toContainEqual(
    expect.objectContaining({ summary: 'Minjun · Home leave', first: leave.start, last: leave.end })
  );

  const mother = await newPage();
  await openApp(mother, '/', { saved: {}, now: null });
  await press(mother, 'I was sent a link');
  await field(mother, 'The link or code you were sent').fill(`Mum, look! ${url}`);
  await press(mother, 'Follow Minjun');
  await expect(mother.getByRole('heading', { name: 'Until Minjun is home' })).toBeVisible();
  await expect(mother.getByTestId('countdown')).toContainText('200');
  await expect(mother.getByTestId('next-meetings')).toContainText('Home leave');
  await press(mother, 'Edit profile');
  await expect(mother.getByText(/You follow this soldier/)).toBeVisible();
  await expect(field(mother, 'Discharge date')).toHaveCount(0);
  await press(mother, 'Back');

  await press(page, 'Back');
  await press(page, 'Edit profile');
  const later = plusDays(SERVICE.dischargeOverride, 7);
  await field(page, 'Discharge date').fill(later);
  await page.context().setOffline(true);
  await press(page, 'Save');
  await expect(page.getByTestId('total-days')).toHaveText('508');
  await page.context().setOffline(false);
  await expect.poll(async () => (await calendarAt(path)).at(-1).first).toBe(later);
  await mother.reload();
  await expect(mother.getByTestId('countdown')).toContainText('207');

  await goTo(page, '/family');
  await expect(page.getByTestId('sync-standing')).toContainText('Up to date');
  await press(page, 'Revoke the link');
  await press(page.getByRole('dialog'), 'Revoke the link');
  await expect(page.getByRole('button', { name: 'Create the link' })).toBeVisible();
  expect(JSON.stringify(await calendarAt(path))).not.toMatch(/Minjun|Home leave/);
  await mother.reload();
  await expect(mother.getByText(/The family link has ended/)).toBeVisible();
  expect(await storedText(mother, 'events')).not.toContain('Home leave');
  await mother.goto(API_URL + path);
  await expect(mother.getByRole('heading', { name: 'This link has ended' })).toBeVisible();
});

test('family link: the page is one accessible response, and a nickname of HTML stays text', async ({
  page,
}) => {
  const countdown = aCountdown({ ...SERVICE, nickname: HTML_NICKNAME }, [leave]);
  const { linkUrl } = await publishCountdown(await createAccount(), countdown);
  const address = API_URL + new URL(linkUrl).pathname;
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(address);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    `Until ${HTML_NICKNAME}’s discharge`
  );
  await expect(page.locator('[elementtiming=countdown]')).toHaveCSS('font-size', '64px');
  expect(fetched).toEqual([address]);
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  const inApp = await page
    .getByRole('link', { name: 'Follow in this browser' })
    .getAttribute('href');
  await openApp(page, inApp, { saved: {}, now: null });
  await press(page, `Follow ${HTML_NICKNAME}`);
  await expect(page.getByRole('heading', { name: `Until ${HTML_NICKNAME} is home` })).toBeVisible();
});
