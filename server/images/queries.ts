/** SQL for images. An upload is its uploader's for a week, within which a post or deal claims it. */
import { addDays } from 'date-fns/addDays';

import type { UploadedImage } from '../../src/lib/api/images';
import type { Caller } from '../auth/sessions';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';

const UNCLAIMED_DAYS = 7;

export interface Picture {
  jpeg: Buffer;
  width: number;
  height: number;
}

/** SQL for the address of the image whose id is in `column`; null where that is. */
export const imageUrlOf = (column: string): string => `'/images/' || ${column}`;

const UPLOAD = `id, ${imageUrlOf('id')} AS url, width, height`;

export function readUpload(db: Db, id: string): Promise<UploadedImage> {
  return db.one(`SELECT ${UPLOAD} FROM images WHERE id = $1`, [id]);
}

export function saveUpload(
  db: Db,
  uid: string,
  picture: Picture,
  now: Date
): Promise<UploadedImage> {
  return db.one(
    `INSERT INTO images (jpeg, width, height, uploader_id, expires_at) VALUES ($1, $2, $3, $4, $5)
     RETURNING ${UPLOAD}`,
    [picture.jpeg, picture.width, picture.height, uid, addDays(now, UNCLAIMED_DAYS)]
  );
}

/** Keeps one's own upload until `deleteImage`, and gives its width ÷ height. */
export async function claimImage(db: Db, uid: string, imageId: string): Promise<number> {
  const image = await db.first<{ ratio: number }>(
    `UPDATE images SET uploader_id = NULL, expires_at = NULL WHERE id = $1 AND uploader_id = $2
     RETURNING width::real / height AS ratio`,
    [imageId, uid]
  );
  if (!image) throw new ApiError('imageExpired');
  return image.ratio;
}

/** A photo is withheld while its post is hidden, and once only a case is left of that post. */
export function readImage(
  db: Db,
  reader: Caller | null,
  imageId: string
): Promise<{ jpeg: Buffer; withheld: boolean }> {
  return db.one(
    `SELECT jpeg, withheld FROM images i LEFT JOIN posts p ON p.image_id = i.id, LATERAL (
       SELECT coalesce(p.hidden, EXISTS (SELECT FROM report_cases WHERE image_id = $1)) AS withheld
     ) w WHERE i.id = $1 AND (NOT withheld OR p.author_id = $2 OR $3)`,
    [imageId, reader?.uid, reader?.operator]
  );
}

export async function deleteImage(db: Db, imageId: string): Promise<void> {
  await db.run('DELETE FROM images WHERE id = $1', [imageId]);
}
