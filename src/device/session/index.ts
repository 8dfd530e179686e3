/** The token in the Keychain or Keystore, where the background check can read it on a locked phone. */
import * as SecureStore from 'expo-secure-store';

import { type Session, SESSION_KEY } from './types';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const session: Session = {
  read: () => SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(SESSION_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
