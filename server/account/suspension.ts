/** A suspension closes the community and the shop to every account of a mailbox, new ones too. */
import { addDays } from 'date-fns/addDays';

import type { Db } from '../db/database';
import { accountsOfMailbox } from './mailbox';

/** How long a suspension outlasts its account. The privacy policy states it. */
const KEPT_DAYS = 365;

export async function suspend(db: Db, uid: string, now: Date): Promise<void> {
  await db.run(
    `INSERT INTO suspensions (user_id, created_at)
     SELECT id, $2 FROM users WHERE id IN (${accountsOfMailbox('$1')}) AND NOT operator
     ON CONFLICT DO NOTHING`,
    [uid, now]
  );
}

export async function reinstate(db: Db, uid: string): Promise<void> {
  await db.run(
    `WITH forgotten AS (
       DELETE FROM past_suspensions p USING users u WHERE u.id = $1 AND p.mailbox_hash = u.mailbox_hash
     )
     DELETE FROM suspensions WHERE user_id IN (${accountsOfMailbox('$1')})`,
    [uid]
  );
}

/** Call it before the account is deleted. */
export async function rememberSuspension(db: Db, uid: string, now: Date): Promise<void> {
  await db.run(
    `INSERT INTO past_suspensions (mailbox_hash, expires_at)
     SELECT u.mailbox_hash, $2 FROM users u JOIN suspensions s ON s.user_id = u.id
     WHERE u.id = $1 AND u.mailbox_hash IS NOT NULL
     ON CONFLICT (mailbox_hash) DO UPDATE SET expires_at = $2`,
    [uid, addDays(now, KEPT_DAYS)]
  );
}

/** Suspends an account whose mailbox is suspended, through another account or a deleted one. */
export async function inheritSuspension(db: Db, uid: string, now: Date): Promise<void> {
  const held = await db.run(
    `SELECT FROM suspensions WHERE user_id IN (${accountsOfMailbox('$1')})
     UNION ALL
     SELECT FROM past_suspensions JOIN users USING (mailbox_hash) WHERE id = $1 AND expires_at > $2`,
    [uid, now]
  );
  if (held) await suspend(db, uid, now);
}
