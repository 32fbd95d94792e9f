import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { expectApiError } from '../../test/authFlows';
import { createTestApi, type TestApi } from '../../test/testApi';
import { createEndpoints } from '../routes';
import { createServices } from '../services/createServices';

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());
beforeEach(() => {
  api.logLines.length = 0;
});

it('logs one record per request, with a fixed set of fields', async () => {
  await api.anonymousClient.get('/account?lat=42.3601');

  expect(api.logLines.map(line => JSON.parse(line))).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      pid: expect.any(Number),
      hostname: expect.any(String),
      method: 'GET',
      route: '/account',
      status: 401,
      durationMs: expect.any(Number),
      msg: 'Request completed',
    },
  ]);
});

it('logs no token, address, coordinate, query or path parameter of any endpoint', async () => {
  const query = { q: 'private query', lat: 42.360123, lon: -71.058987 };
  const privateValues = ['private', '42.360123', '71.058987'];

  for (const { method, path } of createEndpoints(
    createServices(api.dependencies)
  )) {
    const { client, token, user } = await api.signUp();
    privateValues.push(token, user.email);
    await client[method](path.replace(/:\w+/g, 'private-id'))
      .query(query)
      .send(
        method === 'head'
          ? undefined
          : {
              email: user.email,
              password: 'private password',
              origin: query,
              destination: query,
              transcript: 'private transcript',
            }
      );
  }

  const log = api.logLines.join();
  expect(privateValues.filter(value => log.includes(value))).toEqual([]);
});

it('logs the type, code and stack of a database error, but not its row', async () => {
  const email = 'rejected@shoreline.test';
  await sql`ALTER TABLE users ADD CHECK (email <> ${sql.lit(email)})`.execute(
    api.database.db
  );

  const response = await api.anonymousClient
    .post('/auth/sign-up')
    .send({ email, password: 'valid password' });

  expectApiError(response, 'internal_error');
  expect(JSON.parse(api.logLines[0]).err).toEqual({
    type: 'DatabaseError',
    code: '23514',
    stack: expect.arrayContaining([expect.stringContaining('executeQuery')]),
  });
});
