/** Idempotency keys: a write keeps its key from one try to the next, until it has succeeded. */
export interface Write {
  method: string;
  url: string;
  data?: unknown;
}

export interface WriteKeys {
  keyFor(write: Write): string;
  settle(write: Write): void;
}

const MOST_UNSETTLED = 100;

function fingerprint({ method, url, data }: Write): string {
  return JSON.stringify([method, url, data instanceof ArrayBuffer ? data.byteLength : data]);
}

export function createWriteKeys(newKey: () => string): WriteKeys {
  let unsettled: { print: string; key: string; method: string; url: string }[] = [];
  return {
    keyFor(write) {
      const print = fingerprint(write);
      const earlier = unsettled.find((each) => each.print === print);
      if (earlier) return earlier.key;
      const fresh = { print, key: newKey(), method: write.method, url: write.url };
      unsettled = [...unsettled, fresh].slice(-MOST_UNSETTLED);
      return fresh.key;
    },

    // A write that this one may have undone loses its key too: after block, unblock and block, the
    // server must not take the third for a repeat of the first. Only a POST does harm when repeated.
    settle({ url }) {
      unsettled = unsettled.filter((each) => each.method === 'POST' && !each.url.startsWith(url));
    },
  };
}
