import Constants from 'expo-constants';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MapScreen } from '@/components/map/map-screen';

import { fakeLocation } from '../fakes/location';
import { signedIn } from '../helpers/online';
import { withSoldier } from '../helpers/soldiers';
import { press, renderApp, settle } from './render-app';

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
  map: MapScreen,
};

async function open(url, options) {
  const app = await renderApp(ROUTES, { url, ...options });
  await settle();
  return app;
}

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
      const moved = { translationX: -78, translationY: -82 };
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

  test('a pin placed by hand moves only by a labelled action, which can be undone', async () => {
    const home = { lat: 35.18, lng: 129.08 };
    const { store } = await openMap({ saved: pinnedAt(home) });
    fireEvent.press(screen.getByText('Move my pin to where I am'));
    await settle();
    expect(store.getState().places.own).not.toMatchObject(home);
    await press('Undo');
    expect(store.getState().places.own).toEqual({
      lat: home.lat,
      lng: expect.closeTo(home.lng),
      byHand: true,
    });
  });

  test('locates a soldier only when he asks, and asks for weather coarsely and unsigned', async () => {
    const { saved, device } = signedIn(
      { 'GET /weather': { tempC: 18.4, condition: null, fetchedAt: '2025-05-06T01:00:00.000Z' } },
      {},
      withSoldier({ version: 'soldier' })
    );
    const location = fakeLocation();
    await openMap({ saved, device: { ...device, location } });
    expect(location.asked).toBe(0);
    await press('Move my pin to where I am');
    await settle();
    expect(screen.getByText('18°C')).toBeOnTheScreen();
    const [{ params, headers }] = device.network.sent('GET /weather');
    expect([params, headers]).toEqual([{ lat: 37.6, lng: 127 }, {}]);
  });
});
