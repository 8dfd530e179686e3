/** What the sharing screens offer a member: whom to invite, which events to show, what to put back. */
import type { RecentChange } from '../api/spaces';
import type { ScheduleEvent } from '../schedule/event';
import type { Version } from '../words/define';
import { isAuthor, mayEdit } from './access';
import { type Audience, narrower } from './audience';
import { editedFields } from './merge';
import { type Contents, kindOf } from './records';
import { hasPlace, mayInvite, memberOf, type Role, ROLES, type Viewer } from './roster';

const ROLE_OF_VERSION = { soldier: 'soldier', partner: 'partner', parent: 'family' } as const;

/** A link from release 1.0 is not yet a space that anyone has agreed to. */
export function agreedTo<Space extends Viewer>(space: Space | undefined): Space | undefined {
  return space?.roster.linkOnly ? undefined : space;
}

/** The user's role, or the one that starting a space would give. */
export function ownRole(space: Viewer | undefined, version: Version): Role {
  const started = agreedTo(space);
  return (started && memberOf(started)?.role) ?? ROLE_OF_VERSION[version];
}

export function invitableRoles(space: Viewer | undefined, version: Version): Role[] {
  const started = agreedTo(space);
  return ROLES.filter((role) =>
    started
      ? hasPlace(started.roster, role) && mayInvite(started, role)
      : role === 'family' || role !== ROLE_OF_VERSION[version]
  );
}

/** What the account that is linked with the user's could be here. In release 1.0 parents linked too. */
export function rolesForLinked(space: Viewer | undefined, version: Version): Role[] {
  const isSoldier = ownRole(space, version) === 'soldier';
  return invitableRoles(space, version).filter((role) => isSoldier || role === 'soldier');
}

/** The narrowest audience that takes in two roles. */
export function audienceBetween(one: Role, other: Role): Audience {
  return one === 'family' || other === 'family' ? 'family' : 'couple';
}

/** The user's own events that `audience` does not see yet. */
export function hiddenFrom(
  audience: Audience,
  events: readonly ScheduleEvent[],
  space: Viewer | undefined
): ScheduleEvent[] {
  return events.filter(
    (event) =>
      !space ||
      (isAuthor(space, event) && narrower(event.audience ?? 'self', audience) !== audience)
  );
}

/** Whether the user may undo a change, and some of it still stands. An audience is never put back. */
export function canPutBack(viewer: Viewer, contents: Contents, change: RecentChange): boolean {
  const { key, before, after } = change;
  const current = contents[key];
  const subjects = { event: current ?? before ?? {}, grant: 'leave' } as const;
  if (!mayEdit(viewer, subjects[kindOf(key) as keyof typeof subjects] ?? 'service')) return false;
  if (!before || !after || !current) return Boolean(after) === Boolean(current);
  const standing = editedFields(before, current);
  return editedFields(before, after).some(
    (field) => field !== 'audience' && standing.includes(field)
  );
}
