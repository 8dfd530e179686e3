import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Empty } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import { onlineWords } from '@/locales/online';

/** Stands in for what needs an account. Signing in comes back to the same screen. */
export function SignInPrompt({ message }: { message: string }): ReactNode {
  const t = useWords(onlineWords);
  return (
    <Empty
      icon="person-outline"
      title={t('signIn.title')}
      message={message}
      action={{ label: t('signIn'), onPress: () => router.push('/sign-in') }}
    />
  );
}
