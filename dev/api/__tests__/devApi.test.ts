import { spawnEntry } from '@shoreline/server/test/childProcess';
import { createFailingDatabaseUrl } from '@shoreline/server/test/tcpServers';
import { subscriptionStatusSchema } from '@shoreline/shared';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dropDatabase, getSiblingDatabaseUrl } from '../localDatabase';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

const ENTRY_PATH = 'dev/startApi.ts';
const TRIAL_EMAIL = TEST_LOGINS[0].email;
const DATABASE_URL = getSiblingDatabaseUrl(
  `shoreline_test_${crypto.randomUUID().slice(0, 8)}`
);

let child: ReturnType<typeof spawnEntry>;
let client: ReturnType<typeof supertest.agent>;

async function startApi(devNow: string): Promise<void> {
  child = spawnEntry(ENTRY_PATH, { DATABASE_URL, PORT: '0', DEV_NOW: devNow });
  client = supertest.agent(await child.waitForOutput(/API: (\S+)/));
}

async function getAsUser(email: string, path: string) {
  const { body: session } = await client
    .post('/auth/sign-in')
    .send({ email, password: TEST_PASSWORD });
  const { body } = await client
    .get(path)
    .auth(session.token, { type: 'bearer' })
    .expect(200);
  return body;
}

afterAll(() => dropDatabase(DATABASE_URL));

describe('the first start', () => {
  beforeAll(() => startApi('2024-05-01T08:00:00Z'));
  afterAll(() => child.terminateProcess());

  it('creates the database and imports the sample region', async () => {
    await client.get('/health').expect(200);
  });

  it('starts the clock at DEV_NOW', async () => {
    const { body } = await client.get('/dev/clock');

    expect(new Date(body.nowMs).toISOString()).toContain('2024-05-01T08');
  });

  it.each(TEST_LOGINS)('seeds $email', async ({ email, status }) => {
    expect(await getAsUser(email, '/subscription')).toMatchObject({ status });
  });

  it.each(subscriptionStatusSchema.options)(
    'sets a subscription to %s',
    async status => {
      await client
        .put('/dev/subscription')
        .send({ email: TRIAL_EMAIL, status })
        .expect(204);

      expect(await getAsUser(TRIAL_EMAIL, '/subscription')).toMatchObject({
        status,
      });
    }
  );

  it('lists mailed codes', async () => {
    await client.post('/auth/codes').send({ email: TRIAL_EMAIL });

    await expect
      .poll(async () => (await client.get('/dev/mail')).body.messages, {
        timeout: 20_000,
      })
      .toMatchObject([
        { to: TRIAL_EMAIL, code: expect.stringMatching(/^\d{6}$/) },
      ]);
  });

  it('advances the clock from the time that was set', async () => {
    const nowMs = Date.UTC(2024, 4, 2);

    await client.put('/dev/clock').send({ nowMs }).expect(204);

    await expect
      .poll(async () => (await client.get('/dev/clock')).body.nowMs)
      .toBeGreaterThan(nowMs);
  });

  it.each([
    ['http://localhost:5173', true],
    ['http://localhost.shoreline.test', false],
  ])('allows origin %s: %s', async (origin, isAllowed) => {
    const { headers } = await client.get('/health').set({ origin });

    expect(headers['access-control-allow-origin'] === origin).toBe(isAllowed);
  });
});

describe('a restart years later on another port', () => {
  beforeAll(() => startApi('2035-05-01T08:00:00Z'));
  afterAll(() => child.terminateProcess());

  it('resets the trial login to status trial', async () => {
    const { status } = await getAsUser(TRIAL_EMAIL, '/subscription');

    expect(status).toBe('trial');
  });

  it('still serves realtime departures', async () => {
    const { departures } = await getAsUser(
      TRIAL_EMAIL,
      '/transit/stops/sample:alder-5th-east/departures'
    );

    expect(departures).toContainEqual(
      expect.objectContaining({ realtime: true })
    );
  });
});

it('prints one message when PostgreSQL does not answer', async () => {
  const failingChild = spawnEntry(ENTRY_PATH, {
    DATABASE_URL: await createFailingDatabaseUrl(),
    PORT: '0',
  });

  expect(await failingChild.waitForExit()).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^.*Start PostgreSQL.*DATABASE_URL.*\n$/),
  });
});
