/** Following a family link, pasted or opened from its page. It needs no soldier and no account. */
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { RequestNotice, RequestState } from '@/components/online/request-state';
import { VersionField } from '@/components/profile/version-field';
import { Button } from '@/components/ui/button';
import { Aside } from '@/components/ui/card';
import { TextField } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useFollow } from '@/hooks/family/use-follow';
import { useCountdown } from '@/hooks/family/use-link';
import { useVersion, useWords } from '@/hooks/use-words';
import { findToken } from '@/lib/family/token';
import { MAX_SOLDIERS } from '@/lib/service/soldier';
import { familyWords } from '@/locales/family';
import { profileWords } from '@/locales/profile';

import { CountdownPreview } from './countdown-preview';

const MAX_PASTED = 2000;

function FollowForm({ given }: { given: string }): ReactNode {
  const t = useWords(familyWords);
  const profile = useWords(profileWords);
  const [text, setText] = useState(given);
  const [version, setVersion] = useState(useVersion() ?? 'parent');
  const [followed, setFollowed] = useState(false);
  const token = findToken(text);
  const remote = useCountdown(token);
  const countdown = remote.data;
  const { already, full, follow } = useFollow(token, countdown);
  const unknown = remote.error?.code === 'notFound';
  const problem = token ? unknown && 'unknownLink' : text.trim() !== '' && 'notALink';

  // Home is closed until there is a soldier, so it can be opened only after the render that has one.
  useEffect(() => {
    if (followed) router.dismissTo('/');
  }, [followed]);

  const footer = countdown && !full && (
    <Button
      kind="main"
      label={t('startFollowing', { name: countdown.soldier.nickname })}
      onPress={() => follow(version).then(setFollowed)}
    />
  );
  return (
    <Screen title={t('followTitle')} footer={footer}>
      <TextField
        label={t('paste')}
        hint={countdown ? undefined : t('paste.hint')}
        error={problem ? t(problem) : undefined}
        placeholder="https://…/f/…"
        value={text}
        onChange={setText}
        maxLength={MAX_PASTED}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {token && !unknown ? (
        <RequestState remote={remote}>
          {(data) => (
            <>
              {already && <Notice text={t('already')} />}
              {full && <Notice kind="warning" text={profile('full', { limit: MAX_SOLDIERS })} />}
              <VersionField value={version} onChange={setVersion} />
              <CountdownPreview countdown={data} />
            </>
          )}
        </RequestState>
      ) : (
        <RequestNotice />
      )}
      <Aside>{t('followPromise')}</Aside>
    </Screen>
  );
}

export function FollowScreen(): ReactNode {
  const given = String(useLocalSearchParams().link ?? '');
  return <FollowForm key={given} given={given} />;
}
