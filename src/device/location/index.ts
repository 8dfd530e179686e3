/** One foreground fix from expo-location. An approximate position is enough. */
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { FIX_AGE_MS, FIX_TIMEOUT_MS, type Locator } from './types';

// expo-location waits for a fix without limit.
function freshFix(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, FIX_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: Locator = {
  async locate() {
    try {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) return { problem: 'denied' };
      const { coords } =
        (await getLastKnownPositionAsync({ maxAge: FIX_AGE_MS })) ?? (await freshFix());
      return { point: { lat: coords.latitude, lng: coords.longitude } };
    } catch {
      return { problem: 'unavailable' };
    }
  },
};
