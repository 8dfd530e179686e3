/** Files that a test hands to the app, and those that the app keeps. */
import { press } from './app';

/** Presses `button` and picks `file`, which is a path, or the bytes of a `mimeType`. */
export async function chooseFile(page, button, file, mimeType = 'application/octet-stream') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  const upload = { name: 'file', mimeType, buffer: file };
  await chooser.setFiles(typeof file === 'string' ? file : upload);
}

/** The SHA-256 of every photo and recording in the browser's IndexedDB, by name. */
export const keptMedia = (page) =>
  page.evaluate(async () => {
    if (!(await indexedDB.databases()).some(({ name }) => name === 'majung-media')) return {};
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await result(indexedDB.open('majung-media'));
    const digests = {};
    for (const file of await result(database.transaction('files').objectStore('files').getAll())) {
      const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
      digests[file.name] = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
    }
    return digests;
  });
