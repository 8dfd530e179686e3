import type { Soldier } from '@/lib/service/soldier';
import { commonWords } from '@/locales/common';
import { profileWords } from '@/locales/profile';
import { selectPublication } from '@/stores/family';
import { selectSoldiers, soldierRemoved } from '@/stores/soldiers';

import { notify } from './notify';
import { useConfirm } from './use-confirm';
import { useSave } from './use-save';
import { useAppSelector } from './use-store';
import { useWords } from './use-words';

/**
 * Names what goes with a soldier, asks, and deletes him. `leave` is not called for the last one:
 * the router then closes his screens by itself.
 */
export function useRemoveSoldier(
  { id, nickname: name }: Soldier,
  leave: () => void
): () => Promise<void> {
  const t = useWords(profileWords);
  const common = useWords(commonWords);
  const confirm = useConfirm();
  const save = useSave();
  const last = useAppSelector(selectSoldiers).length === 1;
  const published = useAppSelector(selectPublication)?.soldierId === id;

  return async () => {
    const agreed = await confirm({
      title: t('remove.title', { name }),
      message: t('remove.message') + (published ? ` ${t('remove.link')}` : ''),
      confirm: common('delete'),
      destructive: true,
    });
    if (!agreed || !(await save(soldierRemoved(id)))) return;
    notify(common('deleted'));
    if (!last) leave();
  };
}
