import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { notify } from '@/hooks/notify';
import { useCanEdit } from '@/hooks/spaces/use-space';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { type Scope, shownOf } from '@/lib/schedule/changes';
import type { EventDetails } from '@/lib/schedule/draft';
import type { Serving } from '@/lib/schedule/entry';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { type Occurrence } from '@/lib/schedule/occurrences';
import { lastDay } from '@/lib/schedule/span';
import { eventName, scheduleWords } from '@/lib/schedule/words';
import { commonWords } from '@/locales/common';
import { eventWords } from '@/locales/event';
import { eventRemoved, eventSaved } from '@/stores/slices/events';
import type { Change } from '@/stores/storage/keeper';
import type { AppState } from '@/stores/store';

import { eventEdited } from './event-edited';

type SaveEvent = (
  details: EventDetails,
  scope: Scope,
  replaced: ScheduleEvent[]
) => Promise<boolean>;

/** Saves what a form changed of the event that it `opened` on, and answers whether that worked. */
export function useSaveEvent({ soldier, plan }: Serving, opened?: Occurrence): SaveEvent {
  const t = useWords(eventWords);
  const common = useWords(commonWords);
  const schedule = useWords(scheduleWords);
  const today = useToday();
  const save = useSave();
  const [newId] = useState(() => randomUUID());
  const keepsBalance = useCanEdit(soldier)('leave');

  /** Whoever sees no balance leaves the draws as they are. */
  const allowed = (details: EventDetails): EventDetails =>
    keepsBalance ? details : { ...details, draws: opened?.draws };

  function saved(details: EventDetails, scope: Scope): Change<AppState> {
    if (!opened) return eventSaved({ ...details, id: newId, soldierId: soldier.id });
    return eventEdited(plan, { opened, shown: allowed(shownOf(opened)), details, scope, newId });
  }

  return async (details, scope, replaced) => {
    const { ok } = await save(
      saved(allowed(details), scope),
      ...replaced.map(({ id }) => eventRemoved(id))
    );
    if (!ok) return false;
    if (replaced.length) {
      const name = replaced.map((event) => eventName(schedule, event)).join(', ');
      const bringBack = (): void => void save(...replaced.map((event) => eventSaved(event)));
      notify(t('replaced', { name }), { label: t('bringBack'), onPress: bringBack });
    } else {
      notify(lastDay(details) < today && !details.repeat ? t('savedInPast') : common('saved'));
    }
    return true;
  };
}
