/** Stands before a screen that opens a soldier's dates, until the user is the one who may. */
import type { ReactNode } from 'react';

import { RequestNotice } from '@/components/online/request-state';
import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useSpace } from '@/hooks/spaces/use-space';
import { useAccount } from '@/hooks/use-account';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { ownRole } from '@/lib/spaces/offers';
import { disclosureWords } from '@/locales/disclosure';
import { togetherWords } from '@/locales/together';

import { Disclosure } from './disclosure';

export function ShareGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const t = useWords(togetherWords);
  const signIn = useWords(disclosureWords)('signIn');
  const me = useAccount();
  const whose = useWhose();
  const { soldier } = useSoldier();
  const space = useSpace(soldier.id);
  const isOthers = me && space && space.uid !== me.uid;
  if (me && !isOthers && !soldier.followedToken) return children;

  return (
    <Screen eyebrow={whose} title={title}>
      {isOthers || soldier.followedToken ? (
        <Notice text={t(isOthers ? 'otherAccount' : 'followed')} />
      ) : (
        <>
          <RequestNotice />
          <SignInPrompt message={space ? t('signedOut') : signIn} />
          {!space && <Disclosure role={ownRole(space, soldier.version)} />}
        </>
      )}
    </Screen>
  );
}
