/** The frame of an operator's form: it sends the form, and keeps what was typed when that fails. */
import type { ReactNode } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';

import { RequestNotice } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { notify } from '@/hooks/notify';
import { useCloseWhenDone } from '@/hooks/use-close-when-done';
import { useDiscardGuard } from '@/hooks/use-form';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

interface FormScreenProps<Typed extends FieldValues, Clean> {
  title: string;
  form: UseFormReturn<Typed, unknown, Clean>;
  /** Holds the save back. */
  uploading: boolean;
  /** Gives nothing when it failed and the user was told why. */
  onSave: (clean: Clean) => Promise<object | undefined>;
  children: ReactNode;
}

export function FormScreen<Typed extends FieldValues, Clean>({
  title,
  form: { control, handleSubmit },
  uploading,
  onSave,
  children,
}: FormScreenProps<Typed, Clean>): ReactNode {
  const t = useWords(commonWords);
  const online = useOnline();
  const close = useDiscardGuard(useFormState({ control }).isDirty);
  const goBack = useCloseWhenDone('/operator');

  const submit = handleSubmit(async (clean) => {
    if (!(await onSave(clean))) return;
    notify(t('saved'));
    close(goBack);
  });

  return (
    <Screen
      title={title}
      footer={
        <Button kind="main" label={t('save')} disabled={!online || uploading} onPress={submit} />
      }>
      <RequestNotice />
      {children}
    </Screen>
  );
}
