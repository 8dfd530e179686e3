/** An invitation or a family link, pasted or opened. It needs no soldier, and a link no account. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { RequestNotice, RequestState } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { useFollow } from '@/hooks/spaces/use-follow';
import { useJoin } from '@/hooks/spaces/use-join';
import { useFailureText, useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { MAX_PASTED, readPasted } from '@/lib/spaces/pasted';
import { joinWords } from '@/locales/join';

import { FollowView } from './follow-view';
import { Accepted, InvitationView, JoinedBefore } from './invitation-view';

function JoinForm({ given }: { given: string }): ReactNode {
  const t = useWords(joinWords);
  const failureText = useFailureText();
  const online = useOnline();
  const [text, setText] = useState(given);
  const [typing, setTyping] = useState(false);
  const { code, token, problem } = readPasted(text);
  const joining = useJoin(code);
  const following = useFollow(token);
  const countdown = following.remote.data;
  const usedUp = joining.remote.error?.code === 'unknownInvitation' && !joining.busy;

  function errorText(): string | undefined {
    if (usedUp) return failureText({ code: 'unknownInvitation' });
    if (following.remote.error?.code === 'notFound') return t('unknownLink');
    return problem && !typing ? t(problem) : undefined;
  }

  function change(next: string): void {
    // A code that is being typed is not wrong yet. What is pasted is whole.
    setTyping(Math.abs(next.length - text.length) === 1);
    setText(next);
  }

  if (joining.accepted) {
    return (
      <Screen title={t('title.invitation')}>
        <Accepted joining={joining.accepted} refresh={joining.refresh} />
      </Screen>
    );
  }

  const error = errorText();
  const footer =
    code && joining.remote.data ? (
      <Button
        kind="main"
        label={t('join')}
        busy={joining.busy}
        disabled={!online}
        onPress={() => joining.join(code)}
      />
    ) : (
      countdown &&
      !following.full && (
        <Button
          kind="main"
          label={t('follow', { name: countdown.soldier.nickname })}
          onPress={following.follow}
        />
      )
    );
  return (
    <Screen
      title={t(code ? 'title.invitation' : token ? 'title.link' : 'title')}
      footer={!error && footer}>
      {(!given || text !== given || Boolean(error ?? problem)) && (
        <TextField
          label={t('paste')}
          hint={footer ? undefined : t('paste.hint')}
          error={error}
          value={text}
          onChange={change}
          onBlur={() => setTyping(false)}
          onSubmitEditing={() => setTyping(false)}
          maxLength={MAX_PASTED}
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {usedUp && <JoinedBefore />}
      {code && !error && (
        <RequestState remote={joining.remote}>
          {(data) => <InvitationView preview={data} />}
        </RequestState>
      )}
      {token && !error && (
        <RequestState remote={following.remote}>
          {(data) => <FollowView follow={following} countdown={data} />}
        </RequestState>
      )}
      {!code && !token && <RequestNotice />}
    </Screen>
  );
}

export function JoinScreen(): ReactNode {
  const { code, link } = useLocalSearchParams();
  const given = String(code ?? link ?? '');
  return <JoinForm key={given} given={given} />;
}
