import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { testServer } from '../test/server/harness';

const INLINE_SCRIPT = '\n  document.title = "마중";\n';
const BUNDLE = '/_expo/static/js/web/index-0123.js';
const PAGE = `<!doctype html><script>${INLINE_SCRIPT}</script><script src="${BUNDLE}" defer></script>`;
const BUILD = {
  '/index.html': PAGE,
  '/sw.js': 'worker',
  [BUNDLE]: 'bundle',
  '/assets/font.0123.woff2': 'font',
  '/../secret.txt': 'secret',
};

const folder = mkdtempSync(path.join(tmpdir(), 'majung-web-'));
const webRoot = path.join(folder, 'dist');
for (const [name, content] of Object.entries(BUILD)) {
  const file = path.join(webRoot, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
  writeFileSync(`${file}.br`, brotliCompressSync(content));
  writeFileSync(`${file}.gz`, gzipSync(content));
}
afterAll(() => rmSync(folder, { recursive: true }));

const server = testServer({}, { webRoot });
const unbuilt = testServer({}, { webRoot: path.join(folder, 'missing') });
const NAVIGATION = { Accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

test.each(['/', '/timeline', '/post/12', '/cheers', '/join?code=X', '/operator/reports?tab=a.b'])(
  'opening %s gives the app',
  async (screen) => {
    const { body, headers } = await server.guest.get(screen, NAVIGATION);
    expect(body).toBe(PAGE);
    expect(headers.get('Cache-Control')).toBe('no-cache');
    expect(headers.get('Vary')).toBe('Accept, Accept-Encoding');
  }
);

test('a call to the same path gets the API, and no cache may mix the two up', async () => {
  const { body, headers } = await (
    await server.member()
  ).get('/cheers', { Accept: 'application/json, text/plain, */*' });
  expect(body.items).toEqual([]);
  expect([headers.get('Vary'), headers.get('Cache-Control')]).toEqual(['Accept', 'no-store']);
});

test.each([
  '/f/some-token',
  '/health',
  '/.well-known/apple-app-site-association',
  '/images/1',
  '/_expo/static/js/web/gone.js',
  '/..%2Fsecret.txt',
])('opening %s gives neither the app nor a file outside the build', async (address) => {
  expect([PAGE, 'secret']).not.toContain((await server.guest.get(address, NAVIGATION)).body);
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('a browser that accepts %s is sent %s', async (accepted, encoding) => {
  const { body, headers } = await server.guest.get(BUNDLE, { 'Accept-Encoding': accepted });
  expect([body, headers.get('Content-Encoding')]).toEqual(['bundle', encoding]);
  expect(headers.get('Content-Type')).toContain('javascript');
});

test('fingerprinted files are kept for good, and the service worker is always checked', async () => {
  const caching = async (file) => (await server.guest.get(file)).headers.get('Cache-Control');
  expect(await caching(BUNDLE)).toContain('immutable');
  expect(await caching('/assets/font.0123.woff2')).toContain('immutable');
  expect(await caching('/sw.js')).toBe('no-cache');
  expect(await caching('/_expo/static/js/web/gone.js')).toBe('no-store');
});

test("the page may run its own scripts only, also as the service worker's stored copy", async () => {
  const hash = createHash('sha256').update(INLINE_SCRIPT).digest('base64');
  for (const { headers } of [
    await server.guest.get('/', NAVIGATION),
    await server.guest.get('/index.html'),
  ]) {
    expect(headers.get('Content-Security-Policy')).toContain(`script-src 'self' 'sha256-${hash}';`);
    expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  }
});

test('without a web build the API still runs', async () => {
  expect((await unbuilt.guest.get('/health')).body).toEqual({ status: 'ok' });
  expect((await unbuilt.guest.get('/', NAVIGATION)).code).toBe('notFound');
});
