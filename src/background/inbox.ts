/** Looks in the inbox while the app is closed, and raises the cheers that are new. */
import type { Device } from '@/device';
import type { Inbox } from '@/lib/api/cheers';
import { callApi } from '@/stores/api/call';
import { raiseNewCheers } from '@/stores/jobs/cheer-alerts';

import { storedLanguage } from './stored-language';

async function checkInbox(device: Device): Promise<boolean> {
  if (!(await device.session.read())) return true;
  const { data, error } = await callApi(device, { url: '/cheers' });
  if (error) return false;
  await raiseNewCheers(device, (data as Inbox).items, await storedLanguage(device));
  return true;
}

export function checkInboxWhileClosed(device: Device): void {
  device.backgroundTasks?.repeat('inbox', () => checkInbox(device));
}
