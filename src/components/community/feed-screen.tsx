/** What do others who are waiting say? Reading needs no account. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useFeedChoice } from '@/hooks/community/use-feed-choice';
import { useNotices } from '@/hooks/community/use-notices';
import { useFeed } from '@/hooks/community/use-posts';
import { useIsDesktop } from '@/hooks/use-look';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { boardWords } from '@/locales/boards';
import { communityWords } from '@/locales/community';
import { noticeWords } from '@/locales/notices';
import { onlineWords } from '@/locales/online';

import { FeedList } from './feed-list';
import { FeedTabs, SearchField } from './feed-tabs';
import { Thread } from './thread';

function ActivityButton(): ReactNode {
  const t = useWords(noticeWords);
  const count = useNotices().data?.unread ?? 0;
  return (
    <View>
      <IconButton
        icon={count ? 'notifications' : 'notifications-outline'}
        label={count ? t('title.unread', { count }) : t('title')}
        onPress={() => router.push('/activity')}
      />
      {count > 0 && (
        <View pointerEvents="none" className="absolute right-1.5 top-1.5 h-2 w-2 bg-danger" />
      )}
    </View>
  );
}

export function FeedScreen(): ReactNode {
  const t = useWords(communityWords);
  const boards = useWords(boardWords);
  const refresh = useWords(onlineWords)('refresh');
  const online = useOnline();
  const desktop = useIsDesktop();
  const { tabs, tab, setTab, search, setSearch, filter, newId } = useFeedChoice();
  const searching = search !== undefined;
  const feed = useFeed(filter);
  const [newest] = feed.posts;
  // Once chosen it stays, so that a newer post does not take the pane from under the reader.
  const [besideId, setBesideId] = useState<string>();
  if (desktop && newest && !besideId) setBesideId(newest.id);
  const openId = desktop ? besideId : undefined;

  return (
    <Screen
      tab
      wide
      scroll={false}
      eyebrow={t('eyebrow')}
      title={t('title')}
      actions={
        <>
          {desktop && (
            <IconButton
              icon="refresh-outline"
              label={refresh}
              disabled={!online || feed.fetching}
              onPress={feed.refetch}
            />
          )}
          <IconButton
            icon={searching ? 'close' : 'search-outline'}
            label={boards(searching ? 'search.close' : 'search')}
            onPress={() => setSearch(searching ? undefined : '')}
          />
          <ActivityButton />
          <Button
            kind="main"
            label={t('write')}
            disabled={!online}
            onPress={() => router.push(filter.board ? `/write?board=${filter.board}` : '/write')}
          />
        </>
      }>
      {searching ? (
        <SearchField onSearch={setSearch} />
      ) : (
        <FeedTabs
          tabs={tabs}
          value={tab}
          onChange={(next) => (next === tab ? feed.refetch() : setTab(next))}
        />
      )}
      <View className="flex-1 flex-row gap-8">
        <View className="flex-1">
          <FeedList
            {...{ feed, filter, openId, newId }}
            onOpen={(id) => (desktop ? setBesideId(id) : router.push(`/post/${id}`))}
          />
        </View>
        {openId ? (
          <View className="flex-1">
            <Thread
              key={openId}
              id={openId}
              onGone={() => setBesideId(feed.posts.find(({ id }) => id !== openId)?.id)}
            />
          </View>
        ) : null}
      </View>
    </Screen>
  );
}
