import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import type { Balance } from '@/lib/leave/balance';
import type { LeaveKind } from '@/lib/leave/grant';
import { leaveWords } from '@/locales/leave';

interface OverdrawnProps {
  balance: Balance;
  kinds: readonly LeaveKind[];
  advice: string;
}

/** Warns of those among `kinds` that fall short. With no grants at all, no balance is being kept. */
export function Overdrawn({ balance, kinds, advice }: OverdrawnProps): ReactNode {
  const t = useWords(leaveWords);
  const lines = kinds
    .filter((kind) => balance.kinds[kind].short > 0)
    .map((kind) => t('short', { kind: t(kind), count: balance.kinds[kind].short }));
  if (!lines.length || !balance.unspent.size) return null;
  return <Notice kind="warning" text={[...lines, advice].join(' ')} />;
}
