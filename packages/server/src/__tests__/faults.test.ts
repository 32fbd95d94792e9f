import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { expectApiError, signIn } from '../../test/authFlows';
import { importFeeds, toEpochSec } from '../../test/gtfsFixtures';
import { TEST_MAP_ORIGIN } from '../../test/osmFixtures';
import { startSiblingApi } from '../../test/siblingApi';
import {
  createFailingDatabaseUrl,
  startDatabaseProxy,
  startSilentServer,
} from '../../test/tcpServers';
import { createTestApi, type TestApi } from '../../test/testApi';
import { waitForBlockedQuery } from '../../test/waitForBlockedQuery';
import type { Database } from '../db/database';
import { createSmtpMailer } from '../services/mail/mailer';

const WAIT_TIMEOUT_MS = 10_000;

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());

describe('a lost database connection', () => {
  async function terminateOtherConnections(db: Database): Promise<void> {
    await sql`
      SELECT pg_terminate_backend(pid, ${WAIT_TIMEOUT_MS}) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()
    `.execute(db);
  }

  it('is replaced when it was idle', async () => {
    const { user } = await api.signUp();

    await terminateOtherConnections(api.database.db);

    await signIn(api, user.email).expect(200);
  });

  it('fails only the request whose transaction it held', async () => {
    const { client } = await api.signUp();

    const response = await api.database.db
      .transaction()
      .execute(async transaction => {
        await sql`LOCK TABLE users`.execute(transaction);
        const blockedRequest = client.delete('/account').then();
        await waitForBlockedQuery(transaction);
        await terminateOtherConnections(transaction);
        return blockedRequest;
      });

    expectApiError(response, 'service_unavailable');
    await client.get('/account').expect(200);
  });

  it('is not reported as an invalid session, which would sign the user out', async () => {
    const { token } = await api.signUp();
    const databaseUrl = await createFailingDatabaseUrl();
    const failingApi = await startSiblingApi(api, {
      database: { ...api.database, databaseUrl },
    });

    const response = await failingApi.createClient(token).get('/account');

    expectApiError(response, 'service_unavailable');
  });
});

describe('a database connection that stops answering', () => {
  it.each(['/account', '/health'])(
    'gives %s a 503 and is then replaced',
    async path => {
      await importFeeds(api.database, [{}]);
      const { token } = await api.signUp();
      const { databaseUrl, freezeConnections } = await startDatabaseProxy(
        api.database.databaseUrl
      );
      const proxiedApi = await startSiblingApi(api, {
        database: { ...api.database, databaseUrl },
        queryTimeoutMs: 1000,
      });
      const client = proxiedApi.createClient(token);
      await proxiedApi.dependencies.pool.query('SELECT');

      freezeConnections();

      expectApiError(await client.get(path), 'service_unavailable');
      await client.get(path).expect(200);
    }
  );
});

describe('a read-only database', () => {
  async function createReadOnlyClient() {
    const { token } = await api.signUp();
    const url = new URL(api.database.databaseUrl);
    url.searchParams.set('options', '-c default_transaction_read_only=on');
    const readOnlyApi = await startSiblingApi(api, {
      database: { ...api.database, databaseUrl: url.href },
    });
    readOnlyApi.clock.advanceMs(2 * 24 * 60 * 60_000);
    return readOnlyApi.createClient(token);
  }

  it('serves a session that is due for renewal', async () => {
    const client = await createReadOnlyClient();

    await client.get('/saved-places').expect(200);
  });

  it('answers a write with 503', async () => {
    const client = await createReadOnlyClient();

    expectApiError(await client.delete('/account'), 'service_unavailable');
  });
});

describe('a faulty mail server', () => {
  it('delays no response while it hangs', async () => {
    const { sockets, ...address } = await startSilentServer();
    const mailer = createSmtpMailer({
      ...address,
      fromAddress: 'no-reply@shoreline.test',
    });
    const hungApi = await startSiblingApi(api, { mailer });
    const signUpCount = hungApi.dependencies.pool.options.max + 1;

    const [{ user }] = await Promise.all(
      Array.from({ length: signUpCount }, () => hungApi.signUp())
    );
    await vi.waitUntil(() => sockets.length === signUpCount, WAIT_TIMEOUT_MS);
    await signIn(hungApi, user.email).expect(200);

    expect(hungApi.logLines.join()).not.toContain('Mail delivery failed');
  });

  it('is logged without the recipient when it refuses a message', async () => {
    const refusingApi = await startSiblingApi(api, {
      mailer: {
        sendMail: ({ to }) => Promise.reject(new Error(`550 ${to} rejected`)),
      },
    });

    const { user } = await refusingApi.signUp();

    await expect
      .poll(() => refusingApi.logLines.join())
      .toContain('Mail delivery failed');
    expect(refusingApi.logLines.join()).not.toContain(user.email);
  });
});

describe('a hung realtime server', () => {
  it('lets every request complete before its fetch times out', async () => {
    const { host, port, sockets } = await startSilentServer();
    await importFeeds(api.database, [{}], {
      realtimeConfig: { tripUpdatesUrl: `http://${host}:${port}` },
    });
    const hungApi = await startSiblingApi(api, {
      nowMs: toEpochSec('07:50') * 1000,
    });
    const { client } = await hungApi.signUp();
    const requestCount = hungApi.dependencies.pool.options.max + 1;

    await Promise.all([
      ...Array.from({ length: requestCount }, () =>
        client.get('/transit/stops/test:A/departures').expect(200)
      ),
      client.get('/transit/stops').query(TEST_MAP_ORIGIN).expect(200),
      client.get('/account').expect(200),
    ]);

    expect(sockets).toHaveLength(1);
    expect(hungApi.logLines.join()).not.toContain('feed is unusable');
  });
});
