import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { shareCountdown } from '@/lib/family/share';
import type { PublishedLink } from '@/lib/family/standing';
import { selectUid } from '@/stores/slices/account';
import { selectEventsOf } from '@/stores/slices/events';
import { selectPublication } from '@/stores/slices/family';
import { selectSoldiers } from '@/stores/slices/soldiers';

/** What this device has to say to the user's family link, if it ever published one. */
export function usePublishedLink(): PublishedLink {
  const uid = useAppSelector(selectUid);
  const saved = useAppSelector(selectPublication);
  const publication = saved && saved.uid === uid ? saved : undefined;
  const soldier = useAppSelector((state) =>
    selectSoldiers(state).find(({ id }) => id === publication?.soldierId)
  );
  const events = useAppSelector((state) => soldier && selectEventsOf(state, soldier.id));
  const today = useToday();
  return useMemo(
    () => ({
      publication,
      soldier,
      countdown:
        publication && soldier && events && shareCountdown(soldier, events, publication, today),
    }),
    [publication, soldier, events, today]
  );
}
