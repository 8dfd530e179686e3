/** One's own account. It needs no soldier, being also the web address for deleting an account. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { SuspendedNotice } from '@/components/online/suspended-notice';
import { SignOutDialog } from '@/components/spaces/sign-out-dialog';
import { Button, IconButton } from '@/components/ui/button';
import { Aside, Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Panes, Screen } from '@/components/ui/screen';
import { Loading } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useFinishDeletion } from '@/hooks/account/use-deletion';
import { usePartner } from '@/hooks/account/use-partner';
import { useAccount } from '@/hooks/use-account';
import { useWords } from '@/hooks/use-words';
import type { Me } from '@/lib/api/account';
import { formatPoints } from '@/lib/shop/points';
import { accountWords } from '@/locales/account';

import { BlockedSection } from './blocked-section';
import { DeleteDialog } from './delete-dialog';
import { NameDialog } from './name-dialog';
import { PartnerSection } from './partner-section';

function LegalLinks(): ReactNode {
  const t = useWords(accountWords);
  return (
    <Card ruled>
      <Row icon="document-text-outline" title={t('terms')} onPress={() => router.push('/terms')} />
      <Row
        icon="shield-checkmark-outline"
        title={t('privacy')}
        onPress={() => router.push('/privacy')}
      />
    </Card>
  );
}

function SignedIn({ me }: { me: Me }): ReactNode {
  const t = useWords(accountWords);
  const status = usePartner();
  const [dialog, setDialog] = useState<'name' | 'signOut' | 'delete'>();
  const close = (): void => setDialog(undefined);

  return (
    <>
      <RequestNotice remote={status} />
      {me.suspended && <SuspendedNotice />}
      <Panes>
        <>
          <Section title={t('me')}>
            <Card ruled>
              <Row
                icon="person-outline"
                title={me.displayName}
                detail={me.email}
                trailing={
                  <View className="-mr-3">
                    <IconButton
                      icon="create-outline"
                      label={t('rename')}
                      onPress={() => setDialog('name')}
                    />
                  </View>
                }
              />
              <Row
                icon="gift-outline"
                title={t('points')}
                trailing={<Txt kind="number">{formatPoints(me.points)}</Txt>}
                onPress={() => router.push('/shop')}
              />
            </Card>
          </Section>
          {status.data ? <PartnerSection status={status.data} /> : status.fetching && <Loading />}
        </>
        <>
          <BlockedSection />
          <LegalLinks />
          <View className="flex-row flex-wrap gap-2">
            <Button className="grow" label={t('signOut')} onPress={() => setDialog('signOut')} />
            <Button
              className="grow"
              kind="danger"
              label={t('delete')}
              onPress={() => setDialog('delete')}
            />
          </View>
        </>
      </Panes>
      {dialog === 'name' && <NameDialog name={me.displayName} onClose={close} />}
      {dialog === 'signOut' && <SignOutDialog onClose={close} />}
      {dialog === 'delete' && <DeleteDialog onClose={close} />}
    </>
  );
}

export function AccountScreen(): ReactNode {
  const t = useWords(accountWords);
  const me = useAccount();
  // Here too, since no background work runs while a record is unreadable.
  useFinishDeletion();
  return (
    <Screen wide={me !== null} title={t('title')}>
      {me ? (
        <SignedIn me={me} />
      ) : (
        <>
          <RequestNotice />
          <SignInPrompt message={t('signIn')} />
          <Aside>{t('howToDelete')}</Aside>
          <LegalLinks />
        </>
      )}
    </Screen>
  );
}
