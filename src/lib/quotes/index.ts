/** Picks the day's line. Two phones on the same version, with the same dates, read the same one. */
import { type Day, daysBetween } from '../dates/day';
import type { ServicePlan } from '../service';
import type { Situation } from '../today/lead';
import type { Language, Version } from '../words/define';
import { AFTER, BEFORE, FOR_EVERYONE, FOR_VERSION, type Line } from './lines';
import { BY_SITUATION, LAST_WEEKS } from './stage-lines';

/** A prime larger than any list: it mixes the lists, yet shows every line before any repeats. */
const STRIDE = 1_009;
const LAST_WEEKS_DAYS = 28;

type Span = Pick<ServicePlan, 'enlistmentDate' | 'dischargeDate'>;

function linesFor(span: Span, day: Day, version: Version): readonly Line[] {
  if (day < span.enlistmentDate) return BEFORE;
  if (day >= span.dischargeDate) return AFTER;
  if (daysBetween(day, span.dischargeDate) <= LAST_WEEKS_DAYS) return LAST_WEEKS;
  return [...FOR_EVERYONE, ...FOR_VERSION[version]];
}

export function quoteOn(
  span: Span,
  day: Day,
  version: Version,
  language: Language,
  situation: Situation['kind'] = 'waiting'
): string {
  const lines = BY_SITUATION[situation] ?? linesFor(span, day, version);
  const [ko, en] = lines[(Math.abs(daysBetween(span.dischargeDate, day)) * STRIDE) % lines.length]!;
  return language === 'ko' ? ko : en;
}
