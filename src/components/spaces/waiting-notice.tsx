import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/states';
import { useOpenings } from '@/hooks/spaces/use-openings';
import { useAccount } from '@/hooks/use-account';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { joinWords } from '@/locales/join';

/** The user's requests to join that no owner has answered yet. */
export function WaitingNotices(): ReactNode {
  const t = useWords(joinWords);
  const me = useAccount();
  const waiting = useAppSelector((state) => state.spaces.waiting);
  const { withdrawRequest } = useOpenings();
  if (!me) return null;
  return waiting.map(({ id }) => (
    <Notice
      key={id}
      icon="hourglass-outline"
      text={t('waiting')}
      action={{ label: t('withdraw'), onPress: () => withdrawRequest(id, me.uid) }}
    />
  ));
}
