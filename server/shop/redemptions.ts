/** SQL for redemptions. Writes run in a transaction, and lock the buyer before the item. */
import type { Page } from '../../src/lib/api/common';
import type { Order, Redeem, Redeemed, Redemption, RedemptionStatus } from '../../src/lib/api/shop';
import type { Language } from '../../src/lib/words/define';
import { translator } from '../../src/lib/words/translate';
import { lockUser } from '../account/lock';
import type { Db } from '../db/database';
import { above, below, PAGE_LIMIT, toPage } from '../db/paging';
import { ApiError } from '../http/errors';
import { queueMail } from '../mail/queue';
import { refundPoints, spendPoints } from '../points/ledger';
import { lockItem } from './items';
import { voucherMailWords } from './words';

const REDEMPTION = `r.id, r.user_id AS uid, r.item_id AS "itemId", r.item_name AS "itemName",
  r.cost, r.status, r.created_at AS "createdAt"`;

interface Buyer {
  uid: string;
  language: Language;
}

/** The caller has locked the user. */
export async function redeem(
  db: Db,
  uid: string,
  { itemId, cost }: Redeem,
  now: Date
): Promise<Redeemed> {
  const item = await lockItem(db, itemId);
  if (!item.active || item.stock === 0) throw new ApiError('soldOut');
  if (cost !== undefined && cost !== item.costPoints) throw new ApiError('priceChanged');
  const balance = await spendPoints(db, uid, item.costPoints, now);
  const redemption = await db.one<Redemption>(
    `WITH taken AS (UPDATE shop_items SET stock = stock - 1 WHERE id = $2)
     INSERT INTO redemptions AS r (user_id, item_id, item_name, cost, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${REDEMPTION}`,
    [uid, itemId, item.name, item.costPoints, now]
  );
  return { ...redemption, balance };
}

export function readRedemption(db: Db, id: string): Promise<Redemption> {
  return db.one(`SELECT ${REDEMPTION} FROM redemptions r WHERE id = $1`, [id]);
}

/** With its buyer's balance as it is now. */
export function readRedeemed(db: Db, id: string): Promise<Redeemed> {
  return db.one(
    `SELECT ${REDEMPTION}, r.voucher, u.points AS balance
     FROM redemptions r JOIN users u ON u.id = r.user_id WHERE r.id = $1`,
    [id]
  );
}

export async function listRedemptions(
  db: Db,
  uid: string,
  cursor?: string
): Promise<Page<Redemption>> {
  return toPage(
    await db.rows<Redemption>(
      `SELECT ${REDEMPTION}, r.voucher FROM redemptions r
       WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT ${PAGE_LIMIT}`,
      [uid, below(cursor)]
    )
  );
}

/** Those who wait are served in turn, so `pending` comes oldest first, and the rest newest first. */
export async function listOrders(
  db: Db,
  status: RedemptionStatus,
  cursor?: string
): Promise<Page<Order>> {
  const [rest, bound] =
    status === 'pending'
      ? ['r.id > $2 ORDER BY r.id', above(cursor)]
      : ['r.id < $2 ORDER BY r.id DESC', below(cursor)];
  return toPage(
    await db.rows<Order>(
      `SELECT ${REDEMPTION}, u.display_name AS "displayName",
         (SELECT count(*) > 0 FROM suspensions WHERE user_id = u.id) AS suspended,
         u.created_at AS "joinedAt",
         (SELECT count(*)::int FROM posts WHERE author_id = u.id AND NOT hidden) AS "postCount",
         (SELECT count(*)::int FROM comments WHERE author_id = u.id AND NOT hidden) AS "commentCount"
       FROM redemptions r JOIN users u ON u.id = r.user_id
       WHERE r.status = $1 AND ${rest} LIMIT ${PAGE_LIMIT}`,
      [status, bound]
    )
  );
}

function readBuyer(db: Db, id: string): Promise<Buyer> {
  return db.one(
    `SELECT u.id AS uid, u.language
     FROM redemptions r JOIN users u ON u.id = r.user_id WHERE r.id = $1`,
    [id]
  );
}

/** A redemption leaves `pending` once. Whoever comes second is refused. */
async function settle(
  db: Db,
  id: string,
  status: 'sent' | 'cancelled',
  voucher?: string
): Promise<Redemption> {
  const settled = await db.first<Redemption>(
    `UPDATE redemptions r SET status = $2, voucher = $3
     WHERE id = $1 AND status = 'pending' RETURNING ${REDEMPTION}`,
    [id, status, voucher]
  );
  if (!settled) throw new ApiError('alreadySettled');
  return settled;
}

/** The buyer has the voucher as soon as it is stored. The mail is a copy. */
export async function sendVoucher(
  db: Db,
  id: string,
  voucher: string,
  now: Date
): Promise<Redemption> {
  const { uid, language } = await readBuyer(db, id);
  await lockUser(db, uid);
  const sent = await settle(db, id, 'sent', voucher);
  const t = translator(voucherMailWords, language);
  const text = [t('opening'), `${sent.itemName}\n${voucher}`, t('closing')].join('\n\n');
  await queueMail(db, uid, { subject: t('subject'), text }, now);
  return sent;
}

/** Returns the points. The table's trigger returns the stock. */
export async function cancelRedemption(db: Db, id: string, now: Date): Promise<Redemption> {
  await lockUser(db, (await readBuyer(db, id)).uid);
  const cancelled = await settle(db, id, 'cancelled');
  await refundPoints(db, cancelled.uid, cancelled.cost, now);
  return cancelled;
}
