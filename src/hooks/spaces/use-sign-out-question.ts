/** What signing out means for the shared dates on this device. */
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState } from 'react';

import { useEndSession } from '@/hooks/account/use-end-session';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { agreedTo } from '@/lib/spaces/offers';
import type { OutboxEntry } from '@/lib/spaces/state';
import { selectOwnSpaces } from '@/stores/slices/spaces';
import { spacesForgotten } from '@/stores/spaces/stop-sharing';

interface SignOutQuestion {
  /** Whether the account holds any dates that could be taken off the device. */
  hasDates: boolean;
  /** One for each record with an edit that the account does not have. */
  unsent: OutboxEntry[];
  keep: boolean;
  setKeep(keep: boolean): void;
  signOut(): Promise<void>;
}

export function useSignOutQuestion(): SignOutQuestion {
  const session = useEndSession();
  const save = useSave();
  const spaces = useAppSelector(selectOwnSpaces);
  const [keep, setKeep] = useState(true);
  const uid = spaces.find(agreedTo)?.uid;

  return {
    hasDates: Boolean(uid),
    unsent: spaces
      .flatMap(({ outbox }) => uniqBy(outbox, ({ key }) => key))
      .filter(({ key }) => key !== 'habits'),
    keep,
    setKeep,
    async signOut() {
      await session.signOut();
      if (uid && !keep) await save(spacesForgotten(uid));
    },
  };
}
