/** Anyone reads the current deals. Operators add and delete them. */
import { idParamsSchema, pageQuerySchema } from '../../src/lib/api/common';
import { newDealSchema } from '../../src/lib/api/deals';
import { koreanDay } from '../../src/lib/dates/day';
import { ApiError } from '../http/errors';
import { route } from '../http/route';
import { deleteDeal, insertDeal, listAllDeals, listCurrentDeals, readDeal } from './queries';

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
      if (body.lastDay < koreanDay(now))
        throw new ApiError('invalid', { fields: { lastDay: 'past' } });
      return insertDeal(db, user.uid, body);
    }
  ),

  route(
    'DELETE /operator/deals/:id',
    { access: 'operator', params: idParamsSchema },
    ({ db, params }) => deleteDeal(db, params.id)
  ),
];
