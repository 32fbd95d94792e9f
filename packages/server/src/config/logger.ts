import pino, { type DestinationStream, type Logger } from 'pino';
import SonicBoom from 'sonic-boom';

/** While the reader of stdout is stalled, lines beyond this are dropped. */
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;
/** Each write wakes a thread, so the lines of this period share one. */
const FLUSH_DELAY_MS = 50;
/** With the default of 10, the stack of a query error contains only library frames. */
export const STACK_FRAME_LIMIT = 25;

/** Returns the HTTP or SMTP status, as the Google, Apple and SMTP clients name it. */
function getResponseStatus(error: Error): number | undefined {
  return ['status', 'httpStatusCode', 'responseCode']
    .map((name): unknown => Reflect.get(error, name))
    .find(value => typeof value === 'number');
}

/**
 * Omits `message` and all other properties of an error, because the database,
 * SMTP and store clients copy queries, recipients and tokens into them.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: getResponseStatus(error),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +)at .+/gm),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/**
 * Writes asynchronously, and drops the lines that stdout refuses. `pino.destination`
 * instead throws on a full disk, and then retries forever in its exit handler.
 */
function createStdoutDestination(): DestinationStream {
  let stream = openStream();
  function openStream(): SonicBoom {
    return new SonicBoom({
      fd: process.stdout.fd,
      maxLength: MAX_BUFFERED_BYTES,
    }).on('error', () => (stream = openStream()));
  }
  const pendingLines: string[] = [];
  function flushLines(): void {
    stream.write(pendingLines.splice(0).join(''));
  }
  return {
    write(line) {
      // The timer also keeps the process alive until its last lines are written.
      if (pendingLines.push(line) === 1) setTimeout(flushLines, FLUSH_DELAY_MS);
    },
  };
}

/** Returns a JSON logger. */
export function createLogger(
  level: string,
  destination = createStdoutDestination()
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
