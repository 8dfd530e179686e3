/** The development entry: the same app, with stand-ins handed in. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { Majung } from '@/components/shell/majung';
import { device as real, type Device } from '@/device';

const device: Device = {
  ...real,
  // Metro serves no service worker.
  desktop: real.desktop && { ...real.desktop, keepOffline: async () => {} },
};

registerRootComponent(() => <Majung device={device} />);
