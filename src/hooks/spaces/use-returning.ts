/** Fetches the account's spaces onto a new device, and opens Home if any has a soldier. */
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useOnline } from '@/hooks/use-online';
import type { Remote } from '@/hooks/use-remote';
import { useAppSelector } from '@/hooks/use-store';
import type { Outcome } from '@/stores/api/call';
import { selectUid } from '@/stores/slices/account';
import { selectOwnSpaces } from '@/stores/slices/spaces';

import { useSpaceCalls } from './use-space-calls';

export function useReturning(): Remote<null> {
  const calls = useSpaceCalls();
  const online = useOnline();
  const uid = useAppSelector(selectUid);
  const found = useAppSelector(selectOwnSpaces).length > 0;
  const [outcome, setOutcome] = useState<Outcome<null>>();

  useEffect(() => {
    if (uid && online) void calls.sync().then(setOutcome);
  }, [calls, uid, online]);

  useEffect(() => {
    if (found) router.dismissTo('/');
  }, [found]);

  return {
    data: found ? undefined : outcome?.data,
    error: outcome?.error,
    fetchedAt: undefined,
    fetching: online && !outcome,
    refetch: () => calls.sync().then(setOutcome),
  };
}
