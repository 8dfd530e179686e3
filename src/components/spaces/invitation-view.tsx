/** An invitation before it is accepted, and until its space has arrived. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useOpenings } from '@/hooks/spaces/use-openings';
import { useAccount } from '@/hooks/use-account';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { InvitationPreview, Joining } from '@/lib/api/spaces';
import { commonWords } from '@/locales/common';
import { joinWords } from '@/locales/join';
import { selectOwnSpaces } from '@/stores/slices/spaces';

import { AskCard } from './ask-card';
import { Disclosure } from './disclosure';
import { HaveAccountButton } from './have-account-button';
import { WaitingNotices } from './waiting-notice';

export function InvitationView({ preview }: { preview: InvitationPreview }): ReactNode {
  const t = useWords(joinWords);
  const me = useAccount();
  const goBack = useGoBack();
  const { withdrawInvitation } = useOpenings();
  const { code, role, inviterName: inviter, soldierName: name } = preview;
  const isOffer = useAppSelector((state) => state.spaces.offer?.code === code);
  const decline = async (): Promise<unknown> => (await withdrawInvitation(code)) && goBack();

  return (
    <>
      <AskCard
        title={t(inviter === name ? 'invites.own' : 'invites', { inviter, name })}
        detail={t(`as.${role}`)}>
        {!me && <Txt kind="caption">{t('needsAccount')}</Txt>}
        {isOffer && role === 'family' && <Txt kind="caption">{t('freesPlace')}</Txt>}
      </AskCard>
      <Disclosure role={role} />
      {isOffer && <Button label={t('decline')} onPress={decline} />}
    </>
  );
}

export function Accepted({
  joining,
  refresh,
}: {
  joining: Joining;
  refresh: () => unknown;
}): ReactNode {
  const t = useWords(joinWords);
  const common = useWords(commonWords);
  const waiting = useAppSelector((state) =>
    state.spaces.waiting.some(({ id }) => id === joining.id)
  );
  const arrived = useAppSelector(selectOwnSpaces).some(({ id }) => id === joining.id);
  if (arrived) return null;
  if (waiting) return <WaitingNotices />;
  return (
    <Notice
      kind="warning"
      text={t(joining.admitted ? 'notArrived' : 'notAdmitted')}
      action={{ label: common('retry'), onPress: refresh }}
    />
  );
}

/** Someone with no app comes back by the message that invited them. */
export function JoinedBefore(): ReactNode {
  const t = useWords(joinWords);
  const common = useWords(commonWords);
  const isMember = useAppSelector(selectOwnSpaces).length > 0;
  return (
    <View className="gap-2">
      <Txt kind="prose" className="text-center">
        {t('joinedBefore')}
      </Txt>
      {isMember ? (
        <Button kind="main" label={common('goHome')} onPress={() => router.dismissTo('/')} />
      ) : (
        <HaveAccountButton />
      )}
    </View>
  );
}
