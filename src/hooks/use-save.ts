import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';

import { storageWords } from '@/locales/storage';

import { notifyError } from './notify';
import { useAppStore } from './use-store';
import { useWords } from './use-words';

/**
 * Stores the result of the actions, then applies them. When it cannot be stored, nothing changes,
 * the user is told why, and the answer is `false`, so that a form stays open with its text.
 */
export function useSave(): (...actions: UnknownAction[]) => Promise<boolean> {
  const { keeper } = useAppStore();
  const t = useWords(storageWords);
  return useCallback(
    async (...actions) => {
      const problem = await keeper.save(actions);
      if (problem) notifyError(t(`write.${problem}`));
      return problem === null;
    },
    [keeper, t]
  );
}
