/** Picks the day's line. Two phones on the same version read the same one. */
import { type Day, daysBetween } from '../dates/day';
import type { ServicePlan } from '../service';
import type { Language, Version } from '../words/define';
import { AFTER, BEFORE, FOR_EVERYONE, FOR_VERSION, type Line } from './lines';

/** A prime larger than any list: it mixes the lists, yet shows every line before any repeats. */
const STRIDE = 1_009;

type Span = Pick<ServicePlan, 'enlistmentDate' | 'dischargeDate'>;

function linesFor(span: Span, day: Day, version: Version): readonly Line[] {
  if (day < span.enlistmentDate) return BEFORE;
  return day >= span.dischargeDate ? AFTER : [...FOR_EVERYONE, ...FOR_VERSION[version]];
}

export function quoteOn(span: Span, day: Day, version: Version, language: Language): string {
  const lines = linesFor(span, day, version);
  const [ko, en] = lines[(Math.abs(daysBetween(span.dischargeDate, day)) * STRIDE) % lines.length]!;
  return language === 'ko' ? ko : en;
}
