/** Turns an uploaded file into a JPEG that holds its pixels and nothing else. */
import sharp from 'sharp';

import { IMAGE_MAX_PIXELS, IMAGE_MAX_SIDE, storedSide } from '../../src/lib/api/images';
import { ApiError } from '../http/errors';
import type { Picture } from './queries';

sharp.cache(false);
// No other decoder, such as the one for SVG, ever sees a user's file.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

function unreadable(): never {
  throw new ApiError('badImage');
}

export async function reencode(file: Buffer): Promise<Picture> {
  // Reads only the header, so enormous dimensions cost nothing.
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(unreadable);
  // An interlaced image is decoded whole, which at full size takes up to 140 MB.
  const mostPixels = header.isProgressive ? IMAGE_MAX_PIXELS / 4 : IMAGE_MAX_PIXELS;
  if (
    header.width * header.height > mostPixels ||
    Math.max(header.width, header.height) > IMAGE_MAX_SIDE
  ) {
    throw new ApiError('imageTooLarge');
  }
  const side = storedSide(header);
  const { data, info } = await sharp(file, { autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: 10 })
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  return { jpeg: data, width: info.width, height: info.height };
}
