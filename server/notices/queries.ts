/** SQL for notices of comments and replies. */
import {
  type CommentNotice,
  MOST_UNREAD,
  type NoticeAlert,
  type NoticeList,
  type NoticesRead,
} from '../../src/lib/api/notices';
import type { Comment } from '../../src/lib/api/posts';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';
import { COMMENT_SHOWN, POST_SHOWN, signatureOf } from '../posts/columns';
import { EXCERPT } from '../posts/excerpt';
import { announce } from '../push/notices';

/** The reader's notices of what the reader would be shown in the thread. */
const SHOWN = `notices n JOIN comments c ON c.id = n.comment_id JOIN posts p ON p.id = c.post_id
  WHERE n.user_id = $1 AND ${COMMENT_SHOWN} AND ${POST_SHOWN}`;

/** Tells the post's author, and those of the comment that was answered and of the one above that. */
export async function sendNotices(
  db: Db,
  { id: commentId, postId, parentId }: Comment,
  answeredId?: string | null
): Promise<void> {
  const readers = await db.rows<Pick<NoticeAlert, 'kind'> & { uid: string }>(
    `SELECT DISTINCT ON (u.id) u.id AS uid, kind FROM (
       SELECT author_id, 'reply' AS kind FROM comments WHERE id IN ($3, $4)
       UNION ALL
       SELECT author_id, 'comment' FROM posts WHERE id = $2
     ) answered JOIN users u ON u.id = author_id
     WHERE u.wants_notices AND u.id <> (SELECT author_id FROM comments WHERE id = $1)
     ORDER BY u.id, kind DESC`,
    [commentId, postId, parentId, answeredId]
  );
  for (const { uid, kind } of readers) {
    const made = await db.first<{ id: string }>(
      `INSERT INTO notices (user_id, comment_id, kind)
       SELECT $1, c.id, $3 FROM comments c JOIN posts p ON p.id = c.post_id
       WHERE c.id = $2 AND ${COMMENT_SHOWN} AND ${POST_SHOWN} RETURNING id`,
      [uid, commentId, kind]
    );
    if (!made) continue;
    await announce(db, uid, { type: 'notice', notice: { ...made, kind, postId, commentId } });
  }
}

export async function listNotices(db: Db, uid: string, cursor?: string): Promise<NoticeList> {
  const notices = await db.rows<CommentNotice>(
    `SELECT n.id, n.kind, n.read, p.id AS "postId", ${EXCERPT} AS "postExcerpt",
            c.id AS "commentId", c.text, c.created_at AS "createdAt", ${signatureOf('c')}
     FROM ${SHOWN} AND n.id < $2 ORDER BY n.id DESC LIMIT ${PAGE_LIMIT}`,
    [uid, below(cursor)]
  );
  const totals = await db.one<Pick<NoticeList, 'unread' | 'wanted'>>(
    `SELECT wants_notices AS wanted, (
       SELECT count(*)::int FROM (SELECT FROM ${SHOWN} AND NOT n.read LIMIT ${MOST_UNREAD}) unread
     ) AS unread FROM users WHERE id = $1`,
    [uid]
  );
  return { ...toPage(notices), ...totals };
}

export async function markRead(db: Db, uid: string, { upTo, postId }: NoticesRead): Promise<void> {
  await db.run(
    `UPDATE notices SET read = true WHERE user_id = $1 AND id <= $2 AND NOT read
       AND ($3::bigint IS NULL OR $3 = (SELECT post_id FROM comments WHERE id = comment_id))`,
    [uid, upTo, postId]
  );
}

export async function setWanted(db: Db, uid: string, wanted: boolean): Promise<void> {
  await db.run('UPDATE users SET wants_notices = $2 WHERE id = $1', [uid, wanted]);
}
