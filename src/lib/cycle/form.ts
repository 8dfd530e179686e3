/** What a period's dates must satisfy, whether typed or tapped on the calendar. */
import * as v from 'valibot';

import type { Bearing } from '../dates/bearing';
import { type Day, plusDays } from '../dates/day';
import { optionalTypedDayFrom, typedDayFrom } from '../dates/fields';
import { formatDotted } from '../dates/format';
import { lastDay, type Span, spanDays, touches } from '../schedule/span';
import { problemAt } from '../schemas';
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
): v.GenericSchema<PeriodDraft, PeriodDetails> {
  return v.pipe(
    v.object({
      start: typedDayFrom(bearing),
      end: optionalTypedDayFrom(bearing),
      missed: v.optional(v.boolean()),
    }),
    v.rawTransform(({ dataset: { value: period }, addIssue }) => {
      const problem = periodProblem(period, others, bearing.today);
      if (problem) addIssue(problemAt(problem.field, problem.code));
      return period;
    })
  );
}
