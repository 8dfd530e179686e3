/** The way to the sign-in screen. What was asked for goes on afterwards, across a reload too. */
import { Link, router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';

import { useAppSelector, useAppStore } from '@/hooks/use-store';
import type { Errand } from '@/lib/account/state';
import { errandEnded, selectDueErrand, selectUid, signInOpened } from '@/stores/slices/account';

/** Opens sign-in, which comes back to this screen. */
export function useOpenSignIn(): (asked?: Errand['asked']) => void {
  const { dispatch } = useAppStore();
  const pathname = `/${useRoute().name.replace(/\/?index$/, '')}`;
  const params = useLocalSearchParams();
  return (asked) => {
    const from = Link.resolveHref({ pathname, params });
    dispatch(signInOpened({ from, asked, now: Date.now() }));
    router.push('/sign-in');
  };
}

/**
 * Gives `action` as something that needs an account: it runs at once, or after signing in.
 * Signing in may draw the screen anew, so `name` says which action it was, as in `score/dig`.
 */
export function useSignInFirst<Details extends string[]>(
  name: string,
  action: (...details: Details) => unknown
): (...details: Details) => unknown {
  const { dispatch, getState } = useAppStore();
  const openSignIn = useOpenSignIn();
  const due = useAppSelector((state) => selectDueErrand(state, name));

  useFocusEffect(() => {
    // From the store, since another control of the same name may just have taken it.
    if (!due?.asked || !selectDueErrand(getState(), name)) return;
    dispatch(errandEnded());
    if (Date.now() < due.until) void action(...(due.asked.details as Details));
  });

  return (...details) => {
    if (selectUid(getState())) return action(...details);
    // A press hands over its event, which is no detail.
    return openSignIn({ name, details: details.filter((each) => typeof each === 'string') });
  };
}
