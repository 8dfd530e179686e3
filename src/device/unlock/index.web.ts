import type { Unlock } from './types';

export const unlock: Unlock = {
  availability: async () => 'unsupported',
  ask: async () => false,
  // A page has no say in what pictures it.
  shieldScreen: async () => {},
};
