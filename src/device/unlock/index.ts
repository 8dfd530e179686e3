import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Unlock } from './types';

export const unlock: Unlock = {
  availability: async () =>
    (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'unset' : 'ready',
  ask: async (promptMessage, cancelLabel) =>
    (await authenticateAsync({ promptMessage, cancelLabel })).success,
};
