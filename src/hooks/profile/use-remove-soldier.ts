import { useEraseDevice } from '@/hooks/erase/use-erase-device';
import { notify } from '@/hooks/notify';
import { useSpace } from '@/hooks/spaces/use-space';
import { useConfirm } from '@/hooks/use-confirm';
import { useOnline } from '@/hooks/use-online';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import { commonWords } from '@/locales/common';
import { profileWords } from '@/locales/profile';
import { togetherWords } from '@/locales/together';
import { selectUid } from '@/stores/slices/account';
import { selectSoldiers, soldierRemoved } from '@/stores/slices/soldiers';

/** What deleting him does to his space. */
function useSpaceRemarks(soldierId: string): string[] {
  const t = useWords(togetherWords);
  const online = useOnline();
  const uid = useAppSelector(selectUid);
  const space = useSpace(soldierId);
  if (!space) return [];
  if (uid && uid !== space.uid) return [t('delete.otherAccount')];
  const effect = t(space.roster.members.length > 1 ? 'delete.quits' : 'delete.ends');
  return uid && online ? [effect] : [effect, t('untold')];
}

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
  const offerErasing = useEraseDevice();
  const last = useAppSelector(selectSoldiers).length === 1;
  const remarks = useSpaceRemarks(id);

  return async () => {
    const agreed = await confirm({
      title: t('remove.title', { name }),
      message: [t('remove.message'), ...remarks].join('\n\n'),
      confirm: common('delete'),
      destructive: true,
    });
    if (!agreed || !(await save(soldierRemoved(id))).ok) return;
    notify(common('deleted'));
    if (last) await offerErasing('leftovers');
    else close();
  };
}
