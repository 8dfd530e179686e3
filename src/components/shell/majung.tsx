/** The whole app, over the device services that an entry point hands in. */
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';

import type { Device } from '@/device';
import { createAppStore } from '@/stores/store';

import '../../../global.css';
import { AppProviders } from './app-providers';

void preventAutoHideAsync();

// A browser fetches each route of a release when it is first opened.
const routes =
  process.env.EXPO_OS === 'web' && process.env.NODE_ENV === 'production'
    ? require.context('../../../app', true, /\.tsx$/, 'lazy')
    : require.context('../../../app', true, /\.tsx$/);

export function Majung({ device }: { device: Device }): ReactNode {
  const [store] = useState(() => createAppStore(device));
  return (
    <AppProviders device={device} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
