import type { ReactNode } from 'react';

import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { useAccount } from '@/hooks/use-account';
import { useWords } from '@/hooks/use-words';
import { operatorWords } from '@/locales/operator';

/** Explains itself to anyone else who follows a link here. The server checks the role on every call. */
export function OperatorsOnly({ children }: { children: ReactNode }): ReactNode {
  const t = useWords(operatorWords);
  const me = useAccount();
  if (me?.operator) return children;
  return (
    <Screen title={t('title')}>
      {me ? (
        <Empty icon="key-outline" title={t('barred.title')} message={t('barred.message')} />
      ) : (
        <SignInPrompt message={t('signIn')} />
      )}
    </Screen>
  );
}
