import { expect, test } from 'vitest';

import { sameData } from './same-data';

test.each([
  [{ a: 1, b: [{ c: 2 }] }, { b: [{ c: 2, d: undefined }], a: 1 }, true],
  [{ a: undefined }, { a: null }, false],
  [{ a: undefined }, undefined, false],
  [[1, 2], [2, 1], false],
])('%j and %j are the same data: %s', (one, other, same) => {
  expect(sameData(one, other)).toBe(same);
});
