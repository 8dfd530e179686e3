/** Ties a space to a soldier on this device: one that the user starts, or one that has arrived. */
import { nanoid } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';
import { randomUUID } from 'expo-crypto';

import type { Person } from '@/lib/api/common';
import type { Grant } from '@/lib/leave/grant';
import { sameData } from '@/lib/saved/same-data';
import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Soldier } from '@/lib/service/soldier';
import type { Audience } from '@/lib/space/audience';
import { EVENT_FIELDS, fieldsWith } from '@/lib/space/fields';
import { SHARED_MEETINGS } from '@/lib/space/habits';
import { currentContents } from '@/lib/space/outbox';
import { idOf, isAuthored, isMirrored, kindOf } from '@/lib/space/records';
import type { Role } from '@/lib/space/roster';
import { cameByLink, contentsOf, keyOf, type SoldierRows } from '@/lib/space/rows';
import type { Space } from '@/lib/space/state';

import { SAVED_SLICES } from '../saved-slices';
import { partingRead, selectSpaceOf } from '../slices/spaces';
import { emptyState, WriteRefused } from '../storage/entries';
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

/** By event id. An event that is left out stays its author's alone. */
type Audiences = Partial<Record<string, Audience>>;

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

interface Placing {
  /** Left out, he is someone new on this device. */
  soldierId?: string;
  version?: Soldier['version'];
  audiences?: Audiences;
  /** For each of the user's events that the space already has, the id that it has there. */
  same?: Partial<Record<string, string>>;
}

/** An event that the space has takes its id there, and so brings only its memo. */
function eventsBrought(rows: SoldierRows, space: Space, placing: Placing): ScheduleEvent[] {
  const told = fieldsWith(EVENT_FIELDS, 'link');
  const brought = new Map<string, ScheduleEvent>();
  for (const event of rows.events) {
    const key = keyOf(event);
    const theirs = space.records[key];
    const followed = Boolean(rows.soldier.followedToken) && cameByLink(event);
    if (followed && !event.memo) continue;
    const edited = theirs && !sameData(pick(event, told), pick(theirs, told));
    const id = placing.same?.[event.id] ?? (edited && !followed ? nanoid() : event.id);
    const memo = [brought.get(id)?.memo, event.memo].filter(Boolean).join('\n') || undefined;
    const audience = placing.audiences?.[event.id] ?? 'self';
    brought.set(id, { ...omit(event, ['authorUid']), id, memo, audience });
  }
  return [...brought.values()];
}

/** Each grant that the space has stands for one like it here, or his leave would count twice. */
function grantsBrought({ grants }: SoldierRows, { records }: Space): Grant[] {
  const theirs = Object.keys(records).filter((key) => kindOf(key) === 'grant' && isAuthored(key));
  return grants.flatMap((grant) => {
    const twin = theirs.findIndex(
      (key) =>
        idOf(key) === grant.id ||
        (records[key]!.kind === grant.kind && records[key]!.days === grant.days)
    );
    if (twin < 0 || isMirrored(keyOf(grant))) return omit(grant, ['audience', 'authorUid']);
    theirs.splice(twin, 1);
    return [];
  });
}

function withBrought(held: Holdings, space: Space, placing: Placing): Holdings {
  const old = rowsOf(held, space.soldierId);
  if (!old) throw new WriteRefused('gone');
  const rows = {
    ...old,
    soldier: { ...old.soldier, version: placing.version ?? old.soldier.version },
    events: eventsBrought(old, space, placing),
    grants: grantsBrought(old, space),
  };
  // Where the space has a record, its copy holds. A memo or an anniversary that differs is asked about.
  const offered = pickBy(
    contentsOf(rows, space.roster.linkOnly),
    (_, key) => !space.records[key] || isMirrored(key) || kindOf(key) === 'memo'
  ) as Space['records'];
  return withShown(withRows(held, rows), withQueued(space, changesBetween({}, offered, space.seq)));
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
