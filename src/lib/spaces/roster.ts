/** Who is in a space, and in which role. */
import * as v from 'valibot';

import { integerSchema } from '../schemas';

export const ROLES = ['soldier', 'partner', 'family'] as const;
export type Role = (typeof ROLES)[number];

export const PLACES: Record<Role, number> = { soldier: 1, partner: 1, family: 10 };

export const applicantSchema = v.object({
  uid: v.string(),
  displayName: v.string(),
  role: v.picklist(ROLES),
});
export type Applicant = v.InferOutput<typeof applicantSchema>;

/** `since` is the space's `seq` when this membership began. */
const memberSchema = v.object({ ...applicantSchema.entries, since: integerSchema });
export type Member = v.InferOutput<typeof memberSchema>;

export const rosterSchema = v.object({
  /** The longest-standing first. */
  members: v.array(memberSchema),
  /** Names the partner link between its soldier and its partner, while there is one. */
  coupleId: v.nullable(v.string()),
  /** A family link from release 1.0, whose owner has not yet agreed to send anything more. */
  linkOnly: v.boolean(),
});
export type Roster = v.InferOutput<typeof rosterSchema>;

/** One member's place in a space. */
export interface Viewer {
  uid: string;
  roster: Roster;
}

export function memberOf({ uid, roster }: Viewer): Member | undefined {
  return roster.members.find((member) => member.uid === uid);
}

export function holderOf({ members }: Roster, role: Role): Member | undefined {
  return members.find((member) => member.role === role);
}

/** Whoever holds the soldier's and the partner's places, linked or not. */
export function coupleIn({ members }: Roster): Member[] {
  return members.filter(({ role }) => role !== 'family');
}

export function ownerOf(roster: Roster): Member | undefined {
  return holderOf(roster, 'soldier') ?? roster.members[0];
}

export function isOwner({ uid, roster }: Viewer): boolean {
  return ownerOf(roster)?.uid === uid;
}

const COUNTERPARTS: Partial<Record<Role, Role>> = { soldier: 'partner', partner: 'soldier' };

/** The role of the viewer's other half. Family has none. */
export function counterpartRole(viewer: Viewer): Role | undefined {
  return COUNTERPARTS[memberOf(viewer)?.role ?? 'family'];
}

export function inCouple(viewer: Viewer): boolean {
  return counterpartRole(viewer) !== undefined;
}

/** Whoever holds the couple's other place, whether or not the two have linked. */
export function otherHalf(viewer: Viewer): Member | undefined {
  const role = counterpartRole(viewer);
  return role && holderOf(viewer.roster, role);
}

export function linkedHalf(viewer: Viewer): Member | undefined {
  return viewer.roster.coupleId ? otherHalf(viewer) : undefined;
}

export function hasPlace({ members }: Roster, role: Role): boolean {
  return members.filter((member) => member.role === role).length < PLACES[role];
}

/** The owner invites anyone. One of the couple may also invite the other. */
export function mayInvite(viewer: Viewer, role: Role): boolean {
  return !viewer.roster.linkOnly && (isOwner(viewer) || counterpartRole(viewer) === role);
}
