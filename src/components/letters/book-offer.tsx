import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/states';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { pushWords } from '@/locales/push';
import { selectConversations, selectLetterDrafts } from '@/stores/slices/letters';

interface BookOfferProps {
  why?: 'bookOffer' | 'bookBeforeDeleting' | 'bookAtSignOut';
  /** Closes the dialog that it stands in. */
  onTaken?: () => void;
}

/** Nothing where there are no letters. */
export function BookOffer({ why = 'bookOffer', onTaken }: BookOfferProps): ReactNode {
  const t = useWords(pushWords);
  const written = useAppSelector(selectConversations).filter(({ letters }) => letters);
  const first = written.find(({ gone }) => gone) ?? written[0];
  if (!first) return null;
  const onPress = (): void => {
    onTaken?.();
    router.push(`/book?with=${first.id}`);
  };
  return (
    <Notice
      kind={why === 'bookOffer' ? 'info' : 'warning'}
      icon="book-outline"
      text={t(why)}
      action={{ label: t('makeBook'), onPress }}
    />
  );
}

export function LettersAtSignOut({ onTaken }: Pick<BookOfferProps, 'onTaken'>): ReactNode {
  const t = useWords(pushWords);
  const conversations = useAppSelector(selectConversations);
  const drafts = useAppSelector(selectLetterDrafts);
  return (
    <>
      {(drafts.some(({ text }) => text) || conversations.some(({ letters }) => letters)) && (
        <Notice icon="mail-outline" text={t('lettersAtSignOut')} />
      )}
      {conversations.some(({ gone }) => gone) && (
        <BookOffer why="bookAtSignOut" onTaken={onTaken} />
      )}
    </>
  );
}
