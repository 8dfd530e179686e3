/** Days of leave given to a soldier, as they are stored. */
import { z } from 'zod';

import { daySchema } from '../dates/schema';
import { optionalText } from '../text/fields';

export const LEAVE_KINDS = ['regular', 'reward', 'comfort', 'other'] as const;
export type LeaveKind = (typeof LEAVE_KINDS)[number];

export const MAX_GRANT_DAYS = 999;
export const MAX_GRANT_TITLE = 40;

export const grantSchema = z.object({
  id: z.string().min(1),
  soldierId: z.string().min(1),
  kind: z.enum(LEAVE_KINDS),
  days: z.int().min(0).max(MAX_GRANT_DAYS),
  title: optionalText(MAX_GRANT_TITLE),
  /** The last day on which a leave that draws on it may start. */
  expires: daySchema.optional(),
});

export type Grant = z.infer<typeof grantSchema>;
