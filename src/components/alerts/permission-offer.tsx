/** Offers notifications where they are expected, and never asks the system unprompted. */
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/states';
import type { Channel } from '@/device/notifications/types';
import { useNotificationPermission, useSettingsAction } from '@/hooks/use-permission';

interface PermissionOfferProps {
  channel: Channel;
  words: Record<'undecided' | 'allow' | 'denied', string>;
}

export function PermissionOffer({ channel, words }: PermissionOfferProps): ReactNode {
  const { seen, ask } = useNotificationPermission();
  const toSettings = useSettingsAction();

  if (seen?.permission === 'undecided') {
    const action = { label: words.allow, onPress: () => ask(channel) };
    return <Notice icon="notifications-outline" text={words.undecided} action={action} />;
  }
  return (
    seen?.permission === 'denied' && (
      <Notice icon="notifications-off-outline" text={words.denied} action={toSettings} />
    )
  );
}
