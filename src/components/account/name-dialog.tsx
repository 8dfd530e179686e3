import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormText } from '@/components/ui/form';
import { Notice } from '@/components/ui/states';
import { useNameForm } from '@/hooks/account/use-name-form';
import { useWords } from '@/hooks/use-words';
import { DISPLAY_NAME_MAX } from '@/lib/api/account';
import { accountWords } from '@/locales/account';
import { commonWords } from '@/locales/common';

export function NameDialog({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const t = useWords(accountWords);
  const common = useWords(commonWords);
  const { control, sending, failure, submit } = useNameForm(name, onClose);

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
      {failure && <Notice kind="error" text={failure} />}
      <Button kind="main" label={common('save')} busy={sending} onPress={submit} />
    </Dialog>
  );
}
