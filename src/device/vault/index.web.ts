/** AES-GCM under a key that the browser keeps in IndexedDB and lets no script export. */
import { bytesToHex, concatBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { createStore, del, get, set } from 'idb-keyval';

import type { Vault } from './types';

const keys = createStore('majung-vault', 'keys');
const NONCE_BYTES = 12;

const storedKey = (): Promise<CryptoKey | undefined> => get<CryptoKey>('vault', keys);

async function makeKey(): Promise<CryptoKey> {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  await set('vault', key, keys);
  return key;
}

export const vault: Vault = {
  async seal(text) {
    const key = (await storedKey()) ?? (await makeKey());
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const plain = new TextEncoder().encode(text);
    const body = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plain);
    return bytesToHex(concatBytes(iv, new Uint8Array(body)));
  },

  async open(sealed) {
    const key = await storedKey();
    if (!key) return null;
    try {
      const bytes = hexToBytes(sealed);
      const iv = bytes.slice(0, NONCE_BYTES);
      const body = bytes.slice(NONCE_BYTES);
      return new TextDecoder().decode(
        await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, body)
      );
    } catch {
      return null;
    }
  },

  forgetKey: () => del('vault', keys),
};
