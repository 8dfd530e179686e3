import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useNames } from '@/hooks/community/use-names';
import { useAgo } from '@/hooks/use-ago';
import { useWords } from '@/hooks/use-words';
import { AUTHOR_ALIAS, type Writing } from '@/lib/api/posts';
import { communityWords } from '@/locales/community';

import { Monogram } from './monogram';

interface BylineProps {
  writing: Writing;
  /** Outside its thread an alias means nothing, so it reads only 익명. */
  listed?: boolean;
  menu?: ReactNode;
}

/** Who wrote it and when. */
export function Byline({ writing, listed, menu }: BylineProps): ReactNode {
  const t = useWords(communityWords);
  const ago = useAgo();
  const names = useNames();
  const { anonymous, badge, edited, mine } = writing;
  const name = listed && anonymous ? t('anonymous') : names.author(writing);
  const asker = !listed && writing.alias === AUTHOR_ALIAS;
  return (
    <View className="z-10 flex-row items-center gap-2">
      <Monogram uid={writing.authorUid} name={name} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Txt kind="label" tone={asker ? 'accent' : 'text'} numberOfLines={1} className="shrink">
          {anonymous && mine ? t('me', { name }) : name}
        </Txt>
        {badge ? <Tag label={names.badge(badge)} /> : null}
        <Txt kind="caption">{ago(writing.createdAt) + (edited ? ` · ${t('edited')}` : '')}</Txt>
      </View>
      {menu ? <View className="-my-3 -mr-3">{menu}</View> : null}
    </View>
  );
}
