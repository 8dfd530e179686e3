import { usePartner } from '@/hooks/account/use-partner';
import { useAppSelector } from '@/hooks/use-store';
import type { Person } from '@/lib/api/common';
import { rolesForLinked } from '@/lib/spaces/offers';
import type { Role } from '@/lib/spaces/roster';
import { selectActiveSoldier } from '@/stores/slices/soldiers';
import { selectOwnSpaces } from '@/stores/slices/spaces';

import { useSpace } from './use-space';

/** The linked account and, while the two share no dates, the roles that it could be offered. */
export function usePairOffer(): { partner?: Person | null; roles: Role[] } {
  const partner = usePartner().data?.partner;
  const soldier = useAppSelector(selectActiveSoldier);
  const space = useSpace(soldier?.id ?? '');
  const own = useAppSelector(selectOwnSpaces);
  const invited = useAppSelector((state) => state.spaces.offer !== null);

  const sharing = own.some(({ roster }) => roster.members.some(({ uid }) => uid === partner?.uid));
  const mayShare = soldier && !soldier.followedToken && (!space || own.includes(space));
  const offers = mayShare && !sharing && !invited;
  return { partner, roles: offers ? rolesForLinked(space, soldier.version) : [] };
}
