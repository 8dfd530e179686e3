import * as v from 'valibot';
import { expect, test } from 'vitest';

import { emailSchema } from '../api/account';
import { instantSchema } from '../dates/schema';
import { gamesSchema } from '../games/schema';
import { finiteSchema, integerSchema, recordOf } from '.';

test.each([
  ['Infinity', finiteSchema, Infinity],
  ['an integer that a number cannot hold', integerSchema, 2 ** 53],
  ['a list for an object', gamesSchema, { playing: [], best: {} }],
  ['a list for a record', gamesSchema, { playing: {}, best: [] }],
  ['an unknown key in a record', gamesSchema, { playing: {}, best: { constructor: 1 } }],
  ['an instant on no day', instantSchema, '2025-02-30T09:00:00Z'],
])('%s is refused', (_, schema, input) => {
  expect(v.is(schema, input)).toBe(false);
});

test('a record keeps every key but `__proto__`', () => {
  const given = JSON.parse('{"constructor":true,"__proto__":true}');
  expect(Object.keys(v.parse(recordOf(v.string(), v.boolean()), given))).toEqual(['constructor']);
});

test.each(["o'neil@example.com", 'a@xn--hq1bm8jm9l.kr'])('%s is a mail address', (address) => {
  expect(v.parse(emailSchema, address)).toBe(address);
});
