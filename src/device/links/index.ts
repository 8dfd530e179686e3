import { openApplication } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { isWebAddress } from '@/lib/links/address';
import { type OtherApp, storePage } from '@/lib/links/apps';

import type { Links } from './types';

async function opens(open: () => unknown): Promise<boolean> {
  try {
    await open();
    return true;
  } catch {
    return false;
  }
}

async function launch({ androidPackage, iosScheme }: OtherApp): Promise<boolean> {
  if (Platform.OS === 'android') return opens(() => openApplication(androidPackage));
  return iosScheme !== undefined && opens(() => openURL(`${iosScheme}://`));
}

export const links: Links = {
  openPage: async (address) => isWebAddress(address) && opens(() => openURL(address)),
  openApp: async (app) =>
    (await launch(app)) ||
    links.openPage(storePage(app, Platform.OS === 'ios' ? 'apple' : 'google')),
  dial: (number) => opens(() => openURL(`tel:${number}`)),
  openSettings: () => opens(openSettings),
};
