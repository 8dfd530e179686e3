import type { Soldier } from '@/lib/service/soldier';
import { soldierSaved } from '@/stores/slices/soldiers';
import { editsSaved } from '@/stores/storage/edits';
import type { Change } from '@/stores/storage/keeper';
import type { AppState } from '@/stores/store';

/** For `useSave`. `merged` gives the fields that have parts, from him as he is stored by then. */
export function soldierEdited(
  opened: Soldier,
  merged: (latest: Soldier) => Partial<Soldier>,
  edits: Partial<Soldier> = {}
): Change<AppState> {
  return ({ soldiers }: AppState) => {
    const latest = soldiers.list.find(({ id }) => id === opened.id);
    return editsSaved((row) => soldierSaved({ ...row, ...merged(latest!) }), latest, opened, {
      ...opened,
      ...edits,
    });
  };
}
