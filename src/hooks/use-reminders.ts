/** The user's choice of reminders, together with what the system allows. */
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { NotificationPermission } from '@/device/notifications/types';
import type { ReminderChoices } from '@/lib/reminders/choices';
import { planReminders, type Reminder } from '@/lib/reminders/plan';
import { reminderChannel } from '@/stores/reminder-schedule';
import { remindersChanged } from '@/stores/reminders';

import { useDevice } from './use-device';
import { useReminderSources } from './use-reminder-sync';
import { useSave } from './use-save';

const PREVIEWED = 5;

interface Reminders {
  /** Chosen by the user and allowed by the system. */
  on: boolean;
  /** The system refuses, which its Settings can change. */
  blocked: boolean;
  choices: ReminderChoices;
  next: Reminder[];
  turn: (on: boolean) => Promise<void>;
  change: (choices: Partial<ReminderChoices>) => Promise<boolean>;
}

export function useReminders(): Reminders {
  const { notifications } = useDevice();
  const save = useSave();
  const sources = useReminderSources();
  const [asked, setAsked] = useState(false);
  const [seen, setSeen] = useState<{ permission: NotificationPermission; at: Date }>();

  useEffect(() => {
    const look = async (): Promise<void> =>
      setSeen({ permission: await notifications.permission(), at: new Date() });
    void look();
    const returning = AppState.addEventListener('change', look);
    return () => returning.remove();
  }, [notifications]);

  const on = sources.choices.enabled && seen?.permission === 'granted';
  const change: Reminders['change'] = (choices) => save(remindersChanged(choices));
  return {
    on,
    // Android can refuse and still say that it may be asked again.
    blocked: asked ? seen?.permission !== 'granted' : seen?.permission === 'denied',
    choices: sources.choices,
    next: on ? planReminders(sources, seen.at, PREVIEWED) : [],
    change,
    async turn(enabled) {
      if (enabled) {
        const permission = await notifications.ask(reminderChannel(sources.language));
        setSeen({ permission, at: new Date() });
        setAsked(true);
      }
      // The wish is kept even when refused, so that allowing it in Settings is enough.
      await change({ enabled });
    },
  };
}
