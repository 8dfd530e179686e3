/** The slices that a space reaches into, and the small steps that every change to one is made of. */
import { nanoid, type UnknownAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';

import { MAX_LISTED } from '@/lib/api/spaces';
import { sameData } from '@/lib/saved/same-data';
import { editedFields } from '@/lib/spaces/merge';
import type { Contents } from '@/lib/spaces/records';
import { memberOf } from '@/lib/spaces/roster';
import type { SoldierRows } from '@/lib/spaces/rows';
import { isRefused, type OutboxEntry, type Parting, type Space } from '@/lib/spaces/state';

import type { SavedState } from '../saved-slices';
import { WriteRefused } from '../storage/entries';
import { slicesReplaced, type StorageStatus } from '../storage/status';

export const SHARED_SLICES = ['soldiers', 'events', 'leave', 'savings', 'spaces'] as const;
export type SharedSlices = Pick<SavedState, (typeof SHARED_SLICES)[number]>;
export type Latest = SavedState & { storage: StorageStatus };

/** For `useSave` or `keeper.save`. */
export type SpaceChange = (latest: Latest) => UnknownAction[];

export function isReadable({ storage }: Latest): boolean {
  return SHARED_SLICES.every((name) => !storage.problems[name]);
}

/** It replaces whole slices, which is never taken for an edit of the user's. */
export function sharedSlicesChanged(change: (latest: Latest) => SharedSlices): SpaceChange {
  return (latest) => {
    if (!isReadable(latest)) throw new WriteRefused('held');
    const next = change(latest);
    const changed = SHARED_SLICES.filter((name) => !sameData(next[name], latest[name]));
    return changed.length ? [slicesReplaced(pick(next, changed))] : [];
  };
}

export function rowsOf(held: SharedSlices, soldierId: string | null): SoldierRows | undefined {
  const soldier = held.soldiers.list.find(({ id }) => id === soldierId);
  const isHis = (row: { soldierId: string }): boolean => row.soldierId === soldierId;
  const savings = held.savings.find(isHis);
  return (
    soldier && {
      soldier,
      events: held.events.filter(isHis),
      grants: held.leave.filter(isHis),
      savings: savings && omit(savings, ['soldierId']),
    }
  );
}

/** Rows that stay keep their places, so that putting back the same ones changes nothing. */
function replaceRows<Row extends { soldierId: string; id?: string }>(
  rows: Row[],
  soldierId: string,
  his: Row[]
): Row[] {
  const left = new Map(his.map((row) => [row.id, row]));
  const kept = rows.flatMap((row) => {
    if (row.soldierId !== soldierId) return [row];
    const next = left.get(row.id);
    left.delete(row.id);
    return next ? [next] : [];
  });
  return [...kept, ...left.values()];
}

export function withRows(held: SharedSlices, rows: SoldierRows): SharedSlices {
  const { soldier, events, grants, savings } = rows;
  const { list, activeId } = held.soldiers;
  const soldierId = soldier.id;
  const known = list.some(({ id }) => id === soldierId);
  return {
    ...held,
    soldiers: {
      list: known
        ? list.map((each) => (each.id === soldierId ? soldier : each))
        : [...list, soldier],
      activeId: activeId ?? soldierId,
    },
    events: replaceRows(held.events, soldierId, events),
    leave: replaceRows(held.leave, soldierId, grants),
    savings: replaceRows(held.savings, soldierId, savings ? [{ ...savings, soldierId }] : []),
  };
}

type Membership = Pick<Space, 'id' | 'uid'>;

/** Two accounts that share a device may both be in one space. */
export const isSame = (one: Membership, other: Membership): boolean =>
  one.id === other.id && one.uid === other.uid;

/** The signed-in account's, if it is in it. Refuses the save when the space has gone meanwhile. */
export function findSpace({ spaces, account }: Latest, spaceId: string): Space {
  const found = spaces.list.filter(({ id }) => id === spaceId);
  const space = found.find(({ uid }) => uid === account.me?.uid) ?? found[0];
  if (!space) throw new WriteRefused('gone');
  return space;
}

export function withSpace(held: SharedSlices, space: Space): SharedSlices {
  const { list } = held.spaces;
  const known = list.some((each) => isSame(each, space));
  const next = known ? list.map((each) => (isSame(each, space) ? space : each)) : [...list, space];
  return { ...held, spaces: { ...held.spaces, list: next } };
}

export function withParting(held: SharedSlices, parting: Parting): SharedSlices {
  const others = held.spaces.partings.filter((each) => !isSame(each, parting));
  return { ...held, spaces: { ...held.spaces, partings: [...others, parting].slice(-MAX_LISTED) } };
}

/** Without a `parting` the account stays a member, and only this device forgets the space. */
export function withoutSpace(
  held: SharedSlices,
  space: Space,
  parting?: Pick<Parting, 'reason' | 'told'>
): SharedSlices {
  const list = held.spaces.list.filter((each) => !isSame(each, space));
  const next = { ...held, spaces: { ...held.spaces, list } };
  const { id, uid } = space;
  // The end of a mere link leaves nothing to tell its owner.
  const soldierId = space.roster.linkOnly && parting?.told ? null : space.soldierId;
  const since = (!space.startAs && memberOf(space)?.since) || null;
  return parting ? withParting(next, { ...parting, id, uid, soldierId, since }) : next;
}

export function changesBetween(before: Contents, after: Contents, seen: number): OutboxEntry[] {
  return Object.keys({ ...before, ...after }).flatMap((key) => {
    const [from = null, to = null] = [before[key], after[key]];
    return from && to && !editedFields(from, to).length
      ? []
      : { id: nanoid(), key, from, to, seen };
  });
}

/** An edit to a record whose change was refused mends that change, and goes out in its place. */
export function withQueued(space: Space, entries: OutboxEntry[]): Space {
  const outbox = entries.reduce((queue, entry) => {
    const refused = queue.find((each) => each.key === entry.key && isRefused(each));
    if (!refused) return [...queue, entry];
    const rest = queue.filter((each) => each !== refused);
    return refused.from || entry.to ? [...rest, { ...entry, from: refused.from }] : rest;
  }, space.outbox);
  return { ...space, outbox };
}
