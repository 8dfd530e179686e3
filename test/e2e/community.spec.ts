/** The community, against the real server and database. */
import { plainImage } from '../server/images';
import { openSignedIn } from './account';
import { expect, field, openApp, press, storedText, test } from './app';
import { chooseFile } from './files';
import { button, REAL_CLOCK, shown } from './online';
import { API_URL, createAccount, unique } from './server-helpers';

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

test('fault: a first post whose reply is lost survives a restart and a mended typo, and is stored once', async ({
  page,
}) => {
  const member = await createAccount({ termsAccepted: false });
  const text = unique('He joined the 3rd Infantry Division');
  await openSignedIn(page, member, '/write', REAL_CLOCK);
  await press(page, 'I accept the terms');
  await field(page, 'Your post').fill(text);
  await expect(shown(page, '‘3rd Infantry Division’')).toBeVisible();

  await chooseFile(
    page,
    'Add a photo',
    await plainImage(1080, 10_000).png().toBuffer(),
    'image/png'
  );
  await button(page, 'Remove the photo').waitFor();

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(`${API_URL}/posts`, loseReply, { times: 1 });
  await press(page, 'Post');
  await press(page, 'Post anyway');
  await expect(shown(page, /could not be reached/)).toBeVisible();

  await page.reload();
  await expect(field(page, 'Your post')).toHaveValue(text);
  await field(page, 'Your post').fill(`${text}!`);
  await press(page, 'Post');
  await press(page, 'Post anyway');
  const row = page.getByTestId('post').filter({ hasText: text });
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 720);
  await expect(row).toHaveCount(1);
  await expect(row).toContainText(`${text}!`);
  expect((await member.get('/me')).body.points).toBe(5);
  await expect.poll(() => storedText(page, 'draft')).not.toContain(text);
});

test('she asks anonymously, is answered, gets the notice, and finds it by search', async ({
  page,
}) => {
  const asker = await createAccount({ displayName: 'Seoyeon' });
  const helper = await createAccount();
  const question = unique('첫휴가때 부모님도 같이 만나야 할까요?');
  const mark = question.slice(-8);
  await openSignedIn(page, asker, '/community', REAL_CLOCK);
  await press(page, 'Questions', 'tab');
  await press(page, 'Write');
  await field(page, 'Your post').fill(question);
  await press(page, 'Post');
  const row = page.getByTestId('post').filter({ hasText: mark });
  await expect(row).toContainText('Anonymous');

  const [post] = (await helper.get(`/posts?q=${mark}`)).body.items;
  expect(post).toMatchObject({ authorUid: null, authorName: null, board: 'questions' });
  await helper.post(`/posts/${post.id}/comments`, {
    text: '하루는 둘이서만 보내세요',
    anonymous: true,
  });
  await press(page, 'My activity, 1 new notice');
  await page.getByTestId('notice').filter({ hasText: 'Anonymous 1 commented' }).click();
  await press(page, 'Reply');
  await field(page, 'Comment').fill('고마워요');
  await press(page, 'Send');
  await expect(page.getByTestId('comment')).toHaveText([
    /Anonymous 1.*둘이서만/,
    /Author \(you\).*고마워요/,
  ]);

  await press(page, 'Back');
  await press(page, 'Back');
  await expect(button(page, 'My activity')).toBeVisible();
  await press(page, 'Search');
  for (const [word, found] of [
    ['면회', 0],
    ['휴가', 1],
  ] as const) {
    await field(page, 'Search every board').fill(`${word} ${mark}`);
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('post')).toHaveCount(found);
  }
  await expect(row).toContainText('2 comments');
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
