import { expect, test } from 'vitest';

import { testServer } from '../../test/server/harness';
import { findCaller } from '../auth/sessions';

const server = testServer();

test('sessions that are looked up at once take one query, and each caller gets their own', async () => {
  const [first, second] = await server.members(2);
  let queries = 0;
  const db = { ...server.db, rows: (...query) => (queries++, server.db.rows(...query)) };
  const callers = await Promise.all(
    [second.token, 'unknown', first.token, second.token].map((token) =>
      findCaller(db, server.parts.hash(token), new Date())
    )
  );
  expect(callers.map((caller) => caller?.uid)).toEqual([
    second.uid,
    undefined,
    first.uid,
    second.uid,
  ]);
  expect(queries).toBe(1);
});
