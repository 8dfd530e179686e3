/** Takes in uploads within a fixed amount of memory, and before any transaction is opened. */
import { createHash } from 'node:crypto';

import pLimit from 'p-limit';

import { IMAGE_MAX_BYTES } from '../../src/lib/api/images';
import { clamp } from '../../src/lib/numbers';
import { ApiError } from '../http/errors';
import { type BodyReader, bodyReader } from '../http/input';
import { reencode } from './reencode';

const MOST_BYTES_HELD = 32 * 1024 * 1024;
// A tiny file can take as long to decode as a photo, so it takes as much room in the queue.
const LEAST_BYTES_COUNTED = 512 * 1024;

const readFile = bodyReader('raw', IMAGE_MAX_BYTES);
const oneAtATime = pLimit(1);
let bytesHeld = 0;

/** Leaves a `Picture` as the request's body. */
export const readPicture: BodyReader = async (request, response) => {
  const declared = Number(request.headers['content-length'] ?? IMAGE_MAX_BYTES);
  const bytes = clamp(declared, LEAST_BYTES_COUNTED, IMAGE_MAX_BYTES);
  if (bytesHeld + bytes > MOST_BYTES_HELD) throw new ApiError('unavailable', { retryAfter: 5 });
  bytesHeld += bytes;
  try {
    await readFile(request, response);
    if (!request.body?.length) throw new ApiError('badImage');
    const picture = await oneAtATime(reencode, request.body);
    // The JSON of a body is what tells a repeated request from a different one.
    const toJSON = (): string => createHash('sha256').update(picture.jpeg).digest('hex');
    request.body = { ...picture, toJSON };
  } finally {
    bytesHeld -= bytes;
  }
};
