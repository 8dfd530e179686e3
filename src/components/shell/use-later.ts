/** The rest of the app, which is asked for once the first screen has been drawn. */
import { createContext, use, useEffect, useState } from 'react';

import { useAppStore } from '@/hooks/use-store';

export type Later = typeof import('./later');

interface Arrival {
  later?: Later;
  failed?: boolean;
}

const RETRY_MS = 5000;
const fetchLater = (): Promise<Later> => import('./later');

export const LaterContext = createContext<Arrival>({});
export const useLater = (): Arrival => use(LaterContext);

export function useFetchLater(): Arrival {
  const store = useAppStore();
  const [arrival, setArrival] = useState<Arrival>({});

  useEffect(() => {
    if (arrival.later) return;
    const arrive = (later: Later): void => {
      later.connectApi(store);
      setArrival({ later });
    };
    const ask = (): Promise<void> => fetchLater().then(arrive, () => setArrival({ failed: true }));
    const timer = setTimeout(ask, arrival.failed ? RETRY_MS : 0);
    return () => clearTimeout(timer);
  }, [arrival, store]);

  return arrival;
}
