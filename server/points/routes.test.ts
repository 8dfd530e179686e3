import { expect, test } from 'vitest';

import { testServer } from '../../test/server/harness';

const server = testServer();

test('a new account has no points', async () => {
  const user = await server.signIn();
  expect((await user.get('/points')).body).toEqual({
    balance: 0,
    earnedToday: 0,
    items: [],
    nextCursor: null,
  });
});
