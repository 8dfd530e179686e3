import { type Href, router } from 'expo-router';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { type Matter, mattersOf } from '@/lib/spaces/matters';
import { selectUid } from '@/stores/slices/account';
import { soldierChosen } from '@/stores/slices/soldiers';

const SCREENS = {
  questions: '/changes',
  news: '/changes',
  arrived: '/match',
  offer: '/join',
  request: '/together',
  parted: '/together',
  signedOut: '/together',
} as const satisfies Record<Matter['kind'], Href>;

interface Matters {
  matters: Matter[];
  /** Brings its soldier on screen, and opens the place where it is settled. */
  open(matter: Matter): void;
}

export function useMatters(): Matters {
  const dispatch = useAppDispatch();
  const spaces = useAppSelector((state) => state.spaces);
  const uid = useAppSelector(selectUid);
  return {
    matters: mattersOf(spaces, uid),
    open({ kind, soldierId, code }) {
      if (soldierId) dispatch(soldierChosen(soldierId));
      router.push({ pathname: SCREENS[kind], params: code ? { code } : {} });
    },
  };
}
