import { useCallback } from 'react';

import { storageWords } from '@/locales/storage';
import type { Change } from '@/stores/storage/keeper';
import type { WriteResult } from '@/stores/storage/status';
import type { AppState } from '@/stores/store';

import { notifyError } from './notify';
import { useAppStore } from './use-store';
import { useWords } from './use-words';

/**
 * Stores the result of the actions, then applies them. When it cannot be stored, nothing changes
 * and the user is told why. A form closes only on `ok`, and otherwise stays open with its text.
 */
export function useSave(): (...actions: Change<AppState>[]) => Promise<WriteResult> {
  const { keeper } = useAppStore();
  const t = useWords(storageWords);
  return useCallback(
    async (...actions) => {
      const result = await keeper.save(actions);
      if (!result.ok) notifyError(t(`write.${result.problem}`));
      return result;
    },
    [keeper, t]
  );
}
