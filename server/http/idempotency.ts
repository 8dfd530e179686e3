/** Makes a repeated write give its first answer and change nothing. */
import { addDays } from 'date-fns/addDays';

import type { Db } from '../db/database';
import { ApiError } from './errors';

const KEPT_DAYS = 7;

interface Attempt {
  uid: string;
  key: string;
  requestHash: Buffer;
  now: Date;
  lasting?: boolean;
}

/**
 * Runs in the write's own transaction with the user's row locked, so the key and the write commit
 * together, and a repeat that arrives early waits for the first. A refusal is not remembered.
 */
export async function once(db: Db, attempt: Attempt, write: () => unknown): Promise<unknown> {
  const { uid, key, requestHash, now, lasting } = attempt;
  const earlier = await db.first<{ same: boolean; answer: unknown }>(
    'SELECT request_hash = $3 AS same, answer FROM idempotency_keys WHERE user_id = $1 AND key = $2',
    [uid, key, requestHash]
  );
  if (earlier && !earlier.same) throw new ApiError('keyReused');
  if (earlier) return earlier.answer ?? undefined;

  const answer = await write();
  // Selects from users because the write may have deleted the account.
  await db.run(
    `INSERT INTO idempotency_keys (user_id, key, request_hash, answer, expires_at)
     SELECT id, $2, $3, $4, $5 FROM users WHERE id = $1`,
    [uid, key, requestHash, JSON.stringify(answer), lasting ? 'infinity' : addDays(now, KEPT_DAYS)]
  );
  return answer;
}
