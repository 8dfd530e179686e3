/** Printing one letter for the post, and saving a volume of the book. */
import { useState } from 'react';

import { useStickerName } from '@/hooks/cheers/use-sticker-name';
import { notifyError } from '@/hooks/notify';
import { useAccount } from '@/hooks/use-account';
import { useConfirm } from '@/hooks/use-confirm';
import { useDevice } from '@/hooks/use-device';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Letter } from '@/lib/api/letters';
import type { Listed } from '@/lib/letters/state';
import type { Volume } from '@/lib/letters/volumes';
import { bookWords } from '@/locales/book';
import { type Press, setForPost, setVolume, type Typeset } from '@/stores/letters/printing';

import { useOtherName } from './use-other-name';
import { usePostbox } from './use-postbox';

/** How often the bar moves while a volume is made. */
const STEPS = 20;

interface Printing {
  /** How much is done of a volume that is being made. */
  share?: number;
  printLetter(letter: Letter): Promise<void>;
  saveVolume(volume: Volume, volumes: number): Promise<void>;
}

export function usePrinting(conversation: Listed): Printing {
  const t = useWords(bookWords);
  const { printer } = useDevice();
  const confirm = useConfirm();
  const [share, setShare] = useState<number>();
  const press: Press = {
    postbox: usePostbox(),
    withId: conversation.id,
    printer,
    ownName: useAccount()?.displayName ?? '',
    otherName: useOtherName()(conversation),
    language: useLanguage(),
    stickerName: useStickerName(),
  };

  function handOver(setting: Promise<Typeset>, to = printer.print): Promise<void> {
    return setting
      .then(async ({ printout, missing: count }) => {
        const question = { title: t('missing', { count }), message: t('missing.message') };
        if (!count || (await confirm({ ...question, confirm: t('goOn') }))) await to(printout);
      })
      .catch(() => notifyError(t('failed')));
  }

  return {
    share,
    printLetter: (letter) => handOver(setForPost(press, letter)),
    async saveVolume(volume, volumes) {
      setShare(0);
      const onProgress = (done: number): void => setShare(Math.floor(done * STEPS) / STEPS);
      await handOver(setVolume(press, volume, volumes, onProgress), printer.sharePdf);
      setShare(undefined);
    },
  };
}
