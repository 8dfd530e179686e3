import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { StickerId } from '@/lib/api/cheers';
import { stickerKey } from '@/lib/service/salute';
import { pushWords } from '@/locales/push';
import { selectActiveSoldier } from '@/stores/slices/soldiers';

/** A sticker's name, as it is said in the branch of the soldier on screen. */
export function useStickerName(): (id: StickerId) => string {
  const t = useWords(pushWords);
  const soldier = useAppSelector(selectActiveSoldier);
  return (id) => t(stickerKey(id, soldier));
}
