/** One's own notices. While they are switched off, none are made. */
import { pageQuerySchema } from '../../src/lib/api/common';
import { noticeSettingsSchema, noticesReadSchema } from '../../src/lib/api/notices';
import { route } from '../http/route';
import { listNotices, markRead, setWanted } from './queries';

export const noticeRoutes = [
  route('GET /notices', { access: 'account', query: pageQuerySchema }, ({ db, user, query }) =>
    listNotices(db, user.uid, query.cursor)
  ),

  route(
    'POST /notices/read',
    { access: 'account', body: noticesReadSchema },
    ({ db, user, body }) => markRead(db, user.uid, body)
  ),

  route(
    'PUT /notices/settings',
    { access: 'account', body: noticeSettingsSchema },
    ({ db, user, body }) => setWanted(db, user.uid, body.wanted)
  ),
];
