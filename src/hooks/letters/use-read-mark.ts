import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useOnline } from '@/hooks/use-online';
import { useAppDispatch } from '@/hooks/use-store';
import type { Message } from '@/lib/api/letters';
import { api } from '@/stores/api/client';
import { markRead } from '@/stores/letters/reading';

import { usePostbox } from './use-postbox';

function watchFront(listener: () => void): () => void {
  const watch = AppState.addEventListener('change', listener);
  return () => watch.remove();
}

/** What to do once a message is in sight. Nothing if it is read, or while nobody can be looking. */
export function useReadMark(withId: string, message: Message): (() => void) | undefined {
  const postbox = usePostbox();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchFront, () => AppState.currentState !== 'background');
  if (message.mine || message.read || !online || !focused || !inFront) return undefined;
  return () =>
    void markRead(postbox, withId, message).then(() =>
      dispatch(api.util.invalidateTags(['Cheers']))
    );
}
