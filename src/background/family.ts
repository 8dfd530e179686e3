/** While the app is closed, sends its edits and brings others' to the widgets and reminders. */
import type { Device } from '@/device';
import { translator } from '@/lib/words/translate';
import { newsWords } from '@/locales/space-news';
import { refreshFollowed } from '@/stores/jobs/followed';
import { scheduleReminders } from '@/stores/jobs/reminder-schedule';
import { announcementsOf } from '@/stores/jobs/space-news';
import { syncSpaces } from '@/stores/jobs/space-sync';
import { selectUid } from '@/stores/slices/account';
import { storeOf } from '@/stores/store';

import { storedSource } from './widgets';

async function catchUp(device: Device): Promise<boolean> {
  const store = storeOf(device);
  // This waits its turn behind the first read.
  await store.keeper.flush();
  const before = store.getState();
  const failure = selectUid(before) && (await syncSpaces(store, device));
  const complete = (await refreshFollowed(store, device)) && !failure;
  const { soldiers, events, reminders: choices, spaces, storage } = store.getState();
  if (soldiers === before.soldiers && events === before.events && spaces === before.spaces)
    return complete;

  const source = await storedSource(device);
  const { language } = source;
  const name = translator(newsWords, language)('channel');
  for (const { soldierId, text } of announcementsOf(before.spaces.list, spaces.list, language)) {
    const opens = { path: '/changes', soldierId } as const;
    await device.notifications
      .show({ id: 'changes', name }, { id: `changes-${soldierId}`, title: name, body: text, opens })
      .catch(() => false);
  }
  await device.homeWidgets?.show(source);
  if (!storage.problems.events && !storage.problems.reminders) {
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
