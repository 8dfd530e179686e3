import { changedFields } from '@/lib/saved/changed-fields';
import { changedDates, type Scope, storedAfterEdit } from '@/lib/schedule/changes';
import type { EventDetails } from '@/lib/schedule/draft';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { type Occurrence, occurrences } from '@/lib/schedule/occurrences';
import type { ServicePlan } from '@/lib/service';
import { idOf } from '@/lib/spaces/records';
import { keyOf } from '@/lib/spaces/rows';
import { eventSaved } from '@/stores/slices/events';
import { editsSaved } from '@/stores/storage/edits';
import { WriteRefused } from '@/stores/storage/entries';
import type { Change } from '@/stores/storage/keeper';
import type { AppState } from '@/stores/store';

interface EventEdit {
  opened: Occurrence;
  /** What the form would have saved untouched, and what it saves. */
  shown: EventDetails;
  details: EventDetails;
  scope: Scope;
  /** For the part of a repeating pass that the edit splits off, unless it can have a common one. */
  newId: string;
}

/**
 * Every device gives the same id to the same part, so that two people who both move it get a conflict
 * and not two passes. A part for another audience must not meet anyone else's.
 */
function partId(events: ScheduleEvent[], series: ScheduleEvent, edit: EventEdit): string {
  const { opened, details, scope, newId } = edit;
  const id = `${idOf(keyOf(series)).slice(0, 12)}_${opened.start}_${scope}`;
  const isTaken = events.some((event) => idOf(keyOf(event)) === id);
  return isTaken || !series.audience || details.audience !== series.audience ? newId : id;
}

/** For `useSave`: saves what a form changed of an event, or of one time that a pass comes round. */
export function eventEdited(plan: ServicePlan, edit: EventEdit): Change<AppState> {
  const { opened, shown, details, scope } = edit;
  return ({ events }: AppState) => {
    const stored = events.find(({ id }) => id === (opened.seriesId ?? opened.id));
    const latest = stored?.repeat
      ? occurrences([stored], plan).find(({ id }) => id === opened.id)
      : stored;
    if (!stored || !latest) throw new WriteRefused('gone');
    const newId = partId(events, stored, edit);
    const parts = storedAfterEdit(stored, latest, { from: latest.start, scope, newId });
    return [
      ...parts.slice(0, -1).map((rest) => eventSaved(rest)),
      ...editsSaved<ScheduleEvent>(
        (event) => eventSaved({ ...event, ...changedDates(shown, details) }),
        parts.at(-1),
        opened,
        { ...opened, ...changedFields(shown, details) }
      ),
    ];
  };
}
