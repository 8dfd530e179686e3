/** The browser's file chooser and downloads. */
import { getDocumentAsync } from 'expo-document-picker';

import { blobSource, fillBlob } from '../media/blobs';
import type { Documents } from './types';

let lastMade = '';

export const documents: Documents = {
  async pick(type, maxBytes) {
    const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
    if (!asset?.file) return null;
    const discard = (): void => URL.revokeObjectURL(asset.uri);
    if (asset.file.size > maxBytes) {
      discard();
      return 'tooLarge';
    }
    return { ...blobSource(asset.file), uri: asset.uri, discard };
  },

  async make(name, fill) {
    URL.revokeObjectURL(lastMade);
    const blob = await fillBlob(fill);
    // A browser that had no room for a blob says so only when the blob is read.
    await blob.slice(-1).arrayBuffer();
    const href = (lastMade = URL.createObjectURL(blob));
    return {
      size: blob.size,
      async save() {
        Object.assign(document.createElement('a'), { href, download: name }).click();
        return true;
      },
    };
  },

  eraseCopies: () => URL.revokeObjectURL(lastMade),
};
