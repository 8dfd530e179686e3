/** An event as it is typed into its form, and the way from there to the stored one. */
import { z } from 'zod';

import { plusDays } from '../dates/day';
import { optionalTypedDay, typedDay } from '../dates/fields';
import { formatDotted } from '../dates/format';
import { sum } from '../numbers';
import { optionalText } from '../text/fields';
import {
  EVENT_TYPES,
  type EventType,
  MAX_EVENT_MEMO,
  MAX_EVENT_TITLE,
  type ScheduleEvent,
  spanProblem,
} from './event';
import { type Span, spanDays } from './span';

/** The parts of a leave that the user sets. The rest of its days are regular leave. */
export const SHARES = ['reward', 'comfort', 'other', 'free'] as const;
export type Shares = Record<(typeof SHARES)[number], number>;

export type EventDetails = Omit<ScheduleEvent, 'id' | 'soldierId'>;

const totalOf = (days: Partial<Record<string, number>>): number =>
  sum(Object.values(days).map((each) => each ?? 0));

/** Negative when the shares add up to more than the leave. */
export function regularDays(span: Span, shares: Shares): number {
  return spanDays(span) - totalOf(shares);
}

export function drawsFor(span: Span, shares: Shares): NonNullable<ScheduleEvent['draws']> {
  const { free: _, ...kinds } = { regular: regularDays(span, shares), ...shares };
  return Object.fromEntries(Object.entries(kinds).filter(([, days]) => days > 0));
}

/** An overnight pass with no end lasts one night. */
function spanOf({ type, start, end }: Span & { type: EventType }): Span {
  if (end) return { start, end };
  return type === 'overnight' ? { start, end: plusDays(start, 1) } : { start };
}

const datesSchema = z.object({ type: z.enum(EVENT_TYPES), start: typedDay, end: optionalTypedDay });

export const eventDraftSchema = datesSchema
  .extend({
    title: optionalText(MAX_EVENT_TITLE),
    memo: optionalText(MAX_EVENT_MEMO),
    confirmed: z.boolean(),
    shares: z.record(z.enum(SHARES), z.int().min(0)),
  })
  .transform((draft, context): EventDetails => {
    const { type, title, memo, confirmed, shares } = draft;
    const span = spanOf(draft);
    const problem = spanProblem(span);
    if (problem) {
      context.addIssue({ code: 'custom', path: ['end'], message: problem });
    } else if (type === 'leave' && regularDays(span, shares) < 0) {
      context.addIssue({ code: 'custom', path: ['end'], message: `overShared:${totalOf(shares)}` });
    }
    return {
      type,
      ...span,
      title,
      ...(memo && { memo }),
      ...(type === 'leave' && { confirmed, draws: drawsFor(span, shares) }),
    };
  });

export type EventDraft = z.input<typeof eventDraftSchema>;

/** The days as typed so far, once they make sense. */
export function readSpan(draft: Pick<EventDraft, 'type' | 'start' | 'end'>): Span | undefined {
  const { data } = datesSchema.safeParse(draft);
  return data && !spanProblem(data) ? spanOf(data) : undefined;
}

export function eventDraftOf(event: Partial<EventDetails>): EventDraft {
  const { type = 'leave', start, end, title = '', memo = '', confirmed = false, draws } = event;
  const { reward = 0, comfort = 0, other = 0 } = draws ?? {};
  const free = start && draws ? Math.max(0, spanDays({ start, end }) - totalOf(draws)) : 0;
  return {
    type,
    start: formatDotted(start ?? ''),
    end: formatDotted(end ?? ''),
    title,
    memo,
    confirmed,
    shares: { reward, comfort, other, free },
  };
}
