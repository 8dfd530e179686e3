/** A phone's files, read and written in pieces. */
import { type File, FileMode } from 'expo-file-system';

import type { ByteSource, Fill } from '@/lib/files/bytes';

export function fileSource(file: File): ByteSource {
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

/** Leaves no file behind when `fill` throws. */
export async function fillFile(file: File, fill: Fill): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  } catch (error) {
    deleteFile(file);
    throw error;
  }
}
