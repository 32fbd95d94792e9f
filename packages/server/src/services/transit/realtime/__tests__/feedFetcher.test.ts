import { expect, it, onTestFinished } from 'vitest';
import {
  encodeFeedMessage,
  startFeedServer,
} from '../../../../../test/feedServer';
import { decodeMessage, fetchFeed, type FeedResponse } from '../feedFetcher';

const SENT_AT = 'Mon, 07 Jan 2030 08:00:00 GMT';

async function startFetcher() {
  const server = await startFeedServer();
  onTestFinished(server.close);
  const { alertsUrl } = server.realtimeConfig;
  const fetchMessage = (cached: FeedResponse | null = null) =>
    fetchFeed(alertsUrl, undefined, cached);
  return { server, fetchMessage };
}

it('sends a conditional request and reuses the message after status 304', async () => {
  const { server, fetchMessage } = await startFetcher();
  server.setResponse('alerts', response =>
    response
      .writeHead(200, { ETag: '"v1"', 'Last-Modified': SENT_AT })
      .end(encodeFeedMessage([{ id: 'closure' }]))
  );
  const cached = await fetchMessage();
  server.setResponse('alerts', response => response.writeHead(304).end());

  const { bytes } = await fetchMessage(cached);

  expect(decodeMessage(bytes).entity[0].id).toBe('closure');
  expect(
    server.requests.map(({ headers }) => [
      headers['if-none-match'],
      headers['if-modified-since'],
    ])
  ).toEqual([
    [undefined, undefined],
    ['"v1"', SENT_AT],
  ]);
});

it.each([
  ['120', 120_000],
  ['Mon, 07 Jan 2030 08:05:00 GMT', 300_000],
  ['soon', 0],
])('reads Retry-After "%s" as %i ms', async (value, retryAfterMs) => {
  const { server, fetchMessage } = await startFetcher();
  server.setResponse('alerts', response =>
    response.writeHead(429, { 'Retry-After': value, Date: SENT_AT }).end()
  );

  await expect(fetchMessage()).rejects.toMatchObject({ retryAfterMs });
});
