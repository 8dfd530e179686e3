/** Members report; operators review, hide, restore and suspend. */
import { pageQuerySchema, personRefSchema } from '../../src/lib/api/common';
import {
  casesQuerySchema,
  REPORTS_TO_HIDE,
  reportSchema,
  reviewSchema,
} from '../../src/lib/api/moderation';
import { ApiError } from '../http/errors';
import { perDay } from '../http/limits';
import { route } from '../http/route';
import { lockWriting, setHidden } from '../posts/queries';
import {
  closeCase,
  hasReported,
  insertReport,
  isOperator,
  listCases,
  listSuspended,
  reinstate,
  suspend,
} from './queries';

export const moderationRoutes = [
  route(
    'POST /reports',
    { access: 'member', body: reportSchema, limit: perDay(50) },
    async ({ db, user, body }) => {
      const { authorUid, hidden } = await lockWriting(db, body);
      if (authorUid === user.uid) throw new ApiError('forbidden');
      if (hidden || (await hasReported(db, user.uid, body))) return;
      if ((await insertReport(db, user.uid, body)) >= REPORTS_TO_HIDE)
        await setHidden(db, body, true);
    }
  ),

  route('GET /operator/reports', { access: 'operator', query: casesQuerySchema }, ({ db, query }) =>
    listCases(db, query.state, query.cursor)
  ),

  route(
    'POST /operator/reviews',
    { access: 'operator', body: reviewSchema },
    async ({ db, body }) => {
      await lockWriting(db, body);
      await setHidden(db, body, body.hidden);
      await closeCase(db, body);
    }
  ),

  route(
    'GET /operator/suspensions',
    { access: 'operator', query: pageQuerySchema },
    ({ db, query }) => listSuspended(db, query.cursor)
  ),

  route(
    'PUT /operator/suspensions/:uid',
    { access: 'operator', params: personRefSchema },
    async ({ db, params, now }) => {
      if (await isOperator(db, params.uid)) throw new ApiError('forbidden');
      await suspend(db, params.uid, now);
    }
  ),

  route(
    'DELETE /operator/suspensions/:uid',
    { access: 'operator', params: personRefSchema },
    ({ db, params }) => reinstate(db, params.uid)
  ),
];
