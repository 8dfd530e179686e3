import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form';
import { Notice } from '@/components/ui/states';
import { useNameForm } from '@/hooks/account/use-name-form';
import { useWords } from '@/hooks/use-words';
import { DISPLAY_NAME_MAX } from '@/lib/api/account';
import { accountWords } from '@/locales/account';

interface NameFormProps {
  name: string;
  /** The button's label. */
  action: string;
  onSaved?: () => void;
}

export function NameForm({ name, action, onSaved }: NameFormProps): ReactNode {
  const t = useWords(accountWords);
  const { control, sending, failure, submit } = useNameForm(name, onSaved);

  return (
    <>
      <FormText
        control={control}
        name="displayName"
        problems={accountWords}
        label={t('name')}
        hint={t('name.hint')}
        limit={DISPLAY_NAME_MAX}
        autoFocus
        returnKeyType="done"
      />
      {failure && <Notice kind="error" text={failure} />}
      <Button kind="main" label={action} busy={sending} onPress={submit} />
    </>
  );
}
