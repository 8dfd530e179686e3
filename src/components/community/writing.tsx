/** How posts and comments are drawn. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ServerImage } from '@/components/online/server-image';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useAgo } from '@/hooks/use-ago';
import { useWords } from '@/hooks/use-words';
import type { Comment, Post, Writing } from '@/lib/api/posts';
import { clamp } from '@/lib/numbers';
import { communityWords } from '@/locales/community';

import { Monogram } from './monogram';
import { WritingMenu } from './writing-menu';

/** A taller or wider photo is fitted inside a frame of this shape. */
const FRAME = { tallest: 0.75, widest: 3 };

function useAuthor({ authorName }: Writing): string {
  const t = useWords(communityWords);
  return authorName ?? t('formerMember');
}

function Byline({ writing, menu }: { writing: Writing; menu?: ReactNode }): ReactNode {
  const ago = useAgo();
  const name = useAuthor(writing);
  return (
    <View className="z-10 flex-row items-center gap-2">
      <Monogram uid={writing.authorUid} name={name} />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Txt
          kind="label"
          tone={writing.authorUid ? 'text' : 'faint'}
          numberOfLines={1}
          className="shrink">
          {name}
        </Txt>
        <Txt kind="caption">{ago(writing.createdAt)}</Txt>
      </View>
      {menu ? <View className="-my-3 -mr-3">{menu}</View> : null}
    </View>
  );
}

interface PostRowProps {
  post: Post;
  /** It is the one shown in the pane beside the list. */
  open: boolean;
  onPress: () => void;
}

export function PostRow({ post, open, onPress }: PostRowProps): ReactNode {
  const t = useWords(communityWords);
  const name = useAuthor(post);
  return (
    <Tap
      testID="post"
      aria-current={open || undefined}
      onPress={onPress}
      className="flex-row gap-3 p-4">
      {open && <View className="absolute inset-y-0 left-0 w-1 bg-accent" />}
      <View className="flex-1 gap-2">
        <Byline writing={post} />
        <Txt kind="prose" size={16} numberOfLines={4}>
          {post.text}
        </Txt>
        <View className="flex-row items-center gap-1.5">
          <Icon name="chatbubble-outline" size={14} tone="faint" />
          <Txt kind="caption">{t('comments', { count: post.commentCount })}</Txt>
        </View>
      </View>
      {post.imageUrl ? (
        <View className="w-20">
          <ServerImage path={post.imageUrl} ratio={1} label={t('photoBy', { name })} />
        </View>
      ) : null}
    </Tap>
  );
}

export function WholePost({ post, onGone }: { post: Post; onGone: () => void }): ReactNode {
  const t = useWords(communityWords);
  const name = useAuthor(post);
  const ratio = clamp(post.imageRatio ?? 1, FRAME.tallest, FRAME.widest);
  return (
    <Card>
      <Byline
        writing={post}
        menu={<WritingMenu kind="post" writing={post} name={name} onGone={onGone} />}
      />
      <Txt selectable kind="prose">
        {post.text}
      </Txt>
      {post.imageUrl ? (
        <ServerImage
          path={post.imageUrl}
          ratio={ratio}
          fit="contain"
          label={t('photoBy', { name })}
        />
      ) : null}
    </Card>
  );
}

export function CommentRow({
  comment,
  onGone,
}: {
  comment: Comment;
  onGone?: () => void;
}): ReactNode {
  const name = useAuthor(comment);
  // Keyed, because the list hands a row's components on to another comment.
  const menu = (
    <WritingMenu key={comment.id} kind="comment" writing={comment} name={name} onGone={onGone} />
  );
  return (
    <View testID="comment" className="gap-1.5 px-4 py-3">
      <Byline writing={comment} menu={menu} />
      <Txt selectable>{comment.text}</Txt>
    </View>
  );
}
