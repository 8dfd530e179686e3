/** SQL for family links. */
import type { Instant } from '../../src/lib/api/common';
import type { LinkWrite, Published } from '../../src/lib/api/family';
import { isToken, TOKEN_ALPHABET, TOKEN_LENGTH } from '../../src/lib/family/token';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import { randomCode } from '../secrets';

export interface LinkRow extends LinkWrite {
  token: string;
  updatedAt: Instant;
}

const LINK = 'token, writer_id AS "writerId", countdown, updated_at AS "updatedAt"';

export function findOwnLink(db: Db, uid: string): Promise<LinkRow | undefined> {
  return db.first(`SELECT ${LINK} FROM family_links WHERE user_id = $1`, [uid]);
}

/** Makes the user's link, or hands the one that there is to a new writer under the same token. */
export function publishLink(db: Db, uid: string, write: LinkWrite, now: Date): Promise<LinkRow> {
  return db.one(
    `INSERT INTO family_links AS l (user_id, writer_id, countdown, updated_at, token)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE
       SET writer_id = $2, countdown = $3, updated_at = $4, revision = l.revision + 1
     RETURNING ${LINK}`,
    [uid, write.writerId, write.countdown, now, randomCode(TOKEN_LENGTH, TOKEN_ALPHABET)]
  );
}

/** Throws `notFound` when the link was revoked or has another writer. */
export function updateLink(db: Db, uid: string, write: LinkWrite, now: Date): Promise<LinkRow> {
  return db.one(
    `UPDATE family_links SET countdown = $3, updated_at = $4, revision = revision + 1
     WHERE user_id = $1 AND writer_id = $2 RETURNING ${LINK}`,
    [uid, write.writerId, write.countdown, now]
  );
}

/** With a `writerId`, throws `notFound` unless the link is still that writer's. */
export async function revokeLink(db: Db, uid: string, writerId?: string): Promise<void> {
  const revoked = await db.run(
    'DELETE FROM family_links WHERE user_id = $1 AND writer_id = coalesce($2, writer_id)',
    [uid, writerId]
  );
  if (writerId && !revoked) throw new ApiError('notFound');
}

export async function findPublished(db: Db, token: string): Promise<Published | undefined> {
  if (!isToken(token)) return undefined;
  return db.first(
    'SELECT countdown, revision, updated_at AS "updatedAt" FROM family_links WHERE token = $1',
    [token]
  );
}
