/** Keeps the online half current for as long as the app runs. */
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { PushEvent } from '@/device/push/types';
import type { Cheer } from '@/lib/api/cheers';
import { pushWords } from '@/locales/push';
import { selectUid, signedOut } from '@/stores/account';
import { accountApi, useMeQuery } from '@/stores/api/account';
import { api } from '@/stores/api/client';
import { markCheerKnown, showCheer } from '@/stores/cheer-alerts';

import { notify } from './notify';
import { useDevice } from './use-device';
import { useInbox } from './use-inbox';
import { useOnline } from './use-online';
import { useAppDispatch, useAppSelector } from './use-store';
import { useLanguage, useWords } from './use-words';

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

function usePush(uid: string | undefined): void {
  const t = useWords(pushWords);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { push, notifications, storage } = useDevice();
  const online = useOnline();
  const newest = useInbox().data?.items[0];

  async function raise(cheer: Cheer): Promise<void> {
    if (await showCheer(notifications, cheer, language)) return;
    const open = { label: t('open'), onPress: () => router.navigate('/cheers') };
    notify(t('cheer', { name: cheer.fromName }), open);
  }

  const hear = useEffectEvent((event: PushEvent): void => {
    // After `signedOut` these calls are refused, which ends the session in the usual way.
    dispatch(
      api.util.invalidateTags(event.type === 'cheer' ? ['Cheers'] : ['Cheers', 'Partner', 'Me'])
    );
    if (event.type === 'cheer') void raise(event.cheer);
  });

  useEffect(() => {
    if (!uid || !online) return;
    const token = randomUUID();
    const stopHearing = push.onMessage((event) => hear(event));
    // A socket can die unnoticed while the device sleeps.
    const front = AppState.addEventListener(
      'change',
      (state) => state === 'active' && push.register(token)
    );
    push.register(token);
    return () => {
      front.remove();
      stopHearing();
      push.unregister();
    };
  }, [push, uid, online]);

  // What the open app has fetched shows on Home, so the background check need not raise it.
  useEffect(() => {
    if (newest) void markCheerKnown(storage, newest);
  }, [storage, newest]);
}

export function useOnlineSync(): void {
  const uid = useAppSelector(selectUid);
  useRefreshOnReturn();
  useSessionCheck(uid);
  usePush(uid);
}
