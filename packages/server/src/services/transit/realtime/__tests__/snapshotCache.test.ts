import { setImmediate } from 'node:timers/promises';
import { pino } from 'pino';
import { expect, it, vi } from 'vitest';
import { encodeFeedMessage } from '../../../../../test/feedServer';
import { FeedHttpError } from '../feedFetcher';
import { createSnapshotCache } from '../snapshotCache';

const START_SEC = 1_900_000_000;

function createMessage(id: string, timestamp?: number) {
  return { bytes: Buffer.from(encodeFeedMessage([{ id }], { timestamp })) };
}

/** The snapshot is the id of the message's only entity. */
function createCache(refreshIntervalSec?: number) {
  let nowSec = START_SEC;
  const fetchMessage = vi.fn(async () => createMessage('first'));
  const getSnapshot = createSnapshotCache({
    clock: { getNowMs: () => nowSec * 1000 },
    logger: pino({ enabled: false }),
    maxAgeSec: 90,
    refreshIntervalSec,
    url: 'https://feed.test',
    store: {
      readChangedState: async () => null,
      claimFetch: async () => true,
      writeState: async () => {},
    },
    fetchResponse: fetchMessage,
    createSnapshot: ([entity]) => entity.id,
  });
  return {
    fetchMessage,
    getSnapshotAt(elapsedSec: number) {
      nowSec = START_SEC + elapsedSec;
      return getSnapshot();
    },
  };
}

it('fetches once for concurrent requests and those within 10 s', async () => {
  const { fetchMessage, getSnapshotAt } = createCache();

  await Promise.all([getSnapshotAt(0), getSnapshotAt(0)]);
  await getSnapshotAt(9);

  expect(fetchMessage).toHaveBeenCalledOnce();
});

it('refreshes in the background after 10 s', async () => {
  const { fetchMessage, getSnapshotAt } = createCache();
  await getSnapshotAt(0);
  fetchMessage.mockResolvedValue(createMessage('second'));

  expect(await getSnapshotAt(10)).toBe('first');
  await setImmediate();
  expect(await getSnapshotAt(10)).toBe('second');
});

it.each([30, -30])(
  'waits for a new fetch when the clock has moved by %i s',
  async elapsedSec => {
    const { fetchMessage, getSnapshotAt } = createCache();
    await getSnapshotAt(0);
    fetchMessage.mockResolvedValue(createMessage('second'));

    expect(await getSnapshotAt(elapsedSec)).toBe('second');
  }
);

it('expires a cached snapshot 90 s after its header timestamp', async () => {
  const { fetchMessage, getSnapshotAt } = createCache();
  fetchMessage.mockResolvedValue(createMessage('first', START_SEC - 85));

  expect(await getSnapshotAt(0)).toBe('first');
  expect(await getSnapshotAt(6)).toBeNull();
});

it('keeps the last snapshot after a failed fetch, to its age limit', async () => {
  const { fetchMessage, getSnapshotAt } = createCache();
  await getSnapshotAt(0);
  fetchMessage.mockRejectedValue(new Error('ECONNRESET'));

  expect(await getSnapshotAt(90)).toBe('first');
  expect(await getSnapshotAt(91)).toBeNull();
});

it.each([
  ['at refreshIntervalSec', 45, null, [0, 45, 90, 135]],
  ['with backoff after failures', 10, new Error(), [0, 10, 30, 70, 130]],
  ['after Retry-After', 10, new FeedHttpError(429, 120_000), [0, 120]],
])('fetches %s', async (_title, intervalSec, error, expectedTimesSec) => {
  const { fetchMessage, getSnapshotAt } = createCache(intervalSec);
  if (error) fetchMessage.mockRejectedValue(error);
  const fetchTimesSec: number[] = [];

  for (let elapsedSec = 0; elapsedSec <= 150; elapsedSec += 5) {
    fetchMessage.mockClear();
    await getSnapshotAt(elapsedSec);
    await setImmediate();
    if (fetchMessage.mock.calls.length > 0) fetchTimesSec.push(elapsedSec);
  }

  expect(fetchTimesSec).toEqual(expectedTimesSec);
});

it('recovers after a failed fetch', async () => {
  const { fetchMessage, getSnapshotAt } = createCache();
  fetchMessage.mockRejectedValueOnce(new Error('ECONNRESET'));

  expect(await getSnapshotAt(0)).toBeNull();
  expect(await getSnapshotAt(30)).toBe('first');
});

it('does not wait again for a fetch that is past the wait timeout', async () => {
  const { fetchMessage, getSnapshotAt } = createCache();
  fetchMessage.mockReturnValue(new Promise(() => {}));
  await getSnapshotAt(0);

  expect(
    await Promise.race([getSnapshotAt(1), setImmediate('pending')])
  ).toBeNull();
});
