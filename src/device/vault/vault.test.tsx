import { items } from 'expo-secure-store';

import { vault } from '.';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
  };
});

test('sealed text opens only whole, and only under the key that sealed it', async () => {
  const text = '생리 2027-01-01';
  const sealed = await vault.seal(text);
  expect(Buffer.from(sealed, 'hex').toString()).not.toContain('2027');
  expect(await vault.seal(text)).not.toBe(sealed);
  expect(await vault.open(sealed)).toBe(text);
  expect(await vault.open(sealed.slice(0, -2))).toBeNull();

  items.clear();
  expect(await vault.open(sealed)).toBeNull();
  expect(items.size).toBe(0);
});
