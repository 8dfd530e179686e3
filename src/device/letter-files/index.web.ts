/** Texts in IndexedDB. */
import { clear, createStore, del, get, set } from 'idb-keyval';

import type { LetterFiles } from './types';

const files = createStore('majung-letters', 'files');

export const letterFiles: LetterFiles = {
  read: async (name) => (await get<string>(name, files)) ?? null,
  write: (name, text) => set(name, text, files),
  remove: (name) => del(name, files),
  clear: () => clear(files),
};
