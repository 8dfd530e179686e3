import { expect, test } from 'vitest';

import { refusal } from './failure';

test('a refusal keeps the server’s code, and a proxy’s page is judged by its status', () => {
  const error = { code: 'rateLimited', message: 'too many tries', retryAfter: 60 };
  expect(refusal(429, { error })).toEqual(error);
  expect(refusal(413, '<html>')).toEqual({ code: 'tooLarge' });
  expect(refusal(502, '<html>')).toEqual({ code: 'serverFault' });
});
