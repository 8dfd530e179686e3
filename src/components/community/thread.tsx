/** One post with its comments: a screen on a phone, and the second pane on a desktop. */
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { PagedList } from '@/components/online/paged-list';
import { Card, Section } from '@/components/ui/card';
import { Empty } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useSignInFirst } from '@/hooks/account/use-sign-in-first';
import { useNames } from '@/hooks/community/use-names';
import { useReadThread } from '@/hooks/community/use-notices';
import { useThread } from '@/hooks/community/use-posts';
import { useWords } from '@/hooks/use-words';
import type { Comment } from '@/lib/api/posts';
import { strandedReplies } from '@/lib/community/writing';
import { communityWords } from '@/locales/community';

import { type Answerer, CommentBox } from './comment-box';
import { CommentRow } from './comment-row';
import { WholePost } from './whole-post';

interface ThreadProps {
  id: string;
  /** The comment to bring into view. */
  commentId?: string;
  /** Called when the reader has deleted the post or blocked its author. */
  onGone: () => void;
}

export function Gone(): ReactNode {
  const t = useWords(communityWords);
  return <Empty icon="document-outline" title={t('gone.title')} message={t('gone.message')} />;
}

export function Thread({ id, commentId, onGone }: ThreadProps): ReactNode {
  const t = useWords(communityWords);
  const names = useNames();
  const { post, comments, gone } = useThread(id, commentId);
  const [own, setOwn] = useState<Comment>();
  const box = useRef<Answerer>(null);
  const answer = useSignInFirst(`reply/${id}`, (parentId: string, name: string) =>
    box.current?.answer({ id: parentId, name })
  );
  useReadThread(id);

  if (gone) return <Gone />;
  const shown = comments.pages.flatMap(({ items }) => items);
  const stranded = strandedReplies(shown);
  const open = post && !post.hidden;
  return (
    <View className="flex-1">
      <PagedList
        list={comments}
        reveal={own?.id ?? commentId}
        renderRow={(comment) => (
          // Keyed, because the list hands a row's components on to another comment.
          <CommentRow
            key={comment.id}
            comment={comment}
            stranded={stranded.has(comment.id)}
            marked={comment.id === commentId}
            onAnswer={open ? () => answer(comment.id, names.author(comment)) : undefined}
            onGone={() => setOwn(undefined)}
          />
        )}
        empty={
          <Empty title={t('noComments')} message={open ? t('noComments.message') : undefined} />
        }
        header={
          post && (
            <>
              <WholePost post={post} onGone={onGone} />
              {/* Comments come oldest first, so a new one may be many pages away. */}
              {own && comments.loadMore && !shown.some((each) => each.id === own.id) && (
                <Section title={t('comment.own')}>
                  <Card accent>
                    <Txt>{own.text}</Txt>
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
      {open && (
        <View className="gap-3 pb-3">
          <Divider bold />
          <CommentBox ref={box} postId={id} onPosted={setOwn} />
        </View>
      )}
    </View>
  );
}
