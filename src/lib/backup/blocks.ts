/** A backup's body: each part cut into blocks, so that memory holds one block at a time. */
import type { Append, Bytes, ByteSource } from '../files/bytes';
import { type Cipher, CIPHER_OVERHEAD } from './cipher';
import { refuse } from './problem';

export const BLOCK_BYTES = 2 ** 20;

/** A part's place: its offset in the file, and its size before it was sealed. */
export interface Extent {
  at: number;
  size: number;
}

export function sealedSize(size: number): number {
  return size + Math.ceil(size / BLOCK_BYTES) * CIPHER_OVERHEAD;
}

/** Gives fewer than `length` bytes only at the end of the file. */
export function readUpTo(source: ByteSource, offset: number, length: number): Promise<Bytes> {
  return source.read(offset, length).catch(() => refuse('unreadable'));
}

function* blocksOf({ at, size }: Extent): Generator<Extent & { from: number; label: Bytes }> {
  for (let from = 0; from < size; from += BLOCK_BYTES) {
    const block = { at: at + sealedSize(from), size: Math.min(BLOCK_BYTES, size - from) };
    // Sealed with its own offset, a block opens nowhere else in the file.
    const label = new Uint8Array(4);
    new DataView(label.buffer).setUint32(0, block.at);
    yield { ...block, from, label };
  }
}

export interface Blocks {
  /** Appends `content` as the part that starts at offset `at` of the file. */
  write(content: ByteSource, at: number, append: Append): Promise<void>;
  read(file: ByteSource, part: Extent, append: Append): Promise<void>;
}

export function blocksUnder(cipher: Cipher, key: Bytes): Blocks {
  return {
    async write(content, at, append) {
      for (const { from, size, label } of blocksOf({ at, size: content.size })) {
        const plain = await readUpTo(content, from, size);
        if (plain.length < size) refuse('unreadable');
        append(await cipher.seal(key, plain, label));
      }
    },

    async read(file, part, append) {
      for (const { at, size, label } of blocksOf(part)) {
        const sealed = await readUpTo(file, at, sealedSize(size));
        append(await cipher.open(key, sealed, label).catch(() => refuse('damaged')));
      }
    },
  };
}
