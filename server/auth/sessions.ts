/** Sessions. One lasts for as long as it is used at least once in 90 days. */
import { addDays } from 'date-fns/addDays';

import type { Instant, Person } from '../../src/lib/api/common';
import { batched } from '../db/batched';
import type { Db } from '../db/database';

const SESSION_DAYS = 90;

export interface Caller extends Person {
  sessionId: string;
  expiresAt: Instant;
  operator: boolean;
  suspended: boolean;
  termsAccepted: boolean;
}

export async function openSession(
  db: Db,
  uid: string,
  tokenHash: Buffer,
  now: Date
): Promise<void> {
  await db.run('INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    tokenHash,
    uid,
    addDays(now, SESSION_DAYS),
  ]);
}

// The inner SELECT hides how many there are, or PostgreSQL would plan each single look-up afresh.
const readCaller = batched((db, tokenHashes: Buffer[]) =>
  db.rows<Caller | { uid: null }>(
    `SELECT caller.* FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY asked (hash, place)
     LEFT JOIN LATERAL (
       SELECT u.id AS uid, u.display_name AS "displayName", u.operator,
              u.terms_accepted_at IS NOT NULL AS "termsAccepted",
              EXISTS (SELECT FROM suspensions WHERE user_id = u.id) AS suspended,
              s.id AS "sessionId", s.expires_at AS "expiresAt"
       FROM sessions s JOIN users u ON u.id = s.user_id
       WHERE s.token_hash = asked.hash LIMIT 1
     ) caller ON true ORDER BY place`,
    [tokenHashes]
  )
);

/** Also extends the session, at most once a day. */
export async function findCaller(
  db: Db,
  tokenHash: Buffer,
  now: Date
): Promise<Caller | undefined> {
  const caller = await readCaller(db, tokenHash);
  if (caller.uid === null || new Date(caller.expiresAt) <= now) return undefined;
  if (new Date(caller.expiresAt) > addDays(now, SESSION_DAYS - 1)) return caller;
  const expiresAt = addDays(now, SESSION_DAYS).toISOString();
  await db.run('UPDATE sessions SET expires_at = $2 WHERE id = $1', [caller.sessionId, expiresAt]);
  return { ...caller, expiresAt };
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
  await db.run('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function keepPushToken(db: Db, sessionId: string, token: string): Promise<void> {
  await db.run('UPDATE sessions SET push_token = $2 WHERE id = $1', [sessionId, token]);
}
