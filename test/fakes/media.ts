import { createHolds } from '../../src/device/media/holds';
import { bytesOf, sourceOf } from '../helpers/bytes';

/** Media in memory: `files` maps names to bytes. A file kept from an address holds that address. */
export function fakeMedia(initial = {}) {
  const files = new Map(Object.entries(initial).map(([name, bytes]) => [name, Buffer.from(bytes)]));
  const changed = new Map();
  const put = (name, bytes) => {
    files.set(name, bytes);
    changed.set(name, Date.now());
  };
  return {
    files,
    ...createHolds(),
    async keep(source, extension) {
      const name = `kept-${changed.size + 1}.${extension}`;
      put(name, Buffer.from(source));
      return name;
    },
    write: async (name, fill) => put(name, await bytesOf(fill)),
    locate: async (name) => (files.has(name) ? `file:///media/${name}` : null),
    open: async (name) => (files.has(name) ? sourceOf(files.get(name)) : null),
    list: async () =>
      [...files].map(([name, { length }]) => ({
        name,
        size: length,
        changedAt: changed.get(name) ?? 0,
      })),
    remove: async (name) => void files.delete(name),
  };
}
