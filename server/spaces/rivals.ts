/** Keeps a time of a repeating pass that two members have moved from being there twice. */
import type { RecordChange } from '../../src/lib/api/spaces';
import { FIRST_TIME_CUT } from '../../src/lib/schedule/cuts';
import { editedFields, withFields } from '../../src/lib/spaces/merge';
import { type Content, kindOf } from '../../src/lib/spaces/records';
import {
  findRival,
  firstSkip,
  hasFirstTime,
  partPrefix,
  prefixOf,
  remainderOf,
} from '../../src/lib/spaces/rivals';
import { readContent } from './content';
import { applyChange, type Outcome } from './edits';
import { liveContent, type OpenSpace } from './space';
import { viewOf } from './view';

/** Whether it makes a part, or moves a series whose first time has been left out meanwhile. */
function bringsTime(space: OpenSpace, { key, from }: RecordChange, to: Content): boolean {
  const current = liveContent(space, key);
  if (!from) return !current && Boolean(prefixOf(key));
  return Boolean(current && !hasFirstTime(current)) && from.start !== to.start;
}

/** A part that comes too late for a series' first time must not cut it out of the moved series. */
export function sparingMovedTime(
  space: OpenSpace,
  change: RecordChange,
  batch: RecordChange[]
): RecordChange {
  const { key, from, to } = change;
  const current = liveContent(space, key);
  if (!current?.repeat || !from || !to || current.start === from.start) return change;
  const prefix = partPrefix(key, 'first');
  const [base, mine] = [from, to].map((content) => readContent(key, content));
  return base && mine && batch.some((each) => prefixOf(each.key) === prefix)
    ? { ...change, to: withFields(mine, base, [FIRST_TIME_CUT]) }
    : change;
}

/** Applies a change, but for a time that a record which the member can see already stands for. */
export function applyBesideRivals(space: OpenSpace, uid: string, change: RecordChange): Outcome {
  const { key, to } = change;
  const mine =
    kindOf(key) === 'event' && to && bringsTime(space, change, to) && readContent(key, to);
  const rival = mine && findRival(viewOf(space, uid).records, key, mine);
  const base = rival && (change.from ? readContent(key, change.from) : {});
  if (!mine || !rival || !base) return applyChange(space, uid, change);

  const rest = remainderOf(mine, rival.content);
  const outcome = rest ? applyChange(space, uid, { ...change, to: rest }) : undefined;
  if (outcome && outcome.reason !== 'changed') return outcome;
  const held = rest ? (outcome?.fields ?? []) : editedFields(base, mine);
  return { reason: 'changed', fields: [...held, firstSkip(mine)] };
}
