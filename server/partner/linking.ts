/** The steps of linking and unlinking. Each tells the people whose status it changes. */
import { randomUUID } from 'node:crypto';

import { hasBlocked } from '../blocks/queries';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import { announce } from '../push/notices';
import { followBreakUp, followPartnerLink, shutOut } from '../spaces/accounts';
import { ownerOfCode, retireLinkCodes } from './codes';
import {
  deleteLink,
  deleteRequest,
  deleteRequestFrom,
  deleteRequestsTo,
  findPartner,
  insertLink,
  listIncoming,
  lockPair,
  saveRequest,
} from './queries';

async function tell(db: Db, people: { uid: string }[]): Promise<void> {
  for (const { uid } of people) await announce(db, uid, { type: 'partner' });
}

export async function askToLink(db: Db, uid: string, code: string, now: Date): Promise<void> {
  const owner = await ownerOfCode(db, code, now);
  if (owner === uid) throw new ApiError('ownLinkCode');
  if (owner) await lockPair(db, [uid, owner]);
  if (!owner || (await hasBlocked(db, owner, uid))) throw new ApiError('unknownLinkCode');
  if ((await findPartner(db, uid)) || (await findPartner(db, owner))) {
    throw new ApiError('alreadyLinked');
  }
  await saveRequest(db, uid, owner, now);
  await tell(db, [{ uid: owner }]);
}

/** For two who have both agreed. False when either has a partner. */
export async function linkIfFree(db: Db, pair: [string, string], now: Date): Promise<boolean> {
  if (!(await insertLink(db, pair, randomUUID()))) return false;
  await retireLinkCodes(db, pair);
  for (const each of pair) {
    const passedOver = [
      ...(await deleteRequestFrom(db, each)),
      ...(await deleteRequestsTo(db, each)),
    ];
    await tell(db, [{ uid: each }, ...passedOver]);
    await followPartnerLink({ db, now }, each);
  }
  return true;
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

  if (!(await linkIfFree(db, [uid, asker.uid], now))) throw new ApiError('alreadyLinked');
}

export async function declineLink(db: Db, uid: string, askerUid: string): Promise<void> {
  if (await deleteRequest(db, askerUid, uid)) await tell(db, [{ uid: askerUid }]);
}

/** Gives the two who were linked, or nobody. */
export async function endLink(db: Db, uid: string, now: Date): Promise<{ uid: string }[]> {
  const pair = await deleteLink(db, uid);
  await tell(db, pair);
  await followPartnerLink({ db, now }, uid);
  return pair;
}

/** Ends the user's link as a couple's, or withdraws the request for one. */
export async function unlink(db: Db, uid: string, now: Date): Promise<void> {
  await tell(db, await deleteRequestFrom(db, uid));
  for (const each of await endLink(db, uid, now)) await followBreakUp({ db, now }, each.uid);
}

/** Ends whatever would let `otherUid` reach the user. */
export async function cutTies(db: Db, uid: string, otherUid: string, now: Date): Promise<void> {
  await lockPair(db, [uid, otherUid]);
  await declineLink(db, uid, otherUid);
  await deleteRequest(db, uid, otherUid);
  if ((await findPartner(db, uid))?.uid === otherUid) await unlink(db, uid, now);
  await shutOut({ db, now }, uid, otherUid);
}
