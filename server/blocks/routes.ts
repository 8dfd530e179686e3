/** Blocking: their writing is hidden from you, and they can't comment on yours, link or cheer. */
import { pageQuerySchema, personRefSchema } from '../../src/lib/api/common';
import { ApiError } from '../http/errors';
import { perDay } from '../http/limits';
import { route } from '../http/route';
import { cutTies } from '../partner/linking';
import { block, listBlocked, unblock } from './queries';

export const blockRoutes = [
  route('GET /blocks', { access: 'account', query: pageQuerySchema }, ({ db, user, query }) =>
    listBlocked(db, user.uid, query.cursor)
  ),

  route(
    'PUT /blocks/:uid',
    { access: 'account', params: personRefSchema, limit: perDay(200) },
    async ({ db, user, params, now }) => {
      if (params.uid === user.uid) throw new ApiError('forbidden');
      await block(db, user.uid, params.uid, now);
      await cutTies(db, user.uid, params.uid, now);
    }
  ),

  route(
    'DELETE /blocks/:uid',
    { access: 'account', params: personRefSchema },
    ({ db, user, params }) => unblock(db, user.uid, params.uid)
  ),
];
