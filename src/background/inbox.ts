/** Looks in the inbox while the app is closed, and raises the cheers, letters and comments that are new. */
import type { Device } from '@/device';
import type { Inbox } from '@/lib/api/cheers';
import type { Replies } from '@/lib/api/replies';
import { callApi } from '@/stores/api/call';
import { raiseNewCheers } from '@/stores/jobs/cheer-alerts';
import { raiseNewLetters } from '@/stores/jobs/letter-alerts';
import { raiseNewNotice } from '@/stores/jobs/notice-alerts';

import { storedLanguage } from './stored-language';

async function checkInbox(device: Device): Promise<boolean> {
  if (!(await device.session.read())) return true;
  const { data, error } = await callApi(device, { url: '/cheers' });
  if (error) return false;
  const language = await storedLanguage(device);
  await raiseNewCheers(device, (data as Inbox).items, language);
  const listed = (await callApi(device, { url: '/conversations' })).data;
  if (listed)
    await raiseNewLetters(device, (listed as Replies['GET /conversations']).items, language);
  await raiseNewNotice(device, language);
  return true;
}

export function checkInboxWhileClosed(device: Device): void {
  device.backgroundTasks?.repeat('inbox', () => checkInbox(device));
}
