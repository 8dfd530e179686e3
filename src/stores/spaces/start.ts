/** Starts a space for a soldier on this device. */
import { omit } from 'es-toolkit/object/omit';
import { randomUUID } from 'expo-crypto';

import type { Person } from '@/lib/api/common';
import { SHARED_MEETINGS } from '@/lib/spaces/habits';
import { currentContents } from '@/lib/spaces/outbox';
import type { Role } from '@/lib/spaces/roster';
import { contentsOf } from '@/lib/spaces/rows';
import type { Space } from '@/lib/spaces/state';

import { selectSpaceOf } from '../slices/spaces';
import { WriteRefused } from '../storage/entries';
import type { Audiences } from './merge-own-rows';
import {
  changesBetween,
  rowsOf,
  sharedSlicesChanged,
  type SpaceChange,
  withQueued,
  withRows,
} from './shared-slices';
import { withSpaceRows } from './to-rows';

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
  return sharedSlicesChanged((latest) => {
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
    return withSpaceRows(withRows(latest, rows), withQueued(space, changes));
  });
}
