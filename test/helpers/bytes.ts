import { createHash } from 'node:crypto';

export function sourceOf(bytes) {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

export async function bytesOf(fill) {
  const pieces = [];
  await fill((bytes) => pieces.push(Buffer.from(bytes)));
  return Buffer.concat(pieces);
}

/** The SHA-256 of each of `[name, bytes]`, by name: quick to compare, and short when it differs. */
export function digests(files) {
  return Object.fromEntries(
    [...files].map(([name, bytes]) => [name, createHash('sha256').update(bytes).digest('hex')])
  );
}
