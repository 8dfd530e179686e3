import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import type { Comment } from '@/lib/api/posts';
import { communityWords } from '@/locales/community';

import { Byline } from './byline';
import { LikeButton, MarkButton } from './marks';
import { WritingMenu } from './writing-menu';

interface CommentRowProps {
  comment: Comment;
  /** It is the first reply to a comment that is not shown. */
  stranded?: boolean;
  /** It is the one that the reader came for. */
  marked?: boolean;
  onAnswer?: () => unknown;
  onGone?: () => void;
}

export function CommentRow({
  comment,
  stranded,
  marked,
  onAnswer,
  onGone,
}: CommentRowProps): ReactNode {
  const t = useWords(communityWords);
  return (
    <>
      {stranded && (
        <View className="border-b border-rule px-4 py-3">
          <Txt kind="caption">{t('comment.gone')}</Txt>
        </View>
      )}
      <View testID="comment" className="flex-row gap-2 px-4 pt-3">
        {marked && <View className="absolute inset-y-0 left-0 w-1 bg-accent" />}
        {comment.parentId ? (
          <View accessible role="img" aria-label={t('reply')} className="pt-1.5">
            <Icon name="return-down-forward" size={16} tone="faint" />
          </View>
        ) : null}
        <View className="flex-1 gap-1.5">
          <Byline writing={comment} menu={<WritingMenu writing={comment} onGone={onGone} />} />
          <Txt selectable>{comment.text}</Txt>
          <View className="-ml-2 -mt-2 flex-row flex-wrap">
            <LikeButton writing={comment} />
            {onAnswer && (
              <MarkButton icon="chatbubble-outline" label={t('reply')} onPress={onAnswer} />
            )}
          </View>
        </View>
      </View>
    </>
  );
}
