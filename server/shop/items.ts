/** SQL for the shop's items. */
import type { Page } from '../../src/lib/api/common';
import { type ItemChange, type NewItem, type ShopItem, STOCK_MAX } from '../../src/lib/api/shop';
import type { Db } from '../db/database';
import { above, below, PAGE_LIMIT, toPage } from '../db/paging';
import { claimImage, deleteImage, imageUrlOf } from '../images/queries';

const ITEM = `id, name, cost_points AS "costPoints", stock, active, ${imageUrlOf('image_id')} AS "imageUrl"`;

/** What is on offer, cheapest first. */
export async function listActiveItems(db: Db, cursor?: string): Promise<Page<ShopItem>> {
  return toPage(
    await db.rows<ShopItem>(
      `SELECT ${ITEM} FROM shop_items
       WHERE active AND (cost_points, id) >
         (coalesce((SELECT cost_points FROM shop_items WHERE id = $1), 0), $1)
       ORDER BY cost_points, id LIMIT ${PAGE_LIMIT}`,
      [above(cursor)]
    )
  );
}

export async function listAllItems(db: Db, cursor?: string): Promise<Page<ShopItem>> {
  return toPage(
    await db.rows<ShopItem>(
      `SELECT ${ITEM} FROM shop_items WHERE id < $1 ORDER BY id DESC LIMIT ${PAGE_LIMIT}`,
      [below(cursor)]
    )
  );
}

export function readItem(db: Db, id: string): Promise<ShopItem> {
  return db.one(`SELECT ${ITEM} FROM shop_items WHERE id = $1`, [id]);
}

/** Holds the item until the transaction ends. */
export function lockItem(db: Db, id: string): Promise<ShopItem & { imageId: string | null }> {
  return db.one(
    `SELECT ${ITEM}, image_id AS "imageId" FROM shop_items WHERE id = $1 FOR NO KEY UPDATE`,
    [id]
  );
}

/** `uid` is the operator who uploaded the picture. */
export async function insertItem(db: Db, uid: string, item: NewItem): Promise<ShopItem> {
  if (item.imageId) await claimImage(db, uid, item.imageId);
  return db.one(
    `INSERT INTO shop_items (name, cost_points, stock, active, image_id)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${ITEM}`,
    [item.name, item.costPoints, item.stock, item.active, item.imageId]
  );
}

export async function changeItem(
  db: Db,
  uid: string,
  id: string,
  change: ItemChange
): Promise<ShopItem> {
  const before = await lockItem(db, id);
  const { imageId = before.imageId } = change;
  if (imageId && imageId !== before.imageId) await claimImage(db, uid, imageId);
  const item = await db.one<ShopItem>(
    `UPDATE shop_items SET name = coalesce($2, name), cost_points = coalesce($3, cost_points),
       active = coalesce($4, active), image_id = $5,
       stock = least(greatest(stock + $6, 0), ${STOCK_MAX})
     WHERE id = $1 RETURNING ${ITEM}`,
    [id, change.name, change.costPoints, change.active, imageId, change.stockChange ?? 0]
  );
  if (before.imageId && imageId !== before.imageId) await deleteImage(db, before.imageId);
  return item;
}
