/** The passphrase lock. It guards the random key under which the rest of a backup is encrypted. */
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';

import type { Bytes } from '../files/bytes';
import { refuse } from './problem';

export const KEY_BYTES = 32;
/** Also the nonce, which is safe because each salt gives a key that is used once. */
export const SALT_BYTES = 24;

/** 32 MB of memory, and about as much work as a phone with no JIT does in some seconds. */
const SCRYPT = { N: 2 ** 15, r: 8, p: 1, dkLen: KEY_BYTES, asyncTick: 50 };

export interface Lock {
  locked: boolean;
  salt: Bytes;
  /** The file's key: sealed if `locked`, and otherwise in the open. */
  slot: Bytes;
}

/** Takes the share of the work that is done, from 0 to 1. Throwing stops the work. */
export type Report = (share: number) => void;

async function cipherOf(
  passphrase: string,
  salt: Bytes,
  onProgress: Report
): Promise<ReturnType<typeof xchacha20poly1305>> {
  // Keyboards differ in how they compose Hangul, and a phone's adds a space after a word.
  const typed = passphrase.normalize('NFKC').trim();
  return xchacha20poly1305(await scryptAsync(typed, salt, { ...SCRYPT, onProgress }), salt);
}

export async function lockKey(
  key: Bytes,
  salt: Bytes,
  passphrase: string | undefined,
  report: Report
): Promise<Lock> {
  if (passphrase === undefined) return { locked: false, salt, slot: key };
  const slot = (await cipherOf(passphrase, salt, report)).encrypt(key);
  return { locked: true, salt, slot: new Uint8Array(slot) };
}

export async function unlockKey(
  { locked, salt, slot }: Lock,
  passphrase: string,
  report: Report
): Promise<Bytes> {
  if (!locked) return slot.slice(0, KEY_BYTES);
  const cipher = await cipherOf(passphrase, salt, report);
  try {
    return new Uint8Array(cipher.decrypt(slot));
  } catch {
    // The header's checksum has already ruled out damage.
    return refuse('wrongPassphrase');
  }
}
