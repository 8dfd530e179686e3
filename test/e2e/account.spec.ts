/** Accounts, against the real server, database and mail. */
import { expect, field, openApp, press, test } from './app';
import { askForCode, REAL_CLOCK, shown } from './online';
import { createAccount, guest } from './server-helpers';

test('/account deletes an account from a browser that has never seen the app', async ({ page }) => {
  const member = await createAccount({ displayName: 'Seoyeon' });
  const { body: post } = await member.post('/posts', { text: 'Goodbye, and thank you' });
  await openApp(page, '/account', { ...REAL_CLOCK, saved: {} });
  await expect(shown(page, /To delete an account/)).toBeVisible();
  const code = await askForCode(page, member.email);
  await page.reload();
  await field(page, 'Six-digit code').fill(code);
  await press(page, 'Delete account');
  await press(page, 'Delete my posts and comments too', 'checkbox');
  await press(page, 'Delete for good');

  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  expect((await member.get('/me')).status).toBe(401);
  expect((await guest.get(`/posts/${post.id}`)).status).toBe(404);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/majung\.session|example\.com/);
});
