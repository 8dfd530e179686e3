import { screen } from 'expo-router/testing-library';

import { DealScreen } from '@/components/operator/deal-screen';
import { ItemScreen } from '@/components/operator/item-screen';
import { OperatorScreen } from '@/components/operator/operator-screen';

import { refused } from '../fakes/network';
import { aPage, signedIn } from '../helpers/online';
import { aDeal, COFFEE, ORDER, ORDERED_AT } from '../helpers/replies';
import { openerOf, press, settle, type } from './render-app';

const ROUTES = {
  index: () => null,
  operator: OperatorScreen,
  'operator-item': ItemScreen,
  'operator-deal': DealScreen,
};

const open = openerOf(ROUTES);

describe('the operator’s screens', () => {
  const REPORT = {
    id: '1',
    kind: 'comment',
    targetId: '9',
    text: 'Buy now',
    authorUid: null,
    authorName: null,
    createdAt: ORDERED_AT,
    hidden: true,
    postId: '2',
    reasons: { spam: 3 },
    reporters: [{ uid: 'k', displayName: 'Kim', reason: 'spam', joinedAt: ORDERED_AT }],
  };
  const operator = (routes) =>
    signedIn(
      {
        'GET /operator/redemptions': aPage([ORDER]),
        'GET /operator/reports': aPage([REPORT]),
        ...routes,
      },
      { operator: true }
    );

  test('ask nothing of the server for a member', async () => {
    const { device } = await open('/operator?desk=orders', signedIn());
    expect(screen.getByText('For operators only')).toBeOnTheScreen();
    expect(device.network.sent('GET /operator/redemptions')).toEqual([]);
  });

  test('list what each desk holds', async () => {
    await open(
      '/operator',
      operator({
        'GET /operator/items': aPage([{ ...COFFEE, active: false }]),
        'GET /operator/deals': aPage([aDeal('1', '2025-05-01')]),
        'GET /operator/suspensions': aPage([ORDER]),
      })
    );
    expect(screen.getAllByText('1 waiting')).toHaveLength(2);
    for (const [desk, shown] of [
      [/^Reports/, 'Keep hidden'],
      [/^Items/, 'Not on offer'],
      [/^Deals/, 'Ended'],
      [/^Suspended/, 'Suspended 2 h ago'],
    ]) {
      await press(desk);
      expect(screen.getByText(shown)).toBeOnTheScreen();
      await press('Back');
    }
  });

  test('keep a voucher that could not be sent', async () => {
    await open(
      '/operator?desk=orders',
      operator({ 'POST /operator/redemptions/7/send': refused('unavailable') })
    );
    await press('Send voucher');
    type('Voucher', 'GIFT-1');
    for (const name of ['Send it', 'Close', 'Send voucher']) await press(name);
    expect(screen.getByText(/The server is busy/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('GIFT-1')).toBeOnTheScreen();
  });

  test('restock by a difference', async () => {
    const { device } = await open(
      '/operator-item?id=1',
      operator({ 'GET /operator/items/1': COFFEE, 'PATCH /operator/items/1': COFFEE })
    );
    await press('Add 10 more');
    await press('Save');
    expect(device.network.sent('PATCH /operator/items/1')).toHaveProperty('0.data', {
      stockChange: 10,
    });
  });

  test('bring a new report by themselves, and undo a decision into an open case', async () => {
    const { device } = await open(
      '/operator?desk=reports',
      operator({ 'GET /operator/reports': aPage([]), 'POST /operator/reviews': null })
    );
    device.network.routes['GET /operator/reports'] = aPage([{ ...REPORT, hidden: false }]);
    await settle(11_000);
    expect(screen.getByText('Kim')).toBeOnTheScreen();
    await press('Hide');
    await press('Undo');
    expect(device.network.sent('POST /operator/reviews')[1].data).toMatchObject({
      hidden: false,
      open: true,
    });
  });

  test('edit a deal by what changed, even one that has ended', async () => {
    const deal = aDeal('1', '2025-05-01');
    const { device } = await open(
      '/operator-deal?id=1',
      operator({ 'GET /operator/deals/1': deal, 'PATCH /operator/deals/1': deal })
    );
    type('Title', 'Train');
    await press('Save');
    expect(device.network.sent('PATCH /operator/deals/1')).toHaveProperty('0.data', {
      title: 'Train',
    });
  });

  test('add a deal only with its picture, and leave no copy of that on the phone', async () => {
    const { device } = await open(
      '/operator-deal',
      operator({ 'POST /images': { id: 'a', url: '/images/a' }, 'POST /operator/deals': {} })
    );
    type('Title', 'Bus');
    type('Page address', 'example.com');
    type('Last day, in Korea', '2025.05.31');
    await press('Save');
    expect(screen.getByText('Choose a picture for the deal.')).toBeOnTheScreen();
    await press('Choose a picture');
    await press('Save');
    expect(device.network.sent('POST /operator/deals')).toMatchObject([
      { data: { lastDay: '2025-05-31', imageId: 'a' } },
    ]);
    expect(device.media.files.size).toBe(0);
  });
});
