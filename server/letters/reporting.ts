/** A reader's report, which is the only way that a letter or a cheer reaches an operator. */
import sharp from 'sharp';

import type { ReportReason } from '../../src/lib/api/moderation';
import type { Context } from '../db/context';
import { claimImage, saveUpload } from '../images/queries';
import { fileReport } from '../moderation/cases';
import type { StoredWriting } from '../posts/writings';
import { listPhotos } from './photos';

const SIDE = 800;

/** A case holds one image, so the letter's photos go side by side. */
async function copyPhotos({ db, now }: Context, uid: string, id: string): Promise<string | null> {
  const tiles: Buffer[] = [];
  for (const { jpeg } of await listPhotos(db, id)) {
    tiles.push(await sharp(jpeg).resize(SIDE, SIDE, { fit: 'inside' }).toBuffer());
  }
  if (!tiles.length) return null;
  const size = { width: SIDE * tiles.length, height: SIDE };
  const jpeg = await sharp({ create: { ...size, channels: 3, background: 'white' } })
    .composite(tiles.map((input, index) => ({ input, left: index * SIDE, top: 0 })))
    .jpeg()
    .toBuffer();
  const upload = await saveUpload(db, uid, { jpeg, ...size }, now);
  await claimImage(db, uid, upload.id);
  return upload.id;
}

export async function reportMessage(
  context: Context,
  uid: string,
  targetId: string,
  reason: ReportReason
): Promise<void> {
  const { kind, hasCase, ...copy } = await context.db.one<
    StoredWriting & { kind: 'letter' | 'cheer'; hasCase: boolean }
  >(
    `SELECT m.*, EXISTS (SELECT FROM report_cases WHERE target_id = $2 AND kind = m.kind) AS "hasCase"
     FROM (SELECT 'letter' AS kind, writer_id AS "authorUid", text, created_at AS "createdAt"
           FROM letters WHERE reader_id = $1 AND id = $2 AND opened
           UNION ALL
           SELECT 'cheer', from_id, coalesce(nullif(text, ''), '[' || sticker_id || ']'), created_at
           FROM cheers WHERE to_id = $1 AND id = $2) m`,
    [uid, targetId]
  );
  const imageId = hasCase ? null : await copyPhotos(context, uid, targetId);
  await fileReport(context.db, uid, { kind, targetId, reason }, { ...copy, imageId });
}
