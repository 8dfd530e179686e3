/** Reports and blocks by members, and reviews and suspensions by operators. */
import * as v from 'valibot';

import {
  idParamsSchema,
  idSchema,
  type Instant,
  type Page,
  pageQuerySchema,
  type Person,
} from './common';

export const REPORT_REASONS = ['spam', 'abuse', 'sexual', 'security', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export const reasonSchema = v.picklist(REPORT_REASONS);

/** Reports from this many mailboxes hide a post or comment until an operator has reviewed it. */
export const REPORTS_TO_HIDE = 3;
/** A report from a younger account reaches the operator, but hides nothing. */
export const REPORTER_MIN_DAYS = 3;

const targetSchema = v.object({ kind: v.picklist(['post', 'comment']), targetId: idSchema });
/** A post or comment: what anyone can read, and so what can be hidden. */
export type Target = v.InferOutput<typeof targetSchema>;

/** Whatever a case can be about. */
const subjectSchema = v.object({
  ...targetSchema.entries,
  kind: v.picklist(['post', 'comment', 'cheer', 'letter']),
});
export type CaseSubject = v.InferOutput<typeof subjectSchema>;

export const isPublic = (subject: CaseSubject): subject is Target =>
  v.is(targetSchema.entries.kind, subject.kind);

export const reportSchema = v.object({ ...targetSchema.entries, reason: reasonSchema });
export type Report = v.InferOutput<typeof reportSchema>;

/** `open` awaits review; `hidden` was hidden by an operator and can be restored. */
export const casesQuerySchema = v.object({
  ...pageQuerySchema.entries,
  state: v.optional(v.picklist(['open', 'hidden']), 'open'),
});

export const reviewSchema = v.object({
  ...subjectSchema.entries,
  hidden: v.boolean(),
  /** Shown to the author in place of the reporters' reasons. */
  reason: v.optional(reasonSchema),
  /** Takes a decision back: the case awaits review again. */
  open: v.optional(v.boolean()),
});
export type Review = v.InferOutput<typeof reviewSchema>;

/** Why something is hidden, as its author is told. */
export interface Hiding {
  by: 'reports' | 'operator';
  reasons: ReportReason[];
}

export interface Reporter extends Person {
  reason: ReportReason;
  joinedAt: Instant;
  suspended: boolean;
  /** Another of the case's reporters has the same mailbox. */
  sharesMailbox: boolean;
  /** What this person reported, if it had been edited since the case was opened. */
  editedText: string | null;
}

/** What was reported, as it was then, with its reports. `id` is the case's own. */
export interface ReportCase extends CaseSubject {
  id: string;
  /** The account, even behind anonymous writing. Null once it is deleted. */
  authorUid: string | null;
  authorName: string | null;
  authorSuspended: boolean;
  anonymous: boolean;
  text: string;
  imageUrl: string | null;
  imageRatio: number | null;
  createdAt: Instant;
  /** Both are null once it is deleted, and for what was never public. */
  postId: string | null;
  currentText: string | null;
  hidden: boolean;
  reasons: Partial<Record<ReportReason, number>>;
  /** The first twenty. */
  reporters: Reporter[];
}

/** A row in the list of blocked or of suspended people. */
export interface ListedPerson extends Person {
  id: string;
  createdAt: Instant;
}

export const aliasParamsSchema = v.pipe(
  v.object({ ...idParamsSchema.entries, alias: v.pipe(v.string(), v.regex(/^\d{1,9}$/)) }),
  v.transform(({ id, alias }) => ({ postId: id, alias: Number(alias) }))
);
/** An anonymous author, who is known in one thread alone. */
export type ThreadAlias = v.InferOutput<typeof aliasParamsSchema>;

export interface BlockedAlias extends ThreadAlias {
  id: string;
  uid: null;
  /** Null while the post is hidden. */
  postExcerpt: string | null;
}

export interface ModerationReplies {
  'POST /reports': null;
  'GET /blocks': Page<ListedPerson | BlockedAlias>;
  'PUT /blocks/:uid': null;
  'DELETE /blocks/:uid': null;
  'PUT /posts/:id/blocks/:alias': null;
  'DELETE /posts/:id/blocks/:alias': null;
  'GET /operator/reports': Page<ReportCase>;
  'POST /operator/reviews': null;
  'GET /operator/suspensions': Page<ListedPerson>;
  'PUT /operator/suspensions/:uid': null;
  'DELETE /operator/suspensions/:uid': null;
}
