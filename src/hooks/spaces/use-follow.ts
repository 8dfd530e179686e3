/** Following a family link. A soldier who is here already becomes the one who is followed. */
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Remote } from '@/hooks/use-remote';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useVersion } from '@/hooks/use-words';
import type { Countdown } from '@/lib/api/family';
import { MAX_SOLDIERS, type Soldier } from '@/lib/service/soldier';
import { isSurelyHim, likeliest } from '@/lib/spaces/same-soldier';
import type { Version } from '@/lib/words/define';
import { countdownReceived } from '@/stores/jobs/followed';
import { selectSoldiers, soldierChosen } from '@/stores/slices/soldiers';

import { useSpace } from './use-space';
import { useCountdown } from './use-space-reads';

export interface Follow {
  remote: Remote<Countdown>;
  /** The soldier on this device whom the link seems to be about. */
  likely?: Soldier;
  isHim: boolean;
  setIsHim(isHim: boolean): void;
  /** He is kept up to date here already, by this link or by a space. */
  already?: 'link' | 'space';
  /** There is no room for another soldier. */
  full: boolean;
  version: Version;
  setVersion(version: Version): void;
  follow(): Promise<void>;
}

export function useFollow(followedToken: string | undefined): Follow {
  const save = useSave();
  const remote = useCountdown(followedToken);
  const soldiers = useAppSelector(selectSoldiers);
  const [version, setVersion] = useState(useVersion() ?? 'parent');
  const [answer, setIsHim] = useState<boolean>();
  const [followed, setFollowed] = useState(false);

  const countdown = remote.data;
  const him = countdown && { ...countdown.soldier, followedToken };
  const likely = him && likeliest(him, soldiers);
  const byThisLink = Boolean(likely) && likely?.followedToken === followedToken;
  const isHim = Boolean(him && likely && (byThisLink || (answer ?? isSurelyHim(him, likely))));
  const inSpace = Boolean(useSpace(likely?.id ?? '')) && isHim;

  // Home is closed until there is a soldier, so it can be opened only after the render that has one.
  useEffect(() => {
    if (followed) router.dismissTo('/');
  }, [followed]);

  return {
    remote,
    likely,
    isHim,
    setIsHim,
    already: inSpace ? 'space' : byThisLink ? 'link' : undefined,
    full: !isHim && soldiers.length >= MAX_SOLDIERS,
    version,
    setVersion,

    async follow() {
      if (!countdown) return;
      const id = isHim && likely ? likely.id : randomUUID();
      const { ok } = await save((latest) => {
        const known = selectSoldiers(latest).find((each) => each.id === id);
        const follower = { id, version, ...known, followedToken };
        return inSpace ? [] : countdownReceived(latest, follower, countdown);
      }, soldierChosen(id));
      setFollowed(ok);
    },
  };
}
