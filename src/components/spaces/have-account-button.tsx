import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useSignInFirst } from '@/hooks/account/use-sign-in-first';
import { useWords } from '@/hooks/use-words';
import { noticeWords } from '@/locales/together-notice';

/** Signs in, and brings back the dates that the account holds. */
export function HaveAccountButton({ className }: { className?: string }): ReactNode {
  const t = useWords(noticeWords);
  const bringBack = useSignInFirst('returning', () => router.push('/returning'));
  return <Button kind="quiet" className={className} label={t('haveAccount')} onPress={bringBack} />;
}
