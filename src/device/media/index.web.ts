/** Files in IndexedDB. A hold is a Web Lock, which other windows see and a closed one gives up. */
import { createStore, del, get, set, values } from 'idb-keyval';

import { mediaType } from '@/lib/files/media-name';

import { blobSource, fillBlob } from './blobs';
import type { Media } from './types';

const HOLD = 'majung:media:';
const files = createStore('majung-media', 'files');
const addresses = new Map<string, string>();

const put = (name: string, content: BlobPart): Promise<void> =>
  set(name, new File([content], name, { type: mediaType(name) }), files);

export const media: Media = {
  async keep(source, extension) {
    const name = `${crypto.randomUUID()}.${extension}`;
    await put(name, typeof source === 'string' ? await (await fetch(source)).blob() : source);
    return name;
  },

  write: async (name, fill) => put(name, await fillBlob(fill)),

  async locate(name) {
    const file = await get<File>(name, files);
    if (!file) return null;
    if (!addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
    return addresses.get(name)!;
  },

  async open(name) {
    const file = await get<File>(name, files);
    return file ? blobSource(file) : null;
  },

  list: async () =>
    (await values<File>(files)).map((file) => ({
      name: file.name,
      size: file.size,
      changedAt: file.lastModified,
    })),

  async remove(name) {
    await del(name, files);
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  },

  hold(name) {
    let release = (): void => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    void navigator.locks.request(HOLD + name, { mode: 'shared' }, () => released);
    return release;
  },

  async held() {
    const { held = [], pending = [] } = await navigator.locks.query();
    return [...held, ...pending].flatMap(({ name }) =>
      name?.startsWith(HOLD) ? [name.slice(HOLD.length)] : []
    );
  },
};
