/** One post with its comments: a screen on a phone, and the second pane on a desktop. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { PagedList } from '@/components/online/paged-list';
import { Card, Section } from '@/components/ui/card';
import { Empty, Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useThread } from '@/hooks/community/use-posts';
import { useWords } from '@/hooks/use-words';
import type { Comment } from '@/lib/api/posts';
import { communityWords } from '@/locales/community';

import { CommentBox } from './comment-box';
import { CommentRow, WholePost } from './writing';

interface ThreadProps {
  id: string;
  /** Called when the reader has deleted the post or blocked its author. */
  onGone: () => void;
}

export function Thread({ id, onGone }: ThreadProps): ReactNode {
  const t = useWords(communityWords);
  const { post, comments, gone } = useThread(id);
  const [own, setOwn] = useState<Comment>();

  if (gone)
    return <Empty icon="document-outline" title={t('gone.title')} message={t('gone.message')} />;
  return (
    <View className="flex-1">
      <PagedList
        list={comments}
        reveal={own?.id}
        renderRow={(comment) => <CommentRow comment={comment} />}
        empty={<Empty title={t('noComments')} message={t('noComments.message')} />}
        header={
          post && (
            <>
              {post.hidden && <Notice kind="warning" icon="eye-off-outline" text={t('hidden')} />}
              <WholePost post={post} onGone={onGone} />
              {/* Comments come oldest first, so a new one may be many pages away. */}
              {own && comments.loadMore && (
                <Section title={t('comment.own')}>
                  <Card ruled accent>
                    <CommentRow comment={own} onGone={() => setOwn(undefined)} />
                  </Card>
                </Section>
              )}
              <Txt kind="label" role="heading" aria-level={2} className="-mb-2.5">
                {t('comments', { count: post.commentCount })}
              </Txt>
            </>
          )
        }
      />
      {post && !post.hidden && (
        <View className="gap-3 pb-3">
          <Divider bold />
          <CommentBox postId={id} onPosted={setOwn} />
        </View>
      )}
    </View>
  );
}
