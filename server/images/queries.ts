/** SQL for images. An upload is its uploader's for a week, within which a post or deal claims it. */
import { addDays } from 'date-fns/addDays';

import type { UploadedImage } from '../../src/lib/api/images';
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

export function saveUpload(
  db: Db,
  uid: string,
  picture: Picture,
  now: Date
): Promise<UploadedImage> {
  return db.one(
    `INSERT INTO images (jpeg, width, height, uploader_id, expires_at) VALUES ($1, $2, $3, $4, $5)
     RETURNING id, ${imageUrlOf('id')} AS url, width, height`,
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

export async function readImage(db: Db, imageId: string): Promise<Buffer> {
  return (await db.one<Picture>('SELECT jpeg FROM images WHERE id = $1', [imageId])).jpeg;
}

export async function deleteImage(db: Db, imageId: string): Promise<void> {
  await db.run('DELETE FROM images WHERE id = $1', [imageId]);
}
