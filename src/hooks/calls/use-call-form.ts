import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';

import { useDelete } from '@/hooks/use-delete';
import { useDiscardGuard, useSchemaForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import { useLocalToday } from '@/hooks/use-today';
import type { Call } from '@/lib/calls/call';
import {
  type CallDetails,
  type CallDraft,
  callDraft,
  callFormSchema,
  LENGTH_FIELDS,
  lengthDraft,
} from '@/lib/calls/form';
import { joinSeconds } from '@/lib/calls/time';
import type { Bearing } from '@/lib/dates/bearing';
import { callRemoved, callSaved, selectCalls } from '@/stores/slices/calls';
import { editsSaved } from '@/stores/storage/edits';

import { useVoiceMemo, type VoiceMemo } from './use-voice-memo';

interface CallForm {
  control: Control<CallDraft, unknown, CallDetails>;
  bearing: Bearing;
  /** In seconds, as far as it is typed. */
  length: number;
  setLength(seconds: number): void;
  voice: VoiceMemo;
  audioName: string;
  dropAudio(): void;
  submit(): Promise<void>;
  remove(call: Call): Promise<void>;
}

/** The form for `call`, or for a new call with the soldier on screen. */
export function useCallForm(call: Call | undefined): CallForm {
  const save = useSave();
  const erase = useDelete();
  const { soldier } = useSoldier();
  const [{ id, soldierId }] = useState(() => call ?? { id: randomUUID(), soldierId: soldier.id });
  const [draft] = useState(() => callDraft(call, new Date()));
  const [opened] = useState(call);
  const bearing: Bearing = { today: useLocalToday(), direction: 'last' };
  const schema = callFormSchema(() => new Date(), bearing, opened?.at);
  const { control, handleSubmit, setValue, clearErrors } = useSchemaForm(schema, draft);
  const [hours, minutes, seconds] = useWatch({ control, name: LENGTH_FIELDS });
  const { value, onChange } = useController({ control, name: 'audioName' }).field;
  const voice = useVoiceMemo(onChange);
  const close = useDiscardGuard(useFormState({ control }).isDirty || voice.stage.is !== 'idle');

  return {
    control,
    bearing,
    length: joinSeconds(Number(hours), Number(minutes), Number(seconds)),
    setLength(length) {
      const typed = lengthDraft(length);
      for (const name of LENGTH_FIELDS) setValue(name, typed[name], { shouldDirty: true });
      clearErrors(LENGTH_FIELDS);
    },
    voice,
    audioName: value,
    dropAudio: () => onChange(''),

    async submit() {
      if (!(await voice.finish())) return;
      await handleSubmit(async (details) => {
        const { ok } = await save((latest) => {
          const stored = selectCalls(latest).find((each) => each.id === id);
          return editsSaved(callSaved, stored, opened, { id, soldierId, ...details });
        });
        if (ok) close();
      })();
    },

    async remove(removed) {
      if ((await erase(callRemoved(removed.id), callSaved(removed))).ok) close();
    },
  };
}
