import type { Unlock } from './types';

export const unlock: Unlock = {
  availability: async () => 'unsupported',
  ask: async () => false,
};
