/** A leave, visit, pass or event of the user's own, as it is stored and shared. */
import { z } from 'zod';

import type { Day } from '../dates/day';
import { daySchema } from '../dates/schema';
import { LEAVE_KINDS } from '../leave/grant';
import { optionalText } from '../text/fields';
import { lastDay, type Span, spanDays } from './span';

export const MEETING_TYPES = ['leave', 'visit', 'overnight', 'daypass'] as const;
export const EVENT_TYPES = [...MEETING_TYPES, 'custom'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const MAX_EVENT_TITLE = 40;
export const MAX_EVENT_MEMO = 2000;
const MAX_EVENT_DAYS = 366;

export function spanProblem(span: Span): string | undefined {
  if (lastDay(span) < span.start) return 'endBeforeStart';
  return span.end && spanDays(span) > MAX_EVENT_DAYS ? `tooManyDays:${MAX_EVENT_DAYS}` : undefined;
}

/** What a family link may carry: parsing a whole event with it drops the memo and the draws. */
export const sharedEventSchema = z
  .object({
    id: z.string().min(1).max(200),
    type: z.enum(EVENT_TYPES),
    start: daySchema,
    end: daySchema.optional(),
    /** May be empty: the event then goes by the name of its type. */
    title: optionalText(MAX_EVENT_TITLE),
    /** On a leave that the unit has approved. Any other leave is only planned. */
    confirmed: z.boolean().optional(),
  })
  .refine((event) => !spanProblem(event), { path: ['end'], error: 'invalid' });

export const eventSchema = sharedEventSchema.safeExtend({
  soldierId: z.string().min(1),
  memo: optionalText(MAX_EVENT_MEMO).optional(),
  /** The days that a leave takes from each kind. Left out, all its days are regular leave. */
  draws: z.partialRecord(z.enum(LEAVE_KINDS), z.int().min(1).max(MAX_EVENT_DAYS)).optional(),
});

export type SharedEvent = z.infer<typeof sharedEventSchema>;
export type ScheduleEvent = z.infer<typeof eventSchema>;

/** A leave that has begun took place, whether or not anyone marked it as confirmed. */
export function isTentative(leave: Pick<SharedEvent, 'start' | 'confirmed'>, today: Day): boolean {
  return !leave.confirmed && leave.start > today;
}
