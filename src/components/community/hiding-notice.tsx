import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/states';
import { useWritingActions } from '@/hooks/community/use-writing-actions';
import { useWords } from '@/hooks/use-words';
import type { Hiding } from '@/lib/api/moderation';
import type { Comment, Post } from '@/lib/api/posts';
import { commonWords } from '@/locales/common';
import { communityWords } from '@/locales/community';

interface HidingNoticeProps {
  writing: Post | Comment;
  hiding: Hiding;
  onGone?: () => void;
}

/** Says why others can't see it, and lets its author delete it. */
export function HidingNotice({ writing, hiding, onGone }: HidingNoticeProps): ReactNode {
  const t = useWords(communityWords);
  const common = useWords(commonWords);
  const { remove } = useWritingActions(writing, onGone);
  const reasons = hiding.reasons.map((reason) => t(`reason.${reason}`)).join(', ');
  return (
    <Notice
      kind="warning"
      icon="eye-off-outline"
      text={t(`hidden.${hiding.by}`) + (reasons && ` ${t('hidden.for', { reasons })}`)}
      action={writing.mine ? { label: common('delete'), onPress: remove } : undefined}
    />
  );
}
