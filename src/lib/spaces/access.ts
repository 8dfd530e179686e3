/** What a member may see and change. The app and the server ask the same functions. */
import { type Audience, AUDIENCES, type Authorship } from './audience';
import {
  coupleIn,
  inCouple,
  isOwner,
  linkedHalf,
  memberOf,
  otherHalf,
  type Viewer,
} from './roster';

/** `service` is his name, dates, birthday, phone hours and checklists; `leave` is his grants. */
export type Subject = 'service' | 'leave' | Authorship;

export function isAuthor({ uid }: Viewer, { authorUid = uid }: Authorship): boolean {
  return authorUid === uid;
}

export function maySee(viewer: Viewer, { audience, authorUid }: Authorship): boolean {
  if (audience === 'family' || authorUid === viewer.uid) return true;
  return audience === 'couple' && Boolean(authorUid) && authorUid === linkedHalf(viewer)?.uid;
}

/** The leave balance is the couple's. While neither is in, the owner has one from what she typed. */
function keepsLeave(viewer: Viewer): boolean {
  return inCouple(viewer) || (!coupleIn(viewer.roster).length && isOwner(viewer));
}

export function maySeeDraws(viewer: Viewer, { audience, authorUid }: Authorship): boolean {
  if (authorUid === viewer.uid) return audience === 'self' || keepsLeave(viewer);
  if (!inCouple(viewer)) return false;
  const unlinked = viewer.roster.coupleId ? undefined : otherHalf(viewer);
  return !unlinked || (memberOf(viewer)?.role === 'soldier' && authorUid !== unlinked.uid);
}

/** Of what the viewer can see. Dates whose author has gone are the owner's to keep too. */
export function mayEdit(viewer: Viewer, subject: Subject): boolean {
  if (subject === 'leave') return keepsLeave(viewer);
  if (inCouple(viewer)) return true;
  if (subject === 'service' || subject.authorUid === null) return isOwner(viewer);
  return isAuthor(viewer, subject);
}

export function audiencesFor(viewer: Viewer): Audience[] {
  return AUDIENCES.filter((audience) => audience !== 'couple' || inCouple(viewer));
}
