/** Raises cheers as notifications, each once, whether the open app or the background check finds it. */
import type { Notifications } from '@/device/notifications/types';
import type { Storage } from '@/device/storage/types';
import type { Cheer } from '@/lib/api/cheers';
import type { Language } from '@/lib/words/define';
import { translator } from '@/lib/words/translate';
import { pushWords } from '@/locales/push';

// Not a slice: the background check writes it too, and only the store may write a slice.
const NEWEST_KNOWN = 'majung.newestCheer';

export async function isNewCheer(storage: Storage, cheer: Cheer): Promise<boolean> {
  return Number(cheer.id) > Number(await storage.read(NEWEST_KNOWN));
}

/** If this cannot be stored, the worst that follows is a second notification. */
export async function markCheerKnown(storage: Storage, cheer: Cheer): Promise<void> {
  const isNew = await isNewCheer(storage, cheer).catch(() => false);
  if (isNew) await storage.write([[NEWEST_KNOWN, cheer.id]]).catch(() => {});
}

/** Answers whether the system showed it. */
export function showCheer(
  notifications: Notifications,
  cheer: Cheer,
  language: Language
): Promise<boolean> {
  const t = translator(pushWords, language);
  return notifications.show(
    { id: 'cheers', name: t('channel') },
    {
      id: `cheer-${cheer.id}`,
      title: t('cheer', { name: cheer.fromName }),
      body: cheer.text || t(cheer.stickerId),
      opens: { path: '/cheers' },
    }
  );
}
