/** XChaCha20-Poly1305 under a key that follows the user to a new phone, unseen by any cloud. */
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import { keyStore } from './key-store';
import type { Vault } from './types';

/** Where version 1.0.0 kept the key, bound to one phone. Saving an item again would not unbind it. */
const BOUND_KEY = 'majung.vault';
const NONCE_BYTES = 24;

async function findKey(): Promise<string | null> {
  const kept = await keyStore.read();
  if (kept) return kept;
  const bound = await SecureStore.getItemAsync(BOUND_KEY);
  if (!bound) return null;
  // On a full phone the key still opens the notes from where it is, and moves another time.
  await keyStore
    .write(bound)
    .then(() => SecureStore.deleteItemAsync(BOUND_KEY))
    .catch(() => {});
  return bound;
}

let finding: Promise<string | null> | undefined;

/** Slices are read side by side, and one must not look for the key while another is moving it. */
async function storedKey(): Promise<Uint8Array | null> {
  const hex = await (finding ??= findKey().finally(() => (finding = undefined)));
  return hex ? hexToBytes(hex) : null;
}

async function makeKey(): Promise<Uint8Array> {
  const key = getRandomValues(new Uint8Array(32));
  await keyStore.write(bytesToHex(key));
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

  async forgetKey() {
    await SecureStore.deleteItemAsync(BOUND_KEY);
    await keyStore.clear();
  },
};
