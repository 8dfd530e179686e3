/** The two ways out of an account. Both end the session here and drop what was kept for it. */
import { notify, notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useAppStore } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Failure } from '@/lib/api/failure';
import { accountWords } from '@/locales/account';
import { callApi } from '@/stores/api/call';
import { signedOut } from '@/stores/slices/account';
import { draftsDiscarded } from '@/stores/slices/draft';

export interface Deletion {
  deletePosts: boolean;
  wipeDevice: boolean;
}

interface SessionEnd {
  /** Works offline too: the token is then destroyed without the server hearing of it. */
  signOut(): Promise<void>;
  deleteAccount(choices: Deletion): Promise<Failure | undefined>;
}

// These go past RTK Query, which aborts its calls the moment the server's push ends the session.
export function useEndSession(): SessionEnd {
  const t = useWords(accountWords);
  const device = useDevice();
  const { dispatch, keeper } = useAppStore();

  async function forget(): Promise<void> {
    await device.session.clear();
    dispatch(signedOut());
    dispatch(draftsDiscarded());
  }

  async function wipe(): Promise<boolean> {
    if (!(await keeper.wipe()).ok) return false;
    await Promise.all((await device.media.list()).map(({ name }) => device.media.remove(name)));
    device.documents.eraseCopies();
    return true;
  }

  return {
    async signOut() {
      await callApi(device, { method: 'POST', url: '/auth/signout' });
      await forget();
      notify(t('signedOut'));
    },

    async deleteAccount({ deletePosts, wipeDevice }) {
      const { error } = await callApi(
        device,
        { method: 'DELETE', url: '/account', data: { deletePosts } },
        () => {
          dispatch(signedOut());
          notifyError(t('delete.unsure'));
        }
      );
      if (error) return error;
      await forget();
      if (!wipeDevice || (await wipe().catch(() => false))) notify(t('deleted'));
      else notifyError(t('delete.notWiped'));
      return undefined;
    },
  };
}
