/** The reward shop: members redeem, and operators stock it and settle what was redeemed. */
import { idParamsSchema, pageQuerySchema } from '../../src/lib/api/common';
import {
  itemChangeSchema,
  newItemSchema,
  ordersQuerySchema,
  redeemSchema,
  voucherSchema,
} from '../../src/lib/api/shop';
import { route } from '../http/route';
import { changeItem, insertItem, listActiveItems, listAllItems, readItem } from './items';
import {
  cancelRedemption,
  listOrders,
  listRedemptions,
  readRedeemed,
  readRedemption,
  redeem,
  sendVoucher,
} from './redemptions';

export const shopRoutes = [
  route('GET /shop/items', { access: 'public', query: pageQuerySchema }, ({ db, query }) =>
    listActiveItems(db, query.cursor)
  ),

  route(
    'POST /shop/redeem',
    {
      access: 'member',
      body: redeemSchema,
      status: 201,
      lastingKey: true,
      repeat: ({ db }, { id }) => readRedeemed(db, id),
    },
    ({ db, user, body, now }) => redeem(db, user.uid, body, now)
  ),

  route(
    'GET /shop/redemptions',
    { access: 'account', query: pageQuerySchema },
    ({ db, user, query }) => listRedemptions(db, user.uid, query.cursor)
  ),

  route('GET /operator/items', { access: 'operator', query: pageQuerySchema }, ({ db, query }) =>
    listAllItems(db, query.cursor)
  ),

  route(
    'GET /operator/items/:id',
    { access: 'operator', params: idParamsSchema },
    ({ db, params }) => readItem(db, params.id)
  ),

  route(
    'POST /operator/items',
    {
      access: 'operator',
      body: newItemSchema,
      status: 201,
      repeat: ({ db }, { id }) => readItem(db, id),
    },
    ({ db, user, body }) => insertItem(db, user.uid, body)
  ),

  route(
    'PATCH /operator/items/:id',
    {
      access: 'operator',
      params: idParamsSchema,
      body: itemChangeSchema,
      repeat: ({ db }, { id }) => readItem(db, id),
    },
    ({ db, user, params, body }) => changeItem(db, user.uid, params.id, body)
  ),

  route(
    'GET /operator/redemptions',
    { access: 'operator', query: ordersQuerySchema },
    ({ db, query }) => listOrders(db, query.status, query.cursor)
  ),

  route(
    'POST /operator/redemptions/:id/send',
    {
      access: 'operator',
      params: idParamsSchema,
      body: voucherSchema,
      repeat: ({ db }, { id }) => readRedemption(db, id),
    },
    ({ db, params, body, now }) => sendVoucher(db, params.id, body.voucher, now)
  ),

  route(
    'POST /operator/redemptions/:id/cancel',
    {
      access: 'operator',
      params: idParamsSchema,
      repeat: ({ db }, { id }) => readRedemption(db, id),
    },
    ({ db, params, now }) => cancelRedemption(db, params.id, now)
  ),
];
