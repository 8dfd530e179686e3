/** Deletes rows whose time is up. Queries check expiry themselves; this only frees the space. */
import type { Db } from './database';

const EXPIRING_TABLES = [
  'sessions',
  'sign_in_codes',
  'rate_limits',
  'idempotency_keys',
  'past_earnings',
  'past_suspensions',
  'mail_queue',
  'link_codes',
  'link_requests',
  'space_invitations',
  'space_requests',
  'space_changes',
  'images',
  'letter_photos',
  'report_cases',
  'weather_readings',
];
const BATCH = 1000;

export async function sweepExpired(db: Db, now: Date): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    const sql = `DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM ${table} WHERE expires_at <= $1 LIMIT ${BATCH} FOR UPDATE SKIP LOCKED))`;
    let deleted = BATCH;
    while (deleted === BATCH) deleted = await db.run(sql, [now]);
  }
}
