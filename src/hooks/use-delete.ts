import type { UnknownAction } from '@reduxjs/toolkit';

import { commonWords } from '@/locales/common';
import type { WriteResult } from '@/stores/storage/status';

import { notify } from './notify';
import { useSave } from './use-save';
import { useWords } from './use-words';

/** Stores a removal and offers to take it back. */
export function useDelete(): (
  remove: UnknownAction,
  restore: UnknownAction,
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
