/** One post with its comments. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PagedList } from '@/components/online/paged-list';
import { Screen } from '@/components/ui/screen';
import { Empty, Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { goBack } from '@/hooks/go-back';
import { usePages } from '@/hooks/use-remote';
import { useWords } from '@/hooks/use-words';
import { idSchema } from '@/lib/api/common';
import type { Post } from '@/lib/api/posts';
import { communityWords } from '@/locales/community';
import { useFeedInfiniteQuery, useThreadInfiniteQuery } from '@/stores/api/posts';

import { CommentBox } from './comment-box';
import { CommentRow, WholePost } from './writing';

/** The feed holds the whole post, so it opens at once, and offline. */
function usePostInFeed(id: string): Post | undefined {
  const feed = useFeedInfiniteQuery(undefined, { refetchOnMountOrArgChange: false });
  return usePages(feed, 'feed')
    .pages.flatMap(({ items }) => items)
    .find((post) => post.id === id);
}

export function PostScreen(): ReactNode {
  const t = useWords(communityWords);
  const { id } = useLocalSearchParams<{ id: string }>();
  const skip = !idSchema.safeParse(id).success;
  const thread = usePages(
    useThreadInfiniteQuery(id, { skip, refetchOnMountOrArgChange: true }),
    `post/${id}`
  );
  const inFeed = usePostInFeed(id);
  const post = thread.data?.post ?? inFeed;
  const [ownComment, setOwnComment] = useState<string>();

  if (skip || thread.error?.code === 'notFound') {
    return (
      <Screen title={t('post')}>
        <Empty icon="document-outline" title={t('gone.title')} message={t('gone.message')} />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      title={t('post')}
      footer={!post?.hidden && <CommentBox postId={id} onPosted={setOwnComment} />}>
      <PagedList
        list={thread}
        reveal={ownComment}
        renderRow={(comment) => <CommentRow comment={comment} />}
        empty={<Empty title={t('noComments')} />}
        header={
          post && (
            <>
              {post.hidden && <Notice kind="warning" icon="eye-off-outline" text={t('hidden')} />}
              <WholePost post={post} onGone={goBack} />
              <Txt kind="label" role="heading" aria-level={2} className="-mb-2.5">
                {t('comments', { count: post.commentCount })}
              </Txt>
            </>
          )
        }
      />
    </Screen>
  );
}
