/** Days of leave given to a soldier, as they are stored. */
import * as v from 'valibot';

import { daySchema } from '../dates/schema';
import { integerSchema } from '../schemas';
import { authorshipSchema } from '../spaces/audience';
import { optionalText } from '../text/fields';

export const GRANT_KINDS = ['regular', 'reward', 'comfort', 'compensation', 'other'] as const;
/** The first leave (신병 위로 휴가) needs no grant: it brings its own days. */
export const LEAVE_KINDS = [...GRANT_KINDS, 'first'] as const;
export type LeaveKind = (typeof LEAVE_KINDS)[number];

export const FIRST_LEAVE_DAYS = 4;
export const MAX_GRANT_DAYS = 999;
export const MAX_GRANT_TITLE = 40;

export const grantSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  soldierId: v.pipe(v.string(), v.nonEmpty()),
  ...authorshipSchema.entries,
  kind: v.picklist(GRANT_KINDS),
  days: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_GRANT_DAYS)),
  title: optionalText(MAX_GRANT_TITLE),
  /** No leave that ended before this day draws on it. Left out, any leave may. */
  received: v.optional(daySchema),
  /** The last day on which a leave that draws on it may start. */
  expires: v.optional(daySchema),
});

export type Grant = v.InferOutput<typeof grantSchema>;
