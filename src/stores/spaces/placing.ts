/** Ties a space to a soldier on this device: one that the user starts, or one that has arrived. */
import { nanoid } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { randomUUID } from 'expo-crypto';

import type { Person } from '@/lib/api/common';
import type { Soldier } from '@/lib/service/soldier';
import { SHARED_MEETINGS } from '@/lib/space/habits';
import { currentContents } from '@/lib/space/outbox';
import type { Role } from '@/lib/space/roster';
import { contentsOf, type SoldierRows } from '@/lib/space/rows';
import type { Space } from '@/lib/space/state';

import { SAVED_SLICES } from '../saved-slices';
import { partingRead, selectSpaceOf } from '../slices/spaces';
import { emptyState, WriteRefused } from '../storage/entries';
import { type Audiences, type Placing, withBrought } from './bringing';
import {
  changesBetween,
  findSpace,
  type Holdings,
  holdingsChanged,
  rowsOf,
  type SpaceChange,
  withQueued,
  withRows,
} from './holdings';
import { withPrivateCopy } from './parting';
import { withShown } from './showing';

/** A space of one, as it is before the server has answered. */
export function newSpace(id: string, soldierId: string, member: Person, role: Role): Space {
  const { uid, displayName } = member;
  return {
    id,
    uid,
    soldierId,
    seq: 0,
    roster: { members: [{ uid, displayName, role, since: 0 }], coupleId: null, linkOnly: false },
    link: { open: false, token: null, seq: 0 },
    linkUrl: null,
    records: {},
    deleted: [],
    seal: '',
    requests: [],
    invitations: [],
    news: [],
    outbox: [],
  };
}

interface Start {
  soldierId: string;
  role: Role;
  name: string;
  audiences?: Audiences;
  shareMeetings?: boolean;
}

/** Also turns a link from release 1.0 into a whole space, whose events keep their audiences. */
export function spaceStarted(start: Start): SpaceChange {
  const { soldierId, role, name, audiences = {}, shareMeetings } = start;
  return holdingsChanged((latest) => {
    const { me } = latest.account;
    const old = rowsOf(latest, soldierId);
    const link = selectSpaceOf(latest, soldierId);
    if (!me || !old || (link && link.uid !== me.uid)) throw new WriteRefused('gone');
    if (link && !link.roster.linkOnly) return latest;

    const events = old.events.map((event) => ({
      ...omit(event, ['authorUid']),
      audience: audiences[event.id] ?? (link && event.audience) ?? 'self',
    }));
    const grants = old.grants.map((grant) => omit(grant, ['audience', 'authorUid']));
    const rows = { ...old, events, grants };
    const contents = contentsOf(rows, false);
    contents.soldier = { ...contents.soldier, name };
    if (shareMeetings) contents.habits = SHARED_MEETINGS;

    const fresh = newSpace(randomUUID(), soldierId, me, role);
    const space = { ...fresh, ...link, roster: fresh.roster, startAs: role };
    const held = link ? omit(currentContents(link), ['habits']) : {};
    const changes = changesBetween(held, contents, space.seq);
    return withShown(withRows(latest, rows), withQueued(space, changes));
  });
}

/** The soldier and the dates that a space would bring. */
export function previewOf(space: Space): SoldierRows | undefined {
  const empty: Holdings = {
    soldiers: emptyState(SAVED_SLICES.soldiers),
    spaces: emptyState(SAVED_SLICES.spaces),
    events: [],
    leave: [],
    savings: [],
  };
  return rowsOf(withShown(empty, { ...space, soldierId: space.id }), space.id);
}

/** The soldiers on this device whom a space that has arrived may be about. */
export function candidatesFor(held: Holdings, space: Space): Soldier[] {
  const joined = space.roster.members[0]?.uid !== space.uid;
  return held.soldiers.list.filter(({ id, enlistmentDate }) => {
    const his = selectSpaceOf(held, id);
    if (!his) return true;
    return (
      his.uid === space.uid && (joined || enlistmentDate === space.records.soldier?.enlistmentDate)
    );
  });
}

function unusedSoldierId({ soldiers }: Holdings, space: Space): string {
  return soldiers.list.some(({ id }) => id === space.id) ? nanoid() : space.id;
}

/** Shows every space, and places those that leave the user nothing to choose. */
export function withAllShown(held: Holdings): Holdings {
  return held.spaces.list.reduce((next, space) => {
    if (space.soldierId !== null) return withShown(next, space);
    const candidates = candidatesFor(held, space);
    const known = candidates.find(({ spaceId }) => spaceId === space.id);
    if (!known && candidates.length) return next;
    return withShown(next, { ...space, soldierId: known?.id ?? unusedSoldierId(next, space) });
  }, held);
}

/** A soldier who is in another of the user's spaces leaves that one. */
export function spacePlaced(spaceId: string, placing: Placing = {}): SpaceChange {
  return holdingsChanged((latest) => {
    const arrived = findSpace(latest, spaceId);
    if (arrived.soldierId !== null) return latest;
    const soldierId = placing.soldierId ?? unusedSoldierId(latest, arrived);
    const other = selectSpaceOf(latest, soldierId);
    const preview = previewOf(arrived);
    if (!preview || (other && other.uid !== arrived.uid)) throw new WriteRefused('gone');

    let held: Holdings = latest;
    if (other) held = withPrivateCopy(held, other, { reason: 'left', told: false });
    if (!placing.soldierId) {
      held = withRows(held, {
        soldier: { ...preview.soldier, id: soldierId },
        events: [],
        grants: [],
      });
    }
    const { soldiers, spaces, ...rest } = withBrought(held, { ...arrived, soldierId }, placing);
    return {
      ...rest,
      soldiers: { ...soldiers, activeId: soldierId },
      spaces: SAVED_SLICES.spaces.reducer(spaces, partingRead(soldierId)),
    };
  });
}
