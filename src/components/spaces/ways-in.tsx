/** The ways to open a soldier's dates to others that are the user's to take. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import { invitableRoles } from '@/lib/spaces/offers';
import { isOwner, ownerOf } from '@/lib/spaces/roster';
import type { Space } from '@/lib/spaces/state';
import { togetherWords } from '@/locales/together';

import { ROLE_ICONS } from './members';

/** Tells a member who cannot invite family whom to ask. */
export function WhoInvites({ space }: { space: Space }): ReactNode {
  const t = useWords(togetherWords);
  const owner = ownerOf(space.roster);
  if (!owner || isOwner(space)) return null;
  return <Txt kind="caption">{t('ownerInvites', { name: owner.displayName })}</Txt>;
}

export function WaysIn({ soldier, space }: { soldier: Soldier; space?: Space }): ReactNode {
  const t = useWords(togetherWords);
  return (
    <Section title={t('ways')}>
      <Card ruled>
        {invitableRoles(space, soldier.version).map((role) => {
          const count = space?.invitations.filter((each) => each.role === role).length;
          return (
            <Row
              key={role}
              icon={ROLE_ICONS[role]}
              title={t(`invite.${role}`, { name: soldier.nickname })}
              detail={count ? t('invited', { count }) : t(`invite.${role}.detail`)}
              onPress={() => router.push({ pathname: '/invite', params: { role } })}
            />
          );
        })}
        <Row
          icon="link-outline"
          title={t('link')}
          detail={t(space?.link.open ? 'link.open' : 'link.detail')}
          onPress={() => router.push('/family')}
        />
      </Card>
      {space && <WhoInvites space={space} />}
    </Section>
  );
}
