import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { fitWithin } from '@/lib/pictures/size';

import { fileSource } from '../media/files';
import { assemblePictures, JPEG_QUALITY, type OpenPicker, type Redraw } from './assemble';
import type { Pictures } from './types';

const redraw: Redraw = async (uri, side, format, area) => {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    if (area) {
      context.crop({ originX: area.x, originY: area.y, width: area.width, height: area.height });
    }
    // Only the decoded image is sure to have its sides the right way round.
    const upright = await context.renderAsync();
    held.push(upright);
    const small = await context.resize(fitWithin(upright, side)).renderAsync();
    held.push(small);
    return await small.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } finally {
    held.forEach((bitmap) => bitmap.release());
  }
};

const openPicker: OpenPicker = async () => {
  const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return photo && { ...photo, file: fileSource(new File(photo.uri)) };
};

export const pictures: Pictures = assemblePictures(openPicker, redraw);
