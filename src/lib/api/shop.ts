/** The reward shop: items, redemptions, and what operators do with both. */
import * as v from 'valibot';

import { integerSchema } from '../schemas';
import { requiredText } from '../text/fields';
import { idSchema, type Instant, pageQuerySchema, type Person, type Page } from './common';
import { imageIdSchema } from './images';

export const ITEM_NAME_MAX = 40;
export const COST_MAX = 100_000;
export const STOCK_MAX = 100_000;
export const VOUCHER_MAX = 500;

export interface ShopItem {
  id: string;
  name: string;
  costPoints: number;
  stock: number;
  active: boolean;
  imageUrl: string | null;
}

const itemSchema = v.object({
  name: requiredText(ITEM_NAME_MAX),
  costPoints: v.pipe(integerSchema, v.minValue(1), v.maxValue(COST_MAX)),
  /** In a change, null removes the picture and leaving it out keeps it. */
  imageId: v.nullish(imageIdSchema),
});

export const newItemSchema = v.object({
  ...itemSchema.entries,
  stock: v.pipe(integerSchema, v.minValue(0), v.maxValue(STOCK_MAX)),
  active: v.optional(v.boolean(), true),
});
export type NewItem = v.InferOutput<typeof newItemSchema>;

/** What is left out stays. Stock changes by a difference, so that what was redeemed stays gone. */
export const itemChangeSchema = v.partial(
  v.object({
    ...itemSchema.entries,
    stockChange: v.pipe(integerSchema, v.minValue(-STOCK_MAX), v.maxValue(STOCK_MAX)),
    active: v.boolean(),
  })
);
export type ItemChange = v.InferOutput<typeof itemChangeSchema>;

/** `cost` is the price that the user agreed to. Any other price is refused. */
export const redeemSchema = v.object({ itemId: idSchema, cost: v.optional(integerSchema) });
export type Redeem = v.InferOutput<typeof redeemSchema>;

export const REDEMPTION_STATUSES = ['pending', 'sent', 'cancelled'] as const;
export type RedemptionStatus = (typeof REDEMPTION_STATUSES)[number];

export interface Redemption {
  id: string;
  uid: string;
  itemId: string;
  itemName: string;
  cost: number;
  status: RedemptionStatus;
  createdAt: Instant;
  /** Given to its buyer alone. */
  voucher?: string | null;
}

export interface Redeemed extends Redemption {
  balance: number;
}

/** A redemption as an operator sees it. */
export interface Order extends Redemption, Person {
  suspended: boolean;
  joinedAt: Instant;
  /** What the buyer wrote that is neither deleted nor hidden. */
  postCount: number;
  commentCount: number;
}

export const ordersQuerySchema = v.object({
  ...pageQuerySchema.entries,
  status: v.optional(v.picklist(REDEMPTION_STATUSES), 'pending'),
});

export const voucherSchema = v.object({ voucher: requiredText(VOUCHER_MAX) });

export interface ShopReplies {
  'GET /shop/items': Page<ShopItem>;
  'POST /shop/redeem': Redeemed;
  'GET /shop/redemptions': Page<Redemption>;
  'GET /operator/items': Page<ShopItem>;
  'GET /operator/items/:id': ShopItem;
  'POST /operator/items': ShopItem;
  'PATCH /operator/items/:id': ShopItem;
  'GET /operator/redemptions': Page<Order>;
  'POST /operator/redemptions/:id/send': Redemption;
  'POST /operator/redemptions/:id/cancel': Redemption;
}
