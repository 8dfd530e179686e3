/** Adds an event, on `?day=` if that is given, or edits the one named by `?id=`. */
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { notify } from '@/hooks/notify';
import { useDeleteEvent, useEvents } from '@/hooks/schedule/use-events';
import { useDiscardGuard, useZodForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { type Day, isDay } from '@/lib/dates/day';
import { eventDraftOf, eventDraftSchema } from '@/lib/schedule/draft';
import type { Serving } from '@/lib/schedule/entry';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { lastDay } from '@/lib/schedule/span';
import { commonWords } from '@/locales/common';
import { eventWords } from '@/locales/event';
import { timelineWords } from '@/locales/timeline';
import { eventSaved } from '@/stores/slices/events';

import { EventFields } from './event-fields';

interface EventFormProps {
  serving: Serving;
  event?: ScheduleEvent;
  start?: Day;
}

function EventForm({ serving, event, start }: EventFormProps): ReactNode {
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

  return (
    <Screen
      title={t(event ? 'editTitle' : 'newTitle')}
      footer={<Button kind="main" label={common('save')} onPress={submit} />}>
      <EventFields {...{ control, serving, id }} />
      {event && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={common('delete')}
          onPress={async () => (await deleteEvent(event)).ok && close()}
        />
      )}
    </Screen>
  );
}

export function EventScreen(): ReactNode {
  const t = useWords(eventWords);
  const timeline = useWords(timelineWords);
  const { id, day = '' } = useLocalSearchParams<{ id?: string; day?: string }>();
  // The form keeps what it opened on, whatever another window changes meanwhile.
  const [serving] = useState(useSoldier());
  const events = useEvents(serving);
  const [event] = useState(() => events.find((each) => each.id === id));
  const refusal = serving.soldier.followedToken ? timeline('followed') : id && !event && t('gone');
  if (!refusal)
    return <EventForm serving={serving} event={event} start={isDay(day) ? day : undefined} />;
  return (
    <Screen title={t('editTitle')}>
      <Notice text={refusal} />
    </Screen>
  );
}
