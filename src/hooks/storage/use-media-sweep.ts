import { useEffect } from 'react';

import { useDevice } from '@/hooks/use-device';
import { useAppStore } from '@/hooks/use-store';
import { startMediaSweep } from '@/stores/jobs/media-sweep';
import { SLICE_TABLE } from '@/stores/slice-table';

/** Removes photos and recordings once nothing refers to them. Mounted once. */
export function useMediaSweep(): void {
  const device = useDevice();
  const { getState, subscribe } = useAppStore();
  useEffect(
    () => startMediaSweep(device, SLICE_TABLE, { getState: () => ({ ...getState() }), subscribe }),
    [device, getState, subscribe]
  );
}
