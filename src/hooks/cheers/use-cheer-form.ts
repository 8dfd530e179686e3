import { type Control, useController, useFormState } from 'react-hook-form';
import type * as v from 'valibot';

import { usePostbox } from '@/hooks/letters/use-postbox';
import { notify } from '@/hooks/notify';
import { useDiscardGuard, useSchemaForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { type NewCheer, newCheerSchema, type StickerId } from '@/lib/api/cheers';
import type { Person } from '@/lib/api/common';
import { cheerWords } from '@/locales/cheers';
import { useSendCheerMutation } from '@/stores/api/cheers';

interface CheerForm {
  control: Control<v.InferInput<typeof newCheerSchema>, unknown, NewCheer>;
  stickerId: StickerId;
  isSubmitting: boolean;
  pick(id: StickerId): void;
  submit(): Promise<void>;
}

export function useCheerForm(partner: Person): CheerForm {
  const t = useWords(cheerWords);
  const send = useSend();
  const postbox = usePostbox();
  const [sendCheer] = useSendCheerMutation();
  const { control, handleSubmit, reset } = useSchemaForm(newCheerSchema, {
    stickerId: 'heart',
    text: '',
  });
  const { value: stickerId, onChange } = useController({ control, name: 'stickerId' }).field;
  const { dirtyFields, isSubmitting } = useFormState({ control });
  useDiscardGuard(Boolean(dirtyFields.text));

  const submit = handleSubmit(async (cheer) => {
    if (!(await send(sendCheer({ ...cheer, toUid: partner.uid })))) return;
    void postbox.refresh();
    reset({ stickerId: cheer.stickerId, text: '' });
    notify(t('sent', { name: partner.displayName }));
  });

  return { control, stickerId, isSubmitting, pick: onChange, submit };
}
