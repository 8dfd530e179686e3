/** Anyone reads the current deals. Operators add, edit and delete them. */
import { idParamsSchema, pageQuerySchema } from '../../src/lib/api/common';
import { type DealChange, dealChangeSchema, newDealSchema } from '../../src/lib/api/deals';
import { koreanDay } from '../../src/lib/dates/day';
import { ApiError } from '../http/errors';
import { route } from '../http/route';
import {
  changeDeal,
  deleteDeal,
  insertDeal,
  listAllDeals,
  listCurrentDeals,
  readDeal,
} from './queries';

function refusePast({ lastDay }: DealChange, now: Date): void {
  if (lastDay && lastDay < koreanDay(now))
    throw new ApiError('invalid', { fields: { lastDay: 'past' } });
}

export const dealRoutes = [
  route('GET /deals', { access: 'public', query: pageQuerySchema }, ({ db, query, now }) =>
    listCurrentDeals(db, now, query.cursor)
  ),

  route('GET /operator/deals', { access: 'operator', query: pageQuerySchema }, ({ db, query }) =>
    listAllDeals(db, query.cursor)
  ),

  route(
    'POST /operator/deals',
    {
      access: 'operator',
      body: newDealSchema,
      status: 201,
      repeat: ({ db }, { id }) => readDeal(db, id),
    },
    ({ db, user, body, now }) => {
      refusePast(body, now);
      return insertDeal(db, user.uid, body);
    }
  ),

  route(
    'GET /operator/deals/:id',
    { access: 'operator', params: idParamsSchema },
    ({ db, params }) => readDeal(db, params.id)
  ),

  route(
    'PATCH /operator/deals/:id',
    {
      access: 'operator',
      params: idParamsSchema,
      body: dealChangeSchema,
      repeat: ({ db }, { id }) => readDeal(db, id),
    },
    ({ db, user, params, body, now }) => {
      refusePast(body, now);
      return changeDeal(db, user.uid, params.id, body);
    }
  ),

  route(
    'DELETE /operator/deals/:id',
    { access: 'operator', params: idParamsSchema },
    ({ db, params }) => deleteDeal(db, params.id)
  ),
];
