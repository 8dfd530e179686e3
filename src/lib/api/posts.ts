/** The community's posts and comments. */
import * as v from 'valibot';

import { type Badge, badgeSchema } from '../community/badges';
import { type Board, boardSchema } from '../community/boards';
import { requiredText } from '../text/fields';
import { idSchema, type Instant, type Page } from './common';
import { imageIdSchema } from './images';
import type { Hiding } from './moderation';

export const POST_MAX = 1000;
export const COMMENT_MAX = 300;
const SEARCH_MAX = 40;
/** 인기 is the most liked of what was posted on so many Korean days, today included. */
export const POPULAR_DAYS = 7;
/** The alias of an anonymous post's author, 글쓴이. */
export const AUTHOR_ALIAS = 0;

const signatureSchema = v.object({
  anonymous: v.optional(v.boolean()),
  badge: v.nullish(badgeSchema),
  /** Sent again, it mends what its first try stored instead of adding to it. */
  draftId: v.optional(v.pipe(v.string(), v.uuid())),
});

export const newPostSchema = v.object({
  ...signatureSchema.entries,
  text: requiredText(POST_MAX),
  imageId: v.nullish(imageIdSchema),
  board: v.nullish(boardSchema),
});
export type NewPost = v.InferOutput<typeof newPostSchema>;

export const newCommentSchema = v.object({
  ...signatureSchema.entries,
  text: requiredText(COMMENT_MAX),
  /** The comment that is answered. An answer to a reply stands under the same parent. */
  parentId: v.nullish(idSchema),
});
export type NewComment = v.InferOutput<typeof newCommentSchema>;

/** What is left out stays. A photo can be taken off, but not exchanged. */
export const postChangeSchema = v.partial(
  v.object({ ...v.pick(newPostSchema, ['text', 'board']).entries, imageId: v.null() })
);
export type PostChange = v.InferOutput<typeof postChangeSchema>;

export const commentChangeSchema = v.pick(newCommentSchema, ['text']);

/** In a list that is ordered by another number before the id, the cursor holds both: `12-3456`. */
export const threadQuerySchema = v.object({
  cursor: v.optional(v.pipe(v.string(), v.regex(/^(\d{1,18}-)?\d{1,18}$/))),
});

export const searchSchema = requiredText(SEARCH_MAX);

export const postsQuerySchema = v.pipe(
  v.object({
    ...threadQuerySchema.entries,
    board: v.optional(boardSchema),
    view: v.optional(v.picklist(['popular', 'pinned'])),
    q: v.optional(searchSchema),
  }),
  v.check(({ board, view, q }) => [board, view, q].filter(Boolean).length <= 1, 'invalid')
);
export type PostsFilter = Omit<v.InferOutput<typeof postsQuerySchema>, 'cursor'>;

/** All that a reader is told of who wrote something. */
export interface Signature {
  /** Null, like `authorName`, for anonymous writing and once the account is deleted. */
  authorUid: string | null;
  authorName: string | null;
  anonymous: boolean;
  /** An anonymous author's number, which means nothing outside the thread. */
  alias: number | null;
  badge: Badge | null;
}

export interface Writing extends Signature {
  id: string;
  /** The reader wrote it. */
  mine: boolean;
  text: string;
  likeCount: number;
  createdAt: Instant;
  edited: boolean;
}

export interface Post extends Writing {
  /** Null for a post that stands only under "all". */
  board: Board | null;
  imageUrl: string | null;
  /** Width ÷ height, so that the feed can leave room before the image loads. */
  imageRatio: number | null;
  /** Of the comments that this reader is shown. */
  commentCount: number;
  /** A hidden post is left out of the feed, and opens only for its author and operators. */
  hidden: boolean;
}

export interface OpenedPost extends Post {
  liked: boolean;
  saved: boolean;
  pinned: boolean;
  hiding: Hiding | null;
}

export interface Comment extends Writing {
  postId: string;
  /** Stays when that comment is deleted, hidden or blocked. */
  parentId: string | null;
  liked: boolean;
}

/** Comments come oldest first, each followed by its replies; `?cursor=` pages through them. */
export interface Thread {
  post: OpenedPost;
  comments: Page<Comment>;
}

/** A new post or comment, with the points that it earned. */
export type Rewarded<Item> = Item & { earned: number };

/** A post or comment in its author's own list, where hidden ones are too. */
export type Own<Item> = Item & { draftId: string | null; hiding: Hiding | null };

export interface PostReplies {
  'GET /posts': Page<Post>;
  'GET /posts/:id': Thread;
  'POST /posts': Rewarded<Post>;
  'PATCH /posts/:id': Post;
  'DELETE /posts/:id': null;
  'POST /posts/:id/comments': Rewarded<Comment>;
  'PATCH /comments/:id': Comment;
  'DELETE /comments/:id': null;
  'PUT /posts/:id/like': null;
  'DELETE /posts/:id/like': null;
  'PUT /comments/:id/like': null;
  'DELETE /comments/:id/like': null;
  'PUT /posts/:id/save': null;
  'DELETE /posts/:id/save': null;
  'GET /me/posts': Page<Own<Post>>;
  'GET /me/comments': Page<Own<Comment>>;
  'GET /me/saved': Page<Post>;
  'PUT /operator/pins/:id': null;
  'DELETE /operator/pins/:id': null;
}
