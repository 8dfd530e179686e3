import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ServerImage } from '@/components/online/server-image';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useNames } from '@/hooks/community/use-names';
import { useWords } from '@/hooks/use-words';
import type { Post } from '@/lib/api/posts';
import { excerptOf } from '@/lib/community/excerpt';
import { communityWords } from '@/locales/community';

import { Byline } from './byline';
import { Mark } from './marks';

interface PostRowProps {
  post: Post;
  /** It is the one shown in the pane beside the list. */
  open?: boolean;
  /** What was searched for, to mark in the text. */
  sought?: string;
  onPress: () => void;
}

function marked(text: string, sought: string): ReactNode {
  return excerptOf(text, sought).map((part, index) =>
    index % 2 ? (
      <Txt key={index} kind="prose" size={16} tone="accent" className="bg-sunk underline">
        {part}
      </Txt>
    ) : (
      part
    )
  );
}

export function PostRow({ post, open, sought, onPress }: PostRowProps): ReactNode {
  const t = useWords(communityWords);
  const names = useNames();
  return (
    <Tap testID="post" aria-current={open || undefined} onPress={onPress} className="gap-2 p-4">
      {open && <View className="absolute inset-y-0 left-0 w-1 bg-accent" />}
      <View className="flex-row gap-3">
        <View className="flex-1 gap-2">
          <Byline listed writing={post} />
          <Txt kind="prose" size={16} numberOfLines={4}>
            {sought ? marked(post.text, sought) : post.text}
          </Txt>
        </View>
        {post.imageUrl ? (
          <View className="w-20">
            <ServerImage path={post.imageUrl} withheld={post.hidden} ratio={1} label={t('photo')} />
          </View>
        ) : null}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <Mark icon="chatbubble-outline" label={t('comments', { count: post.commentCount })} />
        {post.likeCount > 0 && (
          <Mark icon="heart-outline" tone="love" label={t('likes', { count: post.likeCount })} />
        )}
        {post.board ? (
          <Txt kind="caption" className="ml-auto">
            {names.board(post.board)}
          </Txt>
        ) : null}
      </View>
    </Tap>
  );
}
