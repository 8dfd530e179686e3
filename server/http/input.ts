/** Reads and checks what a request carries. */
import { takeWhile } from 'es-toolkit/array/takeWhile';
import express, { type Request, type Response } from 'express';
import * as v from 'valibot';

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

const WORDING: v.Config<v.GenericIssue> = {
  message: ({ input }) => (input === undefined ? 'required' : 'invalid'),
};

/** An issue's field and code. A list given for an object is itself at fault, not its fields. */
function problemOf({ path, message }: v.GenericIssue, whole: string): [string, string] {
  const steps: v.IssuePathItem[] = path ?? [];
  const sound = takeWhile(steps, ({ type, input }) => type !== 'object' || !Array.isArray(input));
  const field = sound.map(({ key }) => key).join('.') || whole;
  return [field, sound.length < steps.length ? 'invalid' : message];
}

/** Throws `invalid` with the first problem of each field, as the codes that forms use. */
export function check<Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
  whole: string
): Value {
  if (Array.isArray(input)) throw new ApiError('invalid', { fields: { [whole]: 'invalid' } });
  const result = v.safeParse(schema, input, WORDING);
  if (result.success) return result.output;
  const problems = result.issues
    .slice(0, MOST_FIELDS_NAMED)
    .map((issue) => problemOf(issue, whole));
  throw new ApiError('invalid', { fields: Object.fromEntries(problems.reverse()) });
}
