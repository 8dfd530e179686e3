import type { CycleEntry } from '@/lib/cycle/entry';
import { periodSaved, selectPeriods } from '@/stores/slices/cycle';
import { editsSaved } from '@/stores/storage/edits';
import type { Change } from '@/stores/storage/keeper';
import type { AppState } from '@/stores/store';

/** Saves only what differs between the two, over the entry as it is by then. */
export function periodEdited(opened: CycleEntry | undefined, edited: CycleEntry): Change<AppState> {
  return (latest) => {
    const stored = selectPeriods(latest).find(({ id }) => id === edited.id);
    return editsSaved(periodSaved, stored, opened, edited);
  };
}
