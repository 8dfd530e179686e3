/** What an owner does to a space: declining a request, the link, and merging it into another. */
import { TOKEN_ALPHABET, TOKEN_LENGTH } from '../../src/lib/family/token';
import { isOwner, memberOf, ownerOf } from '../../src/lib/spaces/roster';
import { hasBlocked } from '../blocks/queries';
import type { Context } from '../db/context';
import { ApiError } from '../http/errors';
import { carryLetters, returnLettersOf } from '../letters/delivery';
import { announce } from '../push/notices';
import { randomCode } from '../secrets';
import { saveJoinRequest, takeJoinRequest } from './invitations';
import { removeEveryone } from './members';
import { changeSpace, type Work } from './saving';
import type { OpenSpace } from './space';

/** To anyone else the space does not exist. */
export function asMember<Result>(
  context: Context,
  id: string,
  uid: string,
  work: Work<Result>
): Promise<Result> {
  return changeSpace(context, id, (space) => {
    if (!memberOf({ uid, roster: space.roster })) throw new ApiError('notFound');
    return work(space);
  });
}

export function asOwner<Result>(
  context: Context,
  id: string,
  uid: string,
  work: Work<Result>
): Promise<Result> {
  return asMember(context, id, uid, (space) => {
    if (!isOwner({ uid, roster: space.roster })) throw new ApiError('forbidden');
    return work(space);
  });
}

/** Someone whose space was merged into this one may have letters here, which then go back. */
export async function dropJoinRequest(
  context: Context,
  space: OpenSpace,
  uid: string
): Promise<void> {
  if (!(await takeJoinRequest(context, space.id, uid))) return;
  await returnLettersOf(context, space.id, uid);
  space.toTell.add(ownerOf(space.roster)?.uid);
  await announce(context.db, uid, { type: 'space' });
}

export function setLink(context: Context, id: string, uid: string, open: boolean): Promise<void> {
  return asOwner(context, id, uid, (space) => {
    if (open === (space.link.token !== null)) return;
    space.link = { token: open ? randomCode(TOKEN_LENGTH, TOKEN_ALPHABET) : null, seq: space.seq };
    // Its owner agreed to the server holding those dates only for the link.
    if (space.roster.linkOnly && !open) removeEveryone(space, 'left');
  });
}

/** No record moves: each member's device brings what its user picks, once admitted. */
export function mergeSpaces(
  context: Context,
  id: string,
  uid: string,
  { into, keepLink }: { into: string; keepLink: boolean }
): Promise<void> {
  if (id === into) throw new ApiError('invalid', { fields: { into: 'invalid' } });
  return asMember(context, into, uid, (staying) =>
    asOwner(context, id, uid, async (ending) => {
      const owner = ownerOf(staying.roster)!;
      if (staying.roster.linkOnly) throw new ApiError('forbidden');
      for (const member of ending.roster.members) {
        const isIn = memberOf({ uid: member.uid, roster: staying.roster });
        if (isIn || (await hasBlocked(context.db, owner.uid, member.uid))) continue;
        await saveJoinRequest(context, into, member);
        staying.toTell.add(owner.uid);
      }
      if (keepLink && ending.link.token && !staying.link.token) {
        staying.link = { token: ending.link.token, seq: staying.seq };
      }
      await carryLetters(context, id, staying);
      removeEveryone(ending, 'merged');
    })
  );
}
