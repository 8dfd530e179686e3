import { expect, test } from 'vitest';

import { formatAgo } from './ago';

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
