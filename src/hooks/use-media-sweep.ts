import { useEffect } from 'react';

import { startMediaSweep } from '@/stores/media-sweep';
import { SLICE_TABLE } from '@/stores/slice-table';

import { useDevice } from './use-device';
import { useAppStore } from './use-store';

/** Removes photos and recordings once nothing refers to them. Mounted once. */
export function useMediaSweep(): void {
  const device = useDevice();
  const { getState, subscribe } = useAppStore();
  useEffect(
    () => startMediaSweep(device, SLICE_TABLE, { getState: () => ({ ...getState() }), subscribe }),
    [device, getState, subscribe]
  );
}
