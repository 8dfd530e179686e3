/** The two steps of signing in by a mailed code. */
import { useEffect, useEffectEvent } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import { notify } from '@/hooks/notify';
import { useCloseWhenDone } from '@/hooks/use-close-when-done';
import { useZodForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { useLanguage, useWords } from '@/hooks/use-words';
import { verifySchema } from '@/lib/api/account';
import { signInWords } from '@/locales/sign-in';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/stores/api/account';

const emailStep = verifySchema.pick({ email: true });
const codeStep = verifySchema.pick({ code: true });

function useRequestCode(): (email: string) => Promise<boolean> {
  const language = useLanguage();
  const send = useSend();
  const [requestCode] = useRequestCodeMutation();
  return async (email) => Boolean(await send(requestCode({ email, language })));
}

interface Step<Fields extends object> {
  control: Control<Fields>;
  isSubmitting: boolean;
  submit(): Promise<unknown>;
}

export function useEmailStep(email: string, onSent: (to: string) => void): Step<{ email: string }> {
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useZodForm(emailStep, { email });
  const { isSubmitting } = useFormState({ control });
  const submit = handleSubmit(
    async (typed) => (await requestCode(typed.email)) && onSent(typed.email)
  );
  return { control, isSubmitting, submit };
}

export function useCodeStep(email: string): Step<{ code: string }> & { resend(): Promise<void> } {
  const t = useWords(signInWords);
  const language = useLanguage();
  const send = useSend();
  const requestCode = useRequestCode();
  const close = useCloseWhenDone('/account');
  const [verifyCode] = useVerifyCodeMutation();
  const { control, handleSubmit, setError, reset } = useZodForm(codeStep, { code: '' });
  const { isSubmitting } = useFormState({ control });

  const submit = handleSubmit(async ({ code }) => {
    const call = verifyCode({ email, code, language });
    if ((await call).error?.code === 'wrongCode') return setError('code', { message: 'wrongCode' });
    const sent = await send(call);
    if (!sent) return;
    notify(t('welcome', { name: sent.data.displayName }));
    close();
  });

  // A code that is complete goes by itself, whether typed, pasted or filled in by the system.
  const complete = codeStep.safeParse({ code: useWatch({ control, name: 'code' }) }).data?.code;
  const submitOnce = useEffectEvent(() => void (isSubmitting || submit()));
  useEffect(() => {
    if (complete) submitOnce();
  }, [complete]);

  async function resend(): Promise<void> {
    if (!(await requestCode(email))) return;
    reset();
    notify(t('resent'));
  }

  return { control, isSubmitting, submit, resend };
}
