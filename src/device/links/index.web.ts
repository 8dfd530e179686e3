import { isWebAddress } from '@/lib/links/address';
import { storePage } from '@/lib/links/apps';

import type { Links } from './types';

export const links: Links = {
  // expo-linking would leave the app for the page, in the same tab.
  async openPage(address) {
    if (!isWebAddress(address)) return false;
    window.open(address, '_blank', 'noopener,noreferrer');
    return true;
  },
  // A page cannot tell whether an app is installed. Its store page can, and offers to open it.
  openApp: (app) =>
    links.openPage(
      storePage(app, /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'apple' : 'google')
    ),
  async dial(number) {
    location.assign(`tel:${number}`);
    return true;
  },
  openSettings: null,
};
