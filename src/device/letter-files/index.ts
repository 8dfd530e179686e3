/** Files in `letters/` under the documents folder. */
import { Directory, File, Paths } from 'expo-file-system';

import { deleteFile } from '../media/files';
import type { LetterFiles } from './types';

const folder = (): Directory => new Directory(Paths.document, 'letters');

export const letterFiles: LetterFiles = {
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.text() : null;
  },

  async write(name, text) {
    const part = new File(folder(), `${name}.part`);
    part.create({ intermediates: true, overwrite: true });
    part.write(text);
    await part.move(new File(folder(), name), { overwrite: true });
  },

  remove: async (name) => deleteFile(new File(folder(), name)),

  async clear() {
    if (folder().exists) folder().delete();
  },
};
