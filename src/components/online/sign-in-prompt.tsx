import type { ReactNode } from 'react';

import { Empty, Notice } from '@/components/ui/states';
import { useOpenSignIn } from '@/hooks/account/use-sign-in-first';
import { useWords } from '@/hooks/use-words';
import { onlineWords } from '@/locales/online';

interface SignInPromptProps {
  message: string;
  /** One line, where the screen has more to show. */
  brief?: boolean;
}

/** Stands in for what needs an account. Signing in comes back to the same screen. */
export function SignInPrompt({ message, brief }: SignInPromptProps): ReactNode {
  const t = useWords(onlineWords);
  const openSignIn = useOpenSignIn();
  const action = { label: t('signIn'), onPress: () => openSignIn() };
  if (brief) return <Notice icon="person-outline" text={message} action={action} />;
  return (
    <Empty icon="person-outline" title={t('signIn.title')} message={message} action={action} />
  );
}
