import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { RateLimits } from './config/rateLimits';
import type { DatabaseConnection } from './db/database';
import type { Mailer } from './services/mail/mailer';
import type { ReceiptVerifiers } from './services/subscriptions/receiptVerifier';

export interface AppDependencies extends DatabaseConnection {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  receiptVerifiers: ReceiptVerifiers;
  rateLimits: RateLimits;
  /** The memory budget of the loaded regions. */
  regionMemoryMb?: number;
  /** With 0, the main thread holds every region. */
  regionThreadCount?: number;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}
