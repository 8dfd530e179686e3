/** One letter and its photos, from the device's copy or else from the server. */
import { useEffect, useState } from 'react';

import { useOnline } from '@/hooks/use-online';
import type { Remote } from '@/hooks/use-remote';
import type { Letter } from '@/lib/api/letters';
import type { Listed } from '@/lib/letters/state';
import type { Outcome } from '@/stores/api/call';
import { photoOf } from '@/stores/letters/catch-up';
import { openLetter } from '@/stores/letters/reading';

import { useMessages } from './use-messages';
import { usePostbox } from './use-postbox';

export function useLetter(conversation: Listed, id: string): Remote<Letter> {
  const postbox = usePostbox();
  const online = useOnline();
  const withId = conversation.id;
  const mark = useMessages(conversation).messages?.find((each) => each.id === id)?.mark;
  const [outcome, setOutcome] = useState<Outcome<Letter>>();

  useEffect(() => {
    let wanted = true;
    void openLetter(postbox, withId, id).then((opened) => wanted && setOutcome(opened));
    return () => void (wanted = false);
  }, [postbox, withId, id, mark, online]);

  return {
    data: outcome?.data,
    error: outcome?.error,
    fetchedAt: undefined,
    fetching: !outcome,
    refetch: () => openLetter(postbox, withId, id).then(setOutcome),
  };
}

/** Undefined while it is looked for, and null when it can't be had. */
export function useLetterPhoto(withId: string, id: string | undefined): string | null | undefined {
  const postbox = usePostbox();
  const online = useOnline();
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  useEffect(() => {
    if (id)
      void photoOf(postbox.copyOf(withId), postbox.call, id).then((uri) => setFound({ id, uri }));
  }, [postbox, withId, id, online]);
  return found?.id === id ? found?.uri : undefined;
}
