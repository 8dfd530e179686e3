import { notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useAppSelector } from '@/hooks/use-store';
import { useVersion, useWords } from '@/hooks/use-words';
import { type MessengerId, MESSENGERS, usualMessenger } from '@/lib/links/apps';
import { messengerWords } from '@/locales/messenger';

/** The messenger that the user chose, or else the usual one for their version. */
export function useMessenger(): { id: MessengerId; open: () => Promise<void> } {
  const t = useWords(messengerWords);
  const { links } = useDevice();
  const usual = usualMessenger(useVersion());
  const id = useAppSelector((state) => state.appearance.messengerId) ?? usual;

  async function open(): Promise<void> {
    if (!(await links.openApp(MESSENGERS[id]))) notifyError(t('open.failed', { name: t(id) }));
  }
  return { id, open };
}
