/** A user's balance, and how it came about. */
import { pageQuerySchema } from '../../src/lib/api/common';
import { route } from '../http/route';
import { readHistory } from './ledger';

export const pointsRoutes = [
  route('GET /points', { access: 'account', query: pageQuerySchema }, ({ db, user, query, now }) =>
    readHistory(db, user.uid, query.cursor, now)
  ),
];
