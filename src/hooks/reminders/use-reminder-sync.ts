/** Keeps the phone's waiting reminders in step with what is saved. */
import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { notifyError } from '@/hooks/notify';
import { onReturn } from '@/hooks/on-return';
import { useDevice } from '@/hooks/use-device';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { ReminderSources } from '@/lib/reminders/plan';
import { reminderWords } from '@/lib/reminders/words';
import { scheduleReminders } from '@/stores/jobs/reminder-schedule';
import { selectSoldiers, soldierChosen } from '@/stores/slices/soldiers';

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
  useNotificationTaps();

  useEffect(() => {
    const sync = (): void =>
      void scheduleReminders(notifications, sources).catch(() => notifyError(t('notSet')));
    sync();
    // While the app was away, reminders have rung, and the permission or time zone may have changed.
    return onReturn(sync);
  }, [notifications, sources, t]);
}
