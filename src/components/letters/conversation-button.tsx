import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useUnread } from '@/hooks/letters/use-unread';
import { useAccount } from '@/hooks/use-account';
import { useVersion, useWords } from '@/hooks/use-words';
import { pushWords } from '@/locales/push';

/** Home's main action, which also counts the letters and cheers that wait unread. */
export function ConversationButton(): ReactNode {
  const t = useWords(pushWords);
  const { letters, cheers } = useUnread();
  const isLinked = Boolean(useAccount()?.partnerUid);
  const usual = useVersion() === 'parent' && !isLinked ? 'write' : 'send';
  const count = letters + cheers;
  const withLetters = cheers ? 'unreadBoth' : 'unreadLetters';
  return (
    <Button
      kind="main"
      icon={count ? 'mail-unread' : 'mail-outline'}
      label={count ? t(letters ? withLetters : 'unread', { count }) : t(usual)}
      onPress={() => router.push('/letters')}
    />
  );
}
