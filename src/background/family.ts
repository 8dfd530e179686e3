/** Brings a followed soldier's new dates to the widgets and reminders while the app is closed. */
import type { Device } from '@/device';
import { refreshFollowed } from '@/stores/jobs/followed';
import { scheduleReminders } from '@/stores/jobs/reminder-schedule';
import { savedSoldiers } from '@/stores/slices/soldiers';
import { readEntry } from '@/stores/storage/entries';
import { storeOf } from '@/stores/store';

import { storedSource } from './widgets';

async function catchUp(device: Device): Promise<boolean> {
  const stored = await readEntry(device, 'soldiers', savedSoldiers);
  if (!('state' in stored) || !stored.state.list.some((each) => each.followedToken)) return true;

  const store = storeOf(device);
  // This waits its turn behind the first read.
  await store.keeper.flush();
  const before = store.getState();
  const complete = await refreshFollowed(store, device);
  const { soldiers, events, reminders: choices, storage } = store.getState();
  if (soldiers === before.soldiers && events === before.events) return complete;

  const source = await storedSource(device);
  await device.homeWidgets?.show(source);
  if (!storage.problems.events && !storage.problems.reminders) {
    const { language } = source;
    await scheduleReminders(device.notifications, {
      soldiers: soldiers.list,
      events,
      choices,
      language,
    });
  }
  return complete;
}

export function followWhileClosed(device: Device): void {
  device.backgroundTasks?.repeat('family', () => catchUp(device));
}
