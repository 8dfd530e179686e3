/** This process's push connections: who is on each, and which notices go to it. */
import type { Server } from 'node:http';

import * as v from 'valibot';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';

import {
  PUSH_PATH,
  PUSH_SIGNED_OUT,
  pushHelloSchema,
  type PushMessage,
} from '../../src/lib/api/push';
import { type Caller, findCaller } from '../auth/sessions';
import type { Parts } from '../parts';
import { listenForNotices } from './listener';
import type { Notice } from './notices';

const HELLO_MS = 10_000;
const HELLO_MAX_BYTES = 1024;
const HEARTBEAT_MS = 30_000;
const SOCKETS_PER_USER = 20;
const UNREAD_MAX_BYTES = 64 * 1024;
const CLOSE = { refused: 1008, tryAgain: 1013 };
const READY = JSON.stringify({ type: 'ready' } satisfies PushMessage);

function tokenIn(hello: RawData): string | undefined {
  try {
    return v.parse(pushHelloSchema, JSON.parse(String(hello))).token;
  } catch {
    return undefined;
  }
}

/** Pings keep proxies from closing a quiet socket, and find the phones that left without a word. */
function startHeartbeat(sockets: WebSocketServer): NodeJS.Timeout {
  const silent = new WeakSet<WebSocket>();
  sockets.on('connection', (socket) => socket.on('pong', () => silent.delete(socket)));
  return setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, HEARTBEAT_MS);
}

/** Serves the push channel on `server`, and gives the function that stops it. */
export async function openPushHub(parts: Parts, server: Server): Promise<() => Promise<void>> {
  const sockets = new WebSocketServer({ server, path: PUSH_PATH, maxPayload: HELLO_MAX_BYTES });
  const heartbeat = startHeartbeat(sockets);
  const byUser = new Map<string, Map<WebSocket, Caller>>();
  let listening = false;

  function join(socket: WebSocket, caller: Caller): void {
    const own = byUser.get(caller.uid) ?? new Map<WebSocket, Caller>();
    if (!listening || own.size >= SOCKETS_PER_USER) return socket.close(CLOSE.tryAgain);
    byUser.set(caller.uid, own.set(socket, caller));
    socket.on('close', () => {
      own.delete(socket);
      if (own.size === 0) byUser.delete(caller.uid);
    });
  }

  async function greet(socket: WebSocket, hello: RawData): Promise<void> {
    const token = tokenIn(hello);
    if (token === undefined) return socket.close(CLOSE.refused);
    const lookUp = (): Promise<Caller | undefined> =>
      findCaller(parts.db, parts.hash(token), parts.clock());
    const caller = await lookUp();
    if (caller && socket.readyState === socket.OPEN) join(socket, caller);
    // Looks again, since the notice of a sign-out may have passed just before the socket joined.
    if (caller && (await lookUp())) socket.send(READY);
    else socket.close(PUSH_SIGNED_OUT);
  }

  function deliver({ uid, event }: Notice): void {
    const now = parts.clock();
    for (const [socket, { sessionId, expiresAt }] of byUser.get(uid) ?? []) {
      if (event.type === 'signedOut') {
        if ((event.sessionId ?? sessionId) === sessionId) socket.close(PUSH_SIGNED_OUT);
      } else if (new Date(expiresAt) <= now) socket.close(CLOSE.tryAgain);
      else socket.send(JSON.stringify(event));
    }
  }

  sockets.on('connection', (socket) => {
    const deadline = setTimeout(() => socket.terminate(), HELLO_MS);
    socket.on('close', () => clearTimeout(deadline));
    // `ws` closes the socket itself after a bad or oversized frame.
    socket.on('error', () => {});
    // Each ping is answered, and the answers would pile up for a peer that reads none.
    socket.on('ping', () => socket.bufferedAmount > UNREAD_MAX_BYTES && socket.terminate());
    socket.once('message', (hello) => {
      clearTimeout(deadline);
      greet(socket, hello).catch(() => socket.close(CLOSE.tryAgain));
    });
  });

  const stopping = new AbortController();
  let stopped: Promise<void>;
  await new Promise<void>((tried) => {
    /** A socket that could miss a notice is closed; the app reconnects and fetches its inbox. */
    function setListening(value: boolean): void {
      listening = value;
      if (!listening) for (const socket of sockets.clients) socket.close(CLOSE.tryAgain);
      tried();
    }
    stopped = listenForNotices(parts, { deliver, setListening }, stopping.signal);
  });

  return async () => {
    clearInterval(heartbeat);
    sockets.close();
    stopping.abort();
    await stopped;
    for (const socket of sockets.clients) socket.terminate();
  };
}
