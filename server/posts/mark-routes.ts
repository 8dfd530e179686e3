/** Marks on what was written: likes, saved posts and pins. Each is safe to repeat. */
import { idParamsSchema, pageQuerySchema } from '../../src/lib/api/common';
import { ApiError } from '../http/errors';
import { route } from '../http/route';
import { readComment } from './comments';
import { listSavedPosts } from './lists';
import { pinPost, readPost, savePost, unpinPost, unsavePost } from './queries';
import { like, unlike } from './writings';

const BY_ACCOUNT = { access: 'account', params: idParamsSchema } as const;
const BY_MEMBER = { access: 'member', params: idParamsSchema } as const;
const BY_OPERATOR = { access: 'operator', params: idParamsSchema } as const;

export const markRoutes = [
  route('PUT /posts/:id/like', BY_MEMBER, async ({ db, user, params }) => {
    await readPost(db, user, params.id);
    await like(db, user.uid, { kind: 'post', targetId: params.id });
  }),

  route('DELETE /posts/:id/like', BY_ACCOUNT, ({ db, user, params }) =>
    unlike(db, user.uid, { kind: 'post', targetId: params.id })
  ),

  route('PUT /comments/:id/like', BY_MEMBER, async ({ db, user, params }) => {
    await readComment(db, user.uid, params.id);
    await like(db, user.uid, { kind: 'comment', targetId: params.id });
  }),

  route('DELETE /comments/:id/like', BY_ACCOUNT, ({ db, user, params }) =>
    unlike(db, user.uid, { kind: 'comment', targetId: params.id })
  ),

  route('GET /me/saved', { access: 'account', query: pageQuerySchema }, ({ db, user, query }) =>
    listSavedPosts(db, user.uid, query.cursor)
  ),

  route('PUT /posts/:id/save', BY_ACCOUNT, async ({ db, user, params }) => {
    await readPost(db, user, params.id);
    await savePost(db, user.uid, params.id);
  }),

  route('DELETE /posts/:id/save', BY_ACCOUNT, ({ db, user, params }) =>
    unsavePost(db, user.uid, params.id)
  ),

  route('PUT /operator/pins/:id', BY_OPERATOR, async ({ db, user, params }) => {
    await readPost(db, user, params.id);
    if (!(await pinPost(db, params.id))) throw new ApiError('forbidden');
  }),

  route('DELETE /operator/pins/:id', BY_OPERATOR, ({ db, params }) => unpinPost(db, params.id)),
];
