/** What do others who are waiting say? Reading needs no account. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/online/paged-list';
import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { useFeed } from '@/hooks/community/use-posts';
import { useIsDesktop } from '@/hooks/use-look';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { communityWords } from '@/locales/community';
import { onlineWords } from '@/locales/online';

import { Thread } from './thread';
import { PostRow } from './writing';

export function FeedScreen(): ReactNode {
  const t = useWords(communityWords);
  const refresh = useWords(onlineWords)('refresh');
  const online = useOnline();
  const desktop = useIsDesktop();
  const feed = useFeed();
  const [newest] = feed.posts;
  // Once chosen it stays, so that a newer post does not take the pane from under the reader.
  const [besideId, setBesideId] = useState<string>();
  if (desktop && newest && !besideId) setBesideId(newest.id);
  const openId = desktop && newest ? besideId : undefined;

  return (
    <Screen
      tab
      wide
      scroll={false}
      eyebrow={t('eyebrow')}
      title={t('title')}
      actions={
        <>
          <IconButton
            icon="refresh-outline"
            label={refresh}
            disabled={!online || feed.fetching}
            onPress={feed.refetch}
          />
          <Button
            kind="main"
            label={t('write')}
            disabled={!online}
            onPress={() => router.push('/write')}
          />
        </>
      }>
      <View className="flex-1 flex-row gap-8">
        <View className="flex-1">
          <PagedList
            list={feed}
            renderRow={(post) => (
              <PostRow
                post={post}
                open={post.id === openId}
                onPress={() => (desktop ? setBesideId(post.id) : router.push(`/post/${post.id}`))}
              />
            )}
            empty={
              <Empty
                icon="chatbubbles-outline"
                title={t('empty.title')}
                message={t('empty.message')}
              />
            }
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
