/** The browser's storage, which every open window shares. */
import { asyncStorage } from './async-storage';
import type { Storage } from './types';

// A write reaches other windows a moment after it returns, so a window that had to wait for the
// lock lets the last holder's write arrive before it reads.
const ARRIVAL_MS = 60;
const LOCK = 'majung:storage';

async function withLock<T>(job: () => Promise<T>): Promise<T> {
  // Browsers offer locks on secure addresses only.
  if (!navigator.locks) return job();
  const atOnce = await navigator.locks.request(LOCK, { ifAvailable: true }, async (lock) =>
    lock ? { result: await job() } : null
  );
  if (atOnce) return atOnce.result;
  return navigator.locks.request(LOCK, async () => {
    await new Promise((resolve) => setTimeout(resolve, ARRIVAL_MS));
    return job();
  });
}

export const storage: Storage = {
  ...asyncStorage,
  windows: { withLock, watch: (listener) => window.addEventListener('storage', listener) },
};
