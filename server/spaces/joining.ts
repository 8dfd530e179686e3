/** Inviting, accepting, admitting and removing. */
import type { Person } from '../../src/lib/api/common';
import type { Joining } from '../../src/lib/api/spaces';
import { MAX_SPACES } from '../../src/lib/spaces/limits';
import {
  type Applicant,
  counterpartRole,
  hasPlace,
  inCouple,
  isOwner,
  linkedHalf,
  mayInvite,
  memberOf,
  ownerOf,
  type Role,
} from '../../src/lib/spaces/roster';
import { hasBlocked } from '../blocks/queries';
import type { Context } from '../db/context';
import { ApiError } from '../http/errors';
import { endLink, linkIfFree, unlink } from '../partner/linking';
import { findPartner } from '../partner/queries';
import { announce } from '../push/notices';
import {
  deleteInvitation,
  findInviting,
  findPreview,
  insertInvitation,
  type InvitationRow,
  saveJoinRequest,
  takeJoinRequest,
} from './invitations';
import { asMember, asOwner, dropJoinRequest } from './managing';
import { addMember, removeMember } from './members';
import { listSpaceIds } from './queries';
import { changeSpace } from './saving';
import type { OpenSpace } from './space';

function tellOwnerAnd(space: OpenSpace, uid: string): void {
  space.toTell.add(ownerOf(space.roster)?.uid).add(uid);
}

export function invite(
  context: Context,
  spaceId: string,
  uid: string,
  { role, toPartner }: { role: Role; toPartner: boolean }
): Promise<InvitationRow> {
  return asMember(context, spaceId, uid, async (space) => {
    if (!mayInvite({ uid, roster: space.roster }, role)) throw new ApiError('forbidden');
    if (!hasPlace(space.roster, role)) throw new ApiError('placeTaken');
    const partner = toPartner ? await findPartner(context.db, uid) : undefined;
    if (toPartner && !partner) throw new ApiError('notLinked');
    if (partner) await announce(context.db, partner.uid, { type: 'space' });
    tellOwnerAnd(space, uid);
    return insertInvitation(
      context,
      { spaceId, role, fromUid: uid, toUid: partner?.uid ?? null },
      space.seq
    );
  });
}

export async function withdrawInvitation(
  context: Context,
  code: string,
  uid: string
): Promise<void> {
  const inviting = await findInviting(context.db, code);
  if (!inviting) return;
  const { spaceId, fromUid, toUid } = inviting;
  await changeSpace(context, spaceId, async (space) => {
    if (![fromUid, toUid, ownerOf(space.roster)?.uid].includes(uid)) return;
    await deleteInvitation(context.db, code);
    if (toUid) await announce(context.db, toUid, { type: 'space' });
    tellOwnerAnd(space, fromUid);
  });
}

async function checkRoom(
  { db }: Context,
  space: OpenSpace,
  { uid, role }: Applicant
): Promise<void> {
  if (!hasPlace(space.roster, role)) throw new ApiError('placeTaken');
  if ((await listSpaceIds(db, uid)).length >= MAX_SPACES) throw new ApiError('tooManySpaces');
}

/** Family is admitted at once, and so is the owner's linked partner. Anyone else waits for the owner. */
export async function acceptInvitation(
  context: Context,
  code: string,
  user: Person
): Promise<Joining> {
  const { db } = context;
  const { uid, displayName } = user;
  const inviting = await findInviting(db, code);
  if (!inviting) throw new ApiError('unknownInvitation');
  const { spaceId: id, role, fromUid, toUid } = inviting;
  let isParentsLink = false;

  const admitted = await changeSpace(context, id, async (space) => {
    const { roster } = space;
    const inviter = { uid: fromUid, roster };
    if (!(await findPreview(context, code, uid))) throw new ApiError('unknownInvitation');
    for (const host of [fromUid, ownerOf(roster)!.uid]) {
      if (await hasBlocked(db, host, uid)) throw new ApiError('unknownInvitation');
    }
    // A member who opens an invitation leaves it for whoever it was meant for.
    const isMember = Boolean(memberOf({ uid, roster }));
    if (isMember && !toUid) return true;
    await deleteInvitation(db, code);
    tellOwnerAnd(space, fromUid);
    isParentsLink = toUid !== null && (role === 'family' || !inCouple(inviter));
    if (isMember) return true;

    const applicant = { uid, displayName, role };
    await checkRoom(context, space, applicant);
    const confirmed = isOwner(inviter) && (await findPartner(db, uid))?.uid === fromUid;
    if (role !== 'family' && !confirmed) {
      await saveJoinRequest(context, id, applicant, fromUid);
      return false;
    }
    await takeJoinRequest(context, id, uid);
    addMember(space, { ...applicant, since: space.seq });
    return true;
  });
  // A parent who was linked as his partner is now family, which frees that place.
  if (isParentsLink) await endLink(db, uid, context.now);
  return { id, admitted };
}

/** Admitting the other half whom one invited is both steps of the partner link, so it makes that too. */
export async function admit(
  context: Context,
  spaceId: string,
  uid: string,
  otherUid: string
): Promise<void> {
  const isOtherHalf = await asOwner(context, spaceId, uid, async (space) => {
    const { roster } = space;
    if (memberOf({ uid: otherUid, roster })) return false;
    const request = await takeJoinRequest(context, spaceId, otherUid);
    if (!request || (await hasBlocked(context.db, otherUid, uid)))
      throw new ApiError('noJoinRequest');
    const { invitedBy, ...applicant } = request;
    await checkRoom(context, space, applicant);
    addMember(space, { ...applicant, since: space.seq });
    return invitedBy === uid && counterpartRole({ uid, roster }) === applicant.role;
  });
  if (isOtherHalf) await linkIfFree(context.db, [uid, otherUid], context.now);
}

/** Ends a membership or a request: one's own, or as the owner anyone's. Removing her unlinks a couple. */
export async function remove(
  context: Context,
  id: string,
  uid: string,
  otherUid: string
): Promise<void> {
  async function work(space: OpenSpace): Promise<boolean> {
    if (linkedHalf({ uid, roster: space.roster })?.uid === otherUid) return true;
    await dropJoinRequest(context, space, otherUid);
    removeMember(space, otherUid, otherUid === uid ? 'left' : 'removed');
    return false;
  }
  const unlinks =
    otherUid === uid ? changeSpace(context, id, work) : asOwner(context, id, uid, work);
  if (await unlinks) await unlink(context.db, uid, context.now);
}
