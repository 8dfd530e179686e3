/** Idempotency keys: a write keeps its key from one try to the next, until it has succeeded. */
interface Write {
  method: string;
  url: string;
  data?: unknown;
}

interface WriteKeys {
  keyFor(write: Write): string;
  settle(write: Write): void;
}

const MOST_UNSETTLED = 100;
/** The same write after this long is a new one: tonight's "sleep well" is not last night's retry. */
export const RETRY_WINDOW_MS = 3_600_000;

function fingerprint({ method, url, data }: Write): string {
  return JSON.stringify([method, url, data instanceof ArrayBuffer ? data.byteLength : data]);
}

/**
 * After block, unblock and block, the server must not take the third for a repeat of the first.
 * Only a POST does harm when repeated, so it alone keeps its key until its subject is deleted.
 */
function mayUndo(later: Write, earlier: Write): boolean {
  if (earlier.method !== 'POST') return true;
  return later.method === 'DELETE' && `${earlier.url}/`.startsWith(`${later.url}/`);
}

export function createWriteKeys(newKey: () => string, clock: () => number): WriteKeys {
  let unsettled: (Write & { print: string; key: string; triedAt: number })[] = [];
  return {
    keyFor(write) {
      const print = fingerprint(write);
      const triedAt = clock();
      const earlier = unsettled.find((each) => each.print === print);
      const key = earlier && triedAt - earlier.triedAt < RETRY_WINDOW_MS ? earlier.key : newKey();
      unsettled = [
        ...unsettled.filter((each) => each !== earlier),
        { method: write.method, url: write.url, print, key, triedAt },
      ].slice(-MOST_UNSETTLED);
      return key;
    },

    settle(write) {
      const print = fingerprint(write);
      unsettled = unsettled.filter((each) => each.print !== print && !mayUndo(write, each));
    },
  };
}
