/** SQL for the photos in letters. An upload waits a week for its letter. */
import { addDays } from 'date-fns/addDays';

import type { Context } from '../db/context';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import type { Picture } from '../images/queries';

const UNCLAIMED_DAYS = 7;

export function savePhoto(
  { db, now }: Context,
  uid: string,
  photo: Picture
): Promise<{ id: string }> {
  return db.one(
    `INSERT INTO letter_photos (uploader_id, expires_at, jpeg, width, height)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [uid, addDays(now, UNCLAIMED_DAYS), photo.jpeg, photo.width, photo.height]
  );
}

/** Leaves the letter with exactly these photos, which must be its own or its writer's uploads. */
export async function setPhotos(db: Db, uid: string, id: string, ids: string[]): Promise<void> {
  const claimed = await db.run(
    `WITH dropped AS (DELETE FROM letter_photos WHERE letter_id = $2 AND id <> ALL ($3::uuid[]))
     UPDATE letter_photos SET letter_id = $2, position = array_position($3, id), expires_at = NULL
     WHERE id = ANY ($3) AND uploader_id = $1 AND coalesce(letter_id, $2) = $2`,
    [uid, id, ids]
  );
  if (claimed < new Set(ids).size) throw new ApiError('imageExpired');
}

/** For a letter's writer, and for its reader once it has been opened. */
export async function readPhoto(db: Db, uid: string, id: string): Promise<Buffer> {
  const { jpeg } = await db.one<Picture>(
    `SELECT jpeg FROM letter_photos p JOIN letters l ON l.id = p.letter_id
     WHERE p.id = $2 AND (writer_id = $1 OR reader_id = $1 AND opened)
       AND deleted_by IS DISTINCT FROM $1`,
    [uid, id]
  );
  return jpeg;
}

export function listPhotos(db: Db, letterId: string): Promise<Picture[]> {
  const sql =
    'SELECT jpeg, width, height FROM letter_photos WHERE letter_id = $1 ORDER BY position';
  return db.rows(sql, [letterId]);
}
