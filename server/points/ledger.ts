/**
 * The only code that changes a balance, always together with a ledger row. Call it in a
 * transaction, before locking any other row: each change locks the user's.
 */
import {
  DAILY_POINTS_CAP,
  POINTS_FOR,
  type PointsEntry,
  type PointsHistory,
  type PointsReason,
} from '../../src/lib/api/points';
import { koreanDay, koreanMidnight, plusDays } from '../../src/lib/dates/day';
import { lockMailbox } from '../account/lock';
import { accountsOfMailbox } from '../account/mailbox';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';
import { ApiError } from '../http/errors';

/** Gives the new balance. */
async function record(
  db: Db,
  uid: string,
  amount: number,
  reason: PointsReason,
  now: Date
): Promise<number> {
  const changed = await db.first<{ points: number }>(
    `WITH changed AS (
       UPDATE users SET points = points + $2 WHERE id = $1 AND points + $2 >= 0 RETURNING id, points
     ), entry AS (
       INSERT INTO points_ledger (user_id, amount, reason, created_at)
       SELECT id, $2, $3, $4 FROM changed
     )
     SELECT points FROM changed`,
    [uid, amount, reason, now]
  );
  if (!changed) throw new ApiError('notEnoughPoints');
  return changed.points;
}

/** Narrows the ledger to what was earned from `$2` until `$3`. */
const EARNED = `reason IN ('post', 'comment') AND created_at >= $2 AND created_at < $3`;

function dayAround(now: Date): unknown[] {
  const today = koreanDay(now);
  return [koreanMidnight(today), koreanMidnight(plusDays(today, 1))];
}

/** The cap is the mailbox's, so `earnedToday` counts its other accounts, deleted ones too. */
function readTotals(
  db: Db,
  uid: string,
  now: Date
): Promise<Pick<PointsHistory, 'balance' | 'earnedToday'>> {
  return db.one(
    `SELECT points AS balance, (
       SELECT coalesce(sum(amount), 0)::int FROM (
         SELECT amount FROM points_ledger
         WHERE user_id = ANY (ARRAY(${accountsOfMailbox('$1')})) AND ${EARNED}
         UNION ALL
         SELECT amount FROM past_earnings WHERE mailbox_hash = u.mailbox_hash AND expires_at = $3
       ) earned
     ) AS "earnedToday"
     FROM users u WHERE id = $1`,
    [uid, ...dayAround(now)]
  );
}

/** Call it before the account is deleted, so that the next one starts under the same cap. */
export async function rememberEarnings(db: Db, uid: string, now: Date): Promise<void> {
  await db.run(
    `INSERT INTO past_earnings (mailbox_hash, amount, expires_at)
     SELECT mailbox_hash, amount, $3
     FROM users, (SELECT sum(amount) AS amount FROM points_ledger WHERE user_id = $1 AND ${EARNED}) today
     WHERE id = $1 AND mailbox_hash IS NOT NULL AND amount > 0`,
    [uid, ...dayAround(now)]
  );
}

/** Gives the points earned, which are cut to what today's cap still allows. */
export async function earnPoints(
  db: Db,
  uid: string,
  reason: keyof typeof POINTS_FOR,
  now: Date
): Promise<number> {
  await lockMailbox(db, uid);
  const { earnedToday } = await readTotals(db, uid, now);
  const amount = Math.min(POINTS_FOR[reason], DAILY_POINTS_CAP - earnedToday);
  if (amount <= 0) return 0;
  await record(db, uid, amount, reason, now);
  return amount;
}

/** Gives the new balance, or throws `notEnoughPoints`. */
export function spendPoints(db: Db, uid: string, cost: number, now: Date): Promise<number> {
  return record(db, uid, -cost, 'redeem', now);
}

/** Gives the new balance. A refund does not count towards the daily cap. */
export function refundPoints(db: Db, uid: string, cost: number, now: Date): Promise<number> {
  return record(db, uid, cost, 'refund', now);
}

export async function readHistory(
  db: Db,
  uid: string,
  cursor: string | undefined,
  now: Date
): Promise<PointsHistory> {
  const entries = await db.rows<PointsEntry>(
    `SELECT id, amount, reason, created_at AS "createdAt" FROM points_ledger
     WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT ${PAGE_LIMIT}`,
    [uid, below(cursor)]
  );
  return { ...toPage(entries), ...(await readTotals(db, uid, now)) };
}
