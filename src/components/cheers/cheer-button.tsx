import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useUnreadCheers } from '@/hooks/cheers/use-unread-cheers';
import { useWords } from '@/hooks/use-words';
import { pushWords } from '@/locales/push';

/** Home's main action, which also tells of cheers that wait unread. */
export function CheerButton(): ReactNode {
  const t = useWords(pushWords);
  const count = useUnreadCheers();
  return (
    <Button
      kind="main"
      icon={count ? 'mail-unread' : 'heart-outline'}
      label={count ? t('unread', { count }) : t('send')}
      onPress={() => router.push('/cheers')}
    />
  );
}
