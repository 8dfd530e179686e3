import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { notify } from '@/hooks/notify';
import { useCanEdit } from '@/hooks/space/use-space';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { changedDates, type Scope, shownOf, storedAfterEdit } from '@/lib/schedule/changes';
import type { EventDetails } from '@/lib/schedule/draft';
import type { Serving } from '@/lib/schedule/entry';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { type Occurrence, occurrences } from '@/lib/schedule/occurrences';
import { lastDay } from '@/lib/schedule/span';
import { eventName, scheduleWords } from '@/lib/schedule/words';
import { commonWords } from '@/locales/common';
import { eventWords } from '@/locales/event';
import { eventRemoved, eventSaved } from '@/stores/slices/events';
import { openedOn, withEdits } from '@/stores/storage/edits';
import type { AppState } from '@/stores/store';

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

  function toStore({ events }: AppState, details: EventDetails, scope: Scope): ScheduleEvent[] {
    const ids = { id: opened?.id ?? newId, soldierId: soldier.id };
    if (!opened) return [{ ...details, ...ids }];
    const stored = events.find(({ id }) => id === (opened.seriesId ?? opened.id));
    const latest = stored?.repeat
      ? occurrences([stored], plan).find(({ id }) => id === opened.id)
      : stored;
    const shown = allowed(shownOf(opened));
    const edited = withEdits(latest, { ...shown, ...ids }, { ...details, ...ids });
    const whole = { ...edited, ...changedDates(shown, details) };
    return storedAfterEdit(stored!, whole, { from: latest!.start, scope, newId });
  }

  return async (details, scope, replaced) => {
    const { ok } = await save(
      openedOn(opened?.seriesId ? undefined : opened),
      (latest) => toStore(latest, allowed(details), scope).map((event) => eventSaved(event)),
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
