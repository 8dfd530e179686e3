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

/** Many lines to a write, and none that a request waits for. pino writes what is left at exit. */
const bufferedOutput = (): DestinationStream =>
  pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });

export function createLog(destination: DestinationStream = bufferedOutput()): Logger {
  return pino({ serializers: { err: describeError } }, destination);
}
