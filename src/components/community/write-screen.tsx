/** The composer, or the step that stands before it. */
import type { ReactNode } from 'react';

import { RequestNotice } from '@/components/online/request-state';
import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { SuspendedNotice } from '@/components/online/suspended-notice';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { useAccount } from '@/hooks/use-account';
import { useWords } from '@/hooks/use-words';
import { writingWords } from '@/locales/writing';

import { Composer } from './composer';
import { HouseRules } from './house-rules';

export function WriteScreen(): ReactNode {
  const t = useWords(writingWords);
  const me = useAccount();
  if (me?.termsAccepted && !me.suspended) return <Composer key={me.uid} author={me} />;
  return (
    <Screen title={t('title')}>
      <RequestNotice />
      {!me && <SignInPrompt message={t('signIn')} />}
      {me?.suspended && <SuspendedNotice />}
      {me && !me.suspended && (
        <Card accent>
          <Txt kind="heading" role="heading" aria-level={2}>
            {t('terms.title')}
          </Txt>
          <HouseRules />
        </Card>
      )}
    </Screen>
  );
}
