/** Adds an event, on `?day=` if that is given, or edits the one named by `?id=`. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useEventForm } from '@/hooks/schedule/use-event-form';
import { useEvents } from '@/hooks/schedule/use-events';
import { useSoldier } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { type Day, isDay } from '@/lib/dates/day';
import type { Serving } from '@/lib/schedule/entry';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { commonWords } from '@/locales/common';
import { eventWords } from '@/locales/event';
import { timelineWords } from '@/locales/timeline';

import { EventFields } from './event-fields';

interface EventFormProps {
  serving: Serving;
  event?: ScheduleEvent;
  start?: Day;
}

function EventForm({ serving, event, start }: EventFormProps): ReactNode {
  const t = useWords(eventWords);
  const common = useWords(commonWords);
  const { id, control, submit, remove } = useEventForm(serving, event, start);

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
          onPress={() => remove(event)}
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
