import { useWords } from '@/hooks/use-words';
import type { Draws } from '@/lib/leave/charges';
import { LEAVE_KINDS } from '@/lib/leave/grant';
import { leaveWords } from '@/locales/leave';

/** `정기(연가) 3일 + 포상 2일`, or `차감 없음`. */
export function useDrawsText(): (draws?: Draws) => string {
  const t = useWords(leaveWords);
  return (draws = {}) =>
    LEAVE_KINDS.flatMap((kind) => {
      const count = draws[kind];
      return count ? t('drawn', { kind: t(kind), count }) : [];
    }).join(' + ') || t('free');
}
