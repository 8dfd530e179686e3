/** The entries that were set aside on this device, each with the way to try it again. */
import { useEffect, useState } from 'react';

import { notify, notifyError } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useAppStore } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { sliceOfKey } from '@/lib/saved/keys';
import { moreWords } from '@/locales/more';
import { storageWords } from '@/locales/storage';
import type { SliceName } from '@/stores/saved-slices';

interface SetAsidePart {
  key: string;
  name: string;
  bringBack: () => Promise<void>;
}

export function useSetAsideParts(): SetAsidePart[] {
  const { keeper } = useAppStore();
  const confirm = useConfirm();
  const t = useWords(moreWords);
  const storage = useWords(storageWords);
  const [keys, setKeys] = useState<string[]>([]);

  useEffect(() => {
    keeper.listSetAside().then(setKeys, () => notifyError(storage('read.failed')));
  }, [keeper, storage]);

  async function bringBack(key: string): Promise<void> {
    const question = {
      title: t('back.title'),
      message: t('back.message'),
      confirm: t('back.confirm'),
    };
    if (!(await confirm(question))) return;
    const { problem } = await keeper.bringBack(key);
    if (problem) return notifyError(storage(problem));
    notify(t('back.done'));
    setKeys(await keeper.listSetAside());
  }

  return keys.map((key) => ({
    key,
    name: storage(`part.${sliceOfKey(key) as SliceName}`),
    bringBack: () => bringBack(key),
  }));
}
