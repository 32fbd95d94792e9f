// The real app on its own database, with a loopback SMTP inbox and the fake store.

import { randomUUID } from 'node:crypto';
import { DEV_RATE_LIMITS } from '@shoreline/dev/api/devRateLimits';
import { createFakeReceiptVerifiers } from '@shoreline/dev/api/fakeStore';
import { startLoopbackServer } from '@shoreline/dev/api/loopbackServer';
import { startMailInbox } from '@shoreline/dev/api/mailInbox';
import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import { sessionResponseSchema } from '@shoreline/shared';
import supertest from 'supertest';
import { createApp } from '../src/app';
import { createLogger } from '../src/config/logger';
import { connectDatabase } from '../src/db/database';
import type { AppDependencies } from '../src/dependencies';
import { createServices } from '../src/services/createServices';
import { createTestDatabase, type TestDatabase } from './testDatabase';

interface TestApiOptions extends Partial<
  Omit<AppDependencies, 'db' | 'pool' | 'clock' | 'logger'>
> {
  /** The initial time of the clock. */
  nowMs?: number;
  /** An existing database, which `close` leaves in place. */
  database?: TestDatabase;
  queryTimeoutMs?: number;
}

/** Returns a clock that changes only when it is set. */
function createTestClock(initialNowMs: number) {
  let currentNowMs = initialNowMs;
  return {
    getNowMs: () => currentNowMs,
    setNowMs(nowMs: number) {
      currentNowMs = nowMs;
    },
    advanceMs(durationMs: number) {
      currentNowMs += durationMs;
    },
  };
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@shoreline.test`;
}

export async function createTestApi(options: TestApiOptions = {}) {
  const {
    nowMs = Date.now(),
    database: sharedDatabase,
    queryTimeoutMs,
    ...overrides
  } = options;
  const database = sharedDatabase ?? (await createTestDatabase());
  const clock = createTestClock(nowMs);
  const inbox = await startMailInbox();
  const logLines: string[] = [];
  const dependencies: AppDependencies = {
    ...connectDatabase(database.databaseUrl, { queryTimeoutMs }),
    clock,
    logger: createLogger('info', { write: line => logLines.push(line) }),
    mailer: inbox.mailer,
    receiptVerifiers: createFakeReceiptVerifiers(clock),
    rateLimits: DEV_RATE_LIMITS,
    // A thread takes over a second to start.
    regionThreadCount: 0,
    trustedProxyCount: 0,
    ...overrides,
  };
  const services = createServices(dependencies);
  const server = await startLoopbackServer(createApp(dependencies, services));
  const anonymousClient = supertest.agent(server.url);

  function createClient(token: string) {
    return supertest.agent(server.url).auth(token, { type: 'bearer' });
  }

  /** Creates an account with TEST_PASSWORD. `client` sends its bearer token. */
  async function signUp(email = createUniqueEmail()) {
    const response = await anonymousClient
      .post('/auth/sign-up')
      .send({ email, password: TEST_PASSWORD })
      .expect(200);
    const { token, user } = sessionResponseSchema.parse(response.body);
    return { token, user, client: createClient(token) };
  }

  return {
    url: server.url,
    database,
    dependencies,
    services,
    clock,
    mailMessages: inbox.messages,
    logLines,
    anonymousClient,
    createClient,
    signUp,
    async close() {
      await server.close();
      await services.regionThreads.stopThreads();
      await inbox.close();
      await dependencies.pool.end();
      if (!sharedDatabase) await database.close();
    },
  };
}

export type TestApi = Awaited<ReturnType<typeof createTestApi>>;
export type TestClient = TestApi['anonymousClient'];
