/** SQL for posts and comments. */
import type { Page } from '../../src/lib/api/common';
import type { Target } from '../../src/lib/api/moderation';
import type { Comment, NewPost, Post } from '../../src/lib/api/posts';
import type { Caller } from '../auth/sessions';
import { blockExists } from '../blocks/queries';
import type { Db } from '../db/database';
import { above, below, PAGE_LIMIT, toPage } from '../db/paging';
import { claimImage, deleteImage, imageUrlOf } from '../images/queries';

const WRITING = `id, author_id AS "authorUid", text, created_at AS "createdAt",
  (SELECT display_name FROM users u WHERE u.id = author_id) AS "authorName"`;
export const POST = `${WRITING}, ${imageUrlOf('image_id')} AS "imageUrl",
  image_ratio AS "imageRatio", comment_count AS "commentCount", hidden`;
const COMMENT = `${WRITING}, post_id AS "postId"`;

/** Not hidden, and not by someone whom the reader, `$1`, has blocked. */
const SHOWN = `NOT hidden AND NOT ${blockExists('$1', 'author_id')}`;

export async function listPosts(
  db: Db,
  reader: Caller | null,
  cursor: string | undefined
): Promise<Page<Post>> {
  const posts = await db.rows<Post>(
    `SELECT ${POST} FROM posts WHERE id < $2 AND ${SHOWN} ORDER BY id DESC LIMIT ${PAGE_LIMIT}`,
    [reader?.uid, below(cursor)]
  );
  return toPage(posts);
}

export function readPost(db: Db, reader: Caller | null, id: string): Promise<Post> {
  return db.one(`SELECT ${POST} FROM posts WHERE id = $2 AND ($3 OR author_id = $1 OR ${SHOWN})`, [
    reader?.uid,
    id,
    reader?.operator,
  ]);
}

export async function listComments(
  db: Db,
  reader: Caller | null,
  postId: string,
  cursor: string | undefined
): Promise<Page<Comment>> {
  const comments = await db.rows<Comment>(
    `SELECT ${COMMENT} FROM comments
     WHERE post_id = $2 AND id > $3 AND ${SHOWN} ORDER BY id LIMIT ${PAGE_LIMIT}`,
    [reader?.uid, postId, above(cursor)]
  );
  return toPage(comments);
}

export function readComment(db: Db, id: string): Promise<Comment> {
  return db.one(`SELECT ${COMMENT} FROM comments WHERE id = $1`, [id]);
}

export async function insertPost(db: Db, uid: string, post: NewPost, now: Date): Promise<Post> {
  const ratio = post.imageId && (await claimImage(db, uid, post.imageId));
  return db.one(
    `INSERT INTO posts (author_id, text, image_id, image_ratio, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${POST}`,
    [uid, post.text, post.imageId, ratio, now]
  );
}

export function insertComment(
  db: Db,
  uid: string,
  postId: string,
  text: string,
  now: Date
): Promise<Comment> {
  return db.one(
    `INSERT INTO comments (author_id, post_id, text, created_at) VALUES ($1, $2, $3, $4)
     RETURNING ${COMMENT}`,
    [uid, postId, text, now]
  );
}

export async function deletePost(db: Db, id: string): Promise<void> {
  const { imageId } = await db.one<{ imageId: string | null }>(
    'DELETE FROM posts WHERE id = $1 RETURNING image_id AS "imageId"',
    [id]
  );
  if (imageId) await deleteImage(db, imageId);
}

export async function deleteComment(db: Db, id: string): Promise<void> {
  await db.run('DELETE FROM comments WHERE id = $1', [id]);
}

export async function deletePhotosOf(db: Db, uid: string): Promise<void> {
  await db.run('DELETE FROM images WHERE id IN (SELECT image_id FROM posts WHERE author_id = $1)', [
    uid,
  ]);
}

export async function deleteWritingsOf(db: Db, uid: string): Promise<void> {
  await db.run('DELETE FROM posts WHERE author_id = $1', [uid]);
  await db.run('DELETE FROM comments WHERE author_id = $1', [uid]);
}

const TABLES = { post: 'posts', comment: 'comments' };

/** Locks a post or comment, so that what is decided about it is decided one at a time. */
export function lockWriting(
  db: Db,
  { kind, targetId }: Target
): Promise<Pick<Post, 'authorUid' | 'hidden'>> {
  return db.one(
    `SELECT author_id AS "authorUid", hidden FROM ${TABLES[kind]} WHERE id = $1 FOR NO KEY UPDATE`,
    [targetId]
  );
}

export async function setHidden(
  db: Db,
  { kind, targetId }: Target,
  hidden: boolean
): Promise<void> {
  await db.run(`UPDATE ${TABLES[kind]} SET hidden = $2 WHERE id = $1`, [targetId, hidden]);
}
