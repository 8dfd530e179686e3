/** What the system allows, and the way to change a refusal. */
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Channel, NotificationPermission } from '@/device/notifications/types';
import { commonWords } from '@/locales/common';

import { useDevice } from './use-device';
import { useWords } from './use-words';

interface WatchedPermission {
  /** Absent until the system has answered. */
  seen?: { permission: NotificationPermission; at: Date };
  ask: (channel: Channel) => Promise<void>;
}

/** Looks again when the user comes back, perhaps from the system's Settings. */
export function useNotificationPermission(): WatchedPermission {
  const { notifications } = useDevice();
  const [seen, setSeen] = useState<WatchedPermission['seen']>();

  useEffect(() => {
    const look = async (): Promise<void> =>
      setSeen({ permission: await notifications.permission(), at: new Date() });
    void look();
    const returning = AppState.addEventListener('change', look);
    return () => returning.remove();
  }, [notifications]);

  return {
    seen,
    ask: async (channel) =>
      setSeen({ permission: await notifications.ask(channel), at: new Date() }),
  };
}

/** A notice's "Open Settings", on a device that has them. */
export function useSettingsAction(): { label: string; onPress: () => unknown } | undefined {
  const t = useWords(commonWords);
  const { openSettings } = useDevice().links;
  return openSettings ? { label: t('openSettings'), onPress: openSettings } : undefined;
}
