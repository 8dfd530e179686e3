/** Accepting an invitation, and going on to his Home once the space has arrived. */
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useSignInFirst } from '@/hooks/account/use-sign-in-first';
import { useThemeForNewcomer } from '@/hooks/themes/use-starting-theme';
import { useSend } from '@/hooks/use-online';
import type { Remote } from '@/hooks/use-remote';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { InvitationPreview, Joining } from '@/lib/api/spaces';
import { soldierChosen } from '@/stores/slices/soldiers';
import { selectOwnSpaces } from '@/stores/slices/spaces';

import { useSpaceCalls } from './use-space-calls';
import { useInvitation } from './use-space-reads';

export interface Join {
  remote: Remote<InvitationPreview>;
  busy: boolean;
  /** From the moment that the server has taken the invitation. */
  accepted?: Joining;
  join(code: string): unknown;
  /** Asks for the space again. */
  refresh(): Promise<unknown>;
}

export function useJoin(code: string | undefined): Join {
  const calls = useSpaceCalls();
  const dispatch = useAppDispatch();
  const send = useSend();
  const startThemeAs = useThemeForNewcomer();
  const [busy, setBusy] = useState(false);
  const [accepted, setAccepted] = useState<Joining>();
  const remote = useInvitation(accepted ? undefined : code);
  const soldierId = useAppSelector(selectOwnSpaces).find(
    ({ id }) => id === accepted?.id
  )?.soldierId;

  const joinAs = useSignInFirst('join', async (given: string, role: string) => {
    setBusy(true);
    const joining = (await send(calls.accept(given)))?.data;
    if (joining && role === 'partner') startThemeAs('partner');
    setAccepted(joining);
    setBusy(false);
  });
  const join = (given: string): unknown => joinAs(given, remote.data?.role ?? '');

  // Home is closed until there is a soldier, so it can be opened only after the render that has one.
  useFocusEffect(
    useCallback(() => {
      if (soldierId === null) router.replace('/match');
      if (!soldierId) return;
      dispatch(soldierChosen(soldierId));
      router.dismissTo('/');
    }, [soldierId, dispatch])
  );

  return { remote, busy, accepted, join, refresh: () => send(calls.sync()) };
}
