import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type Logger } from 'pino';

/** Drizzle's message and PostgreSQL's `detail` quote parameter values, which may be answers or secrets. */
function serializeError(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { type: typeof cause };
  return {
    type: cause.name,
    message: cause.message,
    code: 'code' in cause ? cause.code : undefined,
    stack: cause.stack,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
  };
}

/** Log an error under the key `error`, so that it passes through the serializer. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Standard output, written four times a second instead of once per request. pino flushes it at exit. */
export function createBufferedDestination(): DestinationStream {
  return pino.destination({ sync: false, minLength: 8192, periodicFlush: 250 });
}
