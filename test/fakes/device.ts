import { fakeStorage } from './storage';
import { fakeVault } from './vault';

export function fakeDevice(own = {}) {
  return {
    storage: fakeStorage(),
    vault: fakeVault(),
    ...own,
  };
}
