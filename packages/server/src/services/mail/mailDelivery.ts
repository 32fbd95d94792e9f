import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Mailer, MailMessage } from './mailer';

/** The last attempt follows a greylisting period of 5 minutes, and precedes the expiry of a one-time code. */
const RETRY_DELAYS_MS = [2000, 10_000, 60_000, 240_000];
const CONNECTION_ERROR_CODES = ['ECONNECTION', 'EDNS', 'ESOCKET', 'ETIMEDOUT'];

/** An SMTP reply of 4xx is temporary, and one of 5xx is permanent (RFC 5321). */
function isTemporaryFailure(error: { code?: string; responseCode?: number }) {
  return error.responseCode
    ? error.responseCode < 500
    : CONNECTION_ERROR_CODES.includes(error.code ?? '');
}

/**
 * Returns a function that sends a message after the current event and retries temporary
 * failures. It never rejects. A message cancels the retries of an earlier one with the same `key`.
 */
export function createMailDelivery(
  mailer: Mailer,
  logger: Logger,
  retryDelaysMs = RETRY_DELAYS_MS
) {
  const latestMessageByKey = new Map<string, MailMessage>();

  /** Returns true when another attempt can succeed. */
  async function attemptDelivery(message: MailMessage): Promise<boolean> {
    try {
      await mailer.sendMail(message);
      return false;
    } catch (error) {
      const isTemporary = isTemporaryFailure(error as object);
      logger.error({ err: error, isTemporary }, 'Mail delivery failed');
      return isTemporary;
    }
  }

  return async (key: string, message: MailMessage): Promise<void> => {
    const isLatest = () => latestMessageByKey.get(key) === message;
    latestMessageByKey.set(key, message);
    await setImmediate();
    let shouldRetry = await attemptDelivery(message);
    for (const delayMs of retryDelaysMs) {
      if (!shouldRetry) break;
      await sleep(delayMs, undefined, { ref: false });
      shouldRetry = isLatest() && (await attemptDelivery(message));
    }
    if (isLatest()) latestMessageByKey.delete(key);
  };
}
