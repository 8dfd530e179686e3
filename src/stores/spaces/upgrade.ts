/** Turns the family link that release 1.0 published from this device into a space. */
import type { Publication } from '@/lib/family/state';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { SHARED_MEETINGS } from '@/lib/spaces/habits';
import { contentsOf } from '@/lib/spaces/rows';

import { publicationUpgraded } from '../slices/family';
import { selectSpaceOf } from '../slices/spaces';
import {
  changesBetween,
  rowsOf,
  type SharedSlices,
  sharedSlicesChanged,
  type SpaceChange,
  withParting,
  withRows,
} from './shared-slices';
import { newSpace } from './start';
import { withSpaceRows } from './to-rows';

/** The server's migration gave each link's space the id of its writer, and a `seq` of 1. */
function withLink(held: SharedSlices, publication: Publication): SharedSlices {
  const { writerId: id, uid, soldierId, picks, newMeetings } = publication;
  if (soldierId === null) {
    return withParting(held, { id, uid, soldierId, since: 1, reason: 'left', told: false });
  }
  const old = rowsOf(held, soldierId);
  if (!old || selectSpaceOf(held, soldierId)) return held;

  const events = old.events.map((event): ScheduleEvent => {
    const picked = picks[event.id] ?? (newMeetings && event.type in SHARED_MEETINGS);
    return { ...event, audience: picked ? 'family' : 'self' };
  });
  const rows = { ...old, events };
  const records = contentsOf(rows, true);
  records.soldier = { ...records.soldier, name: publication.name || old.soldier.nickname };
  const member = { uid, displayName: '', role: 'family', since: 1 } as const;
  return withSpaceRows(withRows(held, rows), {
    ...newSpace(id, soldierId, member, member.role),
    roster: { members: [member], coupleId: null, linkOnly: true },
    link: { open: true, token: null, seq: 1 },
    records,
    outbox: changesBetween({}, newMeetings ? { habits: SHARED_MEETINGS } : {}, 1),
    upgraded: true,
  });
}

export const linkUpgraded: SpaceChange = (latest) => {
  const { publication } = latest.family;
  if (!publication) return [];
  return [
    ...sharedSlicesChanged((held) => withLink(held, publication))(latest),
    publicationUpgraded(),
  ];
};
