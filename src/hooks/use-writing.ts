import { useMemo } from 'react';

import { shareCountdown } from '@/lib/family/share';
import type { Writing } from '@/lib/family/standing';
import { selectUid } from '@/stores/account';
import { selectEventsOf } from '@/stores/events';
import { selectPublication } from '@/stores/family';
import { selectSoldiers } from '@/stores/soldiers';

import { useAppSelector } from './use-store';
import { useToday } from './use-today';

/** What this device has to say to the user's family link, if it ever published one. */
export function useWriting(): Writing {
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
