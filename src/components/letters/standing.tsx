/** What the user should know or decide about a conversation. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/states';
import { useConversationActions } from '@/hooks/letters/use-conversation-actions';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useVersion, useWords } from '@/hooks/use-words';
import { formatDay } from '@/lib/dates/format';
import type { Listed } from '@/lib/letters/state';
import { letterWords } from '@/locales/letters';

export function Standing({
  conversation,
  isCouple,
}: {
  conversation: Listed;
  isCouple: boolean;
}): ReactNode {
  const t = useWords(letterWords);
  const language = useLanguage();
  const today = useToday();
  const hasSoldier = useVersion() !== undefined;
  const { deliver, earlier, erase } = useConversationActions(conversation);
  const { id, name, gone, spaceId, joined, waiting, earlierDay } = conversation;
  const toSharing = (label: string) =>
    hasSoldier ? { label, onPress: () => router.push('/together') } : undefined;

  if (gone) {
    return (
      <>
        <Notice kind="warning" text={t('gone', { name })} />
        <Button
          kind="main"
          icon="book-outline"
          label={t('book')}
          onPress={() => router.push(`/book?with=${id}`)}
        />
        <Button kind="quiet" {...erase} />
      </>
    );
  }
  if (!spaceId) {
    return isCouple ? (
      <Notice icon="mail-outline" text={t('needsSpace')} action={toSharing(t('share'))} />
    ) : (
      <Notice icon="unlink-outline" text={t('closed')} />
    );
  }
  return (
    <>
      {!joined && (
        <Notice icon="time-outline" text={t('waits', { name })} action={toSharing(t('invite'))} />
      )}
      {joined && waiting > 0 && (
        <Notice
          kind="warning"
          icon="mail-outline"
          text={t('joined', { name, count: waiting })}
          action={deliver}
        />
      )}
      {earlierDay ? (
        <Notice
          kind="warning"
          icon="lock-closed-outline"
          text={t('moved', { day: formatDay(earlierDay, language, today) })}
          action={earlier}
        />
      ) : null}
    </>
  );
}
