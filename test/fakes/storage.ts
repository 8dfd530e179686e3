/** Storage in memory. Tests look at `entries` and replace methods to make it fail. */
export function fakeStorage(initial = {}) {
  const entries = new Map(Object.entries(initial));
  return {
    entries,
    keys: async () => [...entries.keys()],
    read: async (key) => entries.get(key) ?? null,
    write: async (pairs) => pairs.forEach(([key, text]) => entries.set(key, text)),
    remove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}
