import type { UnknownAction } from '@reduxjs/toolkit';

import { commonWords } from '@/locales/common';
import type { WriteResult } from '@/stores/storage/status';

import { notify } from './notify';
import { useSave } from './use-save';
import { useWords } from './use-words';

/** Stores a removal and offers to take it back. */
export function useDelete(): (
  remove: UnknownAction,
  restore: UnknownAction
) => Promise<WriteResult> {
  const t = useWords(commonWords);
  const save = useSave();
  return async (remove, restore) => {
    const stored = await save(remove);
    if (stored.ok) notify(t('deleted'), { label: t('undo'), onPress: () => void save(restore) });
    return stored;
  };
}
