import { useAppSelector } from '@/hooks/use-store';
import type { Listed } from '@/lib/letters/state';
import type { Serving } from '@/lib/schedule/entry';
import { planService } from '@/lib/service';
import { selectSoldiers } from '@/stores/slices/soldiers';
import { selectOwnSpaces } from '@/stores/slices/spaces';

/** The soldier whose space a conversation is in, if he is on this device. */
export function useServing({ spaceId }: Listed): Serving | undefined {
  const soldier = useAppSelector((state) => {
    const space = selectOwnSpaces(state).find(({ id }) => id === spaceId);
    return selectSoldiers(state).find(({ id }) => id === space?.soldierId);
  });
  return soldier && { soldier, plan: planService(soldier) };
}
