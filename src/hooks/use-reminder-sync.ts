/** Keeps the phone's waiting reminders in step with what is saved. */
import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import type { Channel } from '@/device/notifications/types';
import { planReminders, type ReminderSources } from '@/lib/reminders/plan';
import { reminderWords } from '@/lib/reminders/words';
import { selectSoldiers, soldierChosen } from '@/stores/soldiers';

import { notifyError } from './notify';
import { useDevice } from './use-device';
import { useAppDispatch, useAppSelector } from './use-store';
import { useBlockingParts } from './use-unreadable';
import { useLanguage, useWords } from './use-words';

export function useReminderSources(): ReminderSources {
  const soldiers = useAppSelector(selectSoldiers);
  const events = useAppSelector((state) => state.events);
  const choices = useAppSelector((state) => state.reminders);
  const language = useLanguage();
  return useMemo(
    () => ({ soldiers, events, choices, language }),
    [soldiers, events, choices, language]
  );
}

export function useReminderChannel(): Channel {
  const t = useWords(reminderWords);
  return useMemo(() => ({ id: 'reminders', name: t('channel') }), [t]);
}

/** A tap on any notification, a cheer's too, opens the screen and the soldier that it is about. */
function useNotificationTaps(): void {
  const { notifications } = useDevice();
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      notifications.onOpen(({ path, soldierId }) => {
        if (soldierId) dispatch(soldierChosen(soldierId));
        router.navigate(path);
      }),
    [notifications, dispatch]
  );
}

export function useReminderSync(): void {
  const { notifications } = useDevice();
  const t = useWords(reminderWords);
  const sources = useReminderSources();
  const channel = useReminderChannel();
  // State that could not be read looks empty, which is no reason to cancel anything.
  const readable = useBlockingParts().length === 0;
  useNotificationTaps();

  useEffect(() => {
    if (!notifications.canSchedule || !readable) return;
    let current = true;

    async function schedule(): Promise<void> {
      const allowed = (await notifications.permission()) === 'granted';
      if (!current) return;
      const messages = (allowed ? planReminders(sources, new Date()) : []).map(
        ({ soldierId, ...reminder }) => ({
          ...reminder,
          opens: { path: '/timeline' as const, soldierId },
        })
      );
      await notifications.replaceScheduled(channel, messages);
    }
    const sync = (): void => void schedule().catch(() => notifyError(t('notSet')));

    sync();
    // While the app was away, reminders have rung, and the permission or time zone may have changed.
    const returning = AppState.addEventListener('change', (state) => state === 'active' && sync());
    return () => {
      current = false;
      returning.remove();
    };
  }, [notifications, readable, sources, channel, t]);
}
