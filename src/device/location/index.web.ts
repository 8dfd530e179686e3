/** One fix from the browser, which asks for permission by itself. */
import { FIX_AGE_MS, FIX_TIMEOUT_MS, type Locator } from './types';

export const location: Locator = {
  locate: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ point: { lat: coords.latitude, lng: coords.longitude } }),
        (error) =>
          resolve({ problem: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { maximumAge: FIX_AGE_MS, timeout: FIX_TIMEOUT_MS }
      )
    ),
};
