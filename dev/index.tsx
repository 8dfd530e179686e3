/** The development entry: the same app, with stand-ins handed in. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { workWhileClosed } from '@/background';
import { Majung } from '@/components/shell/majung';
import { device as real, type Device } from '@/device';

import { scriptedPush } from './scripted-push';

const device: Device = {
  ...real,
  // Metro serves no service worker.
  desktop: real.desktop && { ...real.desktop, keepOffline: async () => {} },
  push: process.env.EXPO_PUBLIC_SCRIPTED_CHEERS ? scriptedPush() : real.push,
};

workWhileClosed?.(device);
registerRootComponent(() => <Majung device={device} />);
