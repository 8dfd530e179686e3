/** One conversation, with tabs to the others. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { PartnerSection } from '@/components/account/partner-section';
import { RequestState } from '@/components/online/request-state';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Empty, Loading } from '@/components/ui/states';
import { usePartner } from '@/hooks/account/use-partner';
import {
  useChosenConversation,
  useConversations,
  useListing,
} from '@/hooks/letters/use-conversations';
import { useOtherName } from '@/hooks/letters/use-other-name';
import { useIsDesktop } from '@/hooks/use-look';
import { useVersion, useWords } from '@/hooks/use-words';
import type { Listed } from '@/lib/letters/state';
import { letterWords } from '@/locales/letters';

import { WhenSignedIn } from './letters-gate';
import { MessageList } from './message-list';
import { PeopleTabs } from './people-tabs';
import { WritingDesk } from './writing-desk';

/** The ways to a first conversation: sharing his dates for letters, and linking for cheers. */
function Beginning({ list }: { list: Listed[] }): ReactNode {
  const t = useWords(letterWords);
  const version = useVersion();
  const partner = usePartner();
  const { fetching } = useListing();
  const start = {
    label: t('start'),
    onPress: () => router.push(version === 'soldier' ? '/together' : '/keep'),
  };
  if (fetching) return <Loading />;
  return (
    <>
      <PeopleTabs list={list} />
      {version && !list.some(({ spaceId }) => spaceId) && (
        <Empty
          icon="mail-outline"
          title={t('start.title')}
          message={t('start.message')}
          action={start}
        />
      )}
      <RequestState remote={partner}>
        {(status) =>
          (version !== 'parent' || status.incoming.length > 0) && <PartnerSection status={status} />
        }
      </RequestState>
    </>
  );
}

function Conversations({ forCheers }: { forCheers?: boolean }): ReactNode {
  const t = useWords(letterWords);
  const nameOf = useOtherName();
  const desktop = useIsDesktop();
  const list = useConversations();
  const conversation = useChosenConversation(list, forCheers);

  if (!conversation) {
    return (
      <Screen title={t('title')}>
        <Beginning list={list} />
      </Screen>
    );
  }
  const { id, letters } = conversation;
  const desk = (
    <>
      <PeopleTabs list={list} chosen={conversation} />
      <WritingDesk conversation={conversation} />
    </>
  );
  const book = letters > 0 && (
    <IconButton
      icon="book-outline"
      label={t('book')}
      onPress={() => router.push(`/book?with=${id}`)}
    />
  );
  return (
    <Screen wide scroll={false} title={nameOf(conversation)} titleLines={1} actions={book}>
      <View className="flex-1 flex-row gap-8">
        {desktop && (
          <View className="w-2/5">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 pb-8">
              {desk}
            </ScrollView>
          </View>
        )}
        <View className="flex-1">
          <MessageList conversation={conversation} above={!desktop && desk} />
        </View>
      </View>
    </Screen>
  );
}

export function ConversationScreen({ forCheers }: { forCheers?: boolean }): ReactNode {
  return (
    <WhenSignedIn title={useWords(letterWords)('title')}>
      <Conversations forCheers={forCheers} />
    </WhenSignedIn>
  );
}

/** The couple's conversation, or the way to link. */
export function CheersScreen(): ReactNode {
  return <ConversationScreen forCheers />;
}
