/** The user's choice of reminders, together with what the system allows. */
import { useState } from 'react';

import { useNotificationPermission } from '@/hooks/use-permission';
import { useSave } from '@/hooks/use-save';
import type { ReminderChoices } from '@/lib/reminders/choices';
import { planReminders, type Reminder } from '@/lib/reminders/plan';
import { reminderChannel } from '@/stores/jobs/reminder-schedule';
import { remindersChanged } from '@/stores/slices/reminders';
import type { WriteResult } from '@/stores/storage/status';

import { useReminderSources } from './use-reminder-sync';

interface Reminders {
  /** Chosen by the user and allowed by the system. */
  on: boolean;
  /** The system refuses, which its Settings can change. */
  blocked: boolean;
  choices: ReminderChoices;
  next: Reminder[];
  turn: (on: boolean) => Promise<void>;
  change: (choices: Partial<ReminderChoices>) => Promise<WriteResult>;
}

export function useReminders(): Reminders {
  const { seen, ask } = useNotificationPermission();
  const save = useSave();
  const sources = useReminderSources();
  const [asked, setAsked] = useState(false);

  const on = sources.choices.enabled && seen?.permission === 'granted';
  const change: Reminders['change'] = (choices) => save(remindersChanged(choices));
  return {
    on,
    // Android can refuse and still say that it may be asked again.
    blocked: asked ? seen?.permission !== 'granted' : seen?.permission === 'denied',
    choices: sources.choices,
    next: on ? planReminders(sources, seen.at) : [],
    change,
    async turn(enabled) {
      if (enabled) {
        await ask(reminderChannel(sources.language));
        setAsked(true);
      }
      // The wish is kept even when refused, so that allowing it in Settings is enough.
      await change({ enabled });
    },
  };
}
