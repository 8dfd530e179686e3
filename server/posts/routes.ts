/** The community: anyone reads, and members who have accepted the terms write. */
import { idParamsSchema, pageQuerySchema } from '../../src/lib/api/common';
import type { Target } from '../../src/lib/api/moderation';
import { newCommentSchema, newPostSchema } from '../../src/lib/api/posts';
import type { Caller } from '../auth/sessions';
import { hasBlocked } from '../blocks/queries';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import { perHour } from '../http/limits';
import { route } from '../http/route';
import { earnPoints } from '../points/ledger';
import {
  deleteComment,
  deletePost,
  insertComment,
  insertPost,
  listComments,
  listPosts,
  lockWriting,
  readComment,
  readPost,
} from './queries';

async function requireAuthorOrOperator(db: Db, user: Caller, target: Target): Promise<void> {
  const { authorUid } = await lockWriting(db, target);
  const moderates = user.operator && !user.suspended;
  if (authorUid !== user.uid && !moderates) throw new ApiError('forbidden');
}

export const postRoutes = [
  route('GET /posts', { access: 'optional', query: pageQuerySchema }, ({ db, user, query }) =>
    listPosts(db, user, query.cursor)
  ),

  route(
    'GET /posts/:id',
    { access: 'optional', params: idParamsSchema, query: pageQuerySchema },
    async ({ db, user, params, query }) => ({
      post: await readPost(db, user, params.id),
      comments: await listComments(db, user, params.id, query.cursor),
    })
  ),

  route(
    'POST /posts',
    {
      access: 'member',
      body: newPostSchema,
      limit: perHour(40),
      status: 201,
      repeat: async ({ db, user }, { id, earned }) => ({
        ...(await readPost(db, user, id)),
        earned,
      }),
    },
    async ({ db, user, body, now }) => {
      if (!user.termsAccepted) throw new ApiError('termsRequired');
      const post = await insertPost(db, user.uid, body, now);
      return { ...post, earned: await earnPoints(db, user.uid, 'post', now) };
    }
  ),

  route(
    'POST /posts/:id/comments',
    {
      access: 'member',
      params: idParamsSchema,
      body: newCommentSchema,
      limit: perHour(200),
      status: 201,
      repeat: async ({ db }, { id, earned }) => ({ ...(await readComment(db, id)), earned }),
    },
    async ({ db, user, params, body, now }) => {
      if (!user.termsAccepted) throw new ApiError('termsRequired');
      const { authorUid, hidden } = await readPost(db, user, params.id);
      if (hidden || (authorUid && (await hasBlocked(db, authorUid, user.uid)))) {
        throw new ApiError('forbidden');
      }
      const comment = await insertComment(db, user.uid, params.id, body.text, now);
      return { ...comment, earned: await earnPoints(db, user.uid, 'comment', now) };
    }
  ),

  route(
    'DELETE /posts/:id',
    { access: 'account', params: idParamsSchema },
    async ({ db, user, params }) => {
      await requireAuthorOrOperator(db, user, { kind: 'post', targetId: params.id });
      await deletePost(db, params.id);
    }
  ),

  route(
    'DELETE /comments/:id',
    { access: 'account', params: idParamsSchema },
    async ({ db, user, params }) => {
      await requireAuthorOrOperator(db, user, { kind: 'comment', targetId: params.id });
      await deleteComment(db, params.id);
    }
  ),
];
