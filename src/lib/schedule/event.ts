/** A leave, visit, pass, training period or event of the user's own, as it is stored and shared. */
import * as v from 'valibot';

import type { Day } from '../dates/day';
import { daySchema, timeSchema } from '../dates/schema';
import { LEAVE_KINDS } from '../leave/grant';
import { boundedList, integerSchema, recordOf } from '../schemas';
import { authorshipSchema } from '../spaces/audience';
import { optionalText } from '../text/fields';
import { lastDay, type Span, spanDays, touches } from './span';

export const MEETING_TYPES = ['leave', 'visit', 'overnight', 'daypass'] as const;
/** `training` is a time when he cannot be reached. */
export const EVENT_TYPES = [...MEETING_TYPES, 'training', 'custom'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const isPass = (type: EventType): boolean => type === 'overnight' || type === 'daypass';
export const isOneDay = (type: EventType): boolean => type === 'visit' || type === 'daypass';
/** Whether he goes out and has to be back. */
export const isAway = (type: EventType): boolean => type === 'leave' || isPass(type);

export const MAX_EVENT_TITLE = 40;
export const MAX_EVENT_MEMO = 2000;
const MAX_EVENT_DAYS = 366;
export const MAX_REPEAT_WEEKS = 26;
const MAX_SKIPPED = 1000;

export function spanProblem(span: Span): string | undefined {
  if (lastDay(span) < span.start) return 'endBeforeStart';
  return span.end && spanDays(span) > MAX_EVENT_DAYS ? `tooManyDays:${MAX_EVENT_DAYS}` : undefined;
}

const repeatSchema = v.object({
  weeks: v.pipe(integerSchema, v.minValue(1), v.maxValue(MAX_REPEAT_WEEKS)),
  /** The last day on which it may start again. Left out, it goes on until discharge. */
  until: v.optional(daySchema),
  /** The first days of the times that were deleted or moved. */
  skipped: v.optional(boundedList(daySchema, MAX_SKIPPED)),
});

/** What a family link may carry: parsing a whole event with it drops the memo and the draws. */
export const sharedEventSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(200)),
    type: v.picklist(EVENT_TYPES),
    start: daySchema,
    end: v.optional(daySchema),
    /** In Korea, on the first and on the last day. */
    startTime: v.optional(timeSchema),
    endTime: v.optional(timeSchema),
    /** On a pass. `occurrences` gives each time that it comes round. */
    repeat: v.optional(repeatSchema),
    /** May be empty: the event then goes by the name of its type. */
    title: optionalText(MAX_EVENT_TITLE),
    /** On a leave that the unit has approved. Any other leave is only planned. */
    confirmed: v.optional(v.boolean()),
    /** On a leave whose first day has come: the answer to "did he go?". */
    went: v.optional(v.boolean()),
  }),
  v.forward(
    v.check((event) => !spanProblem(event), 'invalid'),
    ['end']
  )
);

export const eventSchema = v.pipe(
  v.object({
    ...sharedEventSchema.entries,
    soldierId: v.pipe(v.string(), v.nonEmpty()),
    ...authorshipSchema.entries,
    memo: v.optional(optionalText(MAX_EVENT_MEMO)),
    /** The days that a leave takes from each kind. Left out, all its days are regular leave. */
    draws: v.optional(
      recordOf(
        v.picklist(LEAVE_KINDS),
        v.pipe(integerSchema, v.minValue(1), v.maxValue(MAX_EVENT_DAYS))
      )
    ),
  }),
  v.forward(
    v.check((event) => !spanProblem(event), 'invalid'),
    ['end']
  )
);

export type SharedEvent = v.InferOutput<typeof sharedEventSchema>;
export type ScheduleEvent = v.InferOutput<typeof eventSchema>;

type Standing = Pick<SharedEvent, 'start' | 'confirmed' | 'went'>;
export type LeaveStatus = 'planned' | 'confirmed' | 'unanswered' | 'taken' | 'missed';

/** A confirmed leave is taken when its day comes. A planned one waits to be told if he went. */
export function leaveStatus({ start, confirmed, went }: Standing, today: Day): LeaveStatus {
  if (went === false) return 'missed';
  if (start > today) return confirmed ? 'confirmed' : 'planned';
  return went || confirmed ? 'taken' : 'unanswered';
}

/** Whether a leave is no more than a plan, even once its day has come. */
export function isTentative(leave: Standing, today: Day): boolean {
  const status = leaveStatus(leave, today);
  return status === 'planned' || status === 'unanswered';
}

/** Whether it is known to be going on today. */
export function isUnderWay(event: SharedEvent, today: Day): boolean {
  return touches(event, today) && (event.type !== 'leave' || leaveStatus(event, today) === 'taken');
}
