/** Keeps the online half current for as long as the app runs. */
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useLetterSync } from '@/hooks/letters/use-letter-sync';
import { useDevice } from '@/hooks/use-device';
import { useOnline } from '@/hooks/use-online';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useLanguage } from '@/hooks/use-words';
import { accountApi, useChangeMeMutation, useMeQuery } from '@/stores/api/account';
import { selectUid, signedOut } from '@/stores/slices/account';

import { useFinishDeletion } from './use-deletion';
import { usePush } from './use-push';

/** Queries refresh when the app returns to the front or to the network. */
function useRefreshOnReturn(): void {
  const dispatch = useAppDispatch();
  const { network } = useDevice();
  useEffect(
    () =>
      setupListeners(dispatch, (send, { onFocus, onFocusLost, onOnline, onOffline }) => {
        const unwatch = network.watch(() => send(network.isOnline() ? onOnline() : onOffline()));
        const front = AppState.addEventListener('change', (state) =>
          send(state === 'active' ? onFocus() : onFocusLost())
        );
        return () => {
          unwatch();
          front.remove();
        };
      }),
    [dispatch, network]
  );
}

/** The token decides who is signed in: a phone's backup restores the account without it. */
function useSessionCheck(uid: string | undefined): void {
  const dispatch = useAppDispatch();
  const { session } = useDevice();
  const online = useOnline();
  useMeQuery(undefined, { skip: !uid });
  useEffect(() => {
    let current = true;
    const settle = (token: string | null): void => {
      if (current && uid && !token) dispatch(signedOut());
      if (current && !uid && token)
        dispatch(accountApi.util.prefetch('me', undefined, { force: true }));
    };
    // A locked Keychain says nothing about the session.
    session.read().then(settle, () => {});
    return () => void (current = false);
  }, [dispatch, session, uid, online]);
}

/** The server writes its mail in the language last chosen. Signing in tells it the first. */
function useMailLanguage(uid: string | undefined): void {
  const language = useLanguage();
  const online = useOnline();
  const [changeMe] = useChangeMeMutation();
  const told = useRef(language);
  useEffect(() => {
    if (!uid || !online || told.current === language) return;
    told.current = language;
    void changeMe({ language });
  }, [changeMe, language, online, uid]);
}

export function useOnlineSync(): void {
  const uid = useAppSelector(selectUid);
  useRefreshOnReturn();
  useSessionCheck(uid);
  useMailLanguage(uid);
  useFinishDeletion();
  usePush(uid);
  useLetterSync();
}
