/** Image files for uploads. */
import sharp from 'sharp';

export const plainImage = (width = 40, height = 20, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const uploadPicture = async (account) =>
  (await account.post('/images', await plainImage().png().toBuffer())).body;
