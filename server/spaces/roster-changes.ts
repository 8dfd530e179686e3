/** What follows outside a space's records when someone joins or goes, or its couple links. */
import { coupleIn } from '../../src/lib/spaces/roster';
import type { Context } from '../db/context';
import { followRosterChange } from '../letters/delivery';
import { announce } from '../push/notices';
import { dropDrawsFromLog, forgetInLog } from './history';
import { keepLastCopy } from './last-copy';
import type { OpenSpace, RosterChange } from './space';

/** Runs in the same transaction, once the new roster has been stored. */
export async function afterRosterChange(
  context: Context,
  before: OpenSpace,
  space: OpenSpace,
  change: RosterChange
): Promise<void> {
  const { db } = context;
  await followRosterChange(context, space, change);
  if (change.type !== 'departed') return;
  const { uid, since, role } = change.member;
  await db.run(
    `WITH withdrawn AS (DELETE FROM space_invitations WHERE space_id = $1 AND from_id = $2)
     INSERT INTO space_departures (space_id, user_id, since, reason) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, space_id) DO UPDATE SET since = $3, reason = $4`,
    [space.id, uid, since, change.reason]
  );
  if (change.reason !== 'left') await keepLastCopy(db, before, change.member);
  await forgetInLog(db, space.id, uid, change.titled);
  if (role !== 'family' && !coupleIn(space.roster).length) await dropDrawsFromLog(db, space.id);
  await announce(db, uid, { type: 'space' });
}
