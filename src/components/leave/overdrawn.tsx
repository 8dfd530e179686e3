import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import { formatDotted } from '@/lib/dates/format';
import type { Shortfall } from '@/lib/leave/balance';
import { LEAVE_KINDS } from '@/lib/leave/grant';
import { sum } from '@/lib/numbers';
import { leaveWords } from '@/locales/leave';

interface OverdrawnProps {
  shortfalls: readonly Shortfall[];
  advice: string;
}

/** One message for each kind that falls short: the date that is in the way, or else by how much. */
export function Overdrawn({ shortfalls, advice }: OverdrawnProps): ReactNode {
  const t = useWords(leaveWords);
  const lines = LEAVE_KINDS.flatMap((name) => {
    const kind = t(name);
    const own = shortfalls.filter((each) => each.kind === name);
    const { mistimed, leave } = own.find((each) => each.mistimed) ?? {};
    if (mistimed && leave) {
      const days = { day: formatDotted(mistimed.day), start: formatDotted(leave.start) };
      return t(`mistimed.${mistimed.why}`, { kind, ...days });
    }
    return own.length ? t('short', { kind, count: sum(own.map(({ days }) => days)) }) : [];
  });
  return lines.length > 0 && <Notice kind="warning" text={[...lines, advice].join(' ')} />;
}
