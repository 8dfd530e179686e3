import { randomUUID } from 'node:crypto';

import * as v from 'valibot';
import { expect, test } from 'vitest';

import { idempotencyKeySchema } from '@/lib/api/common';
import { keyPrefix } from '@/lib/shop/attempts';

import { selectAttempt } from './redeeming';

test('a redemption in doubt is repeated only by the account that tried it', () => {
  const [hers, his] = [randomUUID(), randomUUID()];
  const key = v.parse(idempotencyKeySchema, keyPrefix(hers) + randomUUID());
  const state = { redeeming: [{ itemId: '1', cost: 20, key }] };
  expect(selectAttempt(state, hers, '1')?.key).toBe(key);
  expect(selectAttempt(state, his, '1')).toBeUndefined();
});
