/** Keeps the device's letters current while the app is open, and tells of new ones. */
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { notify } from '@/hooks/notify';
import { onReturn } from '@/hooks/on-return';
import { useDevice } from '@/hooks/use-device';
import { useOnline } from '@/hooks/use-online';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Conversation, LetterAlert } from '@/lib/api/letters';
import type { Listed } from '@/lib/letters/state';
import { pushWords } from '@/locales/push';
import {
  alertsOf,
  markLetterKnown,
  raiseNewLetters,
  showLetter,
} from '@/stores/jobs/letter-alerts';
import { postboxOf } from '@/stores/letters/postbox';
import { selectUid } from '@/stores/slices/account';
import { selectConversations } from '@/stores/slices/letters';

/** Seals open by the server's clock, which may reach midnight after the device's. */
const CLOCK_SLACK_MS = 60_000;

/** Offers the book when someone's letters turn out to have left the server with their account. */
function useBookWhenGone(conversations: Listed[]): void {
  const t = useWords(pushWords);
  const before = useRef(conversations);
  useEffect(() => {
    for (const { id, name, gone } of conversations) {
      if (!gone || !before.current.some((each) => each.id === id && !each.gone)) continue;
      const onPress = (): void => router.navigate(`/book?with=${id}`);
      notify(t('accountGone', { name }), { label: t('makeBook'), onPress });
    }
    before.current = conversations;
  }, [conversations, t]);
}

export function useLetterSync(): void {
  const t = useWords(pushWords);
  const language = useLanguage();
  const store = useAppStore();
  const device = useDevice();
  const path = usePathname();
  const online = useOnline();
  const today = useToday();
  const uid = useAppSelector(selectUid);
  const conversations = useAppSelector(selectConversations);
  useBookWhenGone(conversations);

  const tellOf = useEffectEvent(async (alert: LetterAlert): Promise<void> => {
    await markLetterKnown(device, alert);
    if (await showLetter(device, alert, language)) return;
    const onPress = (): void => router.navigate(`/letters?with=${alert.conversationId}`);
    const open = path === '/letters' ? undefined : { label: t('open'), onPress };
    notify(t('letterCame', { name: alert.name }), open);
  });

  useEffect(() => {
    if (!uid || !online) return;
    const refresh = (): void => void postboxOf(store, device, uid).refresh();
    const stopHearing = device.push.onMessage((event) => {
      if (event.type === 'letter') void tellOf(event.letter);
      else if (event.type !== 'notice' && event.type !== 'signedOut') refresh();
    });
    const stopWatching = onReturn(refresh);
    const timer = setTimeout(refresh, CLOCK_SLACK_MS);
    refresh();
    return () => {
      clearTimeout(timer);
      stopWatching();
      stopHearing();
    };
  }, [store, device, uid, online, today]);

  // An app in sight shows on Home what came while its socket was down.
  const catchUp = useEffectEvent(async (list: Conversation[]): Promise<void> => {
    if (AppState.currentState === 'background') await raiseNewLetters(device, list, language);
    else for (const alert of alertsOf(list)) await markLetterKnown(device, alert);
  });
  useEffect(() => void catchUp(conversations), [conversations]);
}
