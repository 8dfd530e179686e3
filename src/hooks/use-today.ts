import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type Day, koreanDay, localDay } from '@/lib/dates/day';

const MINUTE_MS = 60_000;

// Looking on every minute catches any midnight, and a clock that slept or was changed.
function watchClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        wait();
        onTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS)
    );
  };
  wait();
  const returning = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    returning.remove();
  };
}

/** Today in Korea. The component renders again when the day turns. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => koreanDay(new Date()));
}

/** Today where the device is. */
export function useLocalToday(): Day {
  return useSyncExternalStore(watchClock, () => localDay(new Date()));
}

/** The start of the present minute, in milliseconds. */
export function useMinute(): number {
  return useSyncExternalStore(watchClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
