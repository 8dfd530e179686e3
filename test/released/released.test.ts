/** What each release stored: its slices, a locked backup of them, and its letters. No file ever changes. */
import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { readBackup, restoreBackup } from '@/stores/backup/restore';
import { postboxOf } from '@/stores/letters/postbox';
import { SAVED_SLICES } from '@/stores/saved-slices';
import { createAppStore } from '@/stores/store';

import { fakeDevice } from '../fakes/device';
import { sourceOf } from '../helpers/bytes';

const file = (name) => readFileSync(`${__dirname}/${name}`);
const entriesOf = (name) => Object.entries(JSON.parse(file(name)));
const statesOf = (envelopes) =>
  Object.fromEntries(envelopes.map(([name, { data }]) => [name, data]));

async function openDevice(envelopes) {
  const device = fakeDevice();
  for (const [name, envelope] of envelopes) {
    const text = JSON.stringify(envelope);
    const sealed = SAVED_SLICES[name].keeping === 'sealed';
    device.storage.entries.set(`majung:${name}`, sealed ? await device.vault.seal(text) : text);
  }
  const store = createAppStore(device);
  await store.keeper.flush();
  return { device, store };
}

describe.each(['1.0.0', '2.0.0'])('what release %s stored', (release) => {
  const envelopes = entriesOf(`${release}.json`);

  test('opens whole from the device', async () => {
    const { store } = await openDevice(envelopes);
    await expect.poll(store.getState).toMatchObject(statesOf(envelopes));
  });

  test('opens whole from a backup file', async () => {
    const device = fakeDevice();
    const store = createAppStore(device);
    const tools = { ...device, ...store, passphrase: '꽃신 신는 날 0903' };
    const quiet = () => {};
    const backup = await readBackup(sourceOf(file(`${release}.majung`)), tools, quiet);
    await restoreBackup(tools, backup, { winner: 'file', same: [] }, quiet);

    const backedUp = statesOf(envelopes.filter(([name]) => SAVED_SLICES[name].keeping !== 'local'));
    expect(store.getState()).toMatchObject(backedUp);
    // Each photo and recording holds its own name.
    for (const name of JSON.stringify(backedUp).match(/\w+\.(jpg|png|m4a)/g)) {
      expect(Buffer.from(device.media.files.get(name)).toString()).toBe(name);
    }
  });
});

test.each(['2.0.0'])('the letters that release %s stored open with no server', async (release) => {
  const { device, store } = await openDevice(entriesOf(`${release}.json`));
  const files = entriesOf(`${release}.letters.json`);
  for (const [name, text] of files) device.letterFiles.files.set(name, text);
  const stored = (kind) => files.find(([name]) => name.includes(`_${kind}`))[1];
  const letter = JSON.parse(stored('letter'));

  const { uid, conversations } = store.getState().letters;
  const copy = postboxOf(store, device, uid).copyOf(conversations[0].id);
  expect(await copy.list()).toMatchObject(JSON.parse(stored('list')));
  expect(await copy.letter(letter.id)).toMatchObject(letter);
  expect(await copy.photo(letter.photos[0].id)).toBe(stored('photo'));
});
