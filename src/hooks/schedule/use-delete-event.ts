import type { UnknownAction } from '@reduxjs/toolkit';

import { useDelete } from '@/hooks/use-delete';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatDay } from '@/lib/dates/format';
import { endedBefore, type Scope, withTimeSkipped } from '@/lib/schedule/changes';
import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Occurrence } from '@/lib/schedule/occurrences';
import { eventName, scheduleWords } from '@/lib/schedule/words';
import { eventRemoved, eventSaved } from '@/stores/slices/events';
import type { WriteResult } from '@/stores/storage/status';
import type { AppState } from '@/stores/store';

/** Deletes an event, or the times of a repeating pass that `scope` says, and offers to undo it. */
export function useDeleteEvent(): (event: Occurrence, scope?: Scope) => Promise<WriteResult> {
  const t = useWords(scheduleWords);
  const language = useLanguage();
  const erase = useDelete();

  return (event, scope = 'once') => {
    const { start, seriesId: id = event.id } = event;
    const storedIn = ({ events }: AppState): ScheduleEvent | undefined =>
      events.find((each) => each.id === id);
    let before: ScheduleEvent = event;

    function remove(latest: AppState): UnknownAction {
      const stored = storedIn(latest);
      if (!stored) return eventRemoved(id);
      before = stored;
      if (stored.repeat && scope === 'once')
        return eventSaved(withTimeSkipped(stored, start, true));
      const keepsEarlier = stored.repeat && stored.start < start;
      return keepsEarlier ? eventSaved(endedBefore(stored, start)) : eventRemoved(id);
    }

    // Other times of the same pass may have been deleted since, and they stay so.
    function restore(latest: AppState): UnknownAction {
      const stored = storedIn(latest) ?? before;
      if (scope === 'once') return eventSaved(withTimeSkipped(stored, start, false));
      return eventSaved({ ...stored, repeat: before.repeat });
    }

    return erase(remove, restore, `${eventName(t, event)} · ${formatDay(start, language, start)}`);
  };
}
