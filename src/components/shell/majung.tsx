/** The whole app, over the device services that an entry point hands in. */
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Device } from '@/device';
import { storeOf } from '@/stores/store';

import '../../../global.css';
import { AppProviders } from './app-providers';

const routes = require.context('../../../app', true, /\.tsx$/);

void preventAutoHideAsync();

export function Majung({ device }: { device: Device }): ReactNode {
  return (
    <AppProviders device={device} store={storeOf(device)}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
