import { expect, test } from 'vitest';

import { excerptOf } from './excerpt';

test.each([
  ['첫휴가때 PX(마트)', '휴가 px(', ['첫', '휴가', '때 ', 'PX(', '마트)']],
  [`${'🫡'.repeat(100)}휴가`, '휴가', [`…${'🫡'.repeat(24)}`, '휴가', '']],
  ['ＰＸ', 'px', ['ＰＸ']],
])('the excerpt of %j for %j', (text, sought, parts) => {
  expect(excerptOf(text, sought)).toEqual(parts);
});
