/** A backup's first 100 bytes, which are enough to refuse most files: see docs/stored-formats.md. */
import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { type Bytes, type ByteSource, MB } from '../files/bytes';
import { readUpTo } from './blocks';
import type { Lock } from './lock';
import { refuse } from './problem';

export const MAX_BACKUP_BYTES = 2000 * MB;
export const HEADER_BYTES = 100;

const FORMAT_VERSION = 1;
// The bytes around the name do not survive being saved as text, which shows that it has happened.
const MAGIC = '\x89MAJUNG\n\0';
const ZIP_OR_GZIP = /^(PK\x03\x04|\x1f\x8b).*majung/is;
const AT = { version: 9, locked: 10, fileSize: 12, indexSize: 16, salt: 20, slot: 44, sum: 92 };

export interface Header extends Lock {
  fileSize: number;
  indexSize: number;
}

const checksum = (bytes: Bytes): Uint8Array =>
  sha256(bytes.subarray(0, AT.sum)).subarray(0, HEADER_BYTES - AT.sum);

export function headerBytes({ locked, fileSize, indexSize, salt, slot }: Header): Bytes {
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(Array.from(MAGIC, (letter) => letter.charCodeAt(0)));
  view.setUint8(AT.version, FORMAT_VERSION);
  view.setUint16(AT.locked, Number(locked));
  view.setUint32(AT.fileSize, fileSize);
  view.setUint32(AT.indexSize, indexSize);
  bytes.set(salt, AT.salt);
  bytes.set(slot, AT.slot);
  bytes.set(checksum(bytes), AT.sum);
  return bytes;
}

export async function readHeader(file: ByteSource): Promise<Header> {
  if (file.size > MAX_BACKUP_BYTES) refuse('tooLarge');
  const bytes = new Uint8Array(await readUpTo(file, 0, HEADER_BYTES));
  const text = String.fromCharCode(...bytes);
  if (!MAGIC.startsWith(text.slice(0, MAGIC.length))) {
    if (ZIP_OR_GZIP.test(text)) refuse('packed');
    refuse(/^\W+MAJUNG\s/.test(text.replaceAll('\0', '')) ? 'damaged' : 'notBackup');
  }
  if (bytes.length < HEADER_BYTES) refuse('cutShort');

  const view = new DataView(bytes.buffer);
  if (view.getUint8(AT.version) > FORMAT_VERSION) refuse('newer');
  if (!equalBytes(checksum(bytes), bytes.subarray(AT.sum))) refuse('damaged');
  const fileSize = view.getUint32(AT.fileSize);
  if (fileSize > MAX_BACKUP_BYTES) refuse('tooLarge');
  if (file.size < fileSize) refuse('cutShort');
  return {
    locked: view.getUint16(AT.locked) !== 0,
    fileSize,
    indexSize: view.getUint32(AT.indexSize),
    salt: bytes.slice(AT.salt, AT.slot),
    slot: bytes.slice(AT.slot, AT.sum),
  };
}
