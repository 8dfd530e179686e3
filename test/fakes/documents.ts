import { bytesOf, sourceOf } from '../helpers/bytes';

/** The user picks `chosen` (`{ name, bytes }`), and what is handed over collects in `handed`. */
export function fakeDocuments() {
  const documents = {
    chosen: null,
    handed: [],
    async pick(_type, maxBytes) {
      if (!documents.chosen) return null;
      const { name, bytes } = documents.chosen;
      if (bytes.length > maxBytes) return 'tooLarge';
      return { ...sourceOf(bytes), uri: `file:///picked/${name}`, discard() {} };
    },
    async make(name, fill) {
      const bytes = await bytesOf(fill);
      const hand = async () => documents.handed.push({ name, bytes }) > 0;
      return { size: bytes.length, save: hand, share: hand };
    },
    eraseCopies() {},
  };
  return documents;
}
