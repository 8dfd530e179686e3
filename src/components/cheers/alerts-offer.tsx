/** Offers notifications where cheers are expected, and never asks the system unprompted. */
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/states';
import { useNotificationPermission, useSettingsAction } from '@/hooks/use-permission';
import { useWords } from '@/hooks/use-words';
import { cheerWords } from '@/locales/cheers';
import { pushWords } from '@/locales/push';

export function AlertsOffer(): ReactNode {
  const t = useWords(cheerWords);
  const name = useWords(pushWords)('channel');
  const { seen, ask } = useNotificationPermission();
  const toSettings = useSettingsAction();

  if (seen?.permission === 'undecided') {
    return (
      <Notice
        icon="notifications-outline"
        text={t('undecided')}
        action={{ label: t('allow'), onPress: () => ask({ id: 'cheers', name }) }}
      />
    );
  }
  return (
    seen?.permission === 'denied' && (
      <Notice icon="notifications-off-outline" text={t('denied')} action={toSettings} />
    )
  );
}
