import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { location } from '.';
import { FIX_TIMEOUT_MS } from './types';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const fix = (latitude) => ({ coords: { latitude, longitude: 127 } });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue(fix(37));
});

test('takes a recent fix where there is one, and otherwise a new one', async () => {
  expect(await location.locate()).toEqual({ point: { lat: 37, lng: 127 } });
  getLastKnownPositionAsync.mockResolvedValue(fix(35));
  expect(await location.locate()).toEqual({ point: { lat: 35, lng: 127 } });
  expect(getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

test('reads no position once permission is refused', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.locate()).toEqual({ problem: 'denied' });
  expect(getLastKnownPositionAsync).not.toHaveBeenCalled();
});

test.each([
  ['is switched off', () => Promise.reject(new Error('Location services are disabled'))],
  ['never answers', () => new Promise(() => {})],
])('gives up when location %s', async (_, answer) => {
  getCurrentPositionAsync.mockImplementation(answer);
  const located = location.locate();
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  expect(await located).toEqual({ problem: 'unavailable' });
});
