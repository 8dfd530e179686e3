/** Opens only what a vault with the same key has sealed. */
export function fakeVault(key = 'key') {
  return {
    seal: async (text) => `${key}:${Buffer.from(text).toString('hex')}`,
    open: async (sealed) =>
      sealed.startsWith(`${key}:`)
        ? Buffer.from(sealed.slice(key.length + 1), 'hex').toString()
        : null,
    forgetKey: async () => void (key = `after-${key}`),
  };
}
