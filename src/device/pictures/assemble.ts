/** The steps and checks of picking a photo, which phones and browsers share. */
import type { ByteSource } from '@/lib/files/bytes';
import { isCutShort } from '@/lib/files/cut-short';
import { type Area, isTooLarge } from '@/lib/pictures/size';

import type { Picture, PictureFormat, Pictures } from './types';

export const JPEG_QUALITY = 0.88;

/** Makes a new file from an area of a picture, or from all of it, fitted within `side`. */
export type Redraw = (
  uri: string,
  side: number,
  format: PictureFormat,
  area?: Area
) => Promise<Picture>;

/** Gives the photo as it was picked, or `undefined` when the user cancels. */
export type OpenPicker = () => Promise<(Picture & { file: ByteSource }) | undefined>;

export function assemblePictures(openPicker: OpenPicker, redraw: Redraw): Pictures {
  return {
    async pick(side, format = 'jpeg') {
      try {
        const photo = await openPicker();
        if (!photo) return 'cancelled';
        if (await isCutShort(photo.file)) return 'damaged';
        if (isTooLarge(photo)) return 'tooLarge';
        return await redraw(photo.uri, typeof side === 'number' ? side : side(photo), format);
      } catch {
        return 'notImage';
      }
    },
    crop: ({ uri }, area, side, format = 'jpeg') => redraw(uri, side, format, area),
  };
}
