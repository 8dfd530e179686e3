import { type Control, useFormState } from 'react-hook-form';

import { notify } from '@/hooks/notify';
import { useDiscardGuard, useSchemaForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useWords } from '@/hooks/use-words';
import { memoDraftSchema } from '@/lib/schedule/draft';
import type { Occurrence } from '@/lib/schedule/occurrences';
import { commonWords } from '@/locales/common';
import { eventSaved } from '@/stores/slices/events';
import { editsSaved } from '@/stores/storage/edits';

interface MemoForm {
  control: Control<{ memo: string }>;
  submit(): Promise<void>;
}

/** The user's own memo on an event that is someone else's to change. */
export function useMemoForm(event: Occurrence): MemoForm {
  const common = useWords(commonWords);
  const save = useSave();
  const { control, handleSubmit } = useSchemaForm(memoDraftSchema, { memo: event.memo ?? '' });
  const close = useDiscardGuard(useFormState({ control }).isDirty);

  const submit = handleSubmit(async ({ memo }) => {
    const { ok } = await save(({ events }) => {
      const latest = events.find(({ id }) => id === (event.seriesId ?? event.id));
      return editsSaved(eventSaved, latest, event, { ...event, memo: memo || undefined });
    });
    if (!ok) return;
    notify(common('saved'));
    close();
  });
  return { control, submit };
}
