import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';

import type { Call } from '@/lib/calls/call';
import { type CallDetails, type CallDraft, callDraft, callFormSchema } from '@/lib/calls/form';
import { commonWords } from '@/locales/common';
import { callRemoved, callSaved } from '@/stores/calls';

import { notify } from './notify';
import { useDiscardGuard, useZodForm } from './use-form';
import { useSave } from './use-save';
import { useSoldier } from './use-soldier';
import { useVoiceMemo, type VoiceMemo } from './use-voice-memo';
import { useWords } from './use-words';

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
  const t = useWords(commonWords);
  const save = useSave();
  const { soldier } = useSoldier();
  const [{ id, soldierId }] = useState(() => call ?? { id: randomUUID(), soldierId: soldier.id });
  const [draft] = useState(() => callDraft(call, new Date()));
  const { control, handleSubmit } = useZodForm(schema, draft);
  const { value, onChange } = useController({ control, name: 'audioName' }).field;
  const voice = useVoiceMemo(onChange);
  const leave = useDiscardGuard(useFormState({ control }).isDirty || voice.stage.is !== 'idle');

  return {
    control,
    voice,
    audioName: value,
    dropAudio: () => onChange(''),

    async submit() {
      if (!(await voice.finish())) return;
      await handleSubmit(async (details) => {
        if (await save(callSaved({ id, soldierId, ...details }))) leave();
      })();
    },

    async remove(removed) {
      if (!(await save(callRemoved(removed.id)))) return;
      notify(t('deleted'), { label: t('undo'), onPress: () => void save(callSaved(removed)) });
      leave();
    },
  };
}
