/**
 * Storage keys. A slice lives under `majung:events`. Setting it aside leaves that entry as it is
 * and carries on under `majung:events:1`, so the highest number is always the one in use.
 */
const ENTRY = /^majung:([a-z]+)(?::(\d+))?$/i;

/** The slice that a key belongs to, if the key is ours. */
export function sliceOfKey(key: string): string | undefined {
  return ENTRY.exec(key)?.[1];
}

function highestNumber(keys: readonly string[], slice: string): number {
  const own = keys.filter((key) => sliceOfKey(key) === slice);
  return Math.max(0, ...own.map((key) => Number(ENTRY.exec(key)?.[2] ?? 0)));
}

export function currentKey(keys: readonly string[], slice: string): string {
  const number = highestNumber(keys, slice);
  return number ? `majung:${slice}:${number}` : `majung:${slice}`;
}

export function nextKey(keys: readonly string[], slice: string): string {
  return `majung:${slice}:${highestNumber(keys, slice) + 1}`;
}

export function setAsideKeys(keys: readonly string[]): string[] {
  return keys.filter((key) => {
    const slice = sliceOfKey(key);
    return slice !== undefined && key !== currentKey(keys, slice);
  });
}
