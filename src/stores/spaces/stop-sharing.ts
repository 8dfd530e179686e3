/** The ways in which a device stops syncing a space. None deletes anything for anyone else. */
import { omit } from 'es-toolkit/object/omit';

import { fieldsWith, SOLDIER_FIELDS } from '@/lib/spaces/fields';
import type { Parting, Space } from '@/lib/spaces/state';

import { soldierRemoved } from '../slices/soldiers';
import {
  findSpace,
  type Latest,
  rowsOf,
  type SharedSlices,
  sharedSlicesChanged,
  type SpaceChange,
  withoutSpace,
  withRows,
} from './shared-slices';
import { withSpaceRows } from './to-rows';

/** Leaves what the user could see as this device's own, with whatever was still being asked about. */
export function withPrivateCopy(
  held: SharedSlices,
  space: Space,
  parting?: Pick<Parting, 'reason' | 'told'>
): SharedSlices {
  const outbox = space.outbox.map((entry) =>
    entry.stuck === 'gone' || entry.stuck === 'missing' ? omit(entry, ['stuck']) : entry
  );
  const rows = rowsOf(withSpaceRows(held, { ...space, outbox }), space.soldierId);
  const next = withoutSpace(held, space, parting);
  if (!rows) return next;
  return withRows(next, {
    ...rows,
    soldier: omit(rows.soldier, ['spaceId']),
    events: rows.events.map((event) => omit(event, ['audience', 'authorUid'])),
    grants: rows.grants.map((grant) => omit(grant, ['audience', 'authorUid'])),
  });
}

export function spaceLeft(spaceId: string): SpaceChange {
  return sharedSlicesChanged((latest) =>
    withPrivateCopy(latest, findSpace(latest, spaceId), { reason: 'left', told: false })
  );
}

const spacesOf = ({ spaces }: SharedSlices, uid: string): Space[] =>
  spaces.list.filter((space) => space.uid === uid);

/** Makes an account's soldiers this device's own, as when the account has been deleted. */
export function copiesKept(uid: string): SpaceChange {
  return sharedSlicesChanged((latest) =>
    spacesOf(latest, uid).reduce<SharedSlices>(
      (held, space) => withPrivateCopy(held, space),
      latest
    )
  );
}

/** Whether deleting him would take along something that the account does not hold. */
function hasNotesHere({ calls, places, storage }: Latest, { soldierId }: Space): boolean {
  if (storage.problems.calls || storage.problems.places) return true;
  return [...calls, ...places.units].some((row) => row.soldierId === soldierId);
}

/**
 * Takes an account's shared dates off this device. Save it after signing out, or a sync brings them
 * back. A soldier who has calls or a pin here stays for their sake, with only his service dates.
 */
export function spacesForgotten(uid: string): SpaceChange {
  return (latest) => {
    // A link from release 1.0 holds too little to bring its soldier back.
    const spaces = spacesOf(latest, uid).filter(({ roster }) => !roster.linkOnly);
    const emptied = sharedSlicesChanged(() =>
      spaces.reduce<SharedSlices>((held, space) => {
        const rows = rowsOf(held, space.soldierId);
        const next = withoutSpace(held, space);
        if (!rows) return next;
        const soldier = omit(rows.soldier, fieldsWith(SOLDIER_FIELDS, 'members', 'couple'));
        return withRows(next, { soldier, events: [], grants: [] });
      }, latest)
    );
    const removals = spaces.flatMap((space) =>
      space.soldierId && !hasNotesHere(latest, space) ? soldierRemoved(space.soldierId) : []
    );
    return [...emptied(latest), ...removals];
  };
}
