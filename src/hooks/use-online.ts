/** Whether the server can be called, and what to tell the user when a call fails. */
import type { SerializedError } from '@reduxjs/toolkit';
import { useSyncExternalStore } from 'react';

import type { Failure } from '@/lib/api/failure';
import { failureWords } from '@/locales/failures';

import { notifyError } from './notify';
import { useDevice } from './use-device';
import { useProblemText, useWords } from './use-words';

/** RTK Query gives a `SerializedError` for a call that threw instead of answering. */
export type CallError = Failure | SerializedError;

/** False offline, and in a build that has no server. Controls that write are disabled then. */
export function useOnline(): boolean {
  const { network } = useDevice();
  return useSyncExternalStore(network.watch, network.isOnline) && network.apiUrl !== null;
}

export function useFailureText(): (error: CallError) => string {
  const t = useWords(failureWords);
  const problemText = useProblemText();
  return (error) => {
    // A call is aborted only by the end of its session.
    if ('name' in error && error.name === 'AbortError') return t('signedOut');
    if (!error.code || !(error.code in failureWords.tables.ko)) return t('unknown');
    const { code, fields = {}, retryAfter } = error as Failure;
    if (code === 'rateLimited' && retryAfter) {
      const minutes = Math.ceil(retryAfter / 60);
      return minutes > 90
        ? t('waitHours', { count: Math.ceil(minutes / 60) })
        : t('waitMinutes', { count: minutes });
    }
    return problemText(Object.values(fields)[0]) ?? t(code);
  };
}

type Sent<Data> = { data: Data; error?: undefined } | { data?: undefined; error: CallError };

/** `await send(redeem(item))` gives `{ data }`, or tells the user why not and gives `undefined`. */
export function useSend(): <Data>(
  call: Promise<Sent<Data>>
) => Promise<{ data: Data } | undefined> {
  const failureText = useFailureText();
  return async (call) => {
    const sent = await call;
    if (sent.error === undefined) return sent;
    notifyError(failureText(sent.error));
    return undefined;
  };
}
