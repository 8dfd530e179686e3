/** Hands the planned reminders to the system. It needs no store, so a background task can too. */
import type { Channel, Notifications } from '@/device/notifications/types';
import { planReminders, type ReminderSources } from '@/lib/reminders/plan';
import { reminderWords } from '@/lib/reminders/words';
import type { Language } from '@/lib/words/define';
import { translator } from '@/lib/words/translate';

export function reminderChannel(language: Language): Channel {
  return { id: 'reminders', name: translator(reminderWords, language)('channel') };
}

let newest: ReminderSources | undefined;

export async function scheduleReminders(
  notifications: Notifications,
  sources: ReminderSources
): Promise<void> {
  if (!notifications.canSchedule) return;
  newest = sources;
  const allowed = (await notifications.permission()) === 'granted';
  // A later edit may have overtaken this one while the system answered.
  if (newest !== sources) return;
  const reminders = allowed ? planReminders(sources, new Date()) : [];
  await notifications.replaceScheduled(
    reminderChannel(sources.language),
    reminders.map(({ soldierId, ...reminder }) => ({
      ...reminder,
      opens: { path: '/timeline', soldierId },
    }))
  );
}
