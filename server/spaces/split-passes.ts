/**
 * One member cuts a time out of a repeating pass, while another splits the pass before that time.
 * Whichever arrives first, the cut belongs to the part that goes on.
 */
import { difference } from 'es-toolkit/array/difference';
import { groupBy } from 'es-toolkit/array/groupBy';
import { union } from 'es-toolkit/array/union';

import type { RecordChange } from '../../src/lib/api/spaces';
import { daysBetween, plusDays } from '../../src/lib/dates/day';
import { cutsOf, daysToCut, type Series, withCuts } from '../../src/lib/schedule/cuts';
import { editedFields } from '../../src/lib/spaces/merge';
import type { Content } from '../../src/lib/spaces/records';
import { partPrefix, prefixOf } from '../../src/lib/spaces/rivals';
import { readContent } from './content';
import { hasRoom } from './size-limit';
import { liveContent, type OpenSpace, putRecord } from './space';

type Pass = Content & Series;
type Handover = { key: string; cuts: string[] };

/** For one sync. It also ends a circle of parts, which only made-up ids could form. */
const MOST_HANDOVERS = 100;

/** The cuts that these changes made, and those that their sender had not seen. */
function newCuts(before: OpenSpace['records'], key: string, changes: RecordChange[]): string[] {
  const [base, mine, theirs] = [changes[0]!.from, changes.at(-1)!.to, before.get(key)?.content].map(
    (content) => (content?.repeat ? (readContent(key, content) as Pass | undefined) : undefined)
  );
  return base && mine && theirs ? difference([mine, theirs].flatMap(cutsOf), cutsOf(base)) : [];
}

/** The parts that follow a pass, each with the cuts that lie beyond its first time. */
function handoversAfter(space: OpenSpace, { key, cuts }: Handover): Handover[] {
  const pass = liveContent(space, key) as Pass | undefined;
  if (!pass?.repeat?.until) return [];
  const start = plusDays(pass.repeat.until, 1);
  const beyond = cuts.filter((cut) => daysToCut(cut) > daysBetween(pass.start, start));
  const later = cutsOf({ ...withCuts(pass, beyond), start });
  const prefix = partPrefix(key, start);
  return (later.length ? [...space.records.keys()] : [])
    .filter((part) => prefixOf(part) === prefix && liveContent(space, part)?.repeat)
    .map((part) => ({ key: part, cuts: later }));
}

function cutOut(space: OpenSpace, { key, cuts }: Handover): void {
  const record = space.records.get(key)!;
  const part = record.content as Pass;
  const content = withCuts(part, union(cutsOf(part), cuts));
  const stamped = editedFields(part, content).map((field) => [field, space.seq]);
  if (!stamped.length || !readContent(key, content) || !hasRoom(space, key, content)) return;
  putRecord(space, key, { content, stamps: { ...record.stamps, ...Object.fromEntries(stamped) } });
}

/** `applied` are one member's changes, and `before` the records as they were until then. */
export function handOnCuts(
  space: OpenSpace,
  before: OpenSpace['records'],
  applied: RecordChange[]
): void {
  const handovers = Object.entries(groupBy(applied, ({ key }) => key)).flatMap(([key, changes]) =>
    handoversAfter(space, { key, cuts: newCuts(before, key, changes) })
  );
  for (const [index, handover] of handovers.entries()) {
    if (index === MOST_HANDOVERS) return;
    cutOut(space, handover);
    handovers.push(...handoversAfter(space, handover));
  }
}
