import { useSyncExternalStore } from 'react';

import type { Listed } from '@/lib/letters/state';
import type { Held } from '@/stores/letters/copy';

import { usePostbox } from './use-postbox';

/** The device's copy of a conversation. It is `behind` while older messages are still coming. */
export function useMessages({ id, gone, messages: count }: Listed): Held & { behind: boolean } {
  const { held } = usePostbox().copyOf(id);
  const { messages, error, unsaved } = useSyncExternalStore(held.watch, held.get);
  // An envelope from a deleted account can never be opened.
  if (gone) return { messages: messages?.filter(({ text }) => text !== null), behind: !messages };
  return { messages, error, unsaved, behind: !messages || messages.length < count };
}
