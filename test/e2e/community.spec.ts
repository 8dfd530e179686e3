/** Accounts, cheers and the community, against the real server, database and mail. */
import { plainImage } from '../server/images';
import { openSignedIn } from './account';
import { expect, field, openApp, press, storedText, test } from './app';
import { chooseFile } from './files';
import { API_URL, createAccount, freshEmail, guest, lastCode, unique } from './server-helpers';

const REAL_CLOCK = { now: null };

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function askForCode(page, email) {
  await press(page, 'Sign in');
  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await press(page, 'Send me a code');
  await field(page, 'Six-digit code').waitFor();
  return lastCode(email);
}

test('check 7: offline, the community shows its saved feed and a banner, and Write is disabled', async ({
  page,
  context,
}) => {
  const author = await createAccount();
  const [earlier, later] = [unique('Halfway today'), unique('Back from leave')];
  await author.post('/posts', { text: earlier });
  await openApp(page, '/community', REAL_CLOCK);
  await expect.poll(() => storedText(page, 'cache')).toContain(earlier);

  await test.step('after a restart, a server that is down is not called offline', async () => {
    await page.route(`${API_URL}/posts`, (route) => route.abort());
    await page.reload();
    await expect(shown(page, /could not be reached.*last saved copy/)).toBeVisible();
    await expect(button(page, 'Write')).toBeEnabled();
  });

  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await expect(shown(page, /You are offline.*last saved copy/)).toBeVisible();
  await expect(shown(page, earlier)).toBeVisible();
  await expect(button(page, 'Write')).toBeDisabled();

  await author.post('/posts', { text: later });
  await page.unroute(`${API_URL}/posts`);
  await context.setOffline(false);
  await expect(shown(page, later)).toBeVisible();
  await expect(shown(page, /last saved copy/)).toBeHidden();
});

test('check 9: two people link by code, and a cheer arrives as a push and waits unread', async ({
  page: hers,
  browser,
}) => {
  const soldier = await createAccount({ displayName: 'Minjun' });
  const hisBrowser = await browser.newContext({ permissions: ['notifications'] });
  const his = await hisBrowser.newPage();
  const notified = [];
  await his.exposeFunction('notified', (text) => notified.push(text));
  await his.addInitScript(`window.Notification = class extends Notification {
    constructor(title, options) { super(title, options); notified(title + ': ' + options.body); }
  }`);
  const sockets = [];
  await his.routeWebSocket(/\/push$/, (socket) =>
    socket.connectToServer().onMessage((message) => {
      socket.send(message);
      if (String(message).includes('ready')) sockets.push(socket);
    })
  );
  await openSignedIn(his, soldier, '/account', REAL_CLOCK);

  await test.step('she signs in by mail and takes a name', async () => {
    await openApp(hers, '/account', REAL_CLOCK);
    const code = await askForCode(hers, freshEmail());
    await field(hers, 'Six-digit code').fill(code === '000000' ? '000001' : '000000');
    await expect(shown(hers, /wrong or has expired/)).toBeVisible();
    await field(hers, 'Six-digit code').fill(code);
    await press(hers, 'Change name');
    await field(hers, 'Name').fill('Seoyeon');
    await press(hers, 'Save');
    await expect(hers.getByRole('dialog')).toBeHidden();
  });

  await test.step('she enters his code, and he confirms', async () => {
    await field(hers, 'Their code').fill(await his.getByTestId('link-code').innerText());
    await press(hers, 'Ask to link');
    await expect(shown(his, 'Seoyeon asks to link with you')).toBeVisible();
    await press(his, 'Accept');
    await shown(hers, 'Linked with Minjun').click();
    await press(his, 'Back');
  });

  await test.step('his connection is cut, and comes back by itself', async () => {
    await sockets.splice(0).at(-1).close();
    await expect.poll(() => sockets.length).toBe(1);
  });

  await press(hers, 'Eat well', 'radio');
  await field(hers, 'A few words').fill('Two more sleeps');
  await press(hers, 'Send');
  await expect.poll(() => notified).toEqual(['Seoyeon sent you a cheer: Two more sleeps']);
  await press(his, 'Read your new cheer');
  await expect(his.getByTestId('cheer')).toHaveText(/Two more sleeps.*Seoyeon.*Unread/);

  await press(his, 'Back');
  await expect(button(his, 'Send a cheer')).toBeVisible();
  expect((await soldier.get('/cheers')).body.unread).toBe(0);
  await hisBrowser.close();
});

test('fault: a first post whose reply is lost survives a restart, and is stored once', async ({
  page,
}) => {
  const member = await createAccount({ termsAccepted: false });
  const text = unique('He joined the 3rd Infantry Division');
  await openSignedIn(page, member, '/write', REAL_CLOCK);
  await press(page, 'I accept the terms');
  await field(page, 'Your post').fill(text);
  await expect(shown(page, '‘3rd Infantry Division’')).toBeVisible();

  await chooseFile(page, 'Add a photo', await plainImage(400, 300).png().toBuffer(), 'image/png');
  await button(page, 'Remove the photo').waitFor();

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(`${API_URL}/posts`, loseReply, { times: 1 });
  await press(page, 'Post');
  await press(page, 'Post anyway');
  await expect(shown(page, /could not be reached/)).toBeVisible();

  await page.reload();
  await expect(field(page, 'Your post')).toHaveValue(text);
  await press(page, 'Post');
  await press(page, 'Post anyway');
  const row = page.getByTestId('post').filter({ hasText: text });
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 400);
  await expect(row).toHaveCount(1);
  expect((await member.get('/me')).body.points).toBe(5);
  await expect.poll(() => storedText(page, 'draft')).not.toContain(text);
});

test('a member comments, reports, blocks and unblocks, and reads on once the session ends', async ({
  page,
}) => {
  const [member, seller] = [await createAccount(), await createAccount({ displayName: 'Seller' })];
  const text = unique('Cheap watches');
  const { body: post } = await seller.post('/posts', { text });
  const row = page.getByTestId('post').filter({ hasText: text });
  await openSignedIn(page, member, '/community', REAL_CLOCK);
  await row.click();
  await field(page, 'Comment').fill('No advertising, please');
  await press(page, 'Send');
  await expect(page.getByTestId('comment')).toContainText('No advertising, please');
  await press(page, 'Back');
  await row.filter({ hasText: '1 comment' }).click();

  await press(page, 'Options for the post by Seller');
  await press(page, 'Spam', 'radio');
  await press(page, 'Report');
  await expect(shown(page, /^Reported/)).toBeVisible();
  await press(page, 'Options for the post by Seller');
  await press(page, 'Block Seller');
  await press(page, 'Block');
  await expect(page).toHaveURL('/community');
  await expect(row).toHaveCount(0);

  await page.goto('/account');
  await press(page, 'Unblock: Seller');
  await expect(shown(page, 'You have not blocked anyone')).toBeVisible();

  await member.post('/auth/signout');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedText(page, 'cache')).not.toContain('inbox');
  await page.goto(`/post/${post.id}`);
  await expect(shown(page, text)).toBeVisible();
  await expect(button(page, 'Sign in to comment')).toBeVisible();
});

test('/account deletes an account from a browser that has never seen the app', async ({ page }) => {
  const member = await createAccount();
  const { body: post } = await member.post('/posts', { text: 'Goodbye, and thank you' });
  await openApp(page, '/account', { ...REAL_CLOCK, saved: {} });
  await expect(shown(page, /To delete an account/)).toBeVisible();
  await field(page, 'Six-digit code').fill(await askForCode(page, member.email));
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
