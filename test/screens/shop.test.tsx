import { screen } from 'expo-router/testing-library';

import { DealsScreen } from '@/components/deals/deals-screen';
import { ShopScreen } from '@/components/shop/shop-screen';

import { fakeNetwork, refused, silent } from '../fakes/network';
import { aPage, signedIn } from '../helpers/online';
import { aDeal, COFFEE, ORDER, ORDERED_AT } from '../helpers/replies';
import { withSoldier } from '../helpers/soldiers';
import { openerOf, press } from './render-app';

const ROUTES = {
  index: () => null,
  shop: ShopScreen,
  deals: DealsScreen,
};

const open = openerOf(ROUTES);

function offlineWith(
  name,
  data,
  options = { saved: withSoldier(), device: { network: fakeNetwork() } }
) {
  options.device.network.setOnline(false);
  return {
    ...options,
    saved: { ...options.saved, cache: [{ name, at: Date.parse(ORDERED_AT), data }] },
  };
}

describe('the shop', () => {
  const shop = (routes) =>
    signedIn({
      'GET /shop/items': aPage([COFFEE, { ...COFFEE, id: '2', name: 'Tickets', stock: 0 }]),
      'GET /shop/redemptions': aPage([{ ...ORDER, status: 'cancelled' }]),
      'GET /points': {
        ...aPage([{ id: '1', amount: 5, reason: 'post', createdAt: ORDERED_AT }]),
        balance: 45,
        earnedToday: 5,
      },
      ...routes,
    });

  test('shows the balance, the shelf and both histories', async () => {
    await open('/shop', shop());
    expect(screen.getByTestId('balance')).toHaveTextContent('45P');
    expect(screen.getByText('3 left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Sold out/ })).toBeDisabled();
    await press('Redeemed', 'tab');
    expect(screen.getByText('Your points were returned.')).toBeOnTheScreen();
    await press('Points', 'tab');
    expect(screen.getByText('+5P')).toBeOnTheScreen();
  });

  test('repeats a key until the server has answered, and never after', async () => {
    const answers = [
      refused('soldOut'),
      silent('timeout'),
      refused('unavailable'),
      { ...ORDER, balance: 25 },
      { ...ORDER, balance: 5 },
    ];
    const { device } = await open('/shop', shop({ 'POST /shop/redeem': () => answers.shift() }));
    await press(/Coffee/);
    await press('Redeem');
    expect(screen.getByText('Sold out.')).toBeOnTheScreen();
    for (const name of ['Redeem', 'Try again', 'Try again']) await press(name);
    expect(screen.getByText(/charged once/)).toBeOnTheScreen();
    for (const name of ['Close', /Coffee/, 'Redeem']) await press(name);

    const keys = device.network
      .sent('POST /shop/redeem')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 1, 1, 1, 4]);
  });

  test('fault: a retry that finds its order refunded says so, and offers a new one', async () => {
    const answers = [silent(), { ...ORDER, status: 'cancelled', balance: 45 }];
    await open('/shop', shop({ 'POST /shop/redeem': () => answers.shift() }));
    for (const name of [/Coffee/, 'Redeem', 'Try again']) await press(name);
    expect(screen.getByText('Your earlier order was cancelled')).toBeOnTheScreen();
    expect(screen.queryByText(/charged once/)).toBeNull();
    await press('Start a new order');
    expect(screen.getByText('Redeem this item?')).toBeOnTheScreen();
  });

  test('shows a voucher in the history', async () => {
    const sent = { ...ORDER, status: 'sent', voucher: 'GIFT-2741' };
    await open('/shop', shop({ 'GET /shop/redemptions': aPage([sent]) }));
    await press('Redeemed', 'tab');
    expect(screen.getByText('GIFT-2741')).toBeOnTheScreen();
  });

  test('offline, shows its saved copy and redeems nothing', async () => {
    await open('/shop', offlineWith('shop', aPage([COFFEE]), shop()));
    expect(screen.getByText(/You are offline.*2 h ago/)).toBeOnTheScreen();
    await press(/Coffee/);
    expect(screen.getByRole('button', { name: 'Redeem' })).toBeDisabled();
  });
});

test('saved deals count their days, drop out when they end, and open only web addresses', async () => {
  const deals = [
    aDeal('1', '2025-05-08'),
    aDeal('2', '2025-05-06', 'tel:1234'),
    aDeal('3', '2025-05-05'),
  ];
  const { device } = await open('/deals', offlineWith('deals', aPage(deals)));
  expect(screen.queryByText('Deal 3')).toBeNull();
  await press(/2 days left/, 'link');
  await press(/Ends today/, 'link');
  expect(device.links.opened).toEqual(['https://www.example.com/bus']);
  expect(screen.getByText('That address cannot be opened.')).toBeOnTheScreen();
});
