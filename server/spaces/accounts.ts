/** What a change to an account does to its spaces. */
import { holderOf, inCouple, isOwner } from '../../src/lib/space/roster';
import { returnLettersOf } from '../letters/delivery';
import { dropJoinRequest } from './managing';
import { closeCoupleRecords, removeMember } from './members';
import { listSpaceIds } from './queries';
import { changeSpace, settleCouple, type Work } from './saving';
import type { Turn } from './space';

async function inEachSpace(turn: Turn, uid: string, work: Work<void>): Promise<void> {
  for (const id of await listSpaceIds(turn.db, uid)) await changeSpace(turn, id, work);
}

export function followPartnerLink(turn: Turn, uid: string): Promise<void> {
  return inEachSpace(turn, uid, (space) => settleCouple(turn.db, space));
}

export function followBreakUp(turn: Turn, uid: string): Promise<void> {
  return inEachSpace(turn, uid, async (space) => {
    if (!inCouple({ uid, roster: space.roster })) return;
    closeCoupleRecords(space, uid);
    if (!holderOf(space.roster, 'soldier')) await returnLettersOf(turn, space.id, uid);
  });
}

export function tellOfNewName(turn: Turn, uid: string): Promise<void> {
  return inEachSpace(turn, uid, ({ roster, toTell }) => {
    for (const member of roster.members) toTell.add(member.uid);
  });
}

/** Someone whom the owner blocks is removed. */
export function shutOut(turn: Turn, uid: string, otherUid: string): Promise<void> {
  return inEachSpace(turn, uid, async (space) => {
    if (!isOwner({ uid, roster: space.roster })) return;
    await dropJoinRequest(turn, space, otherUid);
    removeMember(space, otherUid, 'removed');
  });
}

/** Before an account is deleted. Its requests go first, so that none is admitted meanwhile. */
export async function leaveEverySpace(turn: Turn, uid: string): Promise<void> {
  const sql = 'SELECT space_id AS id FROM space_requests WHERE user_id = $1';
  for (const { id } of await turn.db.rows<{ id: string }>(sql, [uid])) {
    await changeSpace(turn, id, (space) => dropJoinRequest(turn, space, uid));
  }
  await inEachSpace(turn, uid, (space) => removeMember(space, uid, 'left', true));
}
