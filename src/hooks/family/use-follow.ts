import { randomUUID } from 'expo-crypto';

import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import type { Countdown } from '@/lib/api/family';
import { MAX_SOLDIERS } from '@/lib/service/soldier';
import type { Version } from '@/lib/words/define';
import { countdownReceived } from '@/stores/jobs/followed';
import { selectFollowEnded } from '@/stores/slices/family';
import { selectSoldiers, soldierChosen } from '@/stores/slices/soldiers';

interface Follow {
  already: boolean;
  /** There is no room for another soldier. */
  full: boolean;
  follow: (version: Version) => Promise<boolean>;
}

/** A new link for a man whose old one ended takes its place, so his widgets and notes stay with him. */
export function useFollow(token: string | undefined, countdown: Countdown | undefined): Follow {
  const save = useSave();
  const soldiers = useAppSelector(selectSoldiers);
  const same = token ? soldiers.find(({ followedToken }) => followedToken === token) : undefined;
  const cutOff = useAppSelector((state) =>
    soldiers.find(
      (each) =>
        selectFollowEnded(state, each) &&
        each.nickname === countdown?.soldier.nickname &&
        each.enlistmentDate === countdown.soldier.enlistmentDate
    )
  );
  const known = same ?? cutOff;

  return {
    already: Boolean(same),
    full: !known && soldiers.length >= MAX_SOLDIERS,
    async follow(version) {
      if (!countdown) return false;
      const id = known?.id ?? randomUUID();
      const { ok } = await save(
        ...countdownReceived({ id, version, followedToken: token }, countdown),
        soldierChosen(id)
      );
      return ok;
    },
  };
}
