import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';

import { useDelete } from '@/hooks/use-delete';
import { useDiscardGuard, useZodForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import type { Call } from '@/lib/calls/call';
import { type CallDetails, type CallDraft, callDraft, callFormSchema } from '@/lib/calls/form';
import { callRemoved, callSaved } from '@/stores/slices/calls';

import { useVoiceMemo, type VoiceMemo } from './use-voice-memo';

const schema = callFormSchema(() => new Date());

interface CallForm {
  control: Control<CallDraft, unknown, CallDetails>;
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
  const { control, handleSubmit } = useZodForm(schema, draft);
  const { value, onChange } = useController({ control, name: 'audioName' }).field;
  const voice = useVoiceMemo(onChange);
  const close = useDiscardGuard(useFormState({ control }).isDirty || voice.stage.is !== 'idle');

  return {
    control,
    voice,
    audioName: value,
    dropAudio: () => onChange(''),

    async submit() {
      if (!(await voice.finish())) return;
      await handleSubmit(async (details) => {
        if ((await save(callSaved({ id, soldierId, ...details }))).ok) close();
      })();
    },

    async remove(removed) {
      if ((await erase(callRemoved(removed.id), callSaved(removed))).ok) close();
    },
  };
}
