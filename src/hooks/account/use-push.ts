/** Listens to the server while someone is signed in, and tells of cheers and link requests. */
import { randomUUID } from 'expo-crypto';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { PushEvent } from '@/device/push/types';
import { useInbox } from '@/hooks/cheers/use-inbox';
import { notify } from '@/hooks/notify';
import { onReturn } from '@/hooks/on-return';
import { useDevice } from '@/hooks/use-device';
import { useOnline } from '@/hooks/use-online';
import { useAppDispatch } from '@/hooks/use-store';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Cheer, Inbox } from '@/lib/api/cheers';
import { pushWords } from '@/locales/push';
import { api } from '@/stores/api/client';
import { markCheerKnown, raiseCheer, raiseNewCheers } from '@/stores/jobs/cheer-alerts';

import { usePartner } from './use-partner';

/** These screens show a link request themselves. */
const SHOWS_REQUESTS = ['/cheers', '/account'];

export function usePush(uid: string | undefined): void {
  const t = useWords(pushWords);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const { push } = device;
  const path = usePathname();
  const online = useOnline();
  const inbox = useInbox().data;
  const asker = usePartner().data?.incoming[0]?.displayName;
  const open = { label: t('open'), onPress: () => router.navigate('/cheers') };

  async function tellOf(cheer: Cheer): Promise<void> {
    const shown = await raiseCheer(device, cheer, language);
    if (!shown) notify(t('cheer', { name: cheer.fromName }), path === '/cheers' ? undefined : open);
  }

  const hear = useEffectEvent((event: PushEvent): void => {
    if (event.type === 'space' || event.type === 'letter') return;
    if (event.type === 'cheer') void tellOf(event.cheer);
    const aboutCheers = event.type === 'cheer' || event.type === 'conversation';
    // After `signedOut` these calls are refused, which ends the session in the usual way.
    dispatch(api.util.invalidateTags(aboutCheers ? ['Cheers'] : ['Cheers', 'Partner', 'Me']));
  });

  useEffect(() => {
    if (!uid || !online) return;
    const token = randomUUID();
    const stopHearing = push.onMessage((event) => hear(event));
    // A socket can die unnoticed while the device sleeps.
    const stopWatching = onReturn(() => push.register(token));
    push.register(token);
    return () => {
      stopWatching();
      stopHearing();
      push.unregister();
    };
  }, [push, uid, online]);

  // A cheer that came while the socket was down shows on Home, which only helps an app in sight.
  const catchUp = useEffectEvent(({ items }: Inbox): void => {
    if (AppState.currentState === 'background') void raiseNewCheers(device, items, language);
    else if (items[0]) void markCheerKnown(device, items[0]);
  });
  useEffect(() => {
    if (inbox) catchUp(inbox);
  }, [inbox]);

  const tellOfRequest = useEffectEvent((name: string): void => {
    if (online && !SHOWS_REQUESTS.includes(path)) notify(t('asks', { name }), open);
  });
  useEffect(() => {
    if (asker) tellOfRequest(asker);
  }, [asker]);
}
