/** Throw-away databases, and what tests do to one directly. */
import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import type { Db } from '../../server/db/database';

/** An empty database beside the one at DATABASE_URL. Without PostgreSQL, says how to get it. */
export async function throwAwayDatabase() {
  const name = `majung_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** Adds points that were earned long ago, so today's cap is untouched. */
export async function givePoints(db: Db, uid: string, amount: number) {
  await db.run(
    `WITH changed AS (UPDATE users SET points = points + $2 WHERE id = $1)
     INSERT INTO points_ledger (user_id, amount, reason, created_at)
     VALUES ($1, $2, 'post', '2024-01-01')`,
    [uid, amount]
  );
}

/** The users whose balance is not the sum of their ledger. There must never be any. */
export function unbalancedUsers(db: Db) {
  return db.rows(
    `SELECT id, points FROM users u
     WHERE points <> (SELECT coalesce(sum(amount), 0) FROM points_ledger WHERE user_id = u.id)`
  );
}

/** Every row of every table as one text, in which to look for what must not be kept. */
export async function everythingStored(db: Db) {
  const tables = await db.rows(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`
  );
  const rows = await Promise.all(
    tables.map(({ tablename }) => db.rows(`SELECT to_json(t) AS ${tablename} FROM ${tablename} t`))
  );
  return JSON.stringify(rows);
}

/** How many queries on this database are held up by a lock. */
export function waitingForLocks(db: Db) {
  return db.run(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
  );
}
