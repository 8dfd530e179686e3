/** A browser reaches the server that served the page, unless the build names another. */
import { apiAddress } from '@/lib/api/address';

import type { Network } from './types';

const apiUrl = apiAddress(process.env.EXPO_PUBLIC_API_URL || window.location.origin, true);

export const network: Network = {
  apiUrl,
  isOnline: () => navigator.onLine,
  watch(listener) {
    const stop = new AbortController();
    window.addEventListener('online', listener, { signal: stop.signal });
    window.addEventListener('offline', listener, { signal: stop.signal });
    return () => stop.abort();
  },
  // Home needs no server, so axios stays out of the first download.
  send: (request) =>
    import('./http').then(
      ({ exchange }) => exchange(apiUrl, request),
      () => ({ problem: 'unreachable' })
    ),
};
