import { once } from 'node:events';
import {
  createServer,
  type RequestListener,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpClient } from '../httpClient';

let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function sendJson(
  response: ServerResponse,
  status: number,
  body: unknown
): void {
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end(JSON.stringify(body));
}

async function createClient(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const options = {
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getToken: jest.fn(() => 'token-1'),
    isOnline: jest.fn(() => true),
    onUnauthorized: jest.fn(),
    waitForDelay: jest.fn(async (_delayMs: number) => {}),
  };
  return { ...options, http: createHttpClient(options) };
}

describe('createHttpClient', () => {
  it('sends the token as a bearer header', async () => {
    const { http } = await createClient((request, response) =>
      sendJson(response, 200, request.headers)
    );

    const { data } = await http.get('/');

    expect(data.authorization).toBe('Bearer token-1');
  });

  it('calls onUnauthorized for a rejected token', async () => {
    const { http, onUnauthorized } = await createClient((_request, response) =>
      sendJson(response, 401, { error: { code: 'unauthorized' } })
    );

    await expect(http.get('/')).rejects.toMatchObject({ code: 'unauthorized' });

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('keeps the session after a wrong password', async () => {
    const { http, onUnauthorized } = await createClient((_request, response) =>
      sendJson(response, 401, { error: { code: 'invalid_credentials' } })
    );

    await expect(http.get('/')).rejects.toMatchObject({
      code: 'invalid_credentials',
    });

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('keeps a newer session after a 401 for an earlier token', async () => {
    const client = await createClient((_request, response) => {
      client.getToken.mockReturnValue('token-2');
      sendJson(response, 401, { error: { code: 'unauthorized' } });
    });

    await expect(client.http.get('/')).rejects.toMatchObject({
      code: 'unauthorized',
    });

    expect(client.onUnauthorized).not.toHaveBeenCalled();
  });

  it('retries a timeout with backoff, then fails as offline', async () => {
    const { http, waitForDelay } = await createClient(() => {});

    await expect(http.get('/', { timeout: 20 })).rejects.toMatchObject({
      code: 'offline',
    });

    expect(waitForDelay.mock.calls).toEqual([[1000], [2000]]);
  });

  it('reports the delay of a rate limit', async () => {
    const { http } = await createClient((_request, response) =>
      sendJson(response.setHeader('Retry-After', 90), 429, {
        error: { code: 'rate_limited' },
      })
    );

    await expect(http.get('/')).rejects.toMatchObject({ retryAfterSec: 90 });
  });

  it('retries after a gateway error with the token of the first attempt', async () => {
    const statuses = [502, 200];
    const client = await createClient((request, response) => {
      client.getToken.mockReturnValue('token-2');
      sendJson(response, statuses.shift() ?? 500, request.headers);
    });

    const { data } = await client.http.get('/');

    expect(data.authorization).toBe('Bearer token-1');
  });

  it.each([
    [{ category: 'spaceport' }, { category: 'building' }],
    [{ exploreCategories: ['food', 'space'] }, { exploreCategories: ['food'] }],
    [{ labels: ['quietest', 'shortest'] }, { labels: ['shortest'] }],
    [{ barrierType: 'portcullis' }, { barrierType: 'other' }],
    [{ site: { type: 'pier' } }, {}],
    [
      { features: [{ type: 'stairs' }, { type: 'ramp', note: 'Ramp.' }] },
      { features: [{ type: 'stairs' }, { type: 'other', note: 'Ramp.' }] },
    ],
  ])('reads %j from a newer API as %j', async (body, expectedData) => {
    const { http } = await createClient((_request, response) =>
      sendJson(response, 200, body)
    );

    expect((await http.get('/')).data).toEqual(expectedData);
  });

  it('fails without a request while offline', async () => {
    const handleRequest = jest.fn();
    const { http, isOnline } = await createClient(handleRequest);
    isOnline.mockReturnValue(false);

    await expect(http.get('/')).rejects.toMatchObject({ code: 'offline' });

    expect(handleRequest).not.toHaveBeenCalled();
  });
});
