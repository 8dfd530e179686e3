/** Invites someone as `?role=`. With `?to=partner` it goes to the linked account alone. */
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { ShareButtons } from '@/components/online/share-buttons';
import { Button } from '@/components/ui/button';
import { Aside, Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { useInvite } from '@/hooks/spaces/use-invite';
import { useOpenings } from '@/hooks/spaces/use-openings';
import { useOnline } from '@/hooks/use-online';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import type { Invitation } from '@/lib/api/spaces';
import { localDay } from '@/lib/dates/day';
import { formatDotted } from '@/lib/dates/format';
import { sharedName } from '@/lib/spaces/outbox';
import { formatCode } from '@/lib/spaces/pasted';
import { ROLES } from '@/lib/spaces/roster';
import { commonWords } from '@/locales/common';
import { inviteWords } from '@/locales/invite';
import { togetherWords } from '@/locales/together';

import { Members } from './members';
import { ShareGate } from './share-gate';
import { ShareStep } from './share-step';
import { WhoInvites } from './ways-in';

function InvitationCard({ invitation, name }: { invitation: Invitation; name: string }): ReactNode {
  const t = useWords(inviteWords);
  const online = useOnline();
  const { withdrawInvitation } = useOpenings();
  const { url, toPartner, expiresAt } = invitation;
  const code = formatCode(invitation.code);
  return (
    <Card accent>
      <View className="gap-1">
        <Txt kind={toPartner ? 'heading' : 'label'}>{t(toPartner ? 'sentToPartner' : 'code')}</Txt>
        {!toPartner && (
          <Txt selectable testID="invitation-code" kind="figure" size={30} tone="accent">
            {code}
          </Txt>
        )}
        <Txt kind="caption">{t('until', { day: formatDotted(localDay(new Date(expiresAt))) })}</Txt>
      </View>
      {!toPartner && (
        <>
          <Txt selectable kind="digits" testID="invitation-link" className="bg-sunk px-3 py-2">
            {url}
          </Txt>
          <ShareButtons text={url} message={t('message', { name, url, code })} />
        </>
      )}
      <Button
        kind="quiet"
        className="-my-2"
        label={t('withdraw')}
        disabled={!online}
        onPress={() => withdrawInvitation(invitation.code)}
      />
    </Card>
  );
}

export function InviteScreen(): ReactNode {
  const t = useWords(inviteWords);
  const common = useWords(commonWords);
  const params = useLocalSearchParams<{ role?: string; to?: string }>();
  const role = ROLES.find((each) => each === params.role) ?? 'family';
  const { soldier } = useSoldier();
  const title = useWords(togetherWords)(`invite.${role}`, { name: soldier.nickname });
  const online = useOnline();
  const whose = useWhose();
  const { form, how, sent, invite, mayInvite } = useInvite(soldier, role, params.to === 'partner');
  const intro = t(`how.${how}`);

  return (
    <ShareGate title={title}>
      {sent ? (
        <Screen eyebrow={whose} title={title}>
          <RequestNotice />
          {sent.invitations.length > 0 && <Aside>{intro}</Aside>}
          {sent.invitations.map((each) => (
            <InvitationCard key={each.code} invitation={each} name={sharedName(sent.space)} />
          ))}
          <Members space={sent.space} />
          {mayInvite ? (
            <Button
              icon="person-add-outline"
              label={t(role === 'family' ? 'another' : 'create')}
              disabled={!online}
              onPress={() => invite(sent.space.id)}
            />
          ) : (
            role === 'family' && <WhoInvites space={sent.space} />
          )}
          <Button kind="quiet" label={common('goHome')} onPress={() => router.dismissTo('/')} />
        </Screen>
      ) : (
        <ShareStep form={form} title={title} intro={intro} action={t('create')} onAgreed={invite} />
      )}
    </ShareGate>
  );
}
