import type { Bytes } from '../files/bytes';

/** A 12-byte nonce before the ciphertext and a 16-byte tag after it. */
export const CIPHER_OVERHEAD = 28;

/** AES-256-GCM. It is handed in, because JavaScript with no JIT is too slow for recordings. */
export interface Cipher {
  seal(key: Bytes, plain: Bytes, label: Bytes): Promise<Bytes>;
  /** Rejects unless key, bytes and label are those that were sealed. */
  open(key: Bytes, sealed: Bytes, label: Bytes): Promise<Bytes>;
}
