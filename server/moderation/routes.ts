/** Members report; operators review, hide, restore and suspend. */
import { pageQuerySchema, personRefSchema } from '../../src/lib/api/common';
import {
  casesQuerySchema,
  isPublic,
  reportSchema,
  reviewSchema,
} from '../../src/lib/api/moderation';
import { reinstate, suspend } from '../account/suspension';
import { ApiError } from '../http/errors';
import { perDay } from '../http/limits';
import { route } from '../http/route';
import { lockWriting, setHidden } from '../posts/writings';
import { decideCase, fileReport, listCases, openCase, reportsHide } from './cases';
import { announceSuspension, isOperator, listSuspended } from './queries';

export const moderationRoutes = [
  route(
    'POST /reports',
    { access: 'member', body: reportSchema, limit: perDay(50) },
    async ({ db, user, body, now }) => {
      const writing = await lockWriting(db, body);
      if (!writing) throw new ApiError('notFound');
      if (writing.authorUid === user.uid) throw new ApiError('forbidden');
      if (writing.hidden || !(await fileReport(db, user.uid, body, writing))) return;
      if (await reportsHide(db, body, now)) await setHidden(db, body, true);
    }
  ),

  route('GET /operator/reports', { access: 'operator', query: casesQuerySchema }, ({ db, query }) =>
    listCases(db, query.state, query.cursor)
  ),

  route(
    'POST /operator/reviews',
    { access: 'operator', body: reviewSchema },
    async ({ db, body, now }) => {
      const writing = isPublic(body) && (await lockWriting(db, body));
      if (isPublic(body) && writing) {
        await openCase(db, body, writing);
        await setHidden(db, body, body.hidden);
      }
      await decideCase(db, body, Boolean(writing), now);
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
      await announceSuspension(db, params.uid);
    }
  ),

  route(
    'DELETE /operator/suspensions/:uid',
    { access: 'operator', params: personRefSchema },
    async ({ db, params }) => {
      await reinstate(db, params.uid);
      await announceSuspension(db, params.uid);
    }
  ),
];
