/** The two forms of signing in by a mailed code. */
import { useEffect, useEffectEvent } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { notify } from '@/hooks/notify';
import { useSchemaForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { useAppSelector } from '@/hooks/use-store';
import { useLanguage, useWords } from '@/hooks/use-words';
import { verifySchema } from '@/lib/api/account';
import { fieldProblem } from '@/lib/api/failure';
import { signInWords } from '@/locales/sign-in';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/stores/api/account';

const emailStep = v.pick(verifySchema, ['email']);
const codeStep = v.pick(verifySchema, ['code']);

interface Step<Fields extends object> {
  control: Control<Fields>;
  isSubmitting: boolean;
  submit(): Promise<unknown>;
}

export function useEmailStep(
  email: string,
  onSent: (to: string) => void
): Step<{ email: string }> & { skipSending(): Promise<unknown> } {
  const language = useLanguage();
  const send = useSend();
  const [requestCode] = useRequestCodeMutation();
  const { control, handleSubmit, setError } = useSchemaForm(emailStep, { email });
  const { isSubmitting } = useFormState({ control });

  const submit = handleSubmit(async (typed) => {
    const call = requestCode({ ...typed, language });
    const message = fieldProblem((await call).error, 'email');
    if (message) setError('email', { message });
    else if (await send(call)) onSent(typed.email);
  });
  const skipSending = handleSubmit((typed) => onSent(typed.email));
  return { control, isSubmitting, submit, skipSending };
}

export function useCodeStep(
  email: string,
  onResent: (to: string) => void
): Step<{ code: string }> & { resend(): Promise<void> } {
  const t = useWords(signInWords);
  const language = useLanguage();
  const send = useSend();
  const attempt = useAppSelector((state) => state.account.awaitedCode?.attempt);
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const { control, handleSubmit, setError, reset } = useSchemaForm(codeStep, { code: '' });
  const { isSubmitting } = useFormState({ control });

  const submit = handleSubmit(async ({ code }) => {
    const call = verifyCode({ email, code, language, attempt });
    if ((await call).error?.code === 'wrongCode') setError('code', { message: 'wrongCode' });
    else await send(call);
  });

  // A code that is complete goes by itself, whether typed, pasted or filled in by the system.
  const typed = v.safeParse(codeStep, { code: useWatch({ control, name: 'code' }) });
  const complete = typed.success ? typed.output.code : undefined;
  const submitOnce = useEffectEvent(() => void (isSubmitting || submit()));
  useEffect(() => {
    if (complete) submitOnce();
  }, [complete]);

  async function resend(): Promise<void> {
    if (!(await send(requestCode({ email, language })))) return;
    onResent(email);
    reset();
    notify(t('resent'));
  }

  return { control, isSubmitting, submit, resend };
}
