/** Random tokens and codes, and the hashes under which they are stored. */
import { createHmac, randomBytes, randomInt } from 'node:crypto';

export type KeyedHash = (value: string | Buffer) => Buffer;

/** Keyed, so that a copy of the database can't be searched for a six-digit code or an address. */
export function keyedHash(secret: string): KeyedHash {
  return (value) => createHmac('sha256', secret).update(value).digest();
}

/** 256 bits, as 43 characters that are safe in an address. */
export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function randomCode(length: number, alphabet = '0123456789'): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
