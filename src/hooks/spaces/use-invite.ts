import { useState } from 'react';

import type { Invitation } from '@/lib/api/spaces';
import type { Soldier } from '@/lib/service/soldier';
import { audienceBetween, invitableRoles, ownRole } from '@/lib/spaces/offers';
import type { Role } from '@/lib/spaces/roster';
import type { Space } from '@/lib/spaces/state';

import { useOpenings } from './use-openings';
import { type ShareForm, useShareForm } from './use-share-form';
import { useSpace } from './use-space';

interface Invite {
  form: ShareForm;
  /** What using the invitation does. */
  how: 'family' | 'confirmed' | 'toPartner' | 'freesPlace';
  /** Once there is nothing more to choose. An invitation goes from the list when it is used. */
  sent?: { space: Space; invitations: Invitation[] };
  mayInvite: boolean;
  invite(spaceId: string): Promise<unknown>;
}

export function useInvite(soldier: Soldier, role: Role, toPartner: boolean): Invite {
  const openings = useOpenings();
  const space = useSpace(soldier.id);
  const audience = audienceBetween(ownRole(space, soldier.version), role);
  const form = useShareForm(soldier, audience);
  const invitations =
    space?.invitations.filter((each) => each.role === role && (each.toPartner || !toPartner)) ?? [];
  const hasPlace = invitableRoles(space, soldier.version).includes(role);
  const [invited, setInvited] = useState(false);
  if (invitations.length > 0 && !invited) setInvited(true);

  const inApp = audience === 'couple' ? 'toPartner' : 'freesPlace';
  const byLink = role === 'family' ? 'family' : 'confirmed';
  const how = toPartner ? inApp : byLink;
  return {
    form,
    how,
    sent: space && (invited || !hasPlace) ? { space, invitations } : undefined,
    mayInvite: hasPlace && !toPartner && (role === 'family' || !invitations.length),
    invite: (spaceId) => openings.invite(spaceId, role, toPartner),
  };
}
