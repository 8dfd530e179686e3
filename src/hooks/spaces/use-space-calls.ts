import { useMemo } from 'react';

import { useDevice } from '@/hooks/use-device';
import { useAppStore } from '@/hooks/use-store';
import { type SpaceCalls, spaceCalls } from '@/stores/spaces/calls';

/** Hand each call to `useSend`, which tells the user of a failure. */
export function useSpaceCalls(): SpaceCalls {
  const store = useAppStore();
  const device = useDevice();
  return useMemo(() => spaceCalls(store, device), [store, device]);
}
