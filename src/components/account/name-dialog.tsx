import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormText } from '@/components/ui/form';
import { Notice } from '@/components/ui/states';
import { useZodForm } from '@/hooks/use-form';
import { useFailureText } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { DISPLAY_NAME_MAX, displayNameSchema } from '@/lib/api/account';
import { accountWords } from '@/locales/account';
import { commonWords } from '@/locales/common';
import { useChangeMeMutation } from '@/stores/api/account';

const nameSchema = z.object({ displayName: displayNameSchema });

export function NameDialog({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const t = useWords(accountWords);
  const common = useWords(commonWords);
  const failureText = useFailureText();
  const [changeMe, { error, isLoading }] = useChangeMeMutation();
  const { control, handleSubmit } = useZodForm(nameSchema, { displayName: name });
  const submit = handleSubmit(async (change) => (await changeMe(change)).error ?? onClose());

  return (
    <Dialog title={t('rename')} onClose={onClose}>
      <FormText
        control={control}
        name="displayName"
        label={t('name')}
        hint={t('name.hint')}
        limit={DISPLAY_NAME_MAX}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      {error && <Notice kind="error" text={failureText(error)} />}
      <Button kind="main" label={common('save')} busy={isLoading} onPress={submit} />
    </Dialog>
  );
}
