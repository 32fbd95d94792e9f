import pino, { type DestinationStream, type Logger } from 'pino';

/**
 * Omits `message` and all other properties of an error, because the database,
 * SMTP and store clients copy queries, recipients and tokens into them.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +)at .+/gm),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Returns a JSON logger. The default `destination` writes to stdout asynchronously. */
export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false })
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
