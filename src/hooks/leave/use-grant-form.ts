import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { notify } from '@/hooks/notify';
import { useDelete } from '@/hooks/use-delete';
import { useDiscardGuard, useSchemaForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import {
  grantBearings,
  type GrantDetails,
  type GrantDraft,
  grantDraftOf,
  grantDraftSchema,
} from '@/lib/leave/draft';
import type { Grant } from '@/lib/leave/grant';
import { usualGrantId, usualRegularDays } from '@/lib/leave/usual';
import type { Serving } from '@/lib/schedule/entry';
import { commonWords } from '@/locales/common';
import { leaveWords } from '@/locales/leave';
import { grantRemoved, grantSaved } from '@/stores/slices/leave';
import { editsSaved } from '@/stores/storage/edits';

interface GrantForm {
  control: Control<GrantDraft, unknown, GrantDetails>;
  bearings: ReturnType<typeof grantBearings>;
  /** On the grant of regular leave: the days that his category usually has. */
  usual?: number;
  submit(): Promise<void>;
  remove(grant: Grant): Promise<void>;
}

/** The form for `grant`, or for a new one. */
export function useGrantForm({ soldier, plan }: Serving, grant?: Grant): GrantForm {
  const t = useWords(leaveWords);
  const today = useToday();
  const common = useWords(commonWords);
  const save = useSave();
  const erase = useDelete();
  const [id] = useState(() => grant?.id ?? randomUUID());
  const { control, handleSubmit } = useSchemaForm(
    grantDraftSchema(today),
    grantDraftOf(grant, today)
  );
  const close = useDiscardGuard(useFormState({ control }).isDirty);
  const usual = id === usualGrantId(soldier.id) ? usualRegularDays(plan) : undefined;

  const submit = handleSubmit(async (details) => {
    const edited = { ...grant, ...details, id, soldierId: soldier.id };
    const { ok } = await save(({ leave }) => {
      // The usual regular leave is not stored until it is first edited.
      const latest = leave.find((each) => each.id === id) ?? (usual ? grant : undefined);
      return editsSaved(grantSaved, latest, grant, edited);
    });
    if (!ok) return;
    notify(common('saved'));
    close();
  });

  return {
    control,
    bearings: grantBearings(today),
    usual,
    submit,
    async remove(removed) {
      const name = removed.title || t('kindLeave', { kind: t(removed.kind) });
      if ((await erase(grantRemoved(id), grantSaved(removed), name)).ok) close();
    },
  };
}
