import type { Soldier } from '@/lib/service/soldier';
import { soldierSaved } from '@/stores/slices/soldiers';
import { WriteRefused } from '@/stores/storage/entries';
import type { Change } from '@/stores/storage/keeper';
import type { AppState } from '@/stores/store';

/** For `useSave`: changes a soldier as he is stored by then, which another window may have edited. */
export function soldierChanged(id: string, change: (latest: Soldier) => Soldier): Change<AppState> {
  return ({ soldiers }: AppState) => {
    const latest = soldiers.list.find((soldier) => soldier.id === id);
    if (!latest) throw new WriteRefused('gone');
    return soldierSaved(change(latest));
  };
}
