/** Erases all that the app keeps on this device. It needs no network. */
import type { Device } from '@/device';
import { sliceOfKey } from '@/lib/saved/keys';
import type { Language } from '@/lib/words/define';

import { callApi } from '../api/call';
import { erasePostbox } from '../letters/postbox';
import { signedOut } from '../slices/account';
import type { AppStore } from '../store';

/** Tells the server where it can be reached, and does not wait for its answer. */
async function endSession({ network, session }: Device): Promise<void> {
  const token = await session.read().catch(() => null);
  await session.clear();
  if (!token) return;
  const ended = { ...session, read: async () => token, clear: async () => {} };
  void callApi({ network, session: ended }, { method: 'POST', url: '/auth/signout' });
}

async function eraseOtherEntries({ storage }: Device): Promise<void> {
  const keys = (await storage.keys()).filter((key) => key.startsWith('majung') && !sliceOfKey(key));
  if (keys.length) await storage.remove(keys);
}

async function eraseFiles({ media, documents }: Device): Promise<void> {
  await Promise.all((await media.list()).map(({ name }) => media.remove(name)));
  documents.eraseCopies();
}

/** Answers whether everything went, and never throws. The emptied widgets speak `language`. */
export async function eraseDevice(
  { dispatch, keeper }: Pick<AppStore, 'dispatch' | 'keeper'>,
  device: Device,
  language: Language
): Promise<boolean> {
  // The session goes first, so that nothing is fetched back into the emptied store.
  const session = await Promise.allSettled([endSession(device)]);
  dispatch(signedOut());
  // Records that stay need their key and their files.
  if (!(await keeper.wipe()).ok) return false;
  const rest = await Promise.allSettled([
    eraseOtherEntries(device),
    eraseFiles(device),
    erasePostbox(device),
    device.vault.forgetKey(),
    device.notifications.clear(),
    device.homeWidgets?.clear(language),
  ]);
  return [...session, ...rest].every(({ status }) => status === 'fulfilled');
}
