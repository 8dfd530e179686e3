import { fakeLocation } from './location';
import { fakeStorage } from './storage';
import { fakeVault } from './vault';

export function fakeDevice(own = {}) {
  return {
    location: fakeLocation(),
    storage: fakeStorage(),
    vault: fakeVault(),
    ...own,
  };
}
