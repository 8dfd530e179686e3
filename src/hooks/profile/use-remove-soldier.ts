import { usePublishedLink } from '@/hooks/family/use-published-link';
import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import { commonWords } from '@/locales/common';
import { profileWords } from '@/locales/profile';
import { useOwnLinkQuery } from '@/stores/api/family';
import { selectSoldiers, soldierRemoved } from '@/stores/slices/soldiers';

/**
 * Names what goes with a soldier, asks, and deletes him. `close` is not called for the last one:
 * the router then closes his screens by itself.
 */
export function useRemoveSoldier(
  { id, nickname: name }: Soldier,
  close: () => void
): () => Promise<void> {
  const t = useWords(profileWords);
  const common = useWords(commonWords);
  const confirm = useConfirm();
  const save = useSave();
  const last = useAppSelector(selectSoldiers).length === 1;
  const { publication } = usePublishedLink();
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
    if (!agreed || !(await save(soldierRemoved(id))).ok) return;
    notify(common('deleted'));
    if (!last) close();
  };
}
