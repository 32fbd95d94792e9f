import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { DAY_MS, expectApiError, signIn } from '../../../../test/authFlows';
import { createTestApi, type TestApi } from '../../../../test/testApi';
import { createSessionService } from '../sessionService';

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());

it('does not store the token', async () => {
  const { token, user } = await api.signUp();

  const rows = await api.database.db
    .selectFrom('sessions')
    .selectAll()
    .where('user_id', '=', user.id)
    .execute();

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

it('expires a session after 90 days without use', async () => {
  const { client } = await api.signUp();

  api.clock.advanceMs(90 * DAY_MS);

  expectApiError(await client.get('/account'), 'unauthorized');
});

it('extends a session when it is used', async () => {
  const { client } = await api.signUp();
  api.clock.advanceMs(89 * DAY_MS);
  await client.get('/account');

  api.clock.advanceMs(89 * DAY_MS);

  await client.get('/account').expect(200);
});

it('authenticates with one database query', async () => {
  const { token } = await api.signUp();
  const handleAcquire = vi.fn();
  api.dependencies.pool.on('acquire', handleAcquire);

  await createSessionService(api.dependencies).requireSession(token);

  expect(handleAcquire).toHaveBeenCalledOnce();
});

it('revokes only the current session on sign-out', async () => {
  const { client, user } = await api.signUp();
  const { body } = await signIn(api, user.email);

  await client.post('/auth/sign-out').expect(204);

  expectApiError(await client.get('/account'), 'unauthorized');
  await api.createClient(body.token).get('/account').expect(200);
});
