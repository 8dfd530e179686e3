/** From a link or a partner link that shares less, to a space. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePartner } from '@/hooks/account/use-partner';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import type { Role } from '@/lib/space/roster';
import type { Space } from '@/lib/space/state';
import { rolesForLinked } from '@/lib/together/offers';
import { togetherWords } from '@/locales/together';
import { selectOwnSpaces } from '@/stores/slices/spaces';

import { AskCard } from './ask-card';

export function LinkUpgrade(): ReactNode {
  const t = useWords(togetherWords);
  return (
    <AskCard
      title={t('upgrade.link')}
      detail={t('upgrade.link.detail')}
      answers={[{ label: t('upgrade.link.action'), onPress: () => router.push('/keep') }]}
    />
  );
}

const inviteLinked = (role: Role): void =>
  router.push({ pathname: '/invite', params: { role, to: 'partner' } });

export function PairUpgrade({ soldier, space }: { soldier: Soldier; space?: Space }): ReactNode {
  const t = useWords(togetherWords);
  const partner = usePartner().data?.partner;
  const offered = useAppSelector((state) => state.spaces.offer !== null);
  const sharing = useAppSelector(selectOwnSpaces).some(({ roster }) =>
    roster.members.some(({ uid }) => uid === partner?.uid)
  );
  const roles = rolesForLinked(space, soldier.version);
  if (!partner || sharing || offered || !roles.length) return null;
  return (
    <AskCard
      title={t('upgrade.pair', { name: partner.displayName })}
      detail={t('upgrade.pair.detail')}
      answers={roles.map((role) => ({
        label: t(role === 'family' ? 'upgrade.pair.family' : 'upgrade.pair.action'),
        kind: role === 'family' ? 'plain' : 'main',
        onPress: () => inviteLinked(role),
      }))}
    />
  );
}
