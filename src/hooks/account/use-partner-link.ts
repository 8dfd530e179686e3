/** The steps of linking with a partner. */
import { type Control, useFormState } from 'react-hook-form';

import { useSchemaForm } from '@/hooks/use-form';
import { useFailureText, useSend } from '@/hooks/use-online';
import { linkSchema } from '@/lib/api/partner';
import { type PartnerStep, useChangePartnerMutation } from '@/stores/api/partner';

export function usePartnerStep(): (step: PartnerStep) => Promise<unknown> {
  const send = useSend();
  const [change] = useChangePartnerMutation();
  return (step) => send(change(step));
}

interface LinkRequest {
  control: Control<{ code: string }>;
  isSubmitting: boolean;
  failure?: string;
  submit(): Promise<unknown>;
}

export function useLinkRequest(): LinkRequest {
  const failureText = useFailureText();
  const [change, { error }] = useChangePartnerMutation();
  const { control, handleSubmit } = useSchemaForm(linkSchema, { code: '' });
  const { isSubmitting } = useFormState({ control });
  const submit = handleSubmit(({ code }) => change({ step: 'link', code }));
  return { control, isSubmitting, failure: error && failureText(error), submit };
}
