import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import type { Picture, PictureFormat } from '@/device/pictures/types';
import { useDevice } from '@/hooks/use-device';
import { useWords } from '@/hooks/use-words';
import { areaOf, centred } from '@/lib/pictures/framing';
import { pictureWords } from '@/locales/pictures';

import { CropFrame } from './crop-frame';

/** The side to pick a photo at, which leaves detail to zoom into. */
export const SIDE_TO_CROP = 2560;

interface CropDialogProps {
  title: string;
  picture: Picture;
  /** The most pixels that the square may have along a side. */
  side: number;
  format?: PictureFormat;
  /** Drawn over the frame, to show what will cover the picture. */
  overlay?: ReactNode;
  /** Called after `onClose`, with the new file's name in the media store. */
  onKept: (name: string) => unknown;
  onClose: () => void;
}

/** Lets the user choose a square of a photo, and keeps it. */
export function CropDialog({
  title,
  picture,
  side,
  format,
  overlay,
  onKept,
  onClose,
}: CropDialogProps): ReactNode {
  const t = useWords(pictureWords);
  const { pictures, media } = useDevice();
  const [framing, setFraming] = useState(() => centred(picture));
  const [failed, setFailed] = useState(false);

  async function keep(): Promise<void> {
    const name = await pictures
      .crop(picture, areaOf(picture, framing), side, format)
      .then(({ uri }) => media.keep(uri, format === 'png' ? 'png' : 'jpg'))
      .catch(() => null);
    if (!name) return setFailed(true);
    onClose();
    onKept(name);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Txt kind="caption">{t('crop.hint')}</Txt>
      <CropFrame picture={picture} framing={framing} onChange={setFraming} overlay={overlay} />
      {failed && <Notice kind="error" text={t('saveFailed')} />}
      <Button kind="main" label={t('crop.use')} onPress={keep} />
    </Dialog>
  );
}
