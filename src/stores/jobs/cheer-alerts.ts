/** Raises cheers as notifications, each once, whether the open app or the background check finds it. */
import type { Device } from '@/device';
import type { Cheer } from '@/lib/api/cheers';
import { stickerKey } from '@/lib/service/salute';
import type { Language } from '@/lib/words/define';
import { translator } from '@/lib/words/translate';
import { pushWords } from '@/locales/push';

import { savedSoldiers, selectActiveSoldier } from '../slices/soldiers';
import { readEntry } from '../storage/entries';

import { markKnown } from './newest-known';

type Services = Pick<Device, 'notifications' | 'storage' | 'vault'>;

const MOST_AT_ONCE = 5;

export const markCheerKnown = (services: Services, { id }: Cheer): Promise<boolean> =>
  markKnown(services, 'majung.newestCheer', id);

async function show(services: Services, cheer: Cheer, language: Language): Promise<boolean> {
  const t = translator(pushWords, language);
  const soldiers = await readEntry(services, 'soldiers', savedSoldiers);
  const soldier =
    'state' in soldiers ? selectActiveSoldier({ soldiers: soldiers.state }) : undefined;
  return services.notifications
    .show(
      { id: 'cheers', name: t('channel') },
      {
        id: `cheer-${cheer.id}`,
        title: t('cheer', { name: cheer.fromName }),
        body: cheer.text || t(stickerKey(cheer.stickerId, soldier)),
        opens: { path: '/cheers' },
      }
    )
    .catch(() => false);
}

/** For a cheer that has just been pushed. Answers whether the system showed it. */
export async function raiseCheer(
  services: Services,
  cheer: Cheer,
  language: Language
): Promise<boolean> {
  await markCheerKnown(services, cheer);
  return show(services, cheer, language);
}

/** For the inbox as fetched, newest first. */
export async function raiseNewCheers(
  services: Services,
  cheers: readonly Cheer[],
  language: Language
): Promise<void> {
  const unread = cheers.filter(({ read }) => !read).slice(0, MOST_AT_ONCE);
  for (const cheer of unread.reverse()) {
    if (await markCheerKnown(services, cheer)) await show(services, cheer, language);
  }
}
