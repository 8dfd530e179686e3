import { notify, notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useAppStore } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { accountWords } from '@/locales/account';
import { callApi } from '@/stores/api/call';
import { forgetLetters } from '@/stores/letters/forget';
import { deletionAwaited, signedOut } from '@/stores/slices/account';
import { draftsDiscarded } from '@/stores/slices/draft';

/** Signing out works offline too: the token is then destroyed without the server hearing of it. */
export function useEndSession(): { signOut(): Promise<void> } {
  const t = useWords(accountWords);
  const device = useDevice();
  const store = useAppStore();
  const { dispatch } = store;

  return {
    async signOut() {
      // This end of the session must not be taken for an unanswered deletion going through.
      dispatch(deletionAwaited(undefined));
      // Past RTK Query, which aborts its calls the moment the server's push ends the session.
      await callApi(device, { method: 'POST', url: '/auth/signout' });
      await device.session.clear();
      dispatch(signedOut());
      dispatch(draftsDiscarded());
      if (await forgetLetters(store, device)) notify(t('signedOut'));
      else notifyError(t('lettersLeft'));
    },
  };
}
