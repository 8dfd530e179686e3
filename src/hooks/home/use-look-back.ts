import { useEvents } from '@/hooks/schedule/use-events';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { type LookBack, lookBack } from '@/lib/today/look-back';

/** The whole service of the soldier on screen, in a few numbers. */
export function useLookBack(): LookBack {
  const serving = useSoldier();
  const events = useEvents(serving);
  const calls = useAppSelector((state) => state.calls);
  const his = calls.filter(({ soldierId }) => soldierId === serving.soldier.id);
  return lookBack(serving.plan, events, his);
}
