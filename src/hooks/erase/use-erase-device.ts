import { router } from 'expo-router';

import { START } from '@/constants/route-table';
import { dismiss, notify, notifyError } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useDevice } from '@/hooks/use-device';
import { useAppStore } from '@/hooks/use-store';
import { useLanguage, useWords } from '@/hooks/use-words';
import { eraseWords } from '@/locales/erase';
import { eraseDevice } from '@/stores/jobs/erase-device';
import { syncSpaces } from '@/stores/jobs/space-sync';
import { selectUid } from '@/stores/slices/account';
import { selectHasToSend, selectHasUnsent } from '@/stores/slices/spaces';

/** `leftovers`: the last soldier has just been deleted, and the user's own data is still here. */
type Occasion = 'everything' | 'leftovers';

/** Sends what is unsent, asks, erases and starts over. It goes on after its screen has closed. */
export function useEraseDevice(): (occasion: Occasion) => Promise<void> {
  const t = useWords(eraseWords);
  const confirm = useConfirm();
  const device = useDevice();
  const store = useAppStore();
  const language = useLanguage();

  async function erase(): Promise<void> {
    // An undo that is still on offer would bring its record back.
    dismiss();
    if (!(await eraseDevice(store, device, language))) {
      return notifyError(t('failed'), { label: t('retry'), onPress: () => void erase() });
    }
    notify(t('done'));
    router.dismissTo(START.noSoldier);
  }

  return async (occasion) => {
    if (selectHasToSend(store.getState())) await syncSpaces(store, device);
    const account = selectUid(store.getState()) ? ` ${t('account')}` : '';
    const unsent = selectHasUnsent(store.getState()) ? `\n\n${t('unsent')}` : '';
    const agreed = await confirm({
      title: t(`${occasion}.title`),
      message: t(`${occasion}.message`) + account + unsent,
      confirm: t('confirm'),
      cancel: t('keep'),
      destructive: true,
    });
    if (agreed) await erase();
  };
}
