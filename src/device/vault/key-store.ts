/**
 * iOS: a Keychain item that moves in a phone-to-phone transfer and in an encrypted backup.
 * An iCloud backup holds Keychain items only in a form that Apple cannot read.
 */
import * as SecureStore from 'expo-secure-store';

import type { KeyStore } from './types';

const NAME = 'majung.vaultKey';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const keyStore: KeyStore = {
  read: () => SecureStore.getItemAsync(NAME, OPTIONS),
  write: (hex) => SecureStore.setItemAsync(NAME, hex, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(NAME, OPTIONS),
};
