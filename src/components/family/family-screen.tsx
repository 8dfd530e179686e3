/** The user's own family link. An account has one, and one of its devices writes it. */
import { type ReactNode, useState } from 'react';

import { RequestNotice, RequestState } from '@/components/online/request-state';
import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { Panes, Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useOwnLink } from '@/hooks/family/use-link';
import { usePublishedLink } from '@/hooks/family/use-published-link';
import { useAccount } from '@/hooks/use-account';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { OwnLink } from '@/lib/api/family';
import { standingOf } from '@/lib/family/standing';
import { familyWords } from '@/locales/family';
import { selectPublication } from '@/stores/slices/family';

import { CountdownPreview } from './countdown-preview';
import { FamilyIntro } from './family-intro';
import { LinkCard, RevokeButton } from './link-card';
import { LinkEditor } from './link-editor';

function UnwrittenLink({ link, takeOver }: { link: OwnLink; takeOver?: () => void }): ReactNode {
  const t = useWords(familyWords);
  return (
    <Panes>
      <>
        <LinkCard link={link} />
        {takeOver && <Button kind="main" label={t('takeOver')} onPress={takeOver} />}
      </>
      <>
        <Section title={t('previewNow')}>
          <CountdownPreview countdown={link.countdown} />
        </Section>
        <RevokeButton link={link} />
      </>
    </Panes>
  );
}

export function FamilyScreen(): ReactNode {
  const t = useWords(familyWords);
  const uid = useAccount()?.uid;
  const onScreen = useSoldier().soldier;
  const local = usePublishedLink();
  const published = useAppSelector(selectPublication) !== null;
  const remote = useOwnLink(uid);
  const [takingOver, setTakingOver] = useState(false);
  const own = onScreen.followedToken ? undefined : onScreen;

  if (uid && remote.data) {
    const { link } = remote.data;
    const written = link && standingOf(link, local) !== 'elsewhere' ? local.soldier : undefined;
    const soldier = written ?? (!link || takingOver ? own : undefined);
    const publication = written && local.publication;
    if (soldier) {
      return (
        <LinkEditor
          // Starting afresh once the link is made brings its address into view.
          key={`${soldier.id}/${publication?.writerId}`}
          {...{ uid, soldier, link, publication }}
          notice={<RequestNotice remote={remote} />}
        />
      );
    }
  }

  return (
    <Screen wide title={t('title')}>
      {uid ? (
        <RequestState remote={remote}>
          {({ link }) =>
            link ? (
              <UnwrittenLink link={link} takeOver={own && (() => setTakingOver(true))} />
            ) : (
              <Panes>
                <FamilyIntro />
                <Notice icon="link-outline" text={t('followed', { name: onScreen.nickname })} />
              </Panes>
            )
          }
        </RequestState>
      ) : (
        <Panes>
          <FamilyIntro />
          <SignInPrompt message={t(published ? 'signInAgain' : 'signIn')} />
        </Panes>
      )}
    </Screen>
  );
}
