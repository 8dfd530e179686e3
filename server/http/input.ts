/** Reads and checks what a request carries. */
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';

import { ApiError } from './errors';

export const JSON_MAX_BYTES = 128 * 1024;
const MOST_FIELDS_NAMED = 20;

/** Leaves the body in `request.body`. */
export type BodyReader = (request: Request, response: Response) => Promise<void>;

/** Reads a body whatever its declared type: ignoring one would silently apply the defaults. */
export function bodyReader(parser: 'json' | 'raw', limit: number): BodyReader {
  const parse = express[parser]({ limit, inflate: false, type: () => true });
  return (request, response) =>
    new Promise((resolve, reject) => {
      // Once the caller has hung up, Express skips the body as if there had been none.
      if (!request.socket.readable) return reject(new ApiError('malformed'));
      parse(request, response, (error) => (error ? reject(error) : resolve()));
      // Express refuses an oversized body too, but only once its last byte has arrived.
      let received = 0;
      request.on('data', ({ length }: Buffer) => {
        if (received <= limit && (received += length) > limit) reject(new ApiError('tooLarge'));
      });
    });
}

export const readJson = bodyReader('json', JSON_MAX_BYTES);

/** Throws `invalid` with the first problem of each field, as the codes that forms use. */
export function check<Value>(schema: z.ZodType<Value>, input: unknown, whole: string): Value {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'required' : 'invalid'),
  });
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, MOST_FIELDS_NAMED)
    .map(({ path, message }) => [path.join('.') || whole, message]);
  throw new ApiError('invalid', { fields: Object.fromEntries(problems.reverse()) });
}
