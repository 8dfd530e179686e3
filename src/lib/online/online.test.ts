import { describe, expect, test } from 'vitest';

import { apiAddress } from './address';
import { formatAgo } from './ago';
import { type Copy, MAX_COPIES, MAX_COPY_CHARACTERS, withCopy } from './copies';
import { MAX_DRAFT_CHARACTERS, MAX_UNSENT_COMMENTS, withComment } from './draft';
import { refusal } from './failure';

test.each([
  [' HTTPS://Majung.example/ ', false, 'https://majung.example'],
  ['http://majung.example:3000', true, 'http://majung.example:3000'],
  ['http://majung.example', false, null],
  ['https://name@majung.example', false, null],
  ['majung.example', true, null],
  [undefined, true, null],
])('the setting %j, with http allowed: %s, gives the address %j', (setting, http, address) => {
  expect(apiAddress(setting, http)).toBe(address);
});

test.each([
  [-5, '방금', 'just now'],
  [59, '59분 전', '59 min ago'],
  [23 * 60 + 59, '23시간 전', '23 h ago'],
  [24 * 60, '1월 6일', 'Jan'],
])('%i minutes ago reads %s', (minutes, korean, english) => {
  const now = new Date(2027, 0, 7, 12);
  const then = new Date(now.getTime() - minutes * 60_000);
  expect(formatAgo(then, now, 'ko')).toContain(korean);
  expect(formatAgo(then, now, 'en')).toContain(english);
});

test('a refusal keeps the server’s code, and a proxy’s page is judged by its status', () => {
  const error = { code: 'rateLimited', message: 'too many tries', retryAfter: 60 };
  expect(refusal(429, { error })).toEqual(error);
  expect(refusal(413, '<html>')).toEqual({ code: 'tooLarge' });
  expect(refusal(502, '<html>')).toEqual({ code: 'serverFault' });
});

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

test('unsent comments are one to a post, bounded, and gone when emptied', () => {
  const typed = Array.from({ length: 60 }, (_, index) => ({
    postId: String(index >> 1),
    text: 'a'.repeat(index * 1000),
  }));
  const kept = typed.reduce(withComment, []);
  expect(new Set(kept.map(({ postId }) => postId)).size).toBe(MAX_UNSENT_COMMENTS);
  expect(kept[0]).toEqual({ postId: '29', text: 'a'.repeat(MAX_DRAFT_CHARACTERS) });
  expect(withComment(kept, { postId: '29', text: '' })).toEqual(kept.slice(1));
});
