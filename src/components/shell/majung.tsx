/** The whole app, over the device services that an entry point hands in. */
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';

import type { Device } from '@/device';
import { createAppStore } from '@/stores/store';

import '../../../global.css';
import { AppProviders } from './app-providers';
import { routes } from './routes';

void preventAutoHideAsync();

export function Majung({ device }: { device: Device }): ReactNode {
  const [store] = useState(() => createAppStore(device));
  return (
    <AppProviders device={device} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
