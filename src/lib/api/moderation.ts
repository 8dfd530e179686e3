/** Reports and blocks by members, and reviews and suspensions by operators. */
import { z } from 'zod';

import { idSchema, type Instant, pageQuerySchema, type Person, type Page } from './common';
import type { Writing } from './posts';

export const REPORT_REASONS = ['spam', 'abuse', 'sexual', 'security', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Reports from this many people hide a post or comment until an operator has reviewed it. */
export const REPORTS_TO_HIDE = 3;

const targetSchema = z.object({ kind: z.enum(['post', 'comment']), targetId: idSchema });
export type Target = z.infer<typeof targetSchema>;

export const reportSchema = targetSchema.extend({ reason: z.enum(REPORT_REASONS) });
export type Report = z.infer<typeof reportSchema>;

/** `open` awaits review; `hidden` was hidden by an operator and can be restored. */
export const casesQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'hidden']).default('open'),
});

export const reviewSchema = targetSchema.extend({ hidden: z.boolean() });
export type Review = z.infer<typeof reviewSchema>;

/** A post or comment with all its reports. `id` is the case's own. */
export interface ReportCase extends Target, Writing {
  postId: string;
  imageUrl: string | null;
  hidden: boolean;
  authorSuspended: boolean;
  reasons: Partial<Record<ReportReason, number>>;
}

/** A row in the list of blocked or of suspended people. */
export interface ListedPerson extends Person {
  id: string;
  createdAt: Instant;
}

export interface ModerationReplies {
  'POST /reports': null;
  'GET /blocks': Page<ListedPerson>;
  'PUT /blocks/:uid': null;
  'DELETE /blocks/:uid': null;
  'GET /operator/reports': Page<ReportCase>;
  'POST /operator/reviews': null;
  'GET /operator/suspensions': Page<ListedPerson>;
  'PUT /operator/suspensions/:uid': null;
  'DELETE /operator/suspensions/:uid': null;
}
