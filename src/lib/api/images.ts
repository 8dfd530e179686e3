/** Uploaded images. The body of an upload is the file's own bytes. */
import * as v from 'valibot';

import { clamp } from '../numbers';
import type { Size } from '../pictures/size';

export const IMAGE_MAX_BYTES = 5 * 1024 * 1024;
export const IMAGE_MAX_PIXELS = 4096 * 3072;
/** Decoding holds hundreds of whole rows, however few pixels a long strip has in all. */
export const IMAGE_MAX_SIDE = 16_384;

const PHOTO_PIXELS = 1600 * 1200;
/** A long screenshot keeps this width, at which its text can be read, up to `STRIP_PIXELS`. */
const STRIP_WIDTH = 720;
const STRIP_PIXELS = 6_000_000;

/**
 * The most that a picture of this shape keeps of its longer side: 1,600 at 4:3, and 6,667 of
 * 1080 × 10,000. The app shrinks a picture to this before it uploads.
 */
export function storedSide({ width, height }: Size): number {
  const ratio = width && height ? Math.max(width / height, height / width) : 1;
  const pixels = clamp(STRIP_WIDTH ** 2 * ratio, PHOTO_PIXELS, STRIP_PIXELS);
  return Math.min(Math.round(Math.sqrt(pixels * ratio)), IMAGE_MAX_SIDE);
}

export const imageIdSchema = v.pipe(v.string(), v.uuid());

export interface UploadedImage {
  id: string;
  /** A path on the API's address, as is every `imageUrl`. */
  url: string;
  width: number;
  height: number;
}

export interface ImageReplies {
  'POST /images': UploadedImage;
  /** The image as a `data:` address, since a page's `<img>` can't send a token. */
  'GET /images/:id/inline': { uri: string };
}
