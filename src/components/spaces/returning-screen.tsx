/** "I have an account": it gives way to Home as soon as the account's dates have arrived. */
import type { ReactNode } from 'react';

import { RequestState } from '@/components/online/request-state';
import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useEndSession } from '@/hooks/account/use-end-session';
import { useReturning } from '@/hooks/spaces/use-returning';
import { useAccount } from '@/hooks/use-account';
import { useGoBack } from '@/hooks/use-go-back';
import { useWords } from '@/hooks/use-words';
import { joinWords } from '@/locales/join';

import { WaitingNotices } from './waiting-notice';

export function ReturningScreen(): ReactNode {
  const t = useWords(joinWords);
  const me = useAccount();
  const goBack = useGoBack();
  const remote = useReturning();
  const { signOut } = useEndSession();
  return (
    <Screen title={t('returning.title')}>
      {me ? (
        <RequestState remote={remote}>
          {() => (
            <>
              <WaitingNotices />
              <Empty
                icon="cloud-outline"
                title={t('returning.none')}
                message={t('returning.none.detail')}
                action={{ label: t('returning.start'), onPress: goBack }}
              />
              <Txt kind="caption" className="-mb-4 text-center">
                {me.email}
              </Txt>
              <Button kind="quiet" label={t('returning.other')} onPress={signOut} />
            </>
          )}
        </RequestState>
      ) : (
        <SignInPrompt message={t('returning.signIn')} />
      )}
    </Screen>
  );
}
