/** Ties a space that has arrived to a soldier on this device. */
import { nanoid } from '@reduxjs/toolkit';

import type { Soldier } from '@/lib/service/soldier';
import { type SoldierRows } from '@/lib/spaces/rows';
import type { Space } from '@/lib/spaces/state';

import { SAVED_SLICES } from '../saved-slices';
import { partingRead, selectSpaceOf } from '../slices/spaces';
import { emptyState, WriteRefused } from '../storage/entries';
import { type MatchChoices, withOwnRowsMerged } from './merge-own-rows';
import {
  findSpace,
  rowsOf,
  type SharedSlices,
  sharedSlicesChanged,
  type SpaceChange,
  withRows,
} from './shared-slices';
import { withPrivateCopy } from './stop-sharing';
import { withSpaceRows } from './to-rows';

/** The soldier and the dates that a space would bring. */
export function previewOf(space: Space): SoldierRows | undefined {
  const empty: SharedSlices = {
    soldiers: emptyState(SAVED_SLICES.soldiers),
    spaces: emptyState(SAVED_SLICES.spaces),
    events: [],
    leave: [],
    savings: [],
  };
  return rowsOf(withSpaceRows(empty, { ...space, soldierId: space.id }), space.id);
}

/** The soldiers on this device whom a space that has arrived may be about. */
export function candidatesFor(held: SharedSlices, space: Space): Soldier[] {
  const joined = space.roster.members[0]?.uid !== space.uid;
  return held.soldiers.list.filter(({ id, enlistmentDate }) => {
    const his = selectSpaceOf(held, id);
    if (!his) return true;
    return (
      his.uid === space.uid && (joined || enlistmentDate === space.records.soldier?.enlistmentDate)
    );
  });
}

export function unusedSoldierId({ soldiers }: SharedSlices, space: Space): string {
  return soldiers.list.some(({ id }) => id === space.id) ? nanoid() : space.id;
}

/** Gives every space its rows, and matches those that leave the user nothing to choose. */
export function withAllSpaceRows(held: SharedSlices): SharedSlices {
  return held.spaces.list.reduce((next, space) => {
    if (space.soldierId !== null) return withSpaceRows(next, space);
    const candidates = candidatesFor(held, space);
    const known = candidates.find(({ spaceId }) => spaceId === space.id);
    if (!known && candidates.length) return next;
    return withSpaceRows(next, { ...space, soldierId: known?.id ?? unusedSoldierId(next, space) });
  }, held);
}

/** A soldier who is in another of the user's spaces leaves that one. */
export function spaceMatched(spaceId: string, choices: MatchChoices = {}): SpaceChange {
  return sharedSlicesChanged((latest) => {
    const arrived = findSpace(latest, spaceId);
    if (arrived.soldierId !== null) return latest;
    const soldierId = choices.soldierId ?? unusedSoldierId(latest, arrived);
    const other = selectSpaceOf(latest, soldierId);
    const preview = previewOf(arrived);
    if (!preview || (other && other.uid !== arrived.uid)) throw new WriteRefused('gone');

    let held: SharedSlices = latest;
    if (other) held = withPrivateCopy(held, other, { reason: 'left', told: false });
    if (!choices.soldierId) {
      held = withRows(held, {
        soldier: { ...preview.soldier, id: soldierId },
        events: [],
        grants: [],
      });
    }
    const { soldiers, spaces, ...rest } = withOwnRowsMerged(
      held,
      { ...arrived, soldierId },
      choices
    );
    return {
      ...rest,
      soldiers: { ...soldiers, activeId: soldierId },
      spaces: SAVED_SLICES.spaces.reducer(spaces, partingRead(soldierId)),
    };
  });
}
