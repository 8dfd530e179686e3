import { useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { useCanEdit } from '@/hooks/spaces/use-space';
import { useDiscardGuard, useSchemaForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import { changedFields } from '@/lib/saved/changed-fields';
import type { PhoneHours } from '@/lib/service/soldier';
import { USUAL_PHONE_HOURS } from '@/lib/today/phone';
import { phoneHoursForm, type TypedPhoneHours, typedPhoneHours } from '@/lib/today/phone-form';

import { soldierEdited } from './soldier-edited';

interface PhoneHoursForm {
  control: Control<TypedPhoneHours, unknown, PhoneHours>;
  editable: boolean;
  submit: () => Promise<void>;
  /** Set while he has hours of his own. */
  reset?: () => Promise<void>;
}

export function usePhoneHoursForm(): PhoneHoursForm {
  const [soldier] = useState(useSoldier().soldier);
  const save = useSave();
  const canEdit = useCanEdit(soldier);
  const opened: PhoneHours = soldier.phoneHours ?? USUAL_PHONE_HOURS;
  const { control, handleSubmit } = useSchemaForm(phoneHoursForm, typedPhoneHours(opened));
  const close = useDiscardGuard(useFormState({ control }).isDirty);

  async function store(hours?: PhoneHours): Promise<void> {
    const change = soldierEdited(soldier, ({ phoneHours = USUAL_PHONE_HOURS }) => ({
      phoneHours: hours && { ...phoneHours, ...changedFields(opened, hours) },
    }));
    if ((await save(change)).ok) close();
  }

  return {
    control,
    editable: canEdit('service'),
    submit: () => handleSubmit((hours) => store(hours))(),
    reset: soldier.phoneHours && (() => store()),
  };
}
