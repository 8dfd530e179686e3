import { fitWithin } from '@/lib/pictures/size';

import { assemblePictures, JPEG_QUALITY, type Redraw } from './assemble';
import type { Pictures } from './types';

// expo-image-manipulator would first copy the photo to a canvas of its full size, which Safari on a
// phone refuses for a large one. This draws straight to the small size.
const redraw: Redraw = async (uri, side, format, area) => {
  const image = new Image();
  await new Promise((resolve, reject) => {
    Object.assign(image, { onload: resolve, onerror: reject, src: uri });
  });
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

export const pictures: Pictures = assemblePictures(async () => {
  const { launchImageLibraryAsync } = await import('expo-image-picker');
  return launchImageLibraryAsync({ mediaTypes: 'images' });
}, redraw);
