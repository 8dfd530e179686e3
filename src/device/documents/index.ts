/** The system's file picker, folder picker and share sheet. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteFile, fileSource, fillFile } from '../media/files';
import type { Documents } from './types';

// What the folder picker rejects with when it is dismissed: Android's code, then iOS's.
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const INBOX = 'inbox';
const OUTBOX = 'outbox';
/** The folders of the cache that hold the user's data. Expo's modules name all but the first two. */
const COPIES = [INBOX, OUTBOX, 'ImagePicker', 'ImageManipulator', 'ExpoAudio', 'Audio', 'Print'];

function eraseCached(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/**
 * On Android a cloud drive may hand a document over through a pipe, which has no size. `File` copies
 * by size and so makes an empty file of it; the older call reads a stream to its end.
 */
function copyPicked(uri: string, copy: File): Promise<void> {
  return Platform.OS === 'android'
    ? copyAsync({ from: uri, to: copy.uri })
    : new File(uri).copy(copy);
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
    const inbox = new Directory(Paths.cache, INBOX);
    inbox.create({ idempotent: true });
    const copy = new File(inbox, `picked-${Date.now()}`);
    const discard = (): void => deleteFile(copy);
    await copyPicked(asset.uri, copy).catch((error: unknown) => {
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
