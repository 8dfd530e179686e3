/** SQL for who has blocked whom. */
import type { Page } from '../../src/lib/api/common';
import type { ListedPerson } from '../../src/lib/api/moderation';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';

/**
 * SQL that is true when the user in `blocker` has blocked the one in `blocked`. It looks up that one
 * pair, where EXISTS would be planned as a join that reads every block of the user's.
 */
export const blockExists = (blocker: string, blocked: string): string =>
  `((SELECT true FROM blocks WHERE user_id = ${blocker} AND blocked_id = ${blocked}) IS TRUE)`;

export async function hasBlocked(db: Db, uid: string, otherUid: string): Promise<boolean> {
  return (await db.run(`SELECT WHERE ${blockExists('$1', '$2')}`, [uid, otherUid])) === 1;
}

export async function block(db: Db, uid: string, otherUid: string, now: Date): Promise<void> {
  await db.one('SELECT FROM users WHERE id = $1', [otherUid]);
  await db.run(
    'INSERT INTO blocks (user_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [uid, otherUid, now]
  );
}

export async function unblock(db: Db, uid: string, otherUid: string): Promise<void> {
  await db.run('DELETE FROM blocks WHERE user_id = $1 AND blocked_id = $2', [uid, otherUid]);
}

export async function listBlocked(
  db: Db,
  uid: string,
  cursor: string | undefined
): Promise<Page<ListedPerson>> {
  const rows = await db.rows<ListedPerson>(
    `SELECT b.id, u.id AS uid, u.display_name AS "displayName", b.created_at AS "createdAt"
     FROM blocks b JOIN users u ON u.id = b.blocked_id
     WHERE b.user_id = $1 AND b.id < $2 ORDER BY b.id DESC LIMIT ${PAGE_LIMIT}`,
    [uid, below(cursor)]
  );
  return toPage(rows);
}
