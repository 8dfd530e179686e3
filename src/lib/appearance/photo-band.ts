import type { PhotoBand } from './schema';

/** Home's frame for the photo, as width ÷ height. */
export const HOME_PHOTO_RATIO = 2.05;

/** Faces stand a little above the middle of most photos. */
const SHARES: Record<PhotoBand, number> = { top: 0, middle: 0.4, bottom: 1 };

/** How far down a square photo, from 0 to 1, a frame of this ratio begins. */
export function bandTop(ratio: number, band: PhotoBand = 'top'): number {
  return (1 - 1 / ratio) * SHARES[band];
}
