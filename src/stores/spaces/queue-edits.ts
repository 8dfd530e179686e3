/** Puts each edit to a shared soldier in his space's outbox, in the write that stores the edit. */
import { nanoid, type UnknownAction } from '@reduxjs/toolkit';

import { sameData } from '@/lib/saved/same-data';
import type { EventType } from '@/lib/schedule/event';
import { usualAudience } from '@/lib/spaces/habits';
import { clashingFields, editedFields, withFields } from '@/lib/spaces/merge';
import { currentContents } from '@/lib/spaces/outbox';
import { lackingFields } from '@/lib/spaces/own-facts';
import { type Contents, kindOf } from '@/lib/spaces/records';
import { contentsOf, type SoldierRows } from '@/lib/spaces/rows';
import type { OutboxEntry, Space } from '@/lib/spaces/state';

import { SLICE_TABLE } from '../slice-table';
import { editsQueued } from '../slices/spaces';
import { openedOn } from '../storage/edits';
import { WriteRefused } from '../storage/entries';
import { replaceable, slicesReplaced } from '../storage/status';
import {
  changesBetween,
  type Latest,
  rowsOf,
  SHARED_SLICES,
  type SharedSlices,
  withoutSpace,
  withQueued,
  withSpace,
} from './shared-slices';

function after(held: SharedSlices, actions: UnknownAction[]): SharedSlices {
  const states = SHARED_SLICES.map((name) => [
    name,
    actions.reduce(replaceable(name, SLICE_TABLE[name]!), held[name]),
  ]);
  return Object.fromEntries(states) as SharedSlices;
}

/** Remembers the audience that was just chosen. An event that comes back by undo is no choice. */
function habitsFrom(space: Space, seen: Contents, changes: OutboxEntry[]): OutboxEntry[] {
  const { type, audience } =
    changes.find(
      ({ key, to }) =>
        kindOf(key) === 'event' &&
        to &&
        (seen[key] ? seen[key].audience !== to.audience : !to.authorUid)
    )?.to ?? {};
  if (!audience || audience === usualAudience(space, type as EventType)) return [];
  return changesBetween({}, { habits: { [type as EventType]: audience } }, space.seq);
}

/** His rows before a save, with `row` in the place that it has `next`, which may be a new one. */
function withRow(old: SoldierRows, next: SoldierRows, row: { id: string }): SoldierRows {
  const put = <Row extends { id: string }>(rows: Row[], places: Row[]): Row[] =>
    places.some(({ id }) => id === row.id)
      ? [row as Row, ...rows.filter(({ id }) => id !== row.id)]
      : rows;
  return {
    ...old,
    soldier: put([old.soldier], [next.soldier])[0]!,
    events: put(old.events, next.events),
    grants: put(old.grants, next.grants),
  };
}

/** Makes a change start from what the user was looking at, so that the server sees any conflict. */
function basedOn(seen: Contents, latest: Contents, change: OutboxEntry): OutboxEntry[] {
  const { key, from, to } = change;
  const [base, theirs] = [seen[key], latest[key]];
  if (from) {
    const edited = base && to && withFields(base, to, editedFields(from, to));
    return [{ ...change, from: base ?? null, to: edited ?? to }];
  }
  const clashes = base && theirs && to ? clashingFields(theirs, base, to) : [];
  if (!clashes.length) return [change];
  // What is split off a repeating pass is a new record. It starts with the other's values.
  return [
    { ...change, to: withFields(to!, theirs!, clashes) },
    { ...change, id: nanoid(), from: withFields(to!, base!, clashes) },
  ];
}

/** His row shows the user's own facts too. Those that she edits are shared, and the rest are not. */
function apartFromOwnFacts(space: Space, change: OutboxEntry): OutboxEntry[] {
  const { key, from, to, seen } = change;
  if (key !== 'soldier' || !from || !to) return [change];
  const { soldier = {}, facts } = currentContents(space);
  if (!facts) return [change];
  const edited = editedFields(from, to);
  const shared = withFields(from, soldier, lackingFields(soldier, facts));
  return changesBetween(
    { soldier: shared, facts },
    { soldier: withFields(shared, to, edited), facts: withFields(facts, {}, edited) },
    seen
  );
}

export function queueEdits(actions: UnknownAction[], latest: Latest): UnknownAction[] {
  const unread = latest.storage.problems.spaces;
  if (!latest.spaces.list.length && !unread) return actions;

  // Whole slices come from a sync or a restore, and hold no edits.
  const firstEdit = actions.findLastIndex(slicesReplaced.match) + 1;
  const before = after(latest, actions.slice(0, firstEdit));
  const edited = after(before, actions.slice(firstEdit));

  if (unread) {
    // An edit that is not queued would be undone by the next sync.
    const shared = before.soldiers.list.filter(({ spaceId }) => spaceId);
    if (shared.every(({ id }) => sameData(rowsOf(before, id), rowsOf(edited, id)))) return actions;
    throw new WriteRefused('held');
  }

  const { spaces } = edited.spaces.list.reduce((held, space) => {
    const [old, next] = [rowsOf(before, space.soldierId), rowsOf(edited, space.soldierId)];
    if (!old || sameData(old, next)) return held;
    if (!next) {
      const isMember = (latest.account.me?.uid ?? space.uid) === space.uid;
      return withoutSpace(held, space, isMember ? { reason: 'left', told: false } : undefined);
    }
    const contents = (rows: SoldierRows): Contents => contentsOf(rows, space.roster.linkOnly);
    const form = actions.find(openedOn.match)?.payload;
    const was = contents(old);
    const [seen = was, stored = was] = [form?.opened, form?.latest].map(
      (row) => row && contents(withRow(old, next, row))
    );
    const changes = changesBetween(was, contents(next), space.seq)
      .flatMap((change) => basedOn(seen, stored, change))
      .flatMap((change) => apartFromOwnFacts(space, change));
    return withSpace(held, withQueued(space, [...changes, ...habitsFrom(space, seen, changes)]));
  }, edited);
  return spaces === edited.spaces ? actions : [...actions, editsQueued(spaces)];
}
