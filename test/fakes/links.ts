import { isWebAddress } from '../../src/lib/links/address';

/** `opened` lists addresses, Android package names and 'settings'. */
export function fakeLinks() {
  const opened = [];
  const open = async (what) => opened.push(what) > 0;
  return {
    opened,
    openPage: async (address) => isWebAddress(address) && open(address),
    openApp: (app) => open(app.androidPackage),
    dial: (number) => open(`tel:${number}`),
    openSettings: () => open('settings'),
  };
}
