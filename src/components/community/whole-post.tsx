import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { useSaveToggle } from '@/hooks/community/use-marks';
import { useNames } from '@/hooks/community/use-names';
import type { ShownPost } from '@/hooks/community/use-posts';
import { useWords } from '@/hooks/use-words';
import { communityWords } from '@/locales/community';

import { Byline } from './byline';
import { HidingNotice } from './hiding-notice';
import { LikeButton, MarkButton } from './marks';
import { PostPhoto } from './post-photo';
import { WritingMenu } from './writing-menu';

export function WholePost({ post, onGone }: { post: ShownPost; onGone: () => void }): ReactNode {
  const t = useWords(communityWords);
  const names = useNames();
  const { saved = false, hiding, imageUrl } = post;
  const toggleSaved = useSaveToggle(post.id, saved);
  return (
    <>
      {hiding && <HidingNotice writing={post} hiding={hiding} onGone={onGone} />}
      <Card>
        <Byline writing={post} menu={<WritingMenu writing={post} onGone={onGone} />} />
        <Txt selectable kind="prose">
          {post.text}
        </Txt>
        {imageUrl ? (
          <PostPhoto path={imageUrl} ratio={post.imageRatio ?? 1} withheld={post.hidden} />
        ) : null}
        <View className="-mb-3 -ml-2 -mt-1 flex-row flex-wrap items-center">
          <LikeButton writing={post} />
          <MarkButton
            icon={saved ? 'bookmark' : 'bookmark-outline'}
            tone={saved ? 'accent' : 'faint'}
            label={t('save')}
            on={saved}
            onPress={toggleSaved}
          />
          {post.board ? (
            <Txt kind="caption" className="ml-auto py-2">
              {names.board(post.board)}
            </Txt>
          ) : null}
        </View>
      </Card>
    </>
  );
}
