import { phone } from '../../../test/helpers/native-modules';

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { vault } from '.';
import { keyStore } from './key-store';

const TEXT = '생리 2027-01-01';

/** Keychain items that are bound to the old phone stay behind, as does all of Android's Keystore. */
function moveToNewPhone() {
  for (const [name, { keychainAccessible }] of phone.keychain) {
    if (Platform.OS === 'android' || keychainAccessible !== 'travels') phone.keychain.delete(name);
  }
}

async function sealAsReleased() {
  const sealed = await vault.seal(TEXT);
  const value = await keyStore.read();
  await keyStore.clear();
  phone.keychain.set('majung.vault', { value, keychainAccessible: 'this device only' });
  return sealed;
}

beforeEach(() => vault.forgetKey());

test('sealed text opens only whole, and only under the key that sealed it', async () => {
  const sealed = await vault.seal(TEXT);
  expect(Buffer.from(sealed, 'hex').toString()).not.toContain('2027');
  expect(await vault.seal(TEXT)).not.toBe(sealed);
  expect(await vault.open(sealed)).toBe(TEXT);
  expect(await vault.open(sealed.slice(0, -2))).toBeNull();

  await vault.forgetKey();
  expect(await vault.open(sealed)).toBeNull();
  expect(await keyStore.read()).toBeNull();
  await vault.seal('under a new key');
  expect(await vault.open(sealed)).toBeNull();
});

test('the key goes along to a new phone', async () => {
  const sealed = await vault.seal(TEXT);
  moveToNewPhone();
  expect(await vault.open(sealed)).toBe(TEXT);
  expect(new File(Paths.document, 'vault.key').exists).toBe(Platform.OS === 'android');
});

test('a key from 1.0.0 opens two slices at once, and then goes along too', async () => {
  const sealed = await sealAsReleased();
  expect(await Promise.all([vault.open(sealed), vault.open(sealed)])).toEqual([TEXT, TEXT]);
  expect(phone.keychain.has('majung.vault')).toBe(false);
  moveToNewPhone();
  expect(await vault.open(sealed)).toBe(TEXT);
});

test('a key from 1.0.0 that cannot be moved stays in use', async () => {
  const sealed = await sealAsReleased();
  jest.spyOn(keyStore, 'write').mockRejectedValueOnce(new Error('full'));
  expect(await vault.open(sealed)).toBe(TEXT);
  expect(phone.keychain.has('majung.vault')).toBe(true);
});
