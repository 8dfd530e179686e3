/** The system's file picker, folder picker and share sheet. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteFile, fileSource, fillFile } from '../media/files';
import type { Documents } from './types';

// What the folder picker rejects with when it is dismissed: Android's code, then iOS's.
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const OUTBOX = 'outbox';
/** The folders of the cache that hold the user's data. The last two are named by Expo's modules. */
const COPIES = [OUTBOX, 'ImagePicker', 'ImageManipulator'];

function eraseCached(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

async function saveToFolder(file: File): Promise<boolean> {
  try {
    await file.copy(await Directory.pickDirectoryAsync(), { overwrite: true });
    return true;
  } catch (error) {
    if (CANCELLED.includes((error as { code: string }).code)) return false;
    throw error;
  }
}

export const documents: Documents = {
  async pick(type, maxBytes) {
    // The picker's own copy would block Android's main thread, before the size could be checked.
    const asset = (await getDocumentAsync({ type, copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return null;
    if ((asset.size ?? 0) > maxBytes) return 'tooLarge';
    const copy = new File(Paths.cache, `picked-${Date.now()}`);
    const discard = (): void => deleteFile(copy);
    await new File(asset.uri).copy(copy).catch((error: unknown) => {
      discard();
      throw error;
    });
    // A cloud drive may not tell the size beforehand.
    if (copy.size > maxBytes) {
      discard();
      return 'tooLarge';
    }
    return { ...fileSource(copy), uri: copy.uri, discard };
  },

  async make(name, fill) {
    // Another app may still be reading a shared file after the sheet closes, so it goes only now.
    eraseCached(OUTBOX);
    const file = new File(new Directory(Paths.cache, OUTBOX), name);
    await fillFile(file, fill);
    return {
      size: file.size,
      save: () => saveToFolder(file),
      share: () => shareAsync(file.uri, { mimeType: 'application/octet-stream' }),
    };
  },

  eraseCopies: () => COPIES.forEach(eraseCached),
};
