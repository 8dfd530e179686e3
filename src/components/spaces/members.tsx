/** Who is in a space and who asks to be, and whether this device's edits have reached them. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useSpaceActs } from '@/hooks/spaces/use-space-acts';
import { useAccount } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { sendable } from '@/lib/spaces/outbox';
import { isOwner, type Member, ownerOf, type Role } from '@/lib/spaces/roster';
import type { Space } from '@/lib/spaces/state';
import { togetherWords } from '@/locales/together';

import { AskCard } from './ask-card';

export const ROLE_ICONS: Record<Role, IconName> = {
  soldier: 'ribbon-outline',
  partner: 'heart-outline',
  family: 'home-outline',
};

export function SyncStanding({ space }: { space: Space }): ReactNode {
  const t = useWords(togetherWords);
  const behind = sendable(space).length > 0;
  return (
    <View aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon
        name={behind ? 'hourglass-outline' : 'checkmark-circle-outline'}
        tone={behind ? 'leave' : 'accent'}
        size={16}
      />
      <Txt kind="caption" testID="sync-standing" className="flex-1">
        {t(behind ? 'unsent' : 'current')}
      </Txt>
    </View>
  );
}

export function Members({ space }: { space: Space }): ReactNode {
  const t = useWords(togetherWords);
  const acts = useSpaceActs(space);
  const disabled = !useOnline();
  const manages = useAccount()?.uid === space.uid && isOwner(space);

  function trailing(member: Member): ReactNode {
    if (member.uid === ownerOf(space.roster)?.uid) return <Tag tone="accent" label={t('owner')} />;
    if (!manages) return undefined;
    return (
      <View className="-mr-3">
        <IconButton
          icon="person-remove-outline"
          tone="faint"
          label={t('remove.spoken', { name: member.displayName })}
          disabled={disabled}
          onPress={() => acts.remove(member)}
        />
      </View>
    );
  }

  return (
    <>
      {manages &&
        space.requests.map((each) => (
          <AskCard
            key={each.uid}
            title={t(`asks.${each.role}`, { name: each.displayName })}
            detail={t(`request.${each.role}`)}
            answers={[
              { label: t('decline'), disabled, onPress: () => acts.decline(each) },
              { label: t('admit'), kind: 'main', disabled, onPress: () => acts.admit(each) },
            ]}
          />
        ))}
      <Section title={t('members')}>
        <Card ruled testID="members">
          {space.roster.members.map((member) => (
            <Row
              key={member.uid}
              icon={ROLE_ICONS[member.role]}
              title={
                member.uid === space.uid
                  ? t('me', { name: member.displayName })
                  : member.displayName
              }
              detail={t(`role.${member.role}`)}
              trailing={trailing(member)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
