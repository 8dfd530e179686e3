/** SQL for deals. */
import type { Page } from '../../src/lib/api/common';
import { type Deal, type DealChange, endOfDeal, type NewDeal } from '../../src/lib/api/deals';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';
import { claimImage, deleteImage, imageUrlOf } from '../images/queries';

const DEAL = `id, title, url, ${imageUrlOf('image_id')} AS "imageUrl", ends_at AS "endsAt"`;

/** Newest first. Materialised, so that the ended deals, which only grow, are never walked. */
export async function listCurrentDeals(db: Db, now: Date, cursor?: string): Promise<Page<Deal>> {
  return toPage(
    await db.rows<Deal>(
      `WITH running AS MATERIALIZED (SELECT * FROM deals WHERE ends_at > $1)
       SELECT ${DEAL} FROM running WHERE id < $2 ORDER BY id DESC LIMIT ${PAGE_LIMIT}`,
      [now, below(cursor)]
    )
  );
}

export async function listAllDeals(db: Db, cursor?: string): Promise<Page<Deal>> {
  return toPage(
    await db.rows<Deal>(
      `SELECT ${DEAL} FROM deals WHERE id < $1 ORDER BY id DESC LIMIT ${PAGE_LIMIT}`,
      [below(cursor)]
    )
  );
}

export function readDeal(db: Db, id: string): Promise<Deal> {
  return db.one(`SELECT ${DEAL} FROM deals WHERE id = $1`, [id]);
}

/** `uid` is the operator who uploaded the picture. */
export async function insertDeal(db: Db, uid: string, deal: NewDeal): Promise<Deal> {
  await claimImage(db, uid, deal.imageId);
  return db.one(
    `INSERT INTO deals (title, url, image_id, ends_at) VALUES ($1, $2, $3, $4) RETURNING ${DEAL}`,
    [deal.title, deal.url, deal.imageId, endOfDeal(deal.lastDay)]
  );
}

export async function changeDeal(
  db: Db,
  uid: string,
  id: string,
  change: DealChange
): Promise<Deal> {
  const before = await db.one<{ imageId: string }>(
    'SELECT image_id AS "imageId" FROM deals WHERE id = $1 FOR UPDATE',
    [id]
  );
  const { title, url, lastDay, imageId = before.imageId } = change;
  if (imageId !== before.imageId) await claimImage(db, uid, imageId);
  const deal = await db.one<Deal>(
    `UPDATE deals SET title = coalesce($2, title), url = coalesce($3, url),
                      ends_at = coalesce($4, ends_at), image_id = $5
     WHERE id = $1 RETURNING ${DEAL}`,
    [id, title, url, lastDay && endOfDeal(lastDay), imageId]
  );
  if (imageId !== before.imageId) await deleteImage(db, before.imageId);
  return deal;
}

export async function deleteDeal(db: Db, id: string): Promise<void> {
  const { imageId } = await db.one<{ imageId: string }>(
    'DELETE FROM deals WHERE id = $1 RETURNING image_id AS "imageId"',
    [id]
  );
  await deleteImage(db, imageId);
}
