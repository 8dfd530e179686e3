/** What do others who are waiting say? Reading needs no account. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/online/paged-list';
import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { useOnline } from '@/hooks/use-online';
import { usePages } from '@/hooks/use-remote';
import { useWords } from '@/hooks/use-words';
import { communityWords } from '@/locales/community';
import { onlineWords } from '@/locales/online';
import { useFeedInfiniteQuery } from '@/stores/api/posts';

import { PostRow } from './writing';

export function FeedScreen(): ReactNode {
  const t = useWords(communityWords);
  const refresh = useWords(onlineWords)('refresh');
  const online = useOnline();
  const feed = usePages(useFeedInfiniteQuery(), 'feed');

  return (
    <Screen
      tab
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
      <PagedList
        list={feed}
        renderRow={(post) => <PostRow post={post} />}
        empty={
          <Empty icon="chatbubbles-outline" title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
}
