import type { ReactNode } from 'react';

import { PermissionOffer } from '@/components/alerts/permission-offer';
import { useWords } from '@/hooks/use-words';
import { cheerWords } from '@/locales/cheers';
import { pushWords } from '@/locales/push';

export function AlertsOffer(): ReactNode {
  const t = useWords(cheerWords);
  const name = useWords(pushWords)('channel');
  const words = { undecided: t('undecided'), allow: t('allow'), denied: t('denied') };
  return <PermissionOffer channel={{ id: 'cheers', name }} words={words} />;
}
