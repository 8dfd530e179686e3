/** What follows outside a space's records when someone joins or goes, or its couple links. */
import { coupleIn } from '../../src/lib/space/roster';
import { followMove } from '../letters/delivery';
import { announce } from '../push/notices';
import { dropDrawsFromLog, forgetInLog } from './history';
import type { Move, OpenSpace, Turn } from './space';

/** Runs in the same transaction, once the new roster has been stored. */
export async function afterMove(turn: Turn, space: OpenSpace, move: Move): Promise<void> {
  const { db } = turn;
  await followMove(turn, space, move);
  if (move.type !== 'departed') return;
  const { uid, since, role } = move.member;
  await db.run(
    `WITH withdrawn AS (DELETE FROM space_invitations WHERE space_id = $1 AND from_id = $2)
     INSERT INTO space_departures (space_id, user_id, since, reason) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, space_id) DO UPDATE SET since = $3, reason = $4`,
    [space.id, uid, since, move.reason]
  );
  await forgetInLog(db, space.id, uid, move.titled);
  if (role !== 'family' && !coupleIn(space.roster).length) await dropDrawsFromLog(db, space.id);
  await announce(db, uid, { type: 'space' });
}
