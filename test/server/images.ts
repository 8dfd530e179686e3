/** Image files for uploads. */
import sharp from 'sharp';

export const plainImage = (width = 40, height = 20, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });
