/**
 * Deleting the account. The wish is stored before the call, and carried out on this device when the
 * session ends, so it does not depend on the server's reply arriving.
 */
import { useEffect, useEffectEvent } from 'react';

import { notify, notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Failure } from '@/lib/api/failure';
import { DAY_MS } from '@/lib/dates/day';
import { accountWords } from '@/locales/account';
import { callApi } from '@/stores/api/call';
import { eraseDevice } from '@/stores/jobs/erase-device';
import { forgetLetters } from '@/stores/letters/forget';
import { deletionAwaited, selectUid, signedOut } from '@/stores/slices/account';
import { draftsDiscarded } from '@/stores/slices/draft';
import { copiesKept } from '@/stores/spaces/stop-sharing';

/** A session that is found ended later than this may have ended for another reason. */
const DOUBT_MS = 7 * DAY_MS;

interface Choices {
  deletePosts: boolean;
  wipeDevice: boolean;
}

// It goes past RTK Query, which aborts its calls the moment the server's push ends the session.
export function useDeleteAccount(): (choices: Choices) => Promise<Failure | undefined> {
  const device = useDevice();
  const { dispatch, getState, keeper } = useAppStore();

  return async ({ deletePosts, wipeDevice }) => {
    if (!device.network.isOnline()) return { code: 'offline' };
    const triedBefore = getState().account.deletion !== undefined;
    const uid = selectUid(getState());
    const deletion = { uid, wipeDevice, sure: true, until: Date.now() + DOUBT_MS };
    dispatch(deletionAwaited(deletion));
    await keeper.flush();

    const request = { method: 'DELETE', url: '/account', data: { deletePosts } } as const;
    const { error } = await callApi(device, request);
    const refused = error?.code === 'signedOut';
    // Again, since reading the account meanwhile calls the wish off.
    dispatch(deletionAwaited({ ...deletion, sure: triedBefore || !refused }));
    if (error && !refused) {
      const asked = await callApi(device, { url: '/me' });
      if (asked.error?.code !== 'signedOut') return error;
    }
    await device.session.clear();
    dispatch(signedOut());
    return undefined;
  };
}

/** Does this device's part, whenever the session turns out to have ended. */
export function useFinishDeletion(): void {
  const t = useWords(accountWords);
  const language = useLanguage();
  const device = useDevice();
  const store = useAppStore();
  const due = useAppSelector(({ account }) => !account.me && account.deletion !== undefined);

  const finish = useEffectEvent(async (): Promise<void> => {
    const { deletion } = store.getState().account;
    store.dispatch(deletionAwaited(undefined));
    if (!deletion || deletion.until < Date.now()) return;
    store.dispatch(draftsDiscarded());
    await forgetLetters(store, device);
    if (deletion.uid) await store.keeper.save([copiesKept(deletion.uid)]);
    const erased = !deletion.wipeDevice || (await eraseDevice(store, device, language));
    if (!deletion.sure) notifyError(t('delete.unsure'));
    else if (erased) notify(t('deleted'));
    else notifyError(t('delete.notWiped'));
  });
  useEffect(() => {
    if (due) void finish();
  }, [due]);
}
