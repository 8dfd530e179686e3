import type { Picture, PictureFormat, Side } from '@/device/pictures/types';
import { MAX_MEGAPIXELS } from '@/lib/pictures/size';
import { pictureWords } from '@/locales/pictures';

import { notifyError } from './notify';
import { useDevice } from './use-device';
import { useWords } from './use-words';

/** Gives a photo fitted within `side`, or `null` when the user cancelled or was told why not. */
export function usePickPhoto(): (side: Side, format?: PictureFormat) => Promise<Picture | null> {
  const { pictures } = useDevice();
  const t = useWords(pictureWords);
  return async (side, format) => {
    const picked = await pictures.pick(side, format);
    if (typeof picked !== 'string') return picked;
    if (picked !== 'cancelled') notifyError(t(picked, { limit: MAX_MEGAPIXELS }));
    return null;
  };
}
