import { systemClock } from '../clock';
import { connectDatabase, DATABASE_TIMEOUT_MS } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { createSmtpMailer } from '../services/mail/mailer';
import {
  connectAppStore,
  createAppleVerifier,
} from '../services/subscriptions/appleVerifier';
import {
  connectGooglePlay,
  createGoogleVerifier,
} from '../services/subscriptions/googleVerifier';
import type { Config } from './environment';
import { createLogger } from './logger';
import { DEFAULT_RATE_LIMITS } from './rateLimits';

export function createProductionDependencies(config: Config): AppDependencies {
  const { server, smtpAuth, apple, google } = config;
  return {
    ...connectDatabase(server.DATABASE_URL, {
      queryTimeoutMs: DATABASE_TIMEOUT_MS,
    }),
    clock: systemClock,
    logger: createLogger(server.LOG_LEVEL),
    mailer: createSmtpMailer({
      host: server.SMTP_HOST,
      port: server.SMTP_PORT,
      auth: smtpAuth,
      fromAddress: server.MAIL_FROM,
    }),
    receiptVerifiers: {
      ios:
        apple &&
        createAppleVerifier(environment => connectAppStore(apple, environment)),
      android:
        google && createGoogleVerifier(connectGooglePlay(google), systemClock),
    },
    rateLimits: DEFAULT_RATE_LIMITS,
    regionMemoryMb: server.REGION_MEMORY_MB,
    regionThreadCount: server.REGION_THREAD_COUNT,
    trustedProxyCount: server.TRUSTED_PROXY_COUNT,
  };
}
