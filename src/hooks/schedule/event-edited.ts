import { changedFields } from '@/lib/saved/changed-fields';
import { changedDates, type Scope, storedAfterEdit } from '@/lib/schedule/changes';
import { cutsOf, withCuts } from '@/lib/schedule/cuts';
import type { EventDetails } from '@/lib/schedule/draft';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { type Occurrence, occurrences } from '@/lib/schedule/occurrences';
import type { ServicePlan } from '@/lib/service';
import { partPrefix, prefixOf } from '@/lib/spaces/rivals';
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
 * Parts for the same time, scope and audience have one id on every device, and merge as any record does.
 * Other parts for that time are its rivals, so that nothing meant for one audience merges into another.
 */
function partId(events: ScheduleEvent[], series: ScheduleEvent, edit: EventEdit): string {
  const { opened, details, scope, newId } = edit;
  const prefix = partPrefix(keyOf(series), opened.id === series.id ? 'first' : opened.start);
  if (!series.audience || events.some((event) => prefixOf(keyOf(event)) === prefix)) return newId;
  return prefix + (details.audience === series.audience ? `${scope}_${series.audience}` : newId);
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
    const cuts = cutsOf(parts.at(-1)!);
    return [
      ...parts.slice(0, -1).map((rest) => eventSaved(rest)),
      ...editsSaved<ScheduleEvent>(
        (event) => eventSaved(withCuts({ ...event, ...changedDates(shown, details) }, cuts)),
        parts.at(-1),
        opened,
        { ...opened, ...changedFields(shown, details) }
      ),
    ];
  };
}
