import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { expectApiError } from '../../test/authFlows';
import { startSiblingApi } from '../../test/siblingApi';
import { createFailingDatabaseUrl } from '../../test/tcpServers';
import { createTestApi, type TestApi } from '../../test/testApi';
import { MAX_BODY_BYTES } from '../middleware/parseJsonBody';
import { createEndpoints } from '../routes';
import { createServices } from '../services/createServices';

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());

function listEndpoints() {
  return createEndpoints(createServices(api.dependencies));
}

describe('authentication', () => {
  it.each(['', 'Bearer', 'Bearer unknown', 'Basic dXNlcg=='])(
    'rejects Authorization %j everywhere except sign-in and health',
    async authorization => {
      const publicPaths = [];

      for (const { method, path } of listEndpoints()) {
        const { status } = await api.anonymousClient[method](path).set({
          authorization,
        });
        if (status !== 401) publicPaths.push(path);
      }

      expect(publicPaths).toEqual([
        '/health',
        '/reachability',
        '/auth/sign-up',
        '/auth/sign-in',
        '/auth/codes',
        '/auth/code-sign-in',
        '/auth/password-reset',
        '/auth/account-status',
      ]);
    }
  );
});

describe('error responses', () => {
  it('reports an unknown path', async () => {
    expectApiError(await api.anonymousClient.get('/unknown'), 'not_found');
  });

  it.each([
    ['an empty body', '', 'invalid_input'],
    ['truncated JSON', '{"email":', 'invalid_input'],
    ['deeply nested JSON', '['.repeat(1e5) + ']'.repeat(1e5), 'invalid_input'],
    ['an oversized body', ' '.repeat(MAX_BODY_BYTES + 1), 'payload_too_large'],
  ] as const)('reports %s', async (_description, body, expectedCode) => {
    const response = await api.anonymousClient
      .post('/auth/sign-in')
      .type('json')
      .send(body);

    expectApiError(response, expectedCode);
  });

  it.each([
    { 'Content-Encoding': 'gzip' },
    { 'Content-Type': 'application/json; charset=latin1' },
    { 'Content-Type': ';;=' },
  ])('reports a body with header %j as invalid input', async headers => {
    const response = await api.anonymousClient
      .post('/auth/sign-in')
      .set(headers)
      .send('{}');

    expectApiError(response, 'invalid_input');
  });
});

describe('response headers', () => {
  it.each([
    ['Cache-Control', /^no-store$/],
    ['Strict-Transport-Security', /max-age/],
  ])('sets %s to %s', async (name, expectedValue) => {
    await api.anonymousClient.head('/reachability').expect(name, expectedValue);
  });
});

describe('health', () => {
  it('answers the reachability probe', async () => {
    await api.anonymousClient.head('/reachability').expect(204);
  });

  it('reports a missing region', async () => {
    await api.anonymousClient.get('/health').expect(503, /No region/);
  });

  it('reports an unavailable database', async () => {
    const databaseUrl = await createFailingDatabaseUrl();
    const { anonymousClient } = await startSiblingApi(api, {
      database: { ...api.database, databaseUrl },
    });

    await anonymousClient.get('/health').expect(503, /database/);
  });
});

describe('GET /openapi.json', () => {
  it('describes every endpoint', async () => {
    const { body } = await api.anonymousClient.get('/openapi.json').expect(200);

    const summaries = Object.values<object>(body.paths)
      .flatMap(Object.values)
      .map(operation => operation.summary);
    expect(summaries.sort()).toEqual(
      listEndpoints()
        .map(({ summary }) => summary)
        .sort()
    );
  });

  it('states the input rules of the schemas', async () => {
    const { body } = await api.anonymousClient.get('/openapi.json');

    const { content } = body.paths['/auth/sign-up'].post.requestBody;
    expect(content['application/json'].schema).toMatchObject({
      required: ['email', 'password'],
      properties: { password: { minLength: 8, maxLength: 128 } },
    });
  });

  it('describes a numeric query parameter as a bounded number', async () => {
    const { body } = await api.anonymousClient.get('/openapi.json');

    expect(body.paths['/places/nearby'].get.parameters).toContainEqual({
      name: 'lat',
      in: 'query',
      required: true,
      schema: { type: 'number', minimum: -90, maximum: 90 },
    });
  });
});
