/** A browser's blobs, read and written in pieces. The browser moves large ones out of memory. */
import type { ByteSource, Fill } from '@/lib/files/bytes';

export function blobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

export async function fillBlob(fill: Fill): Promise<Blob> {
  const pieces: Blob[] = [];
  await fill((bytes) => void pieces.push(new Blob([bytes])));
  return new Blob(pieces, { type: 'application/octet-stream' });
}
