import type { Soldier } from '@/lib/service/soldier';
import { commonWords } from '@/locales/common';
import { profileWords } from '@/locales/profile';
import { useOwnLinkQuery } from '@/stores/api/family';
import { selectSoldiers, soldierRemoved } from '@/stores/soldiers';

import { notify } from './notify';
import { useConfirm } from './use-confirm';
import { useSave } from './use-save';
import { useAppSelector } from './use-store';
import { useWords } from './use-words';
import { useWriting } from './use-writing';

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
  const { publication } = useWriting();
  const { data: status } = useOwnLinkQuery(undefined, { skip: !publication });
  const published =
    publication?.soldierId === id && (!status || status.link?.writerId === publication.writerId);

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
