import Constants from 'expo-constants';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DealsScreen } from '@/components/deals/deals-screen';
import { MapScreen } from '@/components/map/map-screen';
import { DealScreen } from '@/components/operator/deal-screen';
import { ItemScreen } from '@/components/operator/item-screen';
import { OperatorScreen } from '@/components/operator/operator-screen';
import { ShopScreen } from '@/components/shop/shop-screen';

import { fakeLocation } from '../fakes/location';
import { fakeNetwork, refused, silent } from '../fakes/network';
import { aPage, signedIn } from '../helpers/online';
import { withSoldier } from '../helpers/soldiers';
import { press, renderApp, settle, type } from './render-app';

// Like the real map, it rests where it was sent and then reports the region.
jest.mock('react-native-maps', () => {
  const React = require('react');
  class MapView extends React.Component {
    region = this.props.initialRegion;
    componentDidMount = () => this.props.onMapReady();
    animateToRegion = (region) => this.props.onRegionChangeComplete((this.region = region));
    getCamera = async () => ({ center: this.region });
    render = () => this.props.children;
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline' };
});

const ROUTES = {
  index: () => null,
  shop: ShopScreen,
  deals: DealsScreen,
  map: MapScreen,
  operator: OperatorScreen,
  'operator-item': ItemScreen,
  'operator-deal': DealScreen,
};

async function open(url, options) {
  const app = await renderApp(ROUTES, { url, ...options });
  await settle();
  return app;
}

const createdAt = '2025-05-06T01:00:00.000Z';
const COFFEE = { id: '1', name: 'Coffee', costPoints: 20, stock: 3, active: true, imageUrl: null };
const ORDER = {
  id: '7',
  uid: 'u',
  itemName: 'Coffee',
  cost: 20,
  status: 'pending',
  createdAt,
  displayName: 'Jiwoo',
};
const aDeal = (id, lastDay, url = 'https://www.example.com/bus') => ({
  id,
  url,
  title: `Deal ${id}`,
  imageUrl: '/images/a',
  endsAt: `${lastDay}T15:00:00.000Z`,
});

function offlineWith(
  name,
  data,
  options = { saved: withSoldier(), device: { network: fakeNetwork() } }
) {
  options.device.network.setOnline(false);
  return {
    ...options,
    saved: { ...options.saved, cache: [{ name, at: Date.parse(createdAt), data }] },
  };
}

describe('the shop', () => {
  const shop = (routes) =>
    signedIn({
      'GET /shop/items': aPage([COFFEE, { ...COFFEE, id: '2', name: 'Tickets', stock: 0 }]),
      'GET /shop/redemptions': aPage([{ ...ORDER, status: 'cancelled' }]),
      'GET /points': {
        ...aPage([{ id: '1', amount: 5, reason: 'post', createdAt }]),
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

describe('the operator’s screens', () => {
  const REPORT = {
    id: '1',
    kind: 'comment',
    targetId: '9',
    text: 'Buy now',
    authorUid: null,
    authorName: null,
    createdAt,
    hidden: true,
    reasons: { spam: 3 },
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

  test('keep a voucher whose mail failed', async () => {
    await open(
      '/operator?desk=orders',
      operator({ 'POST /operator/redemptions/7/send': refused('mailUnavailable') })
    );
    await press('Send voucher');
    type('Voucher', 'GIFT-1');
    for (const name of ['Mail it', 'Close', 'Send voucher']) await press(name);
    expect(screen.getByText(/The email could not be sent/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('GIFT-1')).toBeOnTheScreen();
  });

  test('restock by a difference', async () => {
    const { device } = await open(
      '/operator-item?id=1',
      operator({ 'GET /operator/items/1': COFFEE, 'PATCH /operator/items/1': COFFEE })
    );
    await press('Add 10 more');
    await press('Save');
    expect(device.network.sent('PATCH /operator/items/1')).toMatchObject([
      { data: { stockChange: 10, costPoints: 20 } },
    ]);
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

describe('the map', () => {
  const UNIT = { soldierId: 'a', lat: 38.11, lng: 127.71 };
  const pinnedAt = (own) => ({
    ...withSoldier(),
    places: { units: [UNIT], own: own && { ...own, byHand: true } },
  });

  async function openMap(options, hasMapKey = false) {
    Constants.expoConfig.extra = { hasMapKey };
    const app = await open('/map', options);
    fireEvent(screen.getByTestId('map-frame'), 'layout', {
      nativeEvent: { layout: { width: 356, height: 400 } },
    });
    await settle();
    return app;
  }
  const drawn = () =>
    screen.queryByTestId('outline-map')
      ? 'outline'
      : `system, ${screen.UNSAFE_getAllByType('Marker').length} pins`;

  test.each([
    ['with a map key', { lat: 37.57, lng: 126.98 }, true, 'system, 2 pins'],
    [
      'with no key',
      { lat: 37.57, lng: 126.98 },
      false,
      Platform.OS === 'ios' ? 'system, 2 pins' : 'outline',
    ],
    ['from New York', { lat: 40.71, lng: -74.01 }, true, 'outline'],
  ])('is drawn %s', async (_, own, hasMapKey, expected) => {
    await openMap({ saved: pinnedAt(own) }, hasMapKey);
    expect(drawn()).toBe(expected);
  });

  test('check 10: with location denied, a pin is placed by moving the map', async () => {
    await openMap({
      saved: pinnedAt(null),
      device: { location: fakeLocation({ problem: 'denied' }) },
    });
    await press('Place by hand');
    if (Platform.OS === 'ios') {
      const coordinate = { latitude: 35.18, longitude: 129.08 };
      fireEvent.press(screen.UNSAFE_getByProps({ testID: 'system-map' }), {
        nativeEvent: { coordinate },
      });
    } else {
      const moved = { translationX: -90, translationY: -95 };
      act(() =>
        fireGestureHandler(getByGestureTestId('map-pan'), [
          { state: State.BEGAN },
          { state: State.ACTIVE, translationX: 0 },
          moved,
          { state: State.END, ...moved },
        ])
      );
    }
    await settle();
    await press('Place it here');
    expect(screen.getByText('Near Busan')).toBeOnTheScreen();
    expect(screen.getByTestId('distance')).toHaveTextContent(/^3[45]\dkm$/);
  });

  test('locates a soldier only when he asks, and asks for weather coarsely and unsigned', async () => {
    const { saved, device } = signedIn(
      { 'GET /weather': { tempC: 18.4, condition: null, fetchedAt: createdAt } },
      {},
      withSoldier({ version: 'soldier' })
    );
    const location = fakeLocation();
    await openMap({ saved, device: { ...device, location } });
    expect(location.asked).toBe(0);
    await press('Use my location as home');
    await settle();
    expect(screen.getByText('18°C')).toBeOnTheScreen();
    const [{ params, headers }] = device.network.sent('GET /weather');
    expect([params, headers]).toEqual([{ lat: 37.6, lng: 127 }, {}]);
  });
});
