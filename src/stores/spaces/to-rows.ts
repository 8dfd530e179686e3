/** Makes the rows that screens read agree with a space. */
import { omit } from 'es-toolkit/object/omit';
import * as v from 'valibot';

import { type Grant, grantSchema } from '@/lib/leave/grant';
import { usualGrantId } from '@/lib/leave/usual';
import { savingsSchema } from '@/lib/pay/schema';
import { sameData } from '@/lib/saved/same-data';
import { eventSchema, type ScheduleEvent } from '@/lib/schedule/event';
import { type Soldier, soldierSchema } from '@/lib/service/soldier';
import { isOnLink } from '@/lib/spaces/fields';
import { editedFields } from '@/lib/spaces/merge';
import { currentContents, rivalOf, wantedBy } from '@/lib/spaces/outbox';
import { withOwnFacts } from '@/lib/spaces/own-facts';
import { type Contents, idOf, kindOf, memoKeyOf, USUAL_GRANT } from '@/lib/spaces/records';
import { memberOf } from '@/lib/spaces/roster';
import { contentsOf, keyOf, type SoldierRows, syncedFields } from '@/lib/spaces/rows';
import { isRefused, type OutboxEntry, type Space } from '@/lib/spaces/state';

import {
  changesBetween,
  isSame,
  rowsOf,
  type SharedSlices,
  withRows,
  withSpace,
} from './shared-slices';

const VERSION_OF_ROLE = { soldier: 'soldier', partner: 'partner', family: 'parent' } as const;

/** What this release cannot read leaves the row as it was. */
function checked<Row>(
  schema: v.GenericSchema<unknown, Row>,
  next: object,
  row?: Row
): Row | undefined {
  if (sameData(next, row)) return row;
  const read = v.safeParse(schema, next, { abortEarly: true });
  return read.success ? read.output : row;
}

function soldierFrom(space: Space, contents: Contents, known?: Soldier): Soldier | undefined {
  const fields = syncedFields(space.roster.linkOnly);
  let soldier: Record<string, unknown> = known ?? {
    id: space.soldierId,
    nickname: contents.soldier?.name,
    version: VERSION_OF_ROLE[memberOf(space)?.role ?? 'family'],
  };
  for (const kind of ['soldier', 'couple', 'own'] as const) {
    if (contents[kind]) soldier = { ...omit(soldier, fields[kind]), ...contents[kind] };
  }
  const next = { ...omit(soldier, ['name', 'followedToken']), spaceId: space.id };
  return checked(soldierSchema, withOwnFacts(next, contents.facts), known);
}

function rowsFrom(
  held: SharedSlices,
  space: Space,
  contents: Contents,
  rows: SoldierRows
): SoldierRows {
  const { linkOnly } = space.roster;
  const soldierId = rows.soldier.id;
  const known = new Map([...rows.events, ...rows.grants].map((row) => [keyOf(row), row]));
  const usedIds = new Set([...held.events, ...held.leave].map(({ id }) => id));

  function idFor(key: string): string {
    if (key === USUAL_GRANT) return usualGrantId(soldierId);
    // A private copy of him may hold the same ids.
    return known.get(key)?.id ?? (usedIds.has(idOf(key)) ? `${soldierId}/${idOf(key)}` : idOf(key));
  }

  function listOf<Row extends ScheduleEvent | Grant>(
    kind: string,
    schema: v.GenericSchema<unknown, Row>
  ): Row[] {
    return Object.keys(contents).flatMap((key) => {
      if (kindOf(key) !== kind) return [];
      const row = known.get(key) as Row | undefined;
      const kept = linkOnly && row && omit(row as ScheduleEvent, syncedFields(linkOnly).event);
      const memo = kind === 'event' && contents[memoKeyOf(key)];
      const next = { ...kept, ...contents[key], ...memo, id: idFor(key), soldierId };
      return checked(schema, next, row) ?? [];
    });
  }

  const staysHere = (event: ScheduleEvent): boolean =>
    linkOnly && !isOnLink(event) && !contents[keyOf(event)];
  return {
    soldier: rows.soldier,
    events: [...rows.events.filter(staysHere), ...listOf('event', eventSchema)],
    grants: linkOnly ? rows.grants : listOf('grant', grantSchema),
    savings: checked(savingsSchema.item, { ...contents.savings, soldierId }, rows.savings),
  };
}

/** Asks about what would otherwise vanish unasked: a restored row, or a memo whose event has gone. */
function newQuestions(
  space: Space,
  here: Contents,
  shown: Contents,
  next: Contents
): OutboxEntry[] {
  return changesBetween({}, omit(here, Object.keys(next)), space.seq).flatMap((entry) => {
    const { key, to } = entry;
    const kind = kindOf(key);
    if (!key.includes(':') || space.outbox.some((each) => each.key === key)) return [];
    if (shown[key] || space.deleted.includes(key)) {
      const hasMemo = shown[key] && kind === 'event' && next[memoKeyOf(key)];
      return hasMemo ? { ...entry, from: to, fields: [], stuck: 'gone' } : [];
    }
    if (kind === 'memo' && !next[`event:${idOf(key)}`]) return [];
    return { ...entry, to: { ...to, ...here[memoKeyOf(key)] }, stuck: 'missing' };
  });
}

/** Drops a question that has answered itself, and keeps the others true. */
function reviewed(entry: OutboxEntry, contents: Contents): OutboxEntry[] {
  if (!entry.stuck || isRefused(entry)) return [entry];
  const theirs = contents[entry.key] ?? null;
  if (entry.stuck === 'missing') return theirs ? [] : [entry];
  if (rivalOf(entry, contents)) return [{ ...entry, stuck: 'changed' }];
  const mine = wantedBy(entry, theirs);
  const agreed = mine && theirs ? !editedFields(mine, theirs).length : mine === theirs;
  const memoDropped = entry.fields?.length === 0 && !contents[memoKeyOf(entry.key)];
  return agreed || memoDropped ? [] : [{ ...entry, stuck: theirs ? 'changed' : 'gone' }];
}

/** Stores `space`, and gives its soldier the rows that it holds. */
export function withSpaceRows(held: SharedSlices, space: Space): SharedSlices {
  const contents = currentContents(space);
  const known = rowsOf(held, space.soldierId)?.soldier;
  const soldier = space.soldierId === null ? undefined : soldierFrom(space, contents, known);
  if (!soldier) return withSpace(held, space);

  const rows = rowsOf({ ...held, soldiers: { list: [soldier], activeId: null } }, soldier.id)!;
  const stored = held.spaces.list.find((each) => isSame(each, space));
  const shown = stored?.soldierId ? currentContents(stored) : {};
  const here = contentsOf(rows, space.roster.linkOnly);
  const outbox = [
    ...space.outbox.flatMap((entry) => reviewed(entry, contents)),
    ...newQuestions(space, here, shown, contents),
  ];
  return withSpace(withRows(held, rowsFrom(held, space, contents, rows)), { ...space, outbox });
}
