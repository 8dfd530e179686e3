/** SQL for cheers. */
import type { Cheer, Inbox, NewCheer } from '../../src/lib/api/cheers';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';

const CHEER = `id, from_id AS "fromUid", to_id AS "toUid", sticker_id AS "stickerId", text, read,
  created_at AS "createdAt", (SELECT display_name FROM users u WHERE u.id = from_id) AS "fromName"`;

const RECEIVED = 'to_id = $1 AND deleted_by IS DISTINCT FROM $1';

export function insertCheer(
  db: Db,
  fromUid: string,
  toUid: string,
  cheer: NewCheer,
  now: Date
): Promise<Cheer> {
  return db.one(
    `INSERT INTO cheers (from_id, to_id, sticker_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
     RETURNING ${CHEER}`,
    [fromUid, toUid, cheer.stickerId, cheer.text, now]
  );
}

export function readSentCheer(db: Db, fromUid: string, id: string): Promise<Cheer> {
  return db.one(`SELECT ${CHEER} FROM cheers WHERE from_id = $1 AND id = $2`, [fromUid, id]);
}

export async function readInbox(db: Db, uid: string, cursor: string | undefined): Promise<Inbox> {
  const cheers = await db.rows<Cheer>(
    `SELECT ${CHEER} FROM cheers WHERE ${RECEIVED} AND id < $2 ORDER BY id DESC LIMIT ${PAGE_LIMIT}`,
    [uid, below(cursor)]
  );
  const { unread } = await db.one<{ unread: number }>(
    `SELECT count(*)::int AS unread FROM cheers WHERE ${RECEIVED} AND NOT read`,
    [uid]
  );
  return { ...toPage(cheers), unread };
}

export async function markRead(db: Db, uid: string, upTo: string): Promise<void> {
  await db.run('UPDATE cheers SET read = true WHERE to_id = $1 AND NOT read AND id <= $2', [
    uid,
    upTo,
  ]);
}
