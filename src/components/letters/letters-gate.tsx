/** What the screens of letters show until they have an account and a conversation. */
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sticker } from '@/components/cheers/sticker';
import { RequestNotice } from '@/components/online/request-state';
import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { Screen } from '@/components/ui/screen';
import { Empty, Loading } from '@/components/ui/states';
import { useConversations, useListing } from '@/hooks/letters/use-conversations';
import { useAccount } from '@/hooks/use-account';
import { useWords } from '@/hooks/use-words';
import { STICKER_IDS } from '@/lib/api/cheers';
import { findConversation } from '@/lib/letters/conversations';
import type { Listed } from '@/lib/letters/state';
import { letterWords } from '@/locales/letters';

export function WhenSignedIn({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const t = useWords(letterWords);
  const me = useAccount();
  if (me) return <Fragment key={me.uid}>{children}</Fragment>;
  return (
    <Screen title={title}>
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

interface InConversationProps {
  title: string;
  children: (conversation: Listed) => ReactNode;
}

function Addressed({ title, children }: InConversationProps): ReactNode {
  const t = useWords(letterWords);
  const listing = useListing();
  const conversation = findConversation(
    useConversations(),
    useLocalSearchParams<{ with?: string }>().with
  );
  if (conversation) return children(conversation);
  return (
    <Screen title={title}>
      <RequestNotice remote={listing} />
      {listing.fetching ? <Loading /> : <Empty icon="mail-outline" title={t('missing')} />}
    </Screen>
  );
}

/** For a screen about the conversation that its address names, and no other. */
export function InConversation(props: InConversationProps): ReactNode {
  return (
    <WhenSignedIn title={props.title}>
      <Addressed {...props} />
    </WhenSignedIn>
  );
}
