/** SQL for who has blocked whom. */
import type { Page } from '../../src/lib/api/common';
import type { BlockedAlias, ListedPerson, ThreadAlias } from '../../src/lib/api/moderation';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';
import { EXCERPT } from '../posts/excerpt';

/**
 * SQL that is true when the user in `blocker` has blocked the one in `blocked`. It looks up that one
 * pair, where EXISTS would be planned as a join that reads every block of the user's.
 */
export const blockExists = (blocker: string, blocked: string): string =>
  `((SELECT true FROM blocks WHERE user_id = ${blocker} AND blocked_id = ${blocked}) IS TRUE)`;

/** The same for an anonymous author in one thread. */
export const aliasBlockExists = (blocker: string, postId: string, alias: string): string =>
  `((SELECT true FROM blocks b
     WHERE b.post_id = ${postId} AND b.user_id = ${blocker} AND b.alias = ${alias}) IS TRUE)`;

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

export async function blockAlias(
  db: Db,
  uid: string,
  { postId, alias }: ThreadAlias,
  now: Date
): Promise<void> {
  await db.one('SELECT FROM posts WHERE id = $1 AND ($2 = alias OR $2 BETWEEN 1 AND last_alias)', [
    postId,
    alias,
  ]);
  await db.run(
    `INSERT INTO blocks (user_id, post_id, alias, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [uid, postId, alias, now]
  );
}

export async function unblockAlias(
  db: Db,
  uid: string,
  { postId, alias }: ThreadAlias
): Promise<void> {
  const sql = 'DELETE FROM blocks WHERE user_id = $1 AND post_id = $2 AND alias = $3';
  await db.run(sql, [uid, postId, alias]);
}

export async function listBlocked(
  db: Db,
  uid: string,
  cursor: string | undefined
): Promise<Page<ListedPerson | BlockedAlias>> {
  const rows = await db.rows<ListedPerson | BlockedAlias>(
    `SELECT b.id, b.blocked_id AS uid, b.post_id AS "postId", b.alias, b.created_at AS "createdAt",
            (SELECT display_name FROM users WHERE id = b.blocked_id) AS "displayName",
            (SELECT ${EXCERPT} FROM posts p WHERE p.id = b.post_id) AS "postExcerpt"
     FROM blocks b WHERE b.user_id = $1 AND b.id < $2 ORDER BY b.id DESC LIMIT ${PAGE_LIMIT}`,
    [uid, below(cursor)]
  );
  return toPage(rows);
}
