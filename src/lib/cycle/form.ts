/** What a period's dates must satisfy, whether typed or tapped on the calendar. */
import { z } from 'zod';

import type { Bearing } from '../dates/bearing';
import { type Day, plusDays } from '../dates/day';
import { optionalTypedDayFrom, typedDayFrom } from '../dates/fields';
import { formatDotted } from '../dates/format';
import { lastDay, type Span, spanDays, touches } from '../schedule/span';
import { MIN_GAP_DAYS } from './gaps';

const MAX_PERIOD_DAYS = 60;

export interface PeriodProblem {
  field: 'start' | 'end';
  code: string;
}

export function periodProblem(
  period: Span,
  others: readonly Span[],
  today: Day
): PeriodProblem | undefined {
  const [start, end] = [period.start, lastDay(period)];
  if (start > today) return { field: 'start', code: 'notYet' };
  if (end < start) return { field: 'end', code: 'endBeforeStart' };
  if (end > today) return { field: 'end', code: 'notYet' };
  if (spanDays(period) > MAX_PERIOD_DAYS) {
    return { field: 'end', code: `tooManyDays:${MAX_PERIOD_DAYS}` };
  }
  const [from, to] = [plusDays(start, -MIN_GAP_DAYS), plusDays(start, MIN_GAP_DAYS)];
  const atStart = others.find(
    (other) => touches(other, start) || (other.start > from && other.start < to)
  );
  const clash = atStart ?? others.find((other) => touches(other, start, end));
  return clash && { field: atStart ? 'start' : 'end', code: `clash:${formatDotted(clash.start)}` };
}

export interface PeriodDraft {
  start: string;
  end: string;
  /** Whether the gap before it hides a period that was never logged. */
  missed?: boolean;
}

export type PeriodDetails = Span & Pick<PeriodDraft, 'missed'>;

export function periodFormSchema(
  others: readonly Span[],
  bearing: Bearing
): z.ZodType<PeriodDetails, PeriodDraft> {
  return z
    .object({
      start: typedDayFrom(bearing),
      end: optionalTypedDayFrom(bearing),
      missed: z.boolean().optional(),
    })
    .transform((period, context) => {
      const problem = periodProblem(period, others, bearing.today);
      if (problem)
        context.addIssue({ code: 'custom', path: [problem.field], message: problem.code });
      return period;
    });
}
