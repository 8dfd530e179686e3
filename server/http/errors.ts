/** Turns whatever a request throws into the API's one error shape. */
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { API_ERRORS, type ErrorBody, type ErrorCode } from '../../src/lib/api/errors';

type Details = Pick<ErrorBody['error'], 'fields' | 'retryAfter'>;

/** A refusal that the caller is told about. Thrown in a transaction, it rolls that back. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: Details;

  constructor(code: ErrorCode, { cause, ...details }: Details & ErrorOptions = {}) {
    super(API_ERRORS[code][1], { cause });
    this.code = code;
    this.details = details;
  }
}

/** Express and its body parsers mark the caller's mistakes with a 4xx `status`. */
function asApiError(cause: unknown): ApiError {
  if (cause instanceof ApiError) return cause;
  const status = (cause as { status?: number } | null)?.status ?? 500;
  if (status === 413) return new ApiError('tooLarge');
  return status < 500 ? new ApiError('malformed') : new ApiError('serverFault', { cause });
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (thrown, request, response, next) => {
    const { code, message, details, cause } = asApiError(thrown);
    const [status] = API_ERRORS[code];
    if (cause) log.error({ err: cause, route: request.route?.path }, message);
    if (response.headersSent) return next(thrown);
    if (details.retryAfter) response.set('Retry-After', String(details.retryAfter));
    const body: ErrorBody = { error: { code, message, ...details } };
    response.status(status).set('Cache-Control', 'no-store').json(body);
  };
}
