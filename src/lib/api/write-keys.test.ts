import { beforeEach, expect, test } from 'vitest';

import { createWriteKeys, RETRY_WINDOW_MS } from './write-keys';

const post = (url: string, data?: unknown) => ({ method: 'POST', url, data });
const cheer = post('/cheers', { stickerId: 'moon' });

let now: number;
let keys: ReturnType<typeof createWriteKeys>;
beforeEach(() => {
  let made = 0;
  now = 0;
  keys = createWriteKeys(
    () => `key-${made++}`,
    () => now
  );
});

test('a retry keeps its key, and the same write after a success gets a new one', () => {
  const first = keys.keyFor(cheer);
  expect(keys.keyFor(post('/cheers', { stickerId: 'heart' }))).not.toBe(first);
  expect(keys.keyFor({ ...cheer })).toBe(first);
  keys.settle(cheer);
  expect(keys.keyFor(cheer)).not.toBe(first);
});

test('a key lasts while the user keeps trying, and lapses an hour after the last try', () => {
  const first = keys.keyFor(cheer);
  for (let tries = 0; tries < 3; tries++) {
    now += RETRY_WINDOW_MS - 1;
    expect(keys.keyFor(cheer)).toBe(first);
  }
  now += RETRY_WINDOW_MS;
  expect(keys.keyFor(cheer)).not.toBe(first);
});

test('other writes that succeed meanwhile leave a POST its key', () => {
  const comment = post('/posts/12/comments', { text: 'Hello' });
  const first = keys.keyFor(comment);
  keys.settle(post('/posts', { text: 'A post' }));
  keys.settle(post('/posts/12/comments', { text: 'Another' }));
  keys.settle({ method: 'DELETE', url: '/posts/1' });
  expect(keys.keyFor(comment)).toBe(first);
});

test.each([
  [{ method: 'PUT', url: '/blocks/a' }, '/blocks/a'],
  [post('/partner/link', { code: 'K7M2QX' }), '/partner'],
])('%j is a new write once it has been undone', (write, url) => {
  const first = keys.keyFor(write);
  keys.settle({ method: 'DELETE', url });
  expect(keys.keyFor(write)).not.toBe(first);
});
