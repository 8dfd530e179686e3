import { fitWithin } from '@/lib/pictures/size';

import { documents } from '../documents';
import { assemblePictures, JPEG_QUALITY, type OpenPicker, type Redraw } from './assemble';
import type { Pictures } from './types';

function load(src: string): Promise<HTMLImageElement> {
  const image = new Image();
  return new Promise((resolve, reject) => {
    Object.assign(image, { onload: () => resolve(image), onerror: reject, src });
  });
}

// expo-image-manipulator would first copy the photo to a canvas of its full size, which Safari on a
// phone refuses for a large one. This draws straight to the small size.
const redraw: Redraw = async (uri, side, format, area) => {
  const image = await load(uri);
  const from = area ?? { x: 0, y: 0, width: image.naturalWidth, height: image.naturalHeight };
  const { width, height } = fitWithin(from, side);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  if (format === 'jpeg') {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, from.x, from.y, from.width, from.height, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), width, height };
};

// expo-image-picker goes by a file's name here, and refuses a photo that has no extension.
const openPicker: OpenPicker = async () => {
  const file = await documents.pick('image/*', Infinity);
  if (!file || file === 'tooLarge') return undefined;
  const { naturalWidth: width, naturalHeight: height } = await load(file.uri);
  return { uri: file.uri, width, height, file };
};

export const pictures: Pictures = assemblePictures(openPicker, redraw);
