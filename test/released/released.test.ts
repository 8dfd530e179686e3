/** Each release leaves its slices as stored, and a locked backup of them. Neither file ever changes. */
import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { readBackup, restoreBackup } from '@/stores/backup/restore';
import { SAVED_SLICES } from '@/stores/saved-slices';
import { createAppStore } from '@/stores/store';

import { fakeDevice } from '../fakes/device';
import { sourceOf } from '../helpers/bytes';

describe.each(['1.0.0'])('what release %s stored', (release) => {
  const file = (extension) => readFileSync(`${__dirname}/${release}.${extension}`);
  const envelopes = Object.entries(JSON.parse(file('json')));
  const everything = Object.fromEntries(envelopes.map(([name, { data }]) => [name, data]));

  test('opens whole from the device', async () => {
    const device = fakeDevice();
    for (const [name, envelope] of envelopes) {
      const text = JSON.stringify(envelope);
      const sealed = SAVED_SLICES[name].keeping === 'sealed';
      device.storage.entries.set(`majung:${name}`, sealed ? await device.vault.seal(text) : text);
    }
    const store = createAppStore(device);
    await expect.poll(store.getState).toMatchObject(everything);
  });

  test('opens whole from a backup file', async () => {
    const device = fakeDevice();
    const store = createAppStore(device);
    const tools = { ...device, ...store, passphrase: '꽃신 신는 날 0903' };
    const quiet = () => {};
    const backup = await readBackup(sourceOf(file('majung')), tools, quiet);
    await restoreBackup(tools, backup, { winner: 'file', same: [] }, quiet);
    expect(store.getState()).toMatchObject(everything);
    expect(Buffer.from(device.media.files.get('voice.m4a')).toString()).toBe('voice.m4a');
  });
});
