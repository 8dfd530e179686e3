/** From a link or a partner link that shares less, to a space. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePairOffer } from '@/hooks/spaces/use-pair-offer';
import { useWords } from '@/hooks/use-words';
import type { Role } from '@/lib/spaces/roster';
import { togetherWords } from '@/locales/together';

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

export function PairUpgrade(): ReactNode {
  const t = useWords(togetherWords);
  const { partner, roles } = usePairOffer();
  if (!partner || !roles.length) return null;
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
