/** SQL for comments and their replies. */
import type { Page } from '../../src/lib/api/common';
import type { Comment, NewComment, Own } from '../../src/lib/api/posts';
import type { Db } from '../db/database';
import { above, below, PAGE_LIMIT, toPage } from '../db/paging';
import { COMMENT, COMMENT_SHOWN, hidingOf, POST_SHOWN } from './columns';
import { type Placed, splitCursor, toPlacedPage } from './cursors';

/** The comment that a row stands under, or itself. */
const TOP = 'coalesce(c.parent_id, c.id)';

export async function listComments(
  db: Db,
  uid: string,
  postId: string,
  cursor: string | undefined
): Promise<Page<Comment>> {
  const comments = await db.rows<Placed<Comment>>(
    `SELECT ${COMMENT}, concat_ws('-', c.parent_id, c.id) AS cursor FROM comments c
     WHERE c.post_id = $2 AND (${TOP}, c.id) > ($3, $4) AND ${COMMENT_SHOWN}
     ORDER BY ${TOP}, c.id LIMIT ${PAGE_LIMIT}`,
    [uid, postId, ...splitCursor(above(cursor))]
  );
  return toPlacedPage<Comment>(comments);
}

export async function listOwnComments(
  db: Db,
  uid: string,
  cursor?: string
): Promise<Page<Own<Comment>>> {
  const comments = await db.rows<Own<Comment>>(
    `SELECT ${COMMENT}, ${hidingOf('c')}, c.draft_id AS "draftId" FROM comments c
     WHERE c.author_id >= $1 AND (c.author_id, c.id) < ($1, $2)
     ORDER BY c.author_id DESC, c.id DESC LIMIT ${PAGE_LIMIT}`,
    [uid, below(cursor)]
  );
  return toPage(comments);
}

/** Throws `notFound` unless the reader is shown both it and its post. */
export function readComment(db: Db, uid: string, id: string): Promise<Comment> {
  return db.one(
    `SELECT ${COMMENT} FROM comments c JOIN posts p ON p.id = c.post_id
     WHERE c.id = $2 AND ${COMMENT_SHOWN} AND ${POST_SHOWN}`,
    [uid, id]
  );
}

export function readOwnComment(db: Db, uid: string, id: string): Promise<Comment> {
  return db.one(`SELECT ${COMMENT} FROM comments c WHERE c.id = $2 AND c.author_id = $1`, [
    uid,
    id,
  ]);
}

/** The author of a named post is numbered like anyone else. Call it with the user's row locked. */
async function aliasIn(db: Db, uid: string, postId: string): Promise<number> {
  const known = await db.first<{ alias: number }>(
    `SELECT alias FROM thread_aliases WHERE post_id = $2 AND user_id = $1
     UNION ALL
     SELECT alias FROM posts WHERE id = $2 AND author_id = $1 AND alias IS NOT NULL
     ORDER BY alias`,
    [uid, postId]
  );
  if (known) return known.alias;
  const { alias } = await db.one<{ alias: number }>(
    `WITH next AS (UPDATE posts SET last_alias = last_alias + 1 WHERE id = $2 RETURNING last_alias)
     INSERT INTO thread_aliases (post_id, user_id, alias) SELECT $2, $1, last_alias FROM next
     RETURNING alias`,
    [uid, postId]
  );
  return alias;
}

export async function insertComment(
  db: Db,
  uid: string,
  postId: string,
  { text, parentId, badge, anonymous, draftId }: NewComment,
  now: Date
): Promise<Comment> {
  const alias = anonymous ? await aliasIn(db, uid, postId) : null;
  return db.one(
    `INSERT INTO comments AS c
       (author_id, post_id, text, parent_id, badge, alias, draft_id, created_at)
     VALUES ($1, $2, $3, (SELECT ${TOP} FROM comments c WHERE c.id = $4), $5, $6, $7, $8)
     RETURNING ${COMMENT}`,
    [uid, postId, text, parentId, badge, alias, draftId, now]
  );
}

/** Changes the author's own comment. */
export function changeComment(
  db: Db,
  uid: string,
  id: string,
  text: string,
  now: Date
): Promise<Comment> {
  return db.one(
    `UPDATE comments c SET text = $3, edited_at = CASE text WHEN $3 THEN edited_at ELSE $4 END
     WHERE id = $2 AND author_id = $1 RETURNING ${COMMENT}`,
    [uid, id, text, now]
  );
}

/** As `resendPost`, for a comment. */
export async function resendComment(
  db: Db,
  uid: string,
  postId: string,
  { text, badge, anonymous, draftId }: NewComment,
  now: Date
): Promise<Comment | undefined> {
  if (!draftId) return undefined;
  const stored = await db.first<{ id: string }>(
    'SELECT id FROM comments WHERE draft_id = $3 AND author_id = $1 AND post_id = $2',
    [uid, postId, draftId]
  );
  if (!stored) return undefined;
  const alias = anonymous ? await aliasIn(db, uid, postId) : null;
  await db.run('UPDATE comments SET alias = coalesce(alias, $2), badge = $3 WHERE id = $1', [
    stored.id,
    alias,
    badge,
  ]);
  return changeComment(db, uid, stored.id, text, now);
}
