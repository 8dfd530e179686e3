/** What a change to an account does to its spaces. */
import { holderOf, inCouple, isOwner } from '../../src/lib/spaces/roster';
import type { Context } from '../db/context';
import { returnLettersOf } from '../letters/delivery';
import { dropJoinRequest } from './managing';
import { closeCoupleRecords, removeMember } from './members';
import { listSpaceIds } from './queries';
import { changeSpace, settleCouple, type Work } from './saving';

async function inEachSpace(context: Context, uid: string, work: Work<void>): Promise<void> {
  for (const id of await listSpaceIds(context.db, uid)) await changeSpace(context, id, work);
}

export function followPartnerLink(context: Context, uid: string): Promise<void> {
  return inEachSpace(context, uid, (space) => settleCouple(context.db, space));
}

export function followBreakUp(context: Context, uid: string): Promise<void> {
  return inEachSpace(context, uid, async (space) => {
    if (!inCouple({ uid, roster: space.roster })) return;
    closeCoupleRecords(space, uid);
    if (!holderOf(space.roster, 'soldier')) await returnLettersOf(context, space.id, uid);
  });
}

export function tellOfNewName(context: Context, uid: string): Promise<void> {
  return inEachSpace(context, uid, ({ roster, toTell }) => {
    for (const member of roster.members) toTell.add(member.uid);
  });
}

/** Someone whom the owner blocks is removed. */
export function shutOut(context: Context, uid: string, otherUid: string): Promise<void> {
  return inEachSpace(context, uid, async (space) => {
    if (!isOwner({ uid, roster: space.roster })) return;
    await dropJoinRequest(context, space, otherUid);
    removeMember(space, otherUid, 'removed');
  });
}

/** Before an account is deleted. Its requests go first, so that none is admitted meanwhile. */
export async function leaveEverySpace(context: Context, uid: string): Promise<void> {
  const sql = 'SELECT space_id AS id FROM space_requests WHERE user_id = $1';
  for (const { id } of await context.db.rows<{ id: string }>(sql, [uid])) {
    await changeSpace(context, id, (space) => dropJoinRequest(context, space, uid));
  }
  await inEachSpace(context, uid, (space) => removeMember(space, uid, 'left', true));
}
