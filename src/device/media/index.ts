/** Files in the documents folder, whose path is asked for each time because an iOS update moves it. */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { deleteFile, fileSource, fillFile } from './files';
import { createHolds } from './holds';
import type { Media } from './types';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'media');
  if (!directory.exists) directory.create();
  return directory;
}

export const media: Media = {
  ...createHolds(),

  async keep(source, extension) {
    const name = `${randomUUID()}.${extension}`;
    if (typeof source === 'string') await new File(source).copy(new File(folder(), name));
    else await media.write(name, async (append) => append(source));
    return name;
  },

  async write(name, fill) {
    // The file takes its name only once it is whole, so a crash leaves no half recording.
    const draft = new File(folder(), `${name}.part`);
    await fillFile(draft, fill);
    await draft.move(new File(folder(), name), { overwrite: true });
  },

  async locate(name) {
    const file = new File(folder(), name);
    return file.exists ? file.uri : null;
  },

  async open(name) {
    const file = new File(folder(), name);
    return file.exists ? fileSource(file) : null;
  },

  list: async () =>
    folder()
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        name: file.name,
        size: file.size,
        changedAt: file.lastModified ?? Date.now(),
      })),

  remove: async (name) => deleteFile(new File(folder(), name)),
};
