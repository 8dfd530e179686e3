/** Structured logs that hold no code, token, mail address or position. */
import pino, { type DestinationStream, type Logger } from 'pino';

/** PostgreSQL and SMTP quote the offending value in their messages, so theirs are left out. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  return {
    type: error.constructor.name,
    code,
    constraint,
    message: code === undefined ? error.message : undefined,
    frames: error.stack?.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLog(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: describeError } }, destination);
}
