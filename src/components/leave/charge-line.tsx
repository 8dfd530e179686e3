/** What a leave is charged to, kept in sight above its Save button. */
import type { ReactNode } from 'react';

import { SaveNote } from '@/components/schedule/save-note';
import type { Charge } from '@/hooks/leave/use-charge';
import { useDrawsText } from '@/hooks/leave/use-draws-text';
import { useWords } from '@/hooks/use-words';
import { leaveWords } from '@/locales/leave';

export function ChargeLine({ charge, first }: { charge: Charge; first: boolean }): ReactNode {
  const t = useWords(leaveWords);
  const drawsText = useDrawsText();
  const { balance, draws, shortfalls } = charge;
  const [lacking] = shortfalls;
  const cost = draws ? drawsText(draws) : t('chargedTo', { kind: t(first ? 'first' : 'regular') });
  const after = lacking
    ? t(`lacking.${lacking.mistimed?.why ?? 'days'}`)
    : balance && t('totalLeft', { count: balance.total.left });

  return (
    <SaveNote
      testID="charge"
      icon={lacking ? undefined : 'ticket-outline'}
      text={after ? `${cost} · ${after}` : cost}
    />
  );
}
