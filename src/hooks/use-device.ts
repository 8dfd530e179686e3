import { createContext, use } from 'react';

import type { Device } from '@/device';

export const DeviceContext = createContext<Device | null>(null);

/** The device services that the entry point handed in. */
export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice needs AppProviders above it');
  return device;
}
