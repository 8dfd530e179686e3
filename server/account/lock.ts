/** The locks that put one person's writes in a row. */
import type { Db } from '../db/database';

/**
 * Take it before any other lock. It does not hold up rows that merely refer to the user, so two
 * people can write to each other at once. False when the account is gone.
 */
export async function lockUser(db: Db, uid: string): Promise<boolean> {
  return (await db.run('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [uid])) === 1;
}

/** Locks the user, and holds up the mailbox's other accounts where they take this lock too. */
export async function lockMailbox(db: Db, uid: string): Promise<void> {
  await db.run(
    `SELECT pg_advisory_xact_lock(hashtextextended(mailbox_hash::text, 0))
     FROM (SELECT mailbox_hash FROM users WHERE id = $1 FOR NO KEY UPDATE) locked`,
    [uid]
  );
}
