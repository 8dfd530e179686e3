/** An event as it is typed into its form, and the way from there to the stored one. */
import * as v from 'valibot';

import { parseTime } from '../calls/time';
import type { Bearing } from '../dates/bearing';
import { type Day, plusDays } from '../dates/day';
import { formatDotted } from '../dates/format';
import { parseDay } from '../dates/parse-day';
import { drawsFor, namesFirstLeave, regularDays, SHARES, sharesOf } from '../leave/shares';
import { integerSchema, problemAt, recordOf } from '../schemas';
import { AUDIENCES } from '../spaces/audience';
import { optionalText } from '../text/fields';
import {
  EVENT_TYPES,
  isOneDay,
  isPass,
  MAX_EVENT_MEMO,
  MAX_EVENT_TITLE,
  type ScheduleEvent,
  spanProblem,
} from './event';
import { type Span, spanDays } from './span';

export type EventDetails = Omit<ScheduleEvent, 'id' | 'soldierId'>;

const typedTime = v.pipe(
  v.string(),
  v.check((text) => !text.trim() || Boolean(parseTime(text)), 'notATime'),
  v.transform(parseTime)
);

const fieldsSchema = v.object({
  type: v.picklist(EVENT_TYPES),
  start: v.string(),
  end: v.string(),
  /** Fixed when the form opens, so that `내일` is saved as the day that the field showed. */
  bearing: v.optional(v.custom<Bearing>(() => true)),
  startTime: typedTime,
  endTime: typedTime,
  title: optionalText(MAX_EVENT_TITLE),
  memo: optionalText(MAX_EVENT_MEMO),
  /** Null until one is chosen. */
  audience: v.nullable(v.picklist(AUDIENCES)),
  repeat: v.custom<ScheduleEvent['repeat'] | null>(() => true),
  confirmed: v.boolean(),
  /** Null while nobody has said. */
  went: v.nullable(v.boolean()),
  /** Whether it is the first leave. Null until the user says, and the title decides meanwhile. */
  first: v.nullable(v.boolean()),
  shares: recordOf(v.picklist(SHARES), v.pipe(integerSchema, v.minValue(0))),
});

export const memoDraftSchema = v.pick(fieldsSchema, ['memo']);

export type EventDraft = v.InferInput<typeof fieldsSchema>;
export type TypedDates = Pick<EventDraft, 'type' | 'start' | 'end' | 'bearing'>;

interface ReadDates extends Partial<Span> {
  problem?: { field: 'start' | 'end'; code: string };
}

/** Each day that can be read. A visit or a day pass is one day; an overnight pass defaults to two. */
export function readDates({ type, bearing, ...typed }: TypedDates): ReadDates {
  const first = parseDay(typed.start, 'solar', bearing);
  const start = first.ok ? first.day : undefined;
  const byStart: Bearing | undefined =
    bearing && start ? { ...bearing, direction: 'nearest', from: start } : bearing;
  const last = parseDay(isOneDay(type) ? '' : typed.end, 'solar', byStart);
  const end = last.ok ? last.day : undefined;
  if (!first.ok) return { end, problem: { field: 'start', code: `day.${first.problem}` } };
  if (!last.ok && last.problem === 'empty') {
    return type === 'overnight' ? { start, end: plusDays(first.day, 1) } : { start };
  }
  const code = last.ok ? spanProblem({ start: first.day, end }) : `day.${last.problem}`;
  return { start, end, ...(code && { problem: { field: 'end', code } }) };
}

/** The days as typed so far, once they make sense. */
export function readSpan(draft: TypedDates): Span | undefined {
  const { start, end, problem } = readDates(draft);
  return start && !problem ? { start, ...(end && { end }) } : undefined;
}

export function isFirstLeave({ first, title }: Pick<EventDraft, 'first' | 'title'>): boolean {
  return first ?? namesFirstLeave(title);
}

export function hasBegun({ bearing }: Pick<EventDraft, 'bearing'>, { start }: Span): boolean {
  return bearing !== undefined && start <= bearing.today;
}

/** The fields that only a leave has. Whether he went is forgotten when it moves to a later day. */
export function leaveFields(
  draft: Pick<EventDraft, 'bearing' | 'confirmed' | 'went' | 'first' | 'title' | 'shares'>,
  span: Span
): Pick<EventDetails, 'confirmed' | 'went' | 'draws'> {
  const { confirmed, went, shares } = draft;
  return {
    confirmed,
    draws: drawsFor(span, shares, isFirstLeave(draft)),
    ...(hasBegun(draft, span) && went !== null && { went }),
  };
}

export const eventDraftSchema = v.pipe(
  fieldsSchema,
  v.rawTransform(({ dataset: { value: draft }, addIssue, NEVER }): EventDetails => {
    function refuse(field: keyof EventDraft, message: string): never {
      addIssue(problemAt(field, message));
      return NEVER;
    }
    const { type, title, memo, audience, startTime, endTime, shares } = draft;
    const { problem } = readDates(draft);
    if (problem) return refuse(problem.field, problem.code);
    const span = readSpan(draft)!;
    const days = spanDays(span);
    const repeat = isPass(type) && draft.repeat;
    const regular = type === 'leave' ? regularDays(span, shares) : 0;
    if (regular < 0) return refuse('end', `overShared:${days - regular}`);
    if (repeat && days > repeat.weeks * 7) return refuse('end', `outlastsRepeat:${repeat.weeks}`);
    if (days === 1 && startTime && endTime && endTime < startTime) {
      return refuse('endTime', 'endTimeBeforeStart');
    }
    return {
      type,
      ...span,
      title,
      ...(startTime && { startTime }),
      ...(endTime && { endTime }),
      ...(repeat && { repeat }),
      ...(memo && { memo }),
      ...(audience && { audience }),
      ...(type === 'leave' && leaveFields(draft, span)),
    };
  })
);

/** `3.9` is the next such day, or the nearest to where it was on an event that is past. */
function bearingOf(today: Day, start = today): Bearing {
  return start < today
    ? { today, direction: 'nearest', from: start }
    : { today, direction: 'next' };
}

/** An event with no `type` is a new one. A leave that is entered after it began is one he went on. */
export function eventDraftOf(event: Partial<EventDetails>, today?: Day): EventDraft {
  const { type, start, end, title = '', memo = '', confirmed = false, draws } = event;
  const { startTime = '', endTime = '', audience = null, repeat = null, went = null } = event;
  return {
    type: type ?? 'leave',
    start: formatDotted(start ?? ''),
    end: formatDotted(end ?? ''),
    bearing: today ? bearingOf(today, start) : undefined,
    startTime,
    endTime,
    title,
    memo,
    audience,
    repeat,
    confirmed,
    went: type ? went : true,
    first: type ? Boolean(draws?.first) : null,
    shares: sharesOf(start ? { start, end, draws } : undefined),
  };
}
