/**
 * Android: a file in the app's private storage, since nothing under the Keystore can leave the
 * phone. plugins/backup.ts lets it go only where the cloud cannot read it.
 */
import { File, Paths } from 'expo-file-system';

import { deleteFile } from '../media/files';
import { ANDROID_KEY_FILE, type KeyStore } from './types';

const keyFile = (): File => new File(Paths.document, ANDROID_KEY_FILE);

export const keyStore: KeyStore = {
  read: async () => (keyFile().exists ? keyFile().text() : null),

  async write(hex) {
    // The file takes its name only once it is whole.
    const draft = new File(Paths.document, `${ANDROID_KEY_FILE}.part`);
    draft.create({ overwrite: true });
    draft.write(hex);
    await draft.move(keyFile(), { overwrite: true });
  },

  clear: async () => deleteFile(keyFile()),
};
