/** The community: anyone reads, and members who have accepted the terms write. */
import { idParamsSchema, pageQuerySchema } from '../../src/lib/api/common';
import type { Target } from '../../src/lib/api/moderation';
import {
  commentChangeSchema,
  type NewComment,
  newCommentSchema,
  newPostSchema,
  postChangeSchema,
  postsQuerySchema,
  threadQuerySchema,
} from '../../src/lib/api/posts';
import type { Caller } from '../auth/sessions';
import { hasBlocked } from '../blocks/queries';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import { countUse, networkOf, perHour, perMinute } from '../http/limits';
import { route } from '../http/route';
import { sendNotices } from '../notices/queries';
import { earnPoints } from '../points/ledger';
import { GUEST } from './columns';
import {
  changeComment,
  insertComment,
  listComments,
  listOwnComments,
  readComment,
  readOwnComment,
  resendComment,
} from './comments';
import { listOwnPosts, listPosts } from './lists';
import { markRoutes } from './mark-routes';
import { changePost, insertPost, readOwnPost, readPost, resendPost } from './queries';
import { deleteWriting, lockWriting } from './writings';

const MEMBER_SEARCHES = { name: 'search', ...perMinute(60) };
// A carrier puts many phones behind one address.
const NETWORK_SEARCHES = { name: 'search', ...perMinute(300) };
const EDITING = {
  access: 'member',
  params: idParamsSchema,
  limit: perHour(120),
  repeat: 'rerun',
} as const;

async function requireAuthor(
  db: Db,
  user: Caller,
  target: Target,
  orAnyone = false
): Promise<void> {
  const writing = await lockWriting(db, target);
  if (!writing) throw new ApiError('notFound');
  if (writing.authorUid !== user.uid && !orAnyone) throw new ApiError('forbidden');
}

async function remove(db: Db, user: Caller, target: Target): Promise<void> {
  await requireAuthor(db, user, target, user.operator && !user.suspended);
  await deleteWriting(db, target);
}

/** A block refuses only where both sides are named. Anywhere else, a refusal would tell who is who. */
async function requireWelcome(
  db: Db,
  user: Caller,
  postId: string,
  { anonymous, parentId }: NewComment
): Promise<void> {
  const post = await readPost(db, user, postId);
  if (post.hidden) throw new ApiError('forbidden');
  const parent = parentId ? await readComment(db, user.uid, parentId) : undefined;
  if (parent && parent.postId !== postId) throw new ApiError('notFound');
  for (const named of anonymous ? [] : [post.authorUid, parent?.authorUid]) {
    if (named && (await hasBlocked(db, named, user.uid))) throw new ApiError('forbidden');
  }
}

export const postRoutes = [
  route(
    'GET /posts',
    { access: 'optional', query: postsQuerySchema },
    async ({ db, user, query, now, parts, request }) => {
      if (query.q && user) await countUse(parts, MEMBER_SEARCHES, user.uid);
      else if (query.q) await countUse(parts, NETWORK_SEARCHES, networkOf(request.ip));
      return listPosts(db, user?.uid ?? GUEST, query, now);
    }
  ),

  route(
    'GET /posts/:id',
    { access: 'optional', params: idParamsSchema, query: threadQuerySchema },
    async ({ db, user, params, query }) => ({
      post: await readPost(db, user, params.id),
      comments: await listComments(db, user?.uid ?? GUEST, params.id, query.cursor),
    })
  ),

  route('GET /me/posts', { access: 'account', query: pageQuerySchema }, ({ db, user, query }) =>
    listOwnPosts(db, user.uid, query.cursor)
  ),

  route('GET /me/comments', { access: 'account', query: pageQuerySchema }, ({ db, user, query }) =>
    listOwnComments(db, user.uid, query.cursor)
  ),

  route(
    'POST /posts',
    {
      access: 'member',
      body: newPostSchema,
      limit: perHour(40),
      status: 201,
      // The draft may have been sent with another text between the two tries under this key.
      repeat: async ({ db, user, body, now }, { id, earned }) => ({
        ...((await resendPost(db, user.uid, body, now)) ?? (await readOwnPost(db, user.uid, id))),
        earned,
      }),
    },
    async ({ db, user, body, now }) => {
      if (!user.termsAccepted) throw new ApiError('termsRequired');
      const again = await resendPost(db, user.uid, body, now);
      if (again) return { ...again, earned: 0 };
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
      repeat: async ({ db, user, params, body, now }, { id, earned }) => ({
        ...((await resendComment(db, user.uid, params.id, body, now)) ??
          (await readOwnComment(db, user.uid, id))),
        earned,
      }),
    },
    async ({ db, user, params, body, now }) => {
      if (!user.termsAccepted) throw new ApiError('termsRequired');
      await requireWelcome(db, user, params.id, body);
      const again = await resendComment(db, user.uid, params.id, body, now);
      if (again) return { ...again, earned: 0 };
      const comment = await insertComment(db, user.uid, params.id, body, now);
      await sendNotices(db, comment, body.parentId);
      return { ...comment, earned: await earnPoints(db, user.uid, 'comment', now) };
    }
  ),

  route(
    'PATCH /posts/:id',
    { ...EDITING, body: postChangeSchema },
    async ({ db, user, params, body, now }) => {
      await requireAuthor(db, user, { kind: 'post', targetId: params.id });
      return changePost(db, user.uid, params.id, body, now);
    }
  ),

  route(
    'PATCH /comments/:id',
    { ...EDITING, body: commentChangeSchema },
    async ({ db, user, params, body, now }) => {
      await requireAuthor(db, user, { kind: 'comment', targetId: params.id });
      return changeComment(db, user.uid, params.id, body.text, now);
    }
  ),

  route(
    'DELETE /posts/:id',
    { access: 'account', params: idParamsSchema },
    ({ db, user, params }) => remove(db, user, { kind: 'post', targetId: params.id })
  ),

  route(
    'DELETE /comments/:id',
    { access: 'account', params: idParamsSchema },
    ({ db, user, params }) => remove(db, user, { kind: 'comment', targetId: params.id })
  ),

  ...markRoutes,
];
