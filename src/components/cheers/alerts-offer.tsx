/** Offers notifications where cheers are expected, and never asks the system unprompted. */
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { Notice } from '@/components/ui/states';
import type { NotificationPermission } from '@/device/notifications/types';
import { useDevice } from '@/hooks/use-device';
import { useWords } from '@/hooks/use-words';
import { cheerWords } from '@/locales/cheers';
import { commonWords } from '@/locales/common';
import { pushWords } from '@/locales/push';

export function AlertsOffer(): ReactNode {
  const t = useWords(cheerWords);
  const common = useWords(commonWords);
  const name = useWords(pushWords)('channel');
  const { notifications, links } = useDevice();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const look = (): void => void notifications.permission().then(setPermission);
    const returning = AppState.addEventListener('change', look);
    look();
    return () => returning.remove();
  }, [notifications]);

  if (permission === 'undecided') {
    const ask = (): Promise<void> => notifications.ask({ id: 'cheers', name }).then(setPermission);
    return (
      <Notice
        icon="notifications-outline"
        text={t('undecided')}
        action={{ label: t('allow'), onPress: ask }}
      />
    );
  }
  return (
    permission === 'denied' && (
      <Notice
        icon="notifications-off-outline"
        text={t('denied')}
        action={
          links.openSettings
            ? { label: common('openSettings'), onPress: links.openSettings }
            : undefined
        }
      />
    )
  );
}
