import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';

import { exchange } from './http';

const READ = { method: 'GET', url: '/posts', headers: {} } as const;

async function serve(answer: RequestListener): Promise<string> {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

test('any status is an answer, bytes carry a type, and an absent cursor is left out', async () => {
  const address = await serve(({ url, headers }, response) =>
    response.writeHead(503).end(JSON.stringify([url, headers['content-type']]))
  );
  const upload = { url: '/images', data: new ArrayBuffer(8), params: { cursor: null } };
  expect(await exchange(address, { ...upload, method: 'POST', headers: {} })).toEqual({
    status: 503,
    data: ['/images', 'application/octet-stream'],
  });
});

test('a cut connection is unreachable', async () => {
  const address = await serve(({ socket }) => socket.destroy());
  expect(await exchange(address, READ)).toEqual({ problem: 'unreachable' });
});

test('a server that never answers is given 15 seconds', async () => {
  let allowed: number | undefined;
  const hurry = axios.interceptors.request.use((config) => {
    allowed = config.timeout;
    return { ...config, timeout: 20 };
  });
  onTestFinished(() => axios.interceptors.request.eject(hurry));
  expect(await exchange(await serve(() => {}), READ)).toEqual({ problem: 'timeout' });
  expect(allowed).toBe(15_000);
});
