/** Push with no vendor: a WebSocket to the app's own server that reconnects by itself. */
import { IDEMPOTENCY_HEADER } from '@/lib/api/common';
import { PUSH_PATH, PUSH_SIGNED_OUT, type PushMessage } from '@/lib/api/push';

import type { Network } from '../network/types';
import type { Session } from '../session/types';
import type { PushEvent, PushService } from './types';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** Doubles with each failure, and is spread so that a restarted server is not met by everyone at once. */
function waitAfter(failures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
}

export function socketPush(network: Network, session: Session): PushService {
  const handlers = new Set<(event: PushEvent) => void>();
  const emit = (event: PushEvent): void => handlers.forEach((handler) => handler(event));
  let hangUp = (): void => {};

  function listen(address: string, token: string): () => void {
    let socket: WebSocket | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;
    let stopped = false;

    async function connect(): Promise<void> {
      const bearer = await session.read();
      if (!bearer || stopped) return;
      socket = new WebSocket(address);
      socket.onopen = () => socket?.send(JSON.stringify({ token: bearer }));
      socket.onmessage = ({ data }) => {
        if (stopped) return;
        const message = JSON.parse(String(data)) as PushMessage;
        if (message.type === 'ready') {
          failures = 0;
          const headers = { Authorization: `Bearer ${bearer}`, [IDEMPOTENCY_HEADER]: token };
          void network.send({ method: 'PUT', url: PUSH_PATH, data: { token }, headers });
        }
        emit(message);
      };
      socket.onclose = ({ code }) => {
        if (stopped) return;
        if (code === PUSH_SIGNED_OUT) emit({ type: 'signedOut' });
        else tryLater();
      };
    }

    function tryLater(): void {
      timer = setTimeout(() => connect().catch(tryLater), waitAfter(failures++));
    }

    connect().catch(tryLater);
    return () => {
      stopped = true;
      clearTimeout(timer);
      socket?.close();
    };
  }

  return {
    register(token) {
      hangUp();
      if (network.apiUrl) hangUp = listen(network.apiUrl.replace(/^http/, 'ws') + PUSH_PATH, token);
    },
    unregister: () => hangUp(),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
