/** Send a cheer, and read those received. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { Screen } from '@/components/ui/screen';
import { Empty, Loading } from '@/components/ui/states';
import { useAccount } from '@/hooks/use-account';
import { useInbox } from '@/hooks/use-inbox';
import { useIsDesktop } from '@/hooks/use-look';
import { useOnline } from '@/hooks/use-online';
import { usePartner } from '@/hooks/use-partner';
import { useWords } from '@/hooks/use-words';
import { STICKER_IDS } from '@/lib/api/cheers';
import { cheerWords } from '@/locales/cheers';

import { AlertsOffer } from './alerts-offer';
import { CheerComposer } from './cheer-composer';
import { Inbox } from './inbox';
import { Sticker } from './sticker';

function Sending(): ReactNode {
  const t = useWords(cheerWords);
  const status = usePartner();
  const online = useOnline();
  const inboxFailed = Boolean(useInbox().error);

  if (!status.data) {
    if (status.fetching) return <Loading />;
    // Otherwise the inbox's own notice already says it.
    return online && !inboxFailed && <RequestNotice remote={status} />;
  }
  const { partner, incoming } = status.data;
  if (partner) {
    return (
      <>
        <CheerComposer name={partner.displayName} />
        <AlertsOffer />
      </>
    );
  }
  return (
    <Empty
      icon="people-outline"
      title={t('unlinked.title')}
      message={
        incoming[0] ? t('unlinked.asked', { name: incoming[0].displayName }) : t('unlinked.message')
      }
      action={{ label: t('link'), onPress: () => router.push('/account') }}
    />
  );
}

export function CheersScreen(): ReactNode {
  const t = useWords(cheerWords);
  const desktop = useIsDesktop();
  const me = useAccount();

  if (!me) {
    return (
      <Screen title={t('title')}>
        <RequestNotice />
        <View className="flex-row justify-center gap-1.5 pt-2">
          {STICKER_IDS.slice(0, 4).map((id) => (
            <Sticker key={id} id={id} size={66} />
          ))}
        </View>
        <SignInPrompt message={t('signIn')} />
      </Screen>
    );
  }
  return (
    <Screen wide scroll={false} title={t('title')}>
      {desktop ? (
        <View className="flex-1 flex-row gap-8">
          <View className="flex-1">
            <ScrollView contentContainerClassName="gap-4 pb-8 pt-1">
              <Sending />
            </ScrollView>
          </View>
          <View className="flex-1">
            <Inbox />
          </View>
        </View>
      ) : (
        <Inbox above={<Sending />} />
      )}
    </Screen>
  );
}
