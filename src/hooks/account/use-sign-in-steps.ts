/** Where a sign-in stands: the address, then its code, then a name if the account has none yet. */
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { notify } from '@/hooks/notify';
import { useCloseWhenDone } from '@/hooks/use-close-when-done';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { isGivenName } from '@/lib/account/names';
import { CODE_MINUTES } from '@/lib/api/account';
import { signInWords } from '@/locales/sign-in';
import { codeAwaited, signInClosed } from '@/stores/slices/account';

interface SignInSteps {
  /** `already` is a screen that was opened by someone with nothing left to do on it. */
  step: 'email' | 'code' | 'name' | 'done' | 'already';
  email: string;
  toCode(email: string): void;
  toEmail(): void;
}

export function useSignInSteps(): SignInSteps {
  const t = useWords(signInWords);
  const dispatch = useAppDispatch();
  const { me, awaitedCode, errand } = useAppSelector((state) => state.account);
  const close = useCloseWhenDone(errand?.from ?? '/account');
  const [{ email, sent }, setAddress] = useState(() =>
    awaitedCode && Date.now() < awaitedCode.until
      ? { email: awaitedCode.email, sent: true }
      : { email: '', sent: false }
  );
  const named = me !== null && !isGivenName(me.displayName);
  const [already, setAlready] = useState(named);
  if (already && !named) setAlready(false);
  const done = named && !already;

  const finish = useEffectEvent(() => {
    notify(t('welcome', { name: me?.displayName ?? '' }));
    close();
  });
  useEffect(() => {
    if (done) finish();
  }, [done]);
  useEffect(() => () => void dispatch(signInClosed(Date.now())), [dispatch]);

  const signedInStep = done ? 'done' : already ? 'already' : 'name';
  return {
    step: me ? signedInStep : sent ? 'code' : 'email',
    email: me?.email ?? email,
    toCode(to) {
      setAddress({ email: to, sent: true });
      const attempt = awaitedCode?.attempt ?? randomUUID();
      dispatch(codeAwaited({ email: to, attempt, until: Date.now() + CODE_MINUTES * 60_000 }));
    },
    toEmail() {
      setAddress({ email, sent: false });
      dispatch(codeAwaited(undefined));
    },
  };
}
