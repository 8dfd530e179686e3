import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import type { z } from 'zod';

import { notify } from '@/hooks/notify';
import { useDelete } from '@/hooks/use-delete';
import { useDiscardGuard, useZodForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useWords } from '@/hooks/use-words';
import { grantDraftOf, grantDraftSchema } from '@/lib/leave/draft';
import type { Grant } from '@/lib/leave/grant';
import { usualGrantId, usualRegularDays } from '@/lib/leave/usual';
import type { Serving } from '@/lib/schedule/entry';
import { commonWords } from '@/locales/common';
import { grantRemoved, grantSaved } from '@/stores/slices/leave';

interface GrantForm {
  control: Control<z.input<typeof grantDraftSchema>, unknown, z.output<typeof grantDraftSchema>>;
  /** On the grant of regular leave: the days that his category usually has. */
  usual?: number;
  submit(): Promise<void>;
  remove(grant: Grant): Promise<void>;
}

/** The form for `grant`, or for a new one. */
export function useGrantForm({ soldier, plan }: Serving, grant?: Grant): GrantForm {
  const common = useWords(commonWords);
  const save = useSave();
  const erase = useDelete();
  const [id] = useState(() => grant?.id ?? randomUUID());
  const { control, handleSubmit } = useZodForm(grantDraftSchema, grantDraftOf(grant));
  const close = useDiscardGuard(useFormState({ control }).isDirty);
  const usual = id === usualGrantId(soldier.id) ? usualRegularDays(plan) : undefined;

  const submit = handleSubmit(async (details) => {
    if (!(await save(grantSaved({ ...details, id, soldierId: soldier.id }))).ok) return;
    notify(common('saved'));
    close();
  });

  return {
    control,
    usual,
    submit,
    async remove(removed) {
      if ((await erase(grantRemoved(id), grantSaved(removed))).ok) close();
    },
  };
}
