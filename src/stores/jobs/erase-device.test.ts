import { expect, test, vi } from 'vitest';

import { fakeDevice } from '../../../test/fakes/device';
import { fakeMedia } from '../../../test/fakes/media';
import { fakeNetwork } from '../../../test/fakes/network';
import { fakeSession } from '../../../test/fakes/session';
import { SEALED } from '../../../test/helpers/backups';
import { slicesReplaced } from '../storage/status';
import { createAppStore } from '../store';
import { eraseDevice } from './erase-device';

async function usedDevice() {
  const device = fakeDevice({
    media: fakeMedia({ 'us.jpg': 'photo' }),
    session: fakeSession('token'),
    network: fakeNetwork({ 'POST /auth/signout': () => new Promise(() => {}) }),
  });
  const store = createAppStore(device);
  await store.keeper.save([slicesReplaced(SEALED)]);
  const sealed = device.storage.entries.get('majung:cycle');
  return { device, sealed, erase: () => eraseDevice(store, device, 'en') };
}

test('the server is told that the session has ended, and is not waited for', async () => {
  const { device, erase } = await usedDevice();
  expect(await erase()).toBe(true);
  expect(await device.session.read()).toBeNull();
  expect(device.network.sent('POST /auth/signout')[0].headers.Authorization).toBe('Bearer token');
});

test('a step that fails is reported, and holds up no other', async () => {
  const { device, sealed, erase } = await usedDevice();
  vi.spyOn(device.media, 'remove').mockRejectedValueOnce(new Error('busy'));
  expect(await erase()).toBe(false);
  expect(await device.vault.open(sealed)).toBeNull();
  expect(await erase()).toBe(true);
  expect(device.media.files.size).toBe(0);
});

test('records that could not be erased keep their key and their files', async () => {
  const { device, sealed, erase } = await usedDevice();
  vi.spyOn(device.storage, 'remove').mockRejectedValue(new Error('locked'));
  expect(await erase()).toBe(false);
  expect(await device.vault.open(sealed)).toContain('2025-04-23');
  expect(device.media.files.size).toBe(1);
});
