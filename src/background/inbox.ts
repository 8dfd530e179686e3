/** Looks in the inbox while the app is closed, and raises the cheers that are new. */
import type { Device } from '@/device';
import type { Inbox } from '@/lib/api/cheers';
import { callApi } from '@/stores/api/call';
import { isNewCheer, markCheerKnown, showCheer } from '@/stores/cheer-alerts';

import { storedLanguage } from './stored-language';

const MOST_AT_ONCE = 5;

async function checkInbox(device: Device): Promise<boolean> {
  if (!(await device.session.read())) return true;
  const { data, error } = await callApi(device, { url: '/cheers' });
  if (error) return false;

  const language = await storedLanguage(device);
  const unread = (data as Inbox).items.filter(({ read }) => !read).slice(0, MOST_AT_ONCE);
  for (const cheer of unread.reverse()) {
    if (!(await isNewCheer(device.storage, cheer))) continue;
    await showCheer(device.notifications, cheer, language);
    await markCheerKnown(device.storage, cheer);
  }
  return true;
}

export function checkInboxWhileClosed(device: Device): void {
  device.backgroundTasks?.repeat('inbox', () => checkInbox(device));
}
