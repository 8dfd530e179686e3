/** Reads and checks what a request carries. */
import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import type { z } from 'zod';

import { ApiError } from './errors';

export const JSON_MAX_BYTES = 128 * 1024;
const MOST_FIELDS_NAMED = 20;

/** Leaves the body in `request.body`. */
export type BodyReader = (request: Request, response: Response) => Promise<void>;

/** Reads a body whatever its declared type: ignoring one would silently apply the defaults. */
export function bodyReader(parser: 'json' | 'raw', limit: number): BodyReader {
  const parse = promisify(express[parser]({ limit, inflate: false, type: () => true }));
  return async (request, response) => {
    // Express would refuse it too, but only after the last byte had arrived.
    if (Number(request.headers['content-length']) > limit) throw new ApiError('tooLarge');
    await parse(request, response);
  };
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
