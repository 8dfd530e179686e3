/** Saved parts that could not be read, and what the user can do about each. */
import { notifyError } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { storageWords } from '@/locales/storage';
import { SAVED_SLICES, SLICE_NAMES, type SliceName } from '@/stores/saved-slices';
import type { ReadProblem } from '@/stores/storage/status';

/** The unreadable parts that the app does not open without. */
export function useBlockingParts(): SliceName[] {
  const problems = useAppSelector((state) => state.storage.problems);
  return SLICE_NAMES.filter((name) => problems[name] && SAVED_SLICES[name].keeping === 'record');
}

interface Unreadable {
  problem?: ReadProblem;
  retry: () => Promise<void>;
  setAside: () => Promise<void>;
}

export function useUnreadable(name: SliceName): Unreadable {
  const store = useAppStore();
  const problem = useAppSelector((state) => state.storage.problems[name]);
  const confirm = useConfirm();
  const t = useWords(storageWords);

  return {
    problem,
    async retry() {
      await Promise.all(Object.keys(store.getState().storage.problems).map(store.keeper.retry));
      if (store.getState().storage.problems[name]) notifyError(t('stillUnreadable'));
    },
    async setAside() {
      const agreed = await confirm({
        title: t('aside.title', { part: t(`part.${name}`) }),
        message: t('aside.message'),
        confirm: t('aside.confirm'),
      });
      const failure = agreed && (await store.keeper.setAside(name)).problem;
      if (failure) notifyError(t(`write.${failure}`));
    },
  };
}
