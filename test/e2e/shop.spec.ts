import { formatDotted } from '../../src/lib/dates/format';
import { koreanDay, plusDays } from '../../src/lib/dates/day';
import { plainImage } from '../server/images';
import { addItem } from '../server/shop';
import { openSignedIn } from './account';
import { expect, field, press, test } from './app';
import { chooseFile } from './files';
import { createAccount, guest, lastMail, unique } from './server-helpers';

const balanceOf = async (member) => (await member.get('/points')).body.balance;

async function shopWith(page, points) {
  const [operator, member] = await Promise.all([
    createAccount({ operator: true }),
    createAccount({ points }),
  ]);
  const item = await addItem(operator, { name: unique('Coffee'), costPoints: 20 });
  await openSignedIn(page, member, '/shop', { now: null });
  return { member, row: new RegExp(item.name) };
}

test('check 8: 10 points cannot redeem a 20-point item, and the balance is unchanged', async ({
  page,
}) => {
  const { member, row } = await shopWith(page, 10);
  await press(page, row);
  await press(page, 'Redeem');
  await expect(page.getByRole('alert').filter({ hasText: /not enough points/i })).toBeVisible();
  await press(page, 'Close');
  await expect(page.getByTestId('balance')).toHaveText('10P');
  expect(await balanceOf(member)).toBe(10);
});

test('fault: a redemption whose reply is lost is charged once, even across a restart', async ({
  page,
}) => {
  const { member, row } = await shopWith(page, 100);
  await page.route('**/shop/redeem', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press(page, row);
  await press(page, 'Redeem');
  await expect(page.getByText('Your last try got no answer.')).toBeVisible();
  expect(await balanceOf(member)).toBe(80);

  await page.reload();
  await press(page, row);
  await press(page, 'Try again');
  await press(page, 'See its status');
  await expect(page.getByTestId('redemption')).toHaveText([/Waiting/]);
  await expect(page.getByTestId('balance')).toHaveText('80P');
  expect(await balanceOf(member)).toBe(80);
});

test('an operator stocks the shop, sends one voucher and refunds another', async ({ page }) => {
  const name = unique('Socks');
  const [operator, buyer] = await Promise.all([
    createAccount({ operator: true }),
    createAccount({ points: 3000 }),
  ]);
  const stored = async () =>
    (await operator.get('/operator/items')).body.items.find((item) => item.name === name);
  await page.setViewportSize({ width: 1280, height: 2000 });
  await openSignedIn(page, operator, '/more', { now: null });
  await press(page, /^Operator/);
  await press(page, /^Items/);
  await press(page, 'Add an item');
  await field(page, 'Name').fill(name);
  await field(page, 'Cost').fill('1,000');
  await field(page, 'Stock').fill('3');
  await press(page, 'Save');

  await press(page, new RegExp(name));
  await press(page, 'Add 10 more');
  const { id: itemId } = await stored();
  await Promise.all([1, 2].map(() => buyer.post('/shop/redeem', { itemId })));
  await press(page, 'Save');
  await expect(page.getByRole('button', { name })).toContainText('11 in stock');

  await press(page, /^Redemptions/);
  await press(page, 'Refresh');
  const orders = page.getByTestId('redemption').filter({ hasText: name });
  await orders.first().getByRole('button', { name: 'Send voucher' }).click();
  await field(page, 'Voucher').fill('GIFT-2741');
  await press(page, 'Send it');
  await expect(orders).toHaveCount(1);
  await expect.poll(async () => (await lastMail(buyer.email)).text).toContain('GIFT-2741');

  await orders.getByRole('button', { name: 'Cancel and refund' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel and refund' }).click();
  await expect(orders).toHaveCount(0);
  expect([await balanceOf(buyer), (await stored()).stock]).toEqual([2000, 12]);
});

test('an operator adds a deal with its picture, and ends it', async ({ page }) => {
  const title = unique('Bus fares');
  const running = async () =>
    (await guest.get('/deals')).body.items.find((deal) => deal.title === title);
  await openSignedIn(page, await createAccount({ operator: true }), '/operator?desk=deals', {
    now: null,
  });
  await press(page, 'Add a deal');
  await field(page, 'Title').fill(title);
  await field(page, 'Page address').fill('example.com/bus');
  await field(page, 'Last day, in Korea').fill(formatDotted(plusDays(koreanDay(new Date()), 9)));
  await chooseFile(page, 'Choose a picture', await plainImage().png().toBuffer(), 'image/png');
  await expect(page.getByRole('button', { name: 'Change picture' })).toBeVisible();
  await press(page, 'Save');

  await expect(page.getByRole('link', { name: title })).toContainText(/\d days left/);
  const deal = await running();
  expect(deal.url).toBe('https://example.com/bus');
  expect((await guest.get(deal.imageUrl)).status).toBe(200);

  await press(page, `End now: ${title}`);
  await press(page, 'End now');
  await expect(page.getByRole('link', { name: title })).toHaveCount(0);
  expect(await running()).toBeUndefined();
});

test('an operator hides and restores a post, and suspends and reinstates its author', async ({
  page,
}) => {
  const [text, name] = [unique('Cheap watches'), unique('Seller')];
  const [operator, author] = await Promise.all([
    createAccount({ operator: true }),
    createAccount({ displayName: name }),
  ]);
  const { body: post } = await author.post('/posts', { text });
  await operator.post('/reports', { kind: 'post', targetId: post.id, reason: 'spam' });
  const standing = async () => [
    (await guest.get(`/posts/${post.id}`)).status,
    (await author.get('/me')).body.suspended,
  ];

  await page.setViewportSize({ width: 1280, height: 900 });
  await openSignedIn(page, operator, '/operator?desk=reports', { now: null });
  const report = page.getByTestId('case').filter({ hasText: text });
  await press(page, `Suspend: ${name}`);
  await press(page, 'Suspend');
  await expect(report).toContainText('Suspended');
  await report.getByRole('button', { name: 'Hide' }).click();
  await expect(report).toHaveCount(0);
  expect(await standing()).toEqual([404, true]);

  await press(page, 'Hidden', 'tab');
  await report.getByRole('button', { name: 'Restore' }).click();
  await press(page, /^Suspended accounts/);
  await press(page, `Lift: ${name}`);
  await press(page, 'Lift');
  await expect.poll(standing).toEqual([200, false]);

  await page.goto(`/post/${post.id}`);
  await press(page, new RegExp(name));
  await press(page, 'Hide it as an operator');
  await expect.poll(standing).toEqual([404, false]);
});
