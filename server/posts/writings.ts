/** SQL that is the same for a post and a comment. */
import type { Instant } from '../../src/lib/api/common';
import type { Target } from '../../src/lib/api/moderation';
import type { Db } from '../db/database';

const TABLES = { post: 'posts', comment: 'comments' };
const LIKES = { post: 'post_likes', comment: 'comment_likes' };

/** As it is stored, with its real author. None of this is for a reply to a member. */
export interface StoredWriting {
  authorUid: string | null;
  text: string;
  imageId?: string | null;
  createdAt: Instant;
}

/** Locks it, so that what is decided about it is decided one at a time. */
export function lockWriting(
  db: Db,
  { kind, targetId }: Target
): Promise<(StoredWriting & { hidden: boolean }) | undefined> {
  return db.first(
    `SELECT author_id AS "authorUid", text, created_at AS "createdAt", hidden,
            ${kind === 'post' ? 'image_id' : 'NULL'} AS "imageId"
     FROM ${TABLES[kind]} WHERE id = $1 FOR NO KEY UPDATE`,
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

export async function deleteWriting(db: Db, { kind, targetId }: Target): Promise<void> {
  await db.run(`DELETE FROM ${TABLES[kind]} WHERE id = $1`, [targetId]);
}

export async function like(db: Db, uid: string, { kind, targetId }: Target): Promise<void> {
  await db.run(
    `INSERT INTO ${LIKES[kind]} (user_id, target_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
    [uid, targetId]
  );
}

export async function unlike(db: Db, uid: string, { kind, targetId }: Target): Promise<void> {
  await db.run(`DELETE FROM ${LIKES[kind]} WHERE user_id = $1 AND target_id = $2`, [uid, targetId]);
}
