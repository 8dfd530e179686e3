import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { PUSH_SIGNED_OUT } from '@/lib/api/push';

import { fakeNetwork } from '../../../test/fakes/network';
import { fakeSession } from '../../../test/fakes/session';
import { socketPush } from './socket-push';

let sockets;

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', function (this: object, url: string) {
    sockets.push(Object.assign(this, { url, at: Date.now(), send: vi.fn(), close: vi.fn() }));
  });
});
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

async function register() {
  const network = fakeNetwork();
  const push = socketPush(network, fakeSession('secret'));
  const heard: string[] = [];
  push.onMessage(({ type }) => heard.push(type));
  push.register('device-token');
  await vi.runAllTimersAsync();
  return { push, network, heard };
}

const say = (type: string) => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });

/** Closes the newest socket, and gives the wait until the next. */
async function cut(code = 1006): Promise<number> {
  const before = sockets.at(-1);
  before.onclose({ code });
  await vi.runAllTimersAsync();
  return sockets.at(-1).at - before.at;
}

test('says who it is outside the address, and hears cheers even if registering fails', async () => {
  const { network, heard } = await register();
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://majung.example/push');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
  say('ready');
  say('cheer');
  expect(network.sent('PUT /push')).toMatchObject([{ data: { token: 'device-token' } }]);
  expect(heard).toEqual(['ready', 'cheer']);
});

test('reconnects ever more slowly, up to a minute, and quickly again after a success', async () => {
  await register();
  for (const seconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
    const wait = await cut();
    expect(wait).toBeGreaterThanOrEqual(seconds * 500);
    expect(wait).toBeLessThanOrEqual(seconds * 1000);
  }
  say('ready');
  expect(await cut()).toBeLessThanOrEqual(1000);
  expect(sockets).toHaveLength(10);
});

test('reports an ended session, and stays away', async () => {
  const { heard } = await register();
  await cut(PUSH_SIGNED_OUT);
  expect(heard).toEqual(['signedOut']);
  expect(sockets).toHaveLength(1);
});

test('hears nothing once unregistered', async () => {
  const { push, heard } = await register();
  push.unregister();
  say('cheer');
  await cut();
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(heard).toEqual([]);
});
