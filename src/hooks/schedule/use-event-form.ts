import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { notify } from '@/hooks/notify';
import { useDiscardGuard, useZodForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { eventDraftOf, eventDraftSchema } from '@/lib/schedule/draft';
import type { Serving } from '@/lib/schedule/entry';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { lastDay } from '@/lib/schedule/span';
import { commonWords } from '@/locales/common';
import { eventWords } from '@/locales/event';
import { eventSaved } from '@/stores/slices/events';

import { useDeleteEvent } from './use-events';

interface EventForm {
  id: string;
  control: Control<z.input<typeof eventDraftSchema>, unknown, z.output<typeof eventDraftSchema>>;
  submit(): Promise<void>;
  remove(event: ScheduleEvent): Promise<void>;
}

/** The form for `event`, or for a new one that begins on `start`. */
export function useEventForm(serving: Serving, event?: ScheduleEvent, start?: Day): EventForm {
  const t = useWords(eventWords);
  const common = useWords(commonWords);
  const today = useToday();
  const save = useSave();
  const deleteEvent = useDeleteEvent();
  const [id] = useState(() => event?.id ?? randomUUID());
  const { control, handleSubmit, trigger } = useZodForm(
    eventDraftSchema,
    eventDraftOf(event ?? { start })
  );
  const { isDirty, isSubmitted } = useFormState({ control });
  const close = useDiscardGuard(isDirty);

  // What is wrong with the end can also be mended from these fields.
  const [type, typedStart, shares] = useWatch({ control, name: ['type', 'start', 'shares'] });
  useEffect(() => {
    if (isSubmitted) void trigger('end');
  }, [isSubmitted, trigger, type, typedStart, shares]);

  const submit = handleSubmit(async (details) => {
    if (!(await save(eventSaved({ ...details, id, soldierId: serving.soldier.id }))).ok) return;
    notify(lastDay(details) < today ? t('savedInPast') : common('saved'));
    close();
  });

  return {
    id,
    control,
    submit,
    async remove(removed) {
      if ((await deleteEvent(removed)).ok) close();
    },
  };
}
