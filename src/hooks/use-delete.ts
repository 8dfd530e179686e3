import { commonWords } from '@/locales/common';
import type { Change } from '@/stores/storage/keeper';
import type { WriteResult } from '@/stores/storage/status';
import type { AppState } from '@/stores/store';

import { notify } from './notify';
import { useSave } from './use-save';
import { useWords } from './use-words';

/** Stores a removal and offers to take it back. */
export function useDelete(): (
  remove: Change<AppState>,
  restore: Change<AppState>,
  name?: string
) => Promise<WriteResult> {
  const t = useWords(commonWords);
  const save = useSave();
  return async (remove, restore, name) => {
    const stored = await save(remove);
    if (stored.ok)
      notify(name ? t('deletedNamed', { name }) : t('deleted'), {
        label: t('undo'),
        onPress: () => void save(restore),
      });
    return stored;
  };
}
