import { SESSION_KEY } from '../../src/device/session/types';
import { withSoldier } from '../helpers/soldiers';
import { openApp } from './app';

/** Like `openApp`, in a browser where `account` (from `createAccount`) has signed in before. */
export async function openSignedIn(
  page,
  account,
  path = '/',
  { saved = withSoldier(), ...rest } = {}
) {
  await page.addInitScript(
    ([key, token]) => {
      if (!location.origin.startsWith('http') || localStorage.getItem('signed in once')) return;
      localStorage.setItem('signed in once', 'yes');
      localStorage.setItem(key, token);
    },
    [SESSION_KEY, account.token]
  );
  const { body: me } = await account.get('/me');
  await openApp(page, path, { saved: { ...saved, account: { me } }, ...rest });
}
