/** The form behind onboarding, adding a soldier and editing one. */
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { useZodForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import type { ServiceTerms } from '@/lib/service';
import { type Draft, draftOf, draftSchema, type Profile, readTerms } from '@/lib/service/draft';
import type { Soldier } from '@/lib/service/soldier';
import { soldierSaved } from '@/stores/slices/soldiers';

export interface SoldierForm extends Pick<UseFormReturn<Draft, unknown, Profile>, 'control'> {
  draft: Draft;
  /** The service as typed so far, once it can be counted. */
  terms: ServiceTerms | undefined;
  dirty: boolean;
  change: (fields: Partial<Draft>) => void;
  submit: (onSaved?: () => void) => Promise<void>;
}

export function useSoldierForm(start: Partial<Soldier> = {}): SoldierForm {
  const today = useToday();
  const save = useSave();
  const [id] = useState(() => start.id ?? randomUUID());
  const { control, handleSubmit, setValue, trigger } = useZodForm(
    draftSchema(today),
    draftOf(start)
  );
  const { isDirty, isSubmitted } = useFormState({ control });
  const draft = useWatch({ control }) as Draft;

  return {
    control,
    draft,
    terms: readTerms(draft, today),
    dirty: isDirty,
    change(fields) {
      for (const [name, value] of Object.entries(fields))
        setValue(name as keyof Draft, value, { shouldDirty: true });
      if (isSubmitted) void trigger();
    },
    submit: (onSaved) =>
      handleSubmit(async (profile) => {
        if ((await save(soldierSaved({ ...profile, id }))).ok) onSaved?.();
      })(),
  };
}
