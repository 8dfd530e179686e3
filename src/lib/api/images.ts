/** Uploaded images. The body of an upload is the file's own bytes. */
import { z } from 'zod';

export const IMAGE_MAX_BYTES = 5 * 1024 * 1024;
export const IMAGE_MAX_PIXELS = 4096 * 3072;
/** The longer side as stored. The app shrinks a photo to this before it uploads. */
export const IMAGE_SIDE = 1600;

export const imageIdSchema = z.uuid();

export interface UploadedImage {
  id: string;
  /** A path on the API's address, as is every `imageUrl`. */
  url: string;
  width: number;
  height: number;
}

export interface ImageReplies {
  'POST /images': UploadedImage;
}
