import { describe, expect, test } from 'vitest';

import { type Copy, MAX_COPIES, MAX_COPY_CHARACTERS, withCopy } from './copies';

describe('saved copies', () => {
  const copy = (name: string, size = 1): Copy => ({ name, at: 0, data: '가'.repeat(size) });
  const keep = (...copies: Copy[]) => copies.reduce(withCopy, []).map(({ name }) => name);
  const posts = (count: number, size: number) =>
    Array.from({ length: count }, (_, id) => copy(`post/${id}`, size));

  test('a new answer takes the place of the last', () => {
    expect(keep(copy('feed'), copy('inbox'), copy('feed'))).toEqual(['feed', 'inbox']);
  });

  test('the oldest posts make room, and the feed stays', () => {
    expect(keep(copy('feed'), ...posts(50, 1))).toHaveLength(MAX_COPIES);
    expect(keep(copy('feed'), ...posts(5, 90_000))).toEqual(['feed', 'post/4', 'post/3']);
  });

  test('one answer too large to keep costs no other its place', () => {
    expect(keep(copy('inbox'), copy('feed', MAX_COPY_CHARACTERS))).toEqual(['inbox']);
  });
});
