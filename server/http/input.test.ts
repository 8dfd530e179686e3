import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { MAX_LISTED, syncSchema } from '../../src/lib/api/spaces';
import { check } from './input';

const uid = randomUUID();

test.each([
  ['missing and wrong fields', { spaces: 1 }, { uid: 'required', spaces: 'invalid' }],
  ['a list for the body', [], { body: 'invalid' }],
  ['a list for an object in it', { uid, spaces: [[]] }, { 'spaces.0': 'invalid' }],
  [
    'a long list, but none of its items',
    { uid, spaces: Array(MAX_LISTED + 1).fill({}) },
    { spaces: 'invalid' },
  ],
])('a refusal names %s', (_, body, fields) => {
  expect(() => check(syncSchema, body, 'body')).toThrow(
    expect.objectContaining({ code: 'invalid', details: { fields } })
  );
});
