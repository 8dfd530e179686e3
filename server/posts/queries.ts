/** SQL for one post. */
import {
  AUTHOR_ALIAS,
  type NewPost,
  type OpenedPost,
  type Post,
  type PostChange,
} from '../../src/lib/api/posts';
import type { Caller } from '../auth/sessions';
import type { Db } from '../db/database';
import { claimImage } from '../images/queries';
import { GUEST, hidingOf, POST, POST_SHOWN } from './columns';

export function readPost(db: Db, reader: Caller | null, id: string): Promise<OpenedPost> {
  return db.one(
    `SELECT ${POST}, ${hidingOf('p')}, p.pinned,
            EXISTS (SELECT FROM post_likes WHERE target_id = $2 AND user_id = $1) AS liked,
            EXISTS (SELECT FROM saved_posts WHERE post_id = $2 AND user_id = $1) AS saved
     FROM posts p WHERE p.id = $2 AND ($3 OR p.author_id = $1 OR ${POST_SHOWN})`,
    [reader?.uid ?? GUEST, id, reader?.operator]
  );
}

export function readOwnPost(db: Db, uid: string, id: string): Promise<Post> {
  return db.one(`SELECT ${POST} FROM posts p WHERE p.id = $2 AND p.author_id = $1`, [uid, id]);
}

const aliasOf = ({ anonymous }: NewPost): number | null => (anonymous ? AUTHOR_ALIAS : null);

export async function insertPost(db: Db, uid: string, post: NewPost, now: Date): Promise<Post> {
  const ratio = post.imageId && (await claimImage(db, uid, post.imageId));
  return db.one(
    `INSERT INTO posts AS p
       (author_id, text, image_id, image_ratio, board, badge, alias, draft_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING ${POST}`,
    [uid, post.text, post.imageId, ratio, post.board, post.badge, aliasOf(post), post.draftId, now]
  );
}

/** Changes the author's own post. A new text or photo marks it as edited. */
export async function changePost(
  db: Db,
  uid: string,
  id: string,
  change: Omit<PostChange, 'imageId'> & Pick<NewPost, 'imageId'>,
  now: Date
): Promise<Post> {
  const before = await db.one<Required<typeof change> & { ratio: number | null }>(
    `SELECT text, board, image_id AS "imageId", image_ratio AS ratio FROM posts
     WHERE id = $2 AND author_id = $1 FOR NO KEY UPDATE`,
    [uid, id]
  );
  const { text = before.text, board = before.board, imageId = before.imageId } = change;
  const samePhoto = imageId === before.imageId;
  const ratio = samePhoto ? before.ratio : imageId && (await claimImage(db, uid, imageId));
  return db.one(
    `UPDATE posts p SET text = $3, board = $4, image_id = $5, image_ratio = $6,
                        edited_at = coalesce($7, edited_at)
     WHERE id = $2 RETURNING ${POST}`,
    [uid, id, text, board, imageId, ratio, text === before.text && samePhoto ? null : now]
  );
}

/**
 * Makes what an earlier try at this draft stored match this one. Nothing if there was none. Tries can
 * arrive out of order, so what is anonymous stays so.
 */
export async function resendPost(
  db: Db,
  uid: string,
  post: NewPost,
  now: Date
): Promise<Post | undefined> {
  const { text, board = null, imageId = null, draftId } = post;
  if (!draftId) return undefined;
  const stored = await db.first<{ id: string }>(
    `UPDATE posts SET alias = coalesce(alias, $3), badge = $4
     WHERE author_id = $1 AND draft_id = $2 RETURNING id`,
    [uid, draftId, aliasOf(post), post.badge]
  );
  return stored && changePost(db, uid, stored.id, { text, board, imageId }, now);
}

/** False unless an operator wrote it by name: anyone else could rewrite it once it was pinned. */
export async function pinPost(db: Db, id: string): Promise<boolean> {
  const pinned = await db.run(
    `UPDATE posts SET pinned = true
     WHERE id = $1 AND alias IS NULL AND (SELECT operator FROM users WHERE id = author_id)`,
    [id]
  );
  return pinned === 1;
}

export async function unpinPost(db: Db, id: string): Promise<void> {
  await db.run('UPDATE posts SET pinned = false WHERE id = $1', [id]);
}

/** Those that only a case still holds go too. */
export async function deletePhotosOf(db: Db, uid: string): Promise<void> {
  await db.run(
    `DELETE FROM images WHERE id IN (
       SELECT image_id FROM posts WHERE author_id = $1
       UNION SELECT image_id FROM report_cases WHERE author_id = $1)`,
    [uid]
  );
}

export async function deleteWritingsOf(db: Db, uid: string): Promise<void> {
  await db.run('DELETE FROM posts WHERE author_id = $1', [uid]);
  await db.run('DELETE FROM comments WHERE author_id = $1', [uid]);
}

export async function savePost(db: Db, uid: string, id: string): Promise<void> {
  await db.run(
    'INSERT INTO saved_posts (user_id, post_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [uid, id]
  );
}

export async function unsavePost(db: Db, uid: string, id: string): Promise<void> {
  await db.run('DELETE FROM saved_posts WHERE user_id = $1 AND post_id = $2', [uid, id]);
}
