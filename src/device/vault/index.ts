/** XChaCha20-Poly1305 under a key in the Keychain or Keystore, which no cloud backup carries. */
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import type { Vault } from './types';

const KEY_NAME = 'majung.vault';
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const NONCE_BYTES = 24;

async function storedKey(): Promise<Uint8Array | null> {
  const hex = await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS);
  return hex ? hexToBytes(hex) : null;
}

async function makeKey(): Promise<Uint8Array> {
  const key = getRandomValues(new Uint8Array(32));
  await SecureStore.setItemAsync(KEY_NAME, bytesToHex(key), KEY_OPTIONS);
  return key;
}

export const vault: Vault = {
  async seal(text) {
    const key = (await storedKey()) ?? (await makeKey());
    const nonce = getRandomValues(new Uint8Array(NONCE_BYTES));
    const body = xchacha20poly1305(key, nonce).encrypt(new TextEncoder().encode(text));
    return bytesToHex(concatBytes(nonce, body));
  },

  async open(sealed) {
    const key = await storedKey();
    if (!key) return null;
    try {
      const bytes = hexToBytes(sealed);
      const cipher = xchacha20poly1305(key, bytes.slice(0, NONCE_BYTES));
      return new TextDecoder().decode(cipher.decrypt(bytes.slice(NONCE_BYTES)));
    } catch {
      return null;
    }
  },
};
