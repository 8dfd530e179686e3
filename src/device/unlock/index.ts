import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Unlock } from './types';

const FULL_BLUR = 1;

export const unlock: Unlock = {
  availability: async () =>
    (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'unset' : 'ready',
  ask: async (promptMessage, cancelLabel) =>
    (await authenticateAsync({ promptMessage, cancelLabel })).success,
  shieldScreen(shielded) {
    if (Platform.OS === 'ios') {
      return shielded
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return shielded
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
