/** The community's posts and comments. */
import { z } from 'zod';

import { requiredText } from '../text/fields';
import type { Instant, Page } from './common';
import { imageIdSchema } from './images';

export const POST_MAX = 1000;
export const COMMENT_MAX = 300;

export const newPostSchema = z.object({
  text: requiredText(POST_MAX),
  imageId: imageIdSchema.nullish(),
});
export type NewPost = z.infer<typeof newPostSchema>;

export const newCommentSchema = z.object({ text: requiredText(COMMENT_MAX) });

export interface Writing {
  id: string;
  /** Null, like `authorName`, once the author has deleted the account. */
  authorUid: string | null;
  authorName: string | null;
  text: string;
  createdAt: Instant;
}

export interface Post extends Writing {
  imageUrl: string | null;
  /** Width ÷ height, so that the feed can leave room before the image loads. */
  imageRatio: number | null;
  commentCount: number;
  /** A hidden post is left out of the feed, and opens only for its author and operators. */
  hidden: boolean;
}

export interface Comment extends Writing {
  postId: string;
}

/** Comments come oldest first; `?cursor=` pages through them. */
export interface Thread {
  post: Post;
  comments: Page<Comment>;
}

/** A new post or comment, with the points that it earned. */
export type Rewarded<Item> = Item & { earned: number };

export interface PostReplies {
  'GET /posts': Page<Post>;
  'GET /posts/:id': Thread;
  'POST /posts': Rewarded<Post>;
  'POST /posts/:id/comments': Rewarded<Comment>;
  'DELETE /posts/:id': null;
  'DELETE /comments/:id': null;
}
