/** The steps of linking and unlinking. Each tells the people whose status it changes. */
import { hasBlocked } from '../blocks/queries';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import { announce } from '../push/notices';
import { ownerOfCode, retireLinkCodes } from './codes';
import {
  deleteLink,
  deleteRequest,
  deleteRequestFrom,
  deleteRequestsTo,
  findPartner,
  insertLink,
  listIncoming,
  saveRequest,
} from './queries';

async function tell(db: Db, people: { uid: string }[]): Promise<void> {
  for (const { uid } of people) await announce(db, uid, { type: 'partner' });
}

export async function askToLink(db: Db, uid: string, code: string, now: Date): Promise<void> {
  const owner = await ownerOfCode(db, code, now);
  if (owner === uid) throw new ApiError('ownLinkCode');
  if (!owner || (await hasBlocked(db, owner, uid))) throw new ApiError('unknownLinkCode');
  if ((await findPartner(db, uid)) || (await findPartner(db, owner))) {
    throw new ApiError('alreadyLinked');
  }
  await saveRequest(db, uid, owner, now);
  await tell(db, [{ uid: owner }]);
}

export async function confirmLink(
  db: Db,
  uid: string,
  askerUid: string | undefined,
  now: Date
): Promise<void> {
  const waiting = await listIncoming(db, uid, now);
  const [asker, another] = waiting.filter((each) => !askerUid || each.uid === askerUid);
  if (another) throw new ApiError('invalid', { fields: { uid: 'required' } });
  if (!asker || !(await deleteRequest(db, asker.uid, uid))) throw new ApiError('noLinkRequest');

  const pair: [string, string] = [uid, asker.uid];
  if (!(await insertLink(db, pair))) throw new ApiError('alreadyLinked');
  await retireLinkCodes(db, pair);
  for (const each of pair) {
    const passedOver = [
      ...(await deleteRequestFrom(db, each)),
      ...(await deleteRequestsTo(db, each)),
    ];
    await tell(db, [{ uid: each }, ...passedOver]);
  }
}

export async function declineLink(db: Db, uid: string, askerUid: string): Promise<void> {
  if (await deleteRequest(db, askerUid, uid)) await tell(db, [{ uid: askerUid }]);
}

/** Ends the user's link, or withdraws the request for one. */
export async function unlink(db: Db, uid: string): Promise<void> {
  await tell(db, [...(await deleteRequestFrom(db, uid)), ...(await deleteLink(db, uid))]);
}

/** Ends whatever would let `otherUid` reach the user. */
export async function cutTies(db: Db, uid: string, otherUid: string): Promise<void> {
  await declineLink(db, uid, otherUid);
  await deleteRequest(db, uid, otherUid);
  if ((await findPartner(db, uid))?.uid === otherUid) await unlink(db, uid);
}
