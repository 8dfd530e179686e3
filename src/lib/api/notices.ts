/** Notices of a comment on one's post, or of a reply to one's comment. */
import * as v from 'valibot';

import { idSchema, type Instant, type Page } from './common';
import type { Signature } from './posts';

/** Unread notices are counted up to here. */
export const MOST_UNREAD = 99;

/** All that is pushed. A lock screen must not show what was asked or answered. */
export interface NoticeAlert {
  id: string;
  kind: 'comment' | 'reply';
  postId: string;
  commentId: string;
}

/** With the comment's author and text, as its thread shows them. */
export interface CommentNotice extends NoticeAlert, Signature {
  text: string;
  postExcerpt: string;
  read: boolean;
  createdAt: Instant;
}

export interface NoticeList extends Page<CommentNotice> {
  unread: number;
  wanted: boolean;
}

/** That notice and the older ones: all of them, or those of one thread. */
export const noticesReadSchema = v.object({ upTo: idSchema, postId: v.optional(idSchema) });
export type NoticesRead = v.InferOutput<typeof noticesReadSchema>;

export const noticeSettingsSchema = v.object({ wanted: v.boolean() });

export interface NoticeReplies {
  'GET /notices': NoticeList;
  'POST /notices/read': null;
  'PUT /notices/settings': null;
}
