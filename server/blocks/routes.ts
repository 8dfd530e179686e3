/**
 * Blocking a person hides their named writing from you, and they can't link or cheer. Blocking an
 * anonymous author hides that alias in its thread, and touches nothing else.
 */
import { pageQuerySchema, personRefSchema } from '../../src/lib/api/common';
import { aliasParamsSchema } from '../../src/lib/api/moderation';
import { ApiError } from '../http/errors';
import { perDay } from '../http/limits';
import { route } from '../http/route';
import { returnLettersBetween } from '../letters/delivery';
import { cutTies } from '../partner/linking';
import { block, blockAlias, listBlocked, unblock, unblockAlias } from './queries';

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
      await returnLettersBetween({ db, now }, user.uid, params.uid);
    }
  ),

  route(
    'DELETE /blocks/:uid',
    { access: 'account', params: personRefSchema },
    ({ db, user, params }) => unblock(db, user.uid, params.uid)
  ),

  route(
    'PUT /posts/:id/blocks/:alias',
    { access: 'account', params: aliasParamsSchema, limit: perDay(200) },
    ({ db, user, params, now }) => blockAlias(db, user.uid, params, now)
  ),

  route(
    'DELETE /posts/:id/blocks/:alias',
    { access: 'account', params: aliasParamsSchema },
    ({ db, user, params }) => unblockAlias(db, user.uid, params)
  ),
];
