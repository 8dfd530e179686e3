/** Days of leave given to a soldier, as they are stored. */
import { z } from 'zod';

import { daySchema } from '../dates/schema';
import { authorshipSchema } from '../space/audience';
import { optionalText } from '../text/fields';

export const GRANT_KINDS = ['regular', 'reward', 'comfort', 'compensation', 'other'] as const;
/** The first leave (신병 위로 휴가) needs no grant: it brings its own days. */
export const LEAVE_KINDS = [...GRANT_KINDS, 'first'] as const;
export type LeaveKind = (typeof LEAVE_KINDS)[number];

export const FIRST_LEAVE_DAYS = 4;
export const MAX_GRANT_DAYS = 999;
export const MAX_GRANT_TITLE = 40;

export const grantSchema = z.object({
  id: z.string().min(1),
  soldierId: z.string().min(1),
  ...authorshipSchema.shape,
  kind: z.enum(GRANT_KINDS),
  days: z.int().min(0).max(MAX_GRANT_DAYS),
  title: optionalText(MAX_GRANT_TITLE),
  /** No leave that ended before this day draws on it. Left out, any leave may. */
  received: daySchema.optional(),
  /** The last day on which a leave that draws on it may start. */
  expires: daySchema.optional(),
});

export type Grant = z.infer<typeof grantSchema>;
