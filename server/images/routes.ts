/** Uploading an image, and fetching one by its unguessable address. */
import { z } from 'zod';

import { imageIdSchema } from '../../src/lib/api/images';
import { perDay } from '../http/limits';
import { Content, route } from '../http/route';
import { type Picture, readImage, saveUpload } from './queries';
import { readPicture } from './upload';

const IMAGE_HEADERS = {
  // An image never changes, but a deleted one should not outlive the day in a shared cache.
  'Cache-Control': 'public, max-age=86400, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export const imageRoutes = [
  route(
    'POST /images',
    {
      access: 'member',
      readBody: readPicture,
      body: z.custom<Picture>(),
      limit: perDay(100),
      status: 201,
      repeat: 'rerun',
    },
    ({ db, user, body, now }) => saveUpload(db, user.uid, body, now)
  ),

  route(
    'GET /images/:id',
    { access: 'public', params: z.object({ id: imageIdSchema }) },
    async ({ db, params }) =>
      new Content('image/jpeg', await readImage(db, params.id), { headers: IMAGE_HEADERS })
  ),
];
