import type { Remote } from '@/hooks/use-remote';
import type { Listed } from '@/lib/letters/state';
import { type Volume, volumesOf } from '@/lib/letters/volumes';

import { useListing } from './use-conversations';
import { useMessages } from './use-messages';
import { usePrinting } from './use-printing';

interface Book {
  volumes: Volume[];
  remote: Remote<never>;
  progress?: { step: 'gathering' | 'making'; share: number };
  /** What it leaves out: letters that are not open, and messages that the device lacks. */
  unopened: number;
  absent: number;
  save(volume: Volume): Promise<void>;
}

export function useBook(conversation: Listed): Book {
  const listing = useListing();
  const { messages = [], behind, error = listing.error } = useMessages(conversation);
  const { share, saveVolume } = usePrinting(conversation);
  const volumes = volumesOf(messages);
  const gathered = messages.length / conversation.messages;
  return {
    volumes,
    remote: { ...listing, error },
    ...(behind && !error && { progress: { step: 'gathering', share: gathered } }),
    ...(share !== undefined && { progress: { step: 'making', share } }),
    unopened: messages.filter(({ text }) => text === null).length,
    absent: behind ? conversation.messages - messages.length : 0,
    save: (volume) => saveVolume(volume, volumes.length),
  };
}
