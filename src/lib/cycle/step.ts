/** What one tap can log for a day. */
import type { Day } from '../dates/day';
import type { CycleEntry } from './entry';
import { openOn } from './forecast';
import { periodProblem } from './form';

export type Step = { kind: 'started' } | { kind: 'ended'; open: CycleEntry };

/** A period never ends by a tap on its first day, which is where a second tap on "started" lands. */
export function stepOn(entries: readonly CycleEntry[], day: Day, today: Day): Step | undefined {
  const open = day <= today ? openOn(entries, day) : undefined;
  if (open) return day > open.start ? { kind: 'ended', open } : undefined;
  return periodProblem({ start: day }, entries, today) ? undefined : { kind: 'started' };
}
