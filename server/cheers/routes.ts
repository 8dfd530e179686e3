/** Sending a cheer to one's partner, and the inbox of those received. */
import { newCheerSchema, readCheersSchema } from '../../src/lib/api/cheers';
import { pageQuerySchema } from '../../src/lib/api/common';
import { ApiError } from '../http/errors';
import { perHour } from '../http/limits';
import { route } from '../http/route';
import { findPartner } from '../partner/queries';
import { announce } from '../push/notices';
import { insertCheer, markRead, readInbox, readSentCheer } from './queries';

export const cheerRoutes = [
  route('GET /cheers', { access: 'account', query: pageQuerySchema }, ({ db, user, query }) =>
    readInbox(db, user.uid, query.cursor)
  ),

  route(
    'POST /cheers',
    {
      access: 'account',
      body: newCheerSchema,
      limit: perHour(120),
      status: 201,
      repeat: ({ db, user }, { id }) => readSentCheer(db, user.uid, id),
    },
    async ({ db, user, body, now }) => {
      const partner = await findPartner(db, user.uid);
      if (!partner || (body.toUid && body.toUid !== partner.uid)) throw new ApiError('notLinked');
      const cheer = await insertCheer(db, user.uid, partner.uid, body, now);
      await announce(db, partner.uid, { type: 'cheer', cheer });
      return cheer;
    }
  ),

  route('POST /cheers/read', { access: 'account', body: readCheersSchema }, ({ db, user, body }) =>
    markRead(db, user.uid, body.upTo)
  ),
];
