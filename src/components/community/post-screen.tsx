import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { useCloseWhenDone } from '@/hooks/use-close-when-done';
import { useWords } from '@/hooks/use-words';
import { communityWords } from '@/locales/community';

import { Thread } from './thread';

export function PostScreen(): ReactNode {
  const t = useWords(communityWords);
  const { id, comment } = useLocalSearchParams<{ id: string; comment?: string }>();
  const close = useCloseWhenDone('/community');
  return (
    <Screen scroll={false} title={t('post.title')}>
      <Thread key={id} id={id} commentId={comment} onGone={close} />
    </Screen>
  );
}
