// Runs the production entry as two child processes on one database.

import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { createFakeReceipt } from '@shoreline/dev/api/fakeReceipt';
import { LOOPBACK_HOST } from '@shoreline/dev/api/loopbackServer';
import { startMailInbox } from '@shoreline/dev/api/mailInbox';
import { TEST_LOGINS, TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { expectApiError } from '../../test/authFlows';
import { spawnEntry } from '../../test/childProcess';
import { createFailingDatabaseUrl } from '../../test/tcpServers';
import { createUniqueEmail } from '../../test/testApi';
import { createTestDatabase, type TestDatabase } from '../../test/testDatabase';
import {
  createChange,
  createSave,
  sendChanges,
} from '../services/sync/__tests__/syncFixtures';

const ENTRY_PATH = 'packages/server/src/server.ts';

let database: TestDatabase;
let inbox: Awaited<ReturnType<typeof startMailInbox>>;
let server: Awaited<ReturnType<typeof startServer>>;
let secondServer: typeof server;

function spawnServer(databaseUrl: string) {
  return spawnEntry(ENTRY_PATH, {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    TRUSTED_PROXY_COUNT: '0',
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(inbox.port),
    MAIL_FROM: 'no-reply@shoreline.test',
  });
}

async function startServer() {
  const child = spawnServer(database.databaseUrl);
  const url = `http://${LOOPBACK_HOST}:${await child.waitForOutput(/"port":(\d+)/)}`;
  return { ...child, url, client: supertest.agent(url) };
}

async function signUp() {
  const { body } = await server.client
    .post('/auth/sign-up')
    .send({ email: createUniqueEmail(), password: TEST_PASSWORD })
    .expect(200);
  return body;
}

beforeAll(async () => {
  database = await createTestDatabase();
  // The processes must migrate an empty database concurrently.
  await database.pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  inbox = await startMailInbox();
  [server, secondServer] = await Promise.all([startServer(), startServer()]);
});

afterAll(async () => {
  await Promise.all([
    server.terminateProcess(),
    secondServer.terminateProcess(),
  ]);
  await inbox.close();
  await database.close();
});

it('signs a user up and mails the code through the configured SMTP server', async () => {
  const { user } = await signUp();

  await expect
    .poll(() => inbox.messages.map(({ to }) => to), { timeout: 20_000 })
    .toContain(user.email);
});

it('has no test logins', async () => {
  const response = await server.client
    .post('/auth/sign-in')
    .send({ email: TEST_LOGINS[0].email, password: TEST_PASSWORD });

  expectApiError(response, 'invalid_credentials');
});

it('has no dev endpoints', async () => {
  expectApiError(await server.client.get('/dev/mail'), 'not_found');
});

it('allows no browser origin', async () => {
  const { headers } = await server.client
    .head('/reachability')
    .set('Origin', 'http://localhost:5173');

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

it.each(['ios', 'android'] as const)(
  'refuses a fake %s receipt',
  async platform => {
    const { token, user } = await signUp();

    const response = await server.client
      .post('/subscription/receipts')
      .auth(token, { type: 'bearer' })
      .send(createFakeReceipt({ platform, userId: user.id }));

    expectApiError(response, 'store_unavailable');
  }
);

it('revokes a session in both processes at once', async () => {
  const { token } = await signUp();
  const headers = { Authorization: `Bearer ${token}` };
  await secondServer.client.get('/account').set(headers).expect(200);

  await server.client.post('/auth/sign-out').set(headers).expect(204);

  expectApiError(
    await secondServer.client.get('/account').set(headers),
    'unauthorized'
  );
});

it('applies a change once when both processes receive it concurrently', async () => {
  const { token } = await signUp();
  const clients = [server, secondServer].map(({ url }) =>
    supertest.agent(url).auth(token, { type: 'bearer' })
  );
  const change = createChange(createSave('Cafe'));

  const [firstSnapshot, secondSnapshot] = await Promise.all(
    clients.map(client => sendChanges(client, [change]))
  );

  expect(firstSnapshot.savedPlaces).toHaveLength(1);
  expect(secondSnapshot).toEqual(firstSnapshot);
});

// It stops `secondServer`, so it follows every other test that uses that process.
it('completes a request in progress after SIGTERM and exits with code 0', async () => {
  const { user } = await signUp();
  const request = createRequest(`${secondServer.url}/auth/sign-in`, {
    method: 'POST',
    headers: { Expect: '100-continue' },
  });
  await once(request, 'continue');

  const termination = secondServer.terminateProcess();
  await secondServer.waitForOutput(/Shutting down/);
  request.end(JSON.stringify({ email: user.email, password: TEST_PASSWORD }));

  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await termination).toEqual({
    exitCode: 0,
    output: expect.stringContaining('Stopped'),
  });
});

it('exits with the names of missing settings', async () => {
  expect(await spawnEntry(ENTRY_PATH, {}).waitForExit()).toEqual({
    exitCode: 1,
    output: expect.stringMatching(
      /^Invalid configuration.*\n {2}DATABASE_URL: is required/
    ),
  });
});

it('exits with one message when the database is unavailable', async () => {
  const child = spawnServer(await createFailingDatabaseUrl());

  expect(await child.waitForExit()).toEqual({
    exitCode: 1,
    output: expect.stringMatching(
      /^Cannot migrate the database at DATABASE_URL.*\n$/
    ),
  });
});
