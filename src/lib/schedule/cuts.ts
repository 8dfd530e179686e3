/**
 * What has been cut out of a repeating pass: `skipped.42` is the time 42 days after its start, and
 * `until.83` all that start after day 83. Counted from the start, they move when the pass does.
 */
import { omit } from 'es-toolkit/object/omit';

import { type Day, daysBetween, plusDays } from '../dates/day';
import type { ScheduleEvent } from './event';

export type Series = Pick<ScheduleEvent, 'start' | 'repeat'>;

export const FIRST_TIME_CUT = 'skipped.0';

export const isCut = (name: string): boolean => /^(skipped|until)\./.test(name);
export const daysToCut = (cut: string): number => Number(cut.split('.')[1]);

export function cutsOf({ start, repeat }: Series): string[] {
  const { skipped = [], until } = repeat ?? {};
  const cuts = skipped.map((day) => `skipped.${daysBetween(start, day)}`);
  return until ? [...cuts, `until.${daysBetween(start, until)}`] : cuts;
}

/** With these cuts in place of its own. Of two ends, the earlier holds. */
export function withCuts<Pass extends Series>(pass: Pass, cuts: readonly string[]): Pass {
  if (!pass.repeat) return pass;
  const daysOf = (kind: string): Day[] =>
    cuts
      .filter((cut) => cut.startsWith(kind))
      .map((cut) => plusDays(pass.start, daysToCut(cut)))
      .sort();
  const [skipped, [until]] = [daysOf('skipped'), daysOf('until')];
  const rule = omit(pass.repeat, ['skipped', 'until']);
  return {
    ...pass,
    repeat: { ...rule, ...(until && { until }), ...(skipped.length > 0 && { skipped }) },
  };
}
