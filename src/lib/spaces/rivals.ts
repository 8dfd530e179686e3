/**
 * Moving a time of a repeating pass splits a part off it. Records that stand for the same time are
 * rivals, and know each other by how their ids begin.
 */
import type { Day } from '../dates/day';
import { type Content, type Contents, idOf, kindOf, type RecordKinds } from './records';

type Pass = RecordKinds['event'];

/** FNV-1a. A part may reach people who are not to know the id or the days of its series. */
function digest(text: string): string {
  const mixed = (hash: number, char: string): number =>
    Math.imul(hash ^ char.charCodeAt(0), 0x01000193) >>> 0;
  return [...text].reduce(mixed, 0x811c9dc5).toString(36);
}

/** The first time has no day of its own, since it moves with the series. */
export const partPrefix = (seriesKey: string, time: Day | 'first'): string =>
  `part_${digest(time + seriesKey)}_`;

export const prefixOf = (key: string): string | undefined => /^part_[^_]+_/.exec(idOf(key))?.[0];

/** Among a conflict's fields, says that a record's first time was held back. */
export const firstSkip = ({ start }: Content): string => `skipped.${String(start)}`;

export function hasFirstTime(content: Content): boolean {
  const { repeat, start } = content as Pass;
  return !repeat?.skipped?.includes(start);
}

/** What remains of a record that gives way: the later times, if its rival has none. */
export function remainderOf(content: Content, rival: Content): Content | null {
  const { repeat, start } = content as Pass;
  if (!repeat || rival.repeat) return null;
  return { ...content, repeat: { ...repeat, skipped: [...(repeat.skipped ?? []), start].sort() } };
}

export interface Rival {
  key: string;
  content: Content;
}

export function findRival(contents: Contents, key: string, mine: Content): Rival | undefined {
  const prefix = prefixOf(key);
  const found = Object.entries(contents).find(([other, theirs]) => {
    if (other === key || kindOf(other) !== 'event') return false;
    const bothFirst = hasFirstTime(mine) && hasFirstTime(theirs);
    if (prefix && prefix === prefixOf(other)) return bothFirst || (mine.repeat && theirs.repeat);
    return (
      bothFirst &&
      (prefix === partPrefix(other, 'first') || prefixOf(other) === partPrefix(key, 'first'))
    );
  });
  return found && { key: found[0], content: found[1] };
}
