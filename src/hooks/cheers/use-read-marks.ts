import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useSend } from '@/hooks/use-online';
import type { Inbox } from '@/lib/api/cheers';
import { useReadCheersMutation } from '@/stores/api/cheers';

/** Marks the inbox read when its screen is left. Gives the way to do so now, if any are unread. */
export function useReadMarks(inbox: Inbox | undefined): (() => void) | undefined {
  const send = useSend();
  const [readCheers] = useReadCheersMutation();
  const upTo = inbox?.unread ? inbox.items[0]?.id : undefined;

  const seen = useRef(upTo);
  useEffect(() => void (seen.current = upTo), [upTo]);
  useFocusEffect(
    useCallback(() => () => void (seen.current && readCheers(seen.current)), [readCheers])
  );

  return upTo ? () => void send(readCheers(upTo)) : undefined;
}
