import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { useZodForm } from '@/hooks/use-form';
import { useFailureText } from '@/hooks/use-online';
import { displayNameSchema } from '@/lib/api/account';
import { useChangeMeMutation } from '@/stores/api/account';

const nameSchema = z.object({ displayName: displayNameSchema });

interface NameForm {
  control: Control<{ displayName: string }>;
  sending: boolean;
  failure?: string;
  submit(): Promise<unknown>;
}

export function useNameForm(name: string, onSaved: () => void): NameForm {
  const failureText = useFailureText();
  const [changeMe, { error, isLoading }] = useChangeMeMutation();
  const { control, handleSubmit } = useZodForm(nameSchema, { displayName: name });
  const submit = handleSubmit(async (change) => (await changeMe(change)).error ?? onSaved());
  return { control, sending: isLoading, failure: error && failureText(error), submit };
}
