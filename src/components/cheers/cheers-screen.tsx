/** Send a cheer, and read those received. */
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { PartnerSection } from '@/components/account/partner-section';
import { RequestNotice } from '@/components/online/request-state';
import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Loading } from '@/components/ui/states';
import { usePartner } from '@/hooks/account/use-partner';
import { useInbox } from '@/hooks/cheers/use-inbox';
import { useAccount } from '@/hooks/use-account';
import { useIsDesktop } from '@/hooks/use-look';
import { useOnline } from '@/hooks/use-online';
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
  const inbox = useInbox();
  const desktop = useIsDesktop();
  // On a phone the stickers would push new cheers out of sight, so they wait for a tap.
  const [folded, setFolded] = useState(!desktop && Boolean(inbox.data?.unread));

  if (!status.data) {
    if (status.fetching) return <Loading />;
    // Otherwise the inbox's own notice already says it.
    return online && !inbox.error && <RequestNotice remote={status} />;
  }
  const { partner } = status.data;
  if (!partner) return <PartnerSection status={status.data} />;
  return (
    <>
      {folded ? (
        <Button
          kind="main"
          icon="heart-outline"
          label={t('reply')}
          onPress={() => setFolded(false)}
        />
      ) : (
        <CheerComposer partner={partner} />
      )}
      <AlertsOffer />
    </>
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
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 pb-8 pt-1">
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
