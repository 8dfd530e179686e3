/**
 * Makes a repeated write change nothing. No answer is stored: it would go stale, and could keep
 * another person's name or words after they have left. A repeat is answered from the present state.
 */
import { addDays } from 'date-fns/addDays';

import type { Db } from '../db/database';
import { ApiError } from './errors';

const KEPT_DAYS = 7;

/** All that is kept of an answer: its `id` and its numbers. */
export type Receipt<Answer> = {
  [
    Field in keyof Answer as Field extends 'id'
      ? Field
      : Answer[Field] extends number
        ? Field
        : never
  ]: Answer[Field];
};

function receiptOf(answer: unknown): object {
  return Object.fromEntries(
    Object.entries(answer ?? {}).filter(
      ([field, value]) => field === 'id' || typeof value === 'number'
    )
  );
}

interface Attempt {
  uid: string;
  key: string;
  requestHash: Buffer;
  now: Date;
  lasting?: boolean;
}

export interface Write {
  run(db: Db): unknown;
  repeat(db: Db, receipt: object): unknown;
}

/**
 * Runs in the write's own transaction with the user's row locked, so the key and the write commit
 * together, and a repeat that arrives early waits for the first. A refusal is not remembered.
 */
export async function once(db: Db, attempt: Attempt, write: Write): Promise<unknown> {
  const { uid, key, requestHash, now, lasting } = attempt;
  const earlier = await db.first<{ same: boolean; receipt: object }>(
    `SELECT request_hash = $3 AS same, answer AS receipt
     FROM idempotency_keys WHERE user_id = $1 AND key = $2`,
    [uid, key, requestHash]
  );
  if (earlier && !earlier.same) throw new ApiError('keyReused');
  if (earlier) return write.repeat(db, earlier.receipt);

  const answer = await write.run(db);
  // Selects from users because the write may have deleted the account.
  await db.run(
    `INSERT INTO idempotency_keys (user_id, key, request_hash, answer, expires_at)
     SELECT id, $2, $3, $4, $5 FROM users WHERE id = $1`,
    [uid, key, requestHash, receiptOf(answer), lasting ? 'infinity' : addDays(now, KEPT_DAYS)]
  );
  return answer;
}
