import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import { useSchemaForm } from '@/hooks/use-form';
import { useFailureText } from '@/hooks/use-online';
import { isGivenName } from '@/lib/account/names';
import { displayNameSchema } from '@/lib/api/account';
import { fieldProblem } from '@/lib/api/failure';
import { useChangeMeMutation } from '@/stores/api/account';

const nameSchema = v.object({
  displayName: v.pipe(
    displayNameSchema,
    v.check((name) => !isGivenName(name), 'givenName')
  ),
});

interface NameForm {
  control: Control<{ displayName: string }>;
  sending: boolean;
  failure?: string;
  submit(): Promise<unknown>;
}

export function useNameForm(name: string, onSaved?: () => void): NameForm {
  const failureText = useFailureText();
  const [changeMe, { error, isLoading }] = useChangeMeMutation();
  const { control, handleSubmit, setError } = useSchemaForm(nameSchema, { displayName: name });

  const submit = handleSubmit(async (change) => {
    const answer = await changeMe(change);
    const message = fieldProblem(answer.error, 'displayName');
    if (message) setError('displayName', { message });
    if (!answer.error) onSaved?.();
  });

  const failure = error && !fieldProblem(error, 'displayName') ? failureText(error) : undefined;
  return { control, sending: isLoading, failure, submit };
}
