/** The form behind onboarding, adding a soldier and editing one. */
import type { UnknownAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { useSchemaForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import type { ServiceTerms } from '@/lib/service';
import { type Draft, draftOf, draftSchema, type Profile, readTerms } from '@/lib/service/draft';
import { editedPromotions, outdatedOverrides, withoutOverrides } from '@/lib/service/edits';
import type { TypedOverrides } from '@/lib/service/overrides';
import type { Soldier } from '@/lib/service/soldier';
import { soldierSaved } from '@/stores/slices/soldiers';

import { soldierEdited } from './soldier-edited';

export interface SoldierForm extends Pick<UseFormReturn<Draft, unknown, Profile>, 'control'> {
  draft: Draft;
  /** The service as typed so far, once it can be counted. */
  terms: ServiceTerms | undefined;
  dirty: boolean;
  /** Set while dates that were adjusted for another category or entry date await a choice. */
  outdated?: { count: number; kept: boolean; keep: (kept: boolean) => void };
  change: (fields: Partial<Draft>) => void;
  adjust: (dates: TypedOverrides) => void;
  /** `along` is saved with the soldier, or not at all. */
  submit: (onSaved?: () => void, along?: UnknownAction[]) => Promise<void>;
}

export function useSoldierForm(start: Soldier | Partial<Profile> = {}): SoldierForm {
  const today = useToday();
  const save = useSave();
  const [opened] = useState(start);
  const [newId] = useState(() => randomUUID());
  const [kept, keep] = useState(false);

  const openedDraft = draftOf(opened);
  const settle = (typed: Draft): Draft =>
    kept ? typed : withoutOverrides(typed, outdatedOverrides(openedDraft, typed));
  const { control, handleSubmit, setValue, trigger } = useSchemaForm(
    draftSchema(today, settle),
    openedDraft
  );
  const { isDirty, isSubmitted } = useFormState({ control });
  const typed = useWatch({ control }) as Draft;
  const draft = settle(typed);
  const count = outdatedOverrides(openedDraft, typed).length;

  function change(fields: Partial<Draft>): void {
    for (const [name, value] of Object.entries(fields))
      setValue(name as keyof Draft, value, { shouldDirty: true });
    if (isSubmitted) void trigger();
  }

  function saved(profile: Profile): Parameters<typeof save>[number] {
    if (!('id' in opened)) return soldierSaved({ ...profile, id: newId });
    return soldierEdited(
      opened,
      (latest) => ({ promotionOverrides: editedPromotions(latest, opened, profile) }),
      profile
    );
  }

  return {
    control,
    draft,
    terms: readTerms(draft, today),
    dirty: isDirty,
    outdated: count ? { count, kept, keep } : undefined,
    change,
    adjust(dates) {
      // Typing over recalculated dates settles the matter: what the fields show is what is saved.
      if (count) keep(true);
      change({ overrides: { ...draft.overrides, ...dates } });
    },
    submit: (onSaved, along = []) =>
      handleSubmit(async (profile) => {
        if ((await save(saved(profile), ...along)).ok) onSaved?.();
      })(),
  };
}
