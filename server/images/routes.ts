/** Uploading an image, and fetching one by its unguessable address. */
import * as v from 'valibot';

import { imageIdSchema } from '../../src/lib/api/images';
import { perDay } from '../http/limits';
import { Content, route } from '../http/route';
import { type Picture, readImage, readUpload, saveUpload } from './queries';
import { readPicture } from './upload';

const READING = { access: 'optional', params: v.object({ id: imageIdSchema }) } as const;

// An image never changes, but its post can be hidden or deleted at any time.
const CACHED_BRIEFLY = 'private, max-age=300';

export const imageRoutes = [
  route(
    'POST /images',
    {
      access: 'member',
      readBody: readPicture,
      body: v.custom<Picture>(() => true),
      limit: perDay(100),
      status: 201,
      repeat: ({ db }, { id }) => readUpload(db, id),
    },
    ({ db, user, body, now }) => saveUpload(db, user.uid, body, now)
  ),

  route('GET /images/:id', READING, async ({ db, user, params }) => {
    const { jpeg, withheld } = await readImage(db, user, params.id);
    const headers = {
      'Cache-Control': withheld ? 'no-store' : CACHED_BRIEFLY,
      'Cross-Origin-Resource-Policy': 'cross-origin',
    };
    return new Content('image/jpeg', jpeg, { headers });
  }),

  route('GET /images/:id/inline', READING, async ({ db, user, params }) => {
    const { jpeg } = await readImage(db, user, params.id);
    return { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
  }),
];
