/** Puts each edit to a shared soldier in his space's outbox, in the write that stores the edit. */
import type { UnknownAction } from '@reduxjs/toolkit';

import { sameData } from '@/lib/saved/same-data';
import type { EventType } from '@/lib/schedule/event';
import { usualAudience } from '@/lib/space/habits';
import { editedFields, withFields } from '@/lib/space/merge';
import { type Contents, kindOf } from '@/lib/space/records';
import { contentsOf, type SoldierRows } from '@/lib/space/rows';
import type { OutboxEntry, Space } from '@/lib/space/state';

import { SLICE_TABLE } from '../slice-table';
import { editsQueued } from '../slices/spaces';
import { openedOn } from '../storage/edits';
import { WriteRefused } from '../storage/entries';
import { replaceable, slicesReplaced } from '../storage/status';
import {
  changesBetween,
  HELD_SLICES,
  type Holdings,
  type Latest,
  rowsOf,
  withoutSpace,
  withQueued,
  withSpace,
} from './holdings';

function after(held: Holdings, actions: UnknownAction[]): Holdings {
  const states = HELD_SLICES.map((name) => [
    name,
    actions.reduce(replaceable(name, SLICE_TABLE[name]!), held[name]),
  ]);
  return Object.fromEntries(states) as Holdings;
}

/** Remembers the audience that was just chosen. An event that comes back by undo is no choice. */
function habitsFrom(space: Space, changes: OutboxEntry[]): OutboxEntry[] {
  const { type, audience } =
    changes.find(
      ({ key, from, to }) =>
        kindOf(key) === 'event' && to && (from ? from.audience !== to.audience : !to.authorUid)
    )?.to ?? {};
  if (!audience || audience === usualAudience(space, type as EventType)) return [];
  return changesBetween({}, { habits: { [type as EventType]: audience } }, space.seq);
}

/** His rows as the user was looking at them. */
function asOpened(rows: SoldierRows, actions: UnknownAction[]): SoldierRows {
  const opened = actions.find(openedOn.match)?.payload;
  const seen = <Row extends { id: string }>(row: Row): Row =>
    row.id === opened?.id ? (opened as Row & typeof opened) : row;
  const { soldier, events, grants } = rows;
  return { ...rows, soldier: seen(soldier), events: events.map(seen), grants: grants.map(seen) };
}

function basedOn(seen: Contents, change: OutboxEntry): OutboxEntry {
  const { key, from, to } = change;
  const base = seen[key];
  if (!from || !to) return change;
  return {
    ...change,
    from: base ?? null,
    to: base ? withFields(base, to, editedFields(from, to)) : to,
  };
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
    const seen = contents(asOpened(old, actions));
    const changes = changesBetween(contents(old), contents(next), space.seq).map((change) =>
      basedOn(seen, change)
    );
    return withSpace(held, withQueued(space, [...changes, ...habitsFrom(space, changes)]));
  }, edited);
  return spaces === edited.spaces ? actions : [...actions, editsQueued(spaces)];
}
